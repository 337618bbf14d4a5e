import { EMPTY_STATE, type FamilyState } from '@paintjar/core';
import type { AttentionItem } from './attention';
import type { Revisions } from './replica';

export type FamilyPhase =
  'closed' | 'opening' | 'unreadable' | 'downloading' | 'downloadFailed' | 'needsSetup' | 'ready';

export interface FamilyReport {
  phase: FamilyPhase;
  state: FamilyState;
  /** From 0 to 1, during the first download. */
  downloadProgress: number;
  revisions: Revisions;
  clockCorrectionMs: number;
}

export type SyncStatus = 'synced' | 'sending' | 'offline' | 'retrying' | 'storageFailed';

export interface SyncReport {
  /** `offline` also stands for a server that does not answer. */
  status: SyncStatus;
  /** Whether the phone has a network. */
  isOnline: boolean;
  unsentCount: number;
  attention: AttentionItem[];
  wasReloaded: boolean;
}

/** Each is called only when its report differs from the one before. */
export interface SyncListener {
  onFamily(report: FamilyReport): void;
  onSync(report: SyncReport): void;
  /** Something failed that is neither the network nor the phone's storage. */
  onFault(error: unknown): void;
}

export const CLOSED_FAMILY: FamilyReport = {
  phase: 'closed',
  state: EMPTY_STATE,
  downloadProgress: 0,
  revisions: {},
  clockCorrectionMs: 0,
};

export const IDLE_SYNC: SyncReport = {
  status: 'synced',
  isOnline: true,
  unsentCount: 0,
  attention: [],
  wasReloaded: false,
};
