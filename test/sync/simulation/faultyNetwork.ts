import type { Change } from '@paintjar/core';
import { ApiError } from '../../../mobile/src/sync/errors';
import type { SyncCalls } from '../syncCalls';

const OUTAGES = [undefined, undefined, undefined, 408, 429, 500, 503];

/** Holds every request and reply until the simulation lets it travel, and loses or repeats some. */
export class FaultyNetwork {
  isFaulty = true;
  private readonly inFlight: (() => Promise<void> | void)[] = [];

  constructor(
    private readonly server: SyncCalls,
    private readonly random: () => number,
    private readonly count: (event: string) => void,
  ) {}

  get isQuiet() {
    return this.inFlight.length === 0;
  }

  callsFor(onSessionEnded: () => void): SyncCalls {
    return {
      push: (changes) => {
        const push = () => this.server.push(changes as Change[]);
        if (this.strikes(0.08, 'repeated requests')) this.inFlight.push(async () => void (await push()));
        const isRefused = this.strikes(0.04, 'batches refused whole');
        return this.carry(isRefused ? () => Promise.reject(new ApiError('badRequest', 400)) : push, onSessionEnded);
      },
      pull: (since) => {
        const isGone = this.strikes(0.01, 'lost cursors');
        const pull = () => (isGone ? Promise.reject(new ApiError('cursorGone', 410)) : this.server.pull(since));
        return this.carry(pull, onSessionEnded);
      },
    };
  }

  /** Lets any one message arrive, so that messages overtake each other. */
  async deliverOne() {
    const [message] = this.inFlight.splice(Math.floor(this.random() * this.inFlight.length), 1);
    await message?.();
  }

  private carry<T>(call: () => Promise<T>, onSessionEnded: () => void) {
    return new Promise<T>((resolve, reject) => {
      const lose = () => reject(new ApiError('lost', OUTAGES[Math.floor(this.random() * OUTAGES.length)]));
      this.inFlight.push(async () => {
        if (this.strikes(0.08, 'lost requests')) return lose();
        if (this.strikes(0.02, 'ended sessions')) {
          onSessionEnded();
          return reject(new ApiError('sessionEnded', 401));
        }
        const reply = call();
        await Promise.allSettled([reply]);
        this.inFlight.push(() => (this.strikes(0.1, 'lost replies') ? lose() : resolve(reply)));
      });
    });
  }

  private strikes(chance: number, event: string) {
    const strikes = this.isFaulty && this.random() < chance;
    if (strikes) this.count(event);
    return strikes;
  }
}
