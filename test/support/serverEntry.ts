import { USUAL_SIGN_IN_LIMITS } from '../../backend/src/auth/sign-in-limits';
import type { SmsSender } from '../../backend/src/messaging/senders';
import { createWorkerPainter } from '../../backend/src/paint-styles/worker-painter';
import type { Services } from '../../backend/src/services';
import { start } from '../../backend/src/start';
import { BaselineController } from '../bench/server/baseline.controller';
import type { EntryMessage, EntryOptions } from './server';
import { stubPainter } from './stubPainter';

const options = JSON.parse(process.argv[2]) as EntryOptions;

function tell(message: EntryMessage): void {
  process.send?.(message);
}

// A message counts as sent once the test's process has it, so it is there by the time the request is answered.
const awaitingReceipt: (() => void)[] = [];
process.on('message', () => awaitingReceipt.shift()?.());
process.on('disconnect', () => process.exit());

const capturingSender: SmsSender = {
  send: (sent) =>
    new Promise((resolve) => {
      awaitingReceipt.push(resolve);
      tell({ sent });
    }),
};

/** Every stand-in is handed in here, chosen by `EntryOptions`. */
const services: Services = {
  mail: capturingSender,
  sms: options.sms ? capturingSender : undefined,
  painter: options.stubPainter ? stubPainter : createWorkerPainter(),
};

const liftedLimits = Object.fromEntries(
  Object.entries(USUAL_SIGN_IN_LIMITS).map(([name, limit]) => [name, { ...limit, points: 1_000_000 }]),
);

void start(services, {
  corsOrigin: true,
  signInLimits: options.realLimits ? {} : liftedLimits,
  paintTimeoutMs: options.paintTimeoutMs,
  extraControllers: options.baselineRoutes ? [BaselineController] : [],
}).then(({ port }) => tell({ port }));
