import type { Instant } from '@paintjar/core';
import type { Disk } from './storage/disk';

/** A smaller difference is network delay, not a wrong clock. */
const NOISE_MS = 2000;

/** The device's clock, corrected by the server's. */
export class Clock {
  private offsetMs = 0;
  private savedOffsetMs = 0;
  private lastStampMs = 0;

  constructor(
    private readonly disk: Disk,
    private readonly deviceTime: () => number,
  ) {}

  /** Changes only when the clock was really wrong. */
  get correctionMs(): number {
    return this.savedOffsetMs;
  }

  async restore(): Promise<void> {
    this.offsetMs = this.savedOffsetMs = (await this.disk.find<number>('clock')) ?? 0;
  }

  nowMs(): number {
    return this.deviceTime() + this.offsetMs;
  }

  now(): Instant {
    return new Date(this.nowMs()).toISOString();
  }

  /** Rising times for changes made together. They end at now, because the server flattens future ones. */
  stamps(count: number): Instant[] {
    const earliestMs = this.nowMs() - count + 1;
    const followsLast = this.lastStampMs >= earliestMs && this.lastStampMs < this.nowMs() + NOISE_MS;
    const firstMs = followsLast ? this.lastStampMs + 1 : earliestMs;
    this.lastStampMs = firstMs + count - 1;
    return Array.from({ length: count }, (_, at) => new Date(firstMs + at).toISOString());
  }

  /** The server read its clock between `askedAtMs` and now. Taking it to be now errs behind, never ahead. */
  async correct(serverNow: Instant, askedAtMs: number): Promise<void> {
    const serverMs = Date.parse(serverNow);
    if (serverMs < askedAtMs || serverMs > this.nowMs()) this.offsetMs = serverMs - this.deviceTime();
    const { offsetMs } = this;
    if (Math.abs(offsetMs - this.savedOffsetMs) < NOISE_MS) return;
    await this.disk.write('clock', offsetMs);
    this.savedOffsetMs = offsetMs;
  }
}
