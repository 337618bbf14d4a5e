import {
  applyChanges,
  familyOf,
  TABLE_NAMES,
  type Change,
  type Instant,
  type Intent,
  type Patch,
  type Refusal,
  type Row,
} from '@paintjar/core';
import { namesCreatedBy, type QueuedChange } from './attention';
import type { Snapshot } from './storage/snapshot';
import { View } from './view';

export type Judgement = { ok: true; queued: QueuedChange[]; patch: Patch } | { ok: false; problem: Refusal };

/** Each change carries the currency that the family has when its turn comes. */
export function toChanges(view: View, intents: readonly (Intent & { id: string })[], stamps: Instant[]): Change[] {
  let currency = familyOf(view.state)?.currency;
  return intents.map(({ id, kind, data }, position) => {
    if ('currency' in data) currency = data.currency ?? currency;
    return { id, at: stamps[position], currency, kind, data } as Change;
  });
}

/** Runs new changes over the view, which stays as it is. One refusal refuses them all. */
export async function judge(view: View, changes: readonly Change[], userId: string, now: Instant): Promise<Judgement> {
  const known = new Set<string>();
  const learn = (patch: Patch): Patch => {
    for (const table of TABLE_NAMES) for (const { id } of patch.rows[table] ?? []) known.add(id);
    return patch;
  };
  const isNew = ({ id }: Row): boolean => !known.has(id) && !TABLE_NAMES.some((table) => id in view.state[table]);

  const { outcomes, patch } = await applyChanges(view.state, changes, {
    userId,
    now,
    load: async (queries) => learn(await view.load(queries)),
  });
  const queued: QueuedChange[] = [];
  for (const [position, outcome] of outcomes.entries()) {
    if (!outcome.ok) return { ok: false, problem: outcome.refusal };
    queued.push({ change: changes[position], creates: namesCreatedBy(changes[position], outcome.patch, isNew) });
    learn(outcome.patch);
  }
  return { ok: true, queued, patch };
}

/** A change that the rules now refuse shows nothing. It stays in the outbox, since the server has the last word. */
export async function replay(
  snapshot: Snapshot,
  outbox: readonly QueuedChange[],
  userId: string,
  now: Instant,
): Promise<View> {
  const view = new View(snapshot);
  const changes = outbox.map(({ change }) => change);
  const { patch } = await applyChanges(view.state, changes, { userId, now, load: (queries) => view.load(queries) });
  view.apply(patch);
  return view;
}
