import type { Change, PullPage, PushReply } from '@paintjar/core';
import type { KeyValueStore, SecretStore } from '../device/types';

/** `push` and `pull` reject with an `ApiError`. */
export interface Transport {
  push(changes: readonly Change[]): Promise<PushReply>;
  pull(since: string): Promise<PullPage>;
  isHealthy(): Promise<boolean>;
}

/** All that one device's sync needs from outside. */
export interface SyncPorts {
  userId: string;
  storage: KeyValueStore;
  secrets: SecretStore;
  transport: Transport;
  /** The device's own clock, in milliseconds. */
  deviceTime: () => number;
  newId: () => string;
  random: () => number;
  /** Returns the function that cancels the timer. */
  startTimer: (delayMs: number, onTime: () => void) => () => void;
}
