import { applyChanges, fields, REFUSAL_STATUS, type ChangeResult, type Refusal } from '@paintjar/core';
import type { Prisma } from '../generated/prisma/client';
import { lockAccount } from '../prisma/lock-account';
import { loadRows, loadWorkingState } from './load';
import { savePush } from './save';
import { Statement } from './statement';

function sentIdOf(change: unknown): string | null {
  const id = (change as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id : null;
}

function toResult(id: string | null, refusal: Refusal | undefined): ChangeResult {
  return refusal ? { id, status: REFUSAL_STATUS[refusal.code], ...refusal } : { id, status: 200 };
}

/** Applies the changes that are new, and returns the refusals by change id. */
async function applyOnce(
  db: Prisma.TransactionClient,
  userId: string,
  changes: ReadonlyMap<string, unknown>,
): Promise<Map<string, Refusal>> {
  const statement = (): Statement => new Statement(db, userId);
  const version = await lockAccount(db, userId);
  const { state, appliedIds } = await loadWorkingState(statement(), [...changes.keys()]);

  const newIds = [...changes.keys()].filter((id) => !appliedIds.has(id));
  const newChanges = newIds.map((id) => changes.get(id));
  const { outcomes, patch } = await applyChanges(state, newChanges, {
    userId,
    now: new Date().toISOString(),
    load: (queries) => loadRows(statement(), queries),
  });

  const acceptedIds = newIds.filter((_, index) => outcomes[index].ok);
  if (acceptedIds.length > 0) await savePush(statement(), patch, acceptedIds, version);
  return new Map(outcomes.flatMap((outcome, index) => (outcome.ok ? [] : [[newIds[index], outcome.refusal]])));
}

/** Must run in a transaction. A change that stands twice in the batch is judged once, and answered alike both times. */
export async function applyPush(
  db: Prisma.TransactionClient,
  userId: string,
  changes: readonly unknown[],
): Promise<ChangeResult[]> {
  const sent = changes.map((change) => {
    const sentId = sentIdOf(change);
    return { change, sentId, id: fields.id.safeParse(sentId).data };
  });
  const distinct = new Map<string, unknown>();
  for (const { id, change } of sent) if (id && !distinct.has(id)) distinct.set(id, change);

  const refusals = await applyOnce(db, userId, distinct);
  return sent.map(({ id, sentId }) => toResult(sentId, id ? refusals.get(id) : { code: 'changeInvalid' }));
}
