import type { Instant, RowOf, TableName } from '@paintjar/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { ClosedError } from '../sync/errors';
import { NOT_SAVED } from '../sync/familySync';
import type { Submission, SubmitResult } from '../sync/replica';
import { CLOSED_FAMILY, IDLE_SYNC, type FamilyReport } from '../sync/reports';
import type { HistoryOptions } from '../sync/view';
import { activeSync, attachSync, detachSync } from './activeSync';
import { syncNow, useSyncStore } from './syncStore';

export type { Submission, SubmitProblem, SubmitResult } from '../sync/replica';
export type { FamilyPhase } from '../sync/reports';

export const useFamilyStore = create<FamilyReport>(() => CLOSED_FAMILY);

interface Opening {
  userId: string;
  /** Without a session the family is only read, so that its PIN can still be checked. */
  hasSession: boolean;
}

let opening: Opening | undefined;

/** Resolves when the phone's own copy is read. It does not wait for the network. */
export async function openFamily(wanted: Opening): Promise<void> {
  const closed = closeFamily();
  const thisOpening = (opening = { ...wanted });
  await closed;
  if (opening !== thisOpening) return;

  const sync = attachSync(wanted.userId, {
    onFamily: (report) => useFamilyStore.setState(report),
    onSync: (report) => useSyncStore.setState(report),
    onFault: console.error,
  });
  await sync.open();
  if (wanted.hasSession) void sync.start();
}

export function closeFamily(): Promise<void> {
  opening = undefined;
  const closed = detachSync();
  useFamilyStore.setState(CLOSED_FAMILY);
  useSyncStore.setState(IDLE_SYNC);
  return closed;
}

/** Tries again after `unreadable` or `downloadFailed`. */
export async function retryOpen(): Promise<void> {
  if (opening && useFamilyStore.getState().phase === 'unreadable') await openFamily(opening);
  else await syncNow();
}

export function newId(): string {
  return randomUUID();
}

/** The time by the server's clock, as far as this phone knows it. */
export function now(): Instant {
  return activeSync()?.now() ?? new Date().toISOString();
}

/** Saves all of the intents or none. When it resolves with `ok`, they are on the phone and in the store. */
export async function submit(...intents: Submission[]): Promise<SubmitResult> {
  return activeSync()?.submit(intents) ?? NOT_SAVED;
}

/** What `submit` would answer. It saves and shows nothing. */
export async function rehearse(...intents: Submission[]): Promise<SubmitResult> {
  return activeSync()?.rehearse(intents) ?? NOT_SAVED;
}

/** Newest first, with the outbox applied. `within` holds leading values of the table's history order. */
export function readHistory<T extends TableName>(
  table: T,
  within?: readonly string[],
  options?: HistoryOptions<T>,
): Promise<RowOf[T][]> {
  return activeSync()?.history(table, within, options) ?? Promise.reject(new ClosedError());
}
