import { availableParallelism } from 'node:os';
import { Logger } from '@nestjs/common';
import { Semaphore } from 'async-mutex';
import Piscina from 'piscina';
import { describeFailure } from '../common/logging';
import type { Painter } from './painter.interface';

/** Runs the painter in worker threads, which start on first use. The main thread never loads it. */
export function createWorkerPainter(): Painter {
  // Half of the cores stay free for sync requests.
  const maxPaintJobs = Math.max(1, Math.floor(availableParallelism() / 2));
  const paintSlots = new Semaphore(maxPaintJobs);
  // The extra thread parses descriptions, so that a refusal does not queue behind paint jobs.
  const pool = new Piscina({ minThreads: 0, maxThreads: maxPaintJobs + 1, idleTimeout: Infinity });
  const logger = new Logger('Painter');
  pool.on('error', (error) => logger.error({ msg: 'An idle worker thread failed', failure: describeFailure(error) }));

  function runInWorker<Result>(name: keyof Painter, input: unknown): Promise<Result> {
    return pool.run(input, { filename: require.resolve('./painter.worker'), name }) as Promise<Result>;
  }

  return {
    parseDescription: (description) => runInWorker('parseDescription', description),
    getPresetRecipe: (styleId) => runInWorker('getPresetRecipe', styleId),
    paintScene: (sceneId, recipe, signal) =>
      paintSlots.runExclusive(() => {
        // Piscina's own `signal` option would terminate the thread, possibly inside a native addon call.
        signal.throwIfAborted();
        return runInWorker('paintScene', { sceneId, recipe });
      }),
  };
}
