import type { SyncPorts } from './ports';

const POLL_MS = 5000;
const FIRST_BACKOFF_MS = 2000;
const LONGEST_BACKOFF_MS = 30_000;

/** Runs one sync at a time: on request, every five seconds while the app is open, and ever later after failures. */
export class Scheduler {
  private running?: Promise<boolean>;
  private queued?: Promise<boolean>;
  private cancelTimer?: () => void;
  private failures = 0;
  private isInForeground = true;
  private isStarted = false;

  constructor(
    private readonly ports: Pick<SyncPorts, 'random' | 'startTimer'>,
    /** Resolves with whether it succeeded, and never rejects. */
    private readonly sync: () => Promise<boolean>,
  ) {}

  start(): Promise<boolean> {
    this.isStarted = true;
    return this.request();
  }

  stop(): void {
    this.isStarted = false;
    this.cancelTimer?.();
  }

  /** Resolves with the outcome of a sync that starts no earlier than this call. */
  request(): Promise<boolean> {
    if (!this.isStarted) return Promise.resolve(false);
    if (this.queued) return this.queued;
    if (!this.running) return (this.running = this.run());
    return (this.queued = this.running.then(() => {
      this.queued = undefined;
      return this.request();
    }));
  }

  /** Syncs once the present work is done, so that a screen draws its change first. */
  requestSoon(): void {
    this.wait(0);
  }

  /** Syncs now and forgets earlier failures, whose cause may be gone. */
  wake(): void {
    this.failures = 0;
    void this.request();
  }

  setForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    if (isInForeground) this.wake();
  }

  private async run(): Promise<boolean> {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
    const succeeded = await this.sync();
    this.running = undefined;
    this.failures = succeeded ? 0 : this.failures + 1;
    if (this.isInForeground && !this.cancelTimer) this.wait(succeeded ? POLL_MS : this.backoffMs());
    return succeeded;
  }

  private backoffMs(): number {
    const longestMs = Math.min(LONGEST_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (this.failures - 1));
    return (longestMs * (1 + this.ports.random())) / 2;
  }

  private wait(delayMs: number): void {
    this.cancelTimer?.();
    if (this.isStarted) this.cancelTimer = this.ports.startTimer(delayMs, () => void this.request());
  }
}
