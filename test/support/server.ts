import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import { createDatabase } from './database';
import { runCompiled, runFromSource } from './serverProcess';
import { codeIn, signIn, type SignedIn } from './signIn';

const CODE_WAIT_MS = 15_000;

/** What `serverEntry.ts` is told, as JSON. */
export interface EntryOptions {
  /** Keeps the release's sign-in limits, which are otherwise lifted. */
  realLimits?: boolean;
  sms?: boolean;
  /** Replaces the real painter with `stubPainter`. */
  stubPainter?: boolean;
  paintTimeoutMs?: number;
  /** Adds the benchmark's `/baseline` routes. */
  baselineRoutes?: boolean;
}

export type EntryMessage = { port: number } | { sent: { to: string; text: string } };

export interface ServerOptions extends EntryOptions {
  /** A database to share or to start again on, which `stop` leaves in place. By default the server gets its own. */
  databaseUrl?: string;
  /** Further settings, such as PORT or TRUST_PROXY. */
  env?: Record<string, string>;
  /** The path of a compiled `serverEntry.js`. By default the server runs from its TypeScript source. */
  compiledEntry?: string;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  pid: number;
  /** The newest code sent to an address. It hands each out once, and waits if there is none yet. */
  codeFor: (email: string) => Promise<string>;
  signIn: (email: string) => Promise<SignedIn>;
  logs: () => string;
  /** SIGKILL makes it a crash. */
  stop: (signal?: 'SIGTERM' | 'SIGKILL') => Promise<void>;
}

/** Runs the real server in a process of its own, on a free loopback port. */
export async function startServer({
  databaseUrl,
  env,
  compiledEntry,
  ...options
}: ServerOptions = {}): Promise<TestServer> {
  const database = databaseUrl ? { url: databaseUrl, drop: () => Promise.resolve() } : await createDatabase();
  const settings = {
    DATABASE_URL: database.url,
    JWT_SECRET: 'for-tests',
    HOST: '127.0.0.1',
    PORT: '0',
    TRUST_PROXY: '',
  };
  const entry = compiledEntry ?? path.join(__dirname, 'serverEntry.ts');
  const runEntry = compiledEntry ? runCompiled : runFromSource;
  const { child, output, ended } = runEntry(entry, { ...settings, ...env }, [JSON.stringify(options)]);

  const unread = new Map<string, string>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  const port = await new Promise<number | undefined>((resolve) => {
    void ended.then(() => resolve(undefined));
    child.on('message', (message: EntryMessage) => {
      if ('port' in message) return resolve(message.port);
      unread.set(message.sent.to, message.sent.text);
      arrivals.emit('message');
      child.send('received', () => undefined);
    });
  });
  if (!port || !child.pid) {
    await database.drop();
    throw new Error(`The server did not start:\n${output()}`);
  }

  async function codeFor(email: string): Promise<string> {
    const address = email.trim().toLowerCase();
    const signal = AbortSignal.timeout(CODE_WAIT_MS);
    while (!unread.has(address)) {
      await once(arrivals, 'message', { signal }).catch(() => {
        throw new Error(`No new code was sent to ${address}`);
      });
    }
    const code = codeIn(unread.get(address) ?? '');
    unread.delete(address);
    return code;
  }

  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    databaseUrl: database.url,
    pid: child.pid,
    codeFor,
    signIn: (email) => signIn(url, email, codeFor),
    logs: output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await ended;
      await database.drop();
    },
  };
}
