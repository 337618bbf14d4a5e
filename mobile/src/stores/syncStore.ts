import { create } from 'zustand';
import { IDLE_SYNC, type SyncReport } from '../sync/reports';
import { activeSync } from './activeSync';

export type { AttentionItem, AttentionReason } from '../sync/attention';
export type { SyncStatus } from '../sync/reports';

export const useSyncStore = create<SyncReport>(() => IDLE_SYNC);

/** Resolves with true when the outbox is sent and the pull is in. */
export async function syncNow(): Promise<boolean> {
  return activeSync()?.syncNow() ?? false;
}

/** This and the two below resolve with false when the phone could not save the step. */
export async function retryAttention(id: string): Promise<boolean> {
  return activeSync()?.retryAttention(id) ?? false;
}

export async function discardAttention(id: string): Promise<boolean> {
  return activeSync()?.discardAttention(id) ?? false;
}

export async function dismissReloaded(): Promise<boolean> {
  return activeSync()?.dismissReloaded() ?? false;
}
