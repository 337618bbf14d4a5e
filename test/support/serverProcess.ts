import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { BACKEND_DIR } from './postgres';

const KEPT_OUTPUT_CHUNKS = 5000;

export interface ServerProcess {
  child: ChildProcess;
  /** The latest of what it has printed. */
  output: () => string;
  /** Its exit code, or null after a signal. */
  ended: Promise<number | null>;
}

/** Runs a server entry point from its TypeScript source. */
export function runFromSource(entry: string, env: Record<string, string>, args: string[] = []): ServerProcess {
  const child = fork(entry, args, {
    cwd: BACKEND_DIR,
    execArgv: ['--conditions=paintjar-source', '-r', 'ts-node/register/transpile-only'],
    env: { ...process.env, NODE_OPTIONS: '', TS_NODE_PROJECT: path.join(BACKEND_DIR, 'tsconfig.json'), ...env },
    silent: true,
  });
  return captureOutput(child);
}

/** Runs a compiled server entry point with the Node flags of `npm start`. */
export function runCompiled(entry: string, env: Record<string, string>, args: string[] = []): ServerProcess {
  const child = fork(entry, args, {
    cwd: BACKEND_DIR,
    execArgv: ['--enable-source-maps', '--heap-growing-percent=50'],
    env: { ...process.env, ...env },
    silent: true,
  });
  return captureOutput(child);
}

function captureOutput(child: ChildProcess): ServerProcess {
  const chunks: string[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (chunk: string) => {
      if (chunks.push(chunk) > KEPT_OUTPUT_CHUNKS) chunks.shift();
    });
  }
  return { child, output: () => chunks.join(''), ended: new Promise((resolve) => child.once('close', resolve)) };
}
