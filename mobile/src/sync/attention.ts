import type { Change, Patch, Refusal, Row } from '@paintjar/core';

/** `serverRefused` stands for a change that the server turned down without a reason that this app knows. */
export type AttentionReason = Refusal | { code: 'serverRefused'; details?: undefined };

export interface QueuedChange {
  change: Change;
  /** The names by which a later change can refer to what this one makes. */
  creates: readonly string[];
}

export interface RefusedChange extends QueuedChange {
  reason: AttentionReason;
  /** The id of the refused change on which this one depends, or else its own. */
  groupId: string;
}

export interface AttentionItem {
  id: string;
  change: Change;
  reason: AttentionReason;
  /** Later changes that name what this one would have made. They are tried again or discarded with it. */
  dependants: Change[];
}

/** The server's answers, by outbox number. */
export type Verdicts = ReadonlyMap<number, AttentionReason | 'applied'>;

const NAMED_BY_ID = ['children', 'jars', 'paintStyles', 'questlines', 'deposits', 'chores'] as const;

function markName({ choreId, period }: { choreId: string; period: string }): string {
  return `${choreId}/${period}`;
}

export function namesCreatedBy(change: Change, { rows }: Patch, isNew: (row: Row) => boolean): string[] {
  const entries = (rows.jarTransactions ?? []).filter(({ step }) => step === 0);
  const made = [...NAMED_BY_ID.flatMap((table): Row[] => rows[table] ?? []), ...entries].filter(isNew);
  const marks = change.kind === 'chore.mark' ? (rows.choreCompletions ?? []) : [];
  return [...made.map(({ id }) => id), ...marks.map(markName)];
}

function namesUsedBy({ data }: Change): string[] {
  const ids = Object.entries(data).flatMap(([field, id]) => (field.endsWith('Id') && typeof id === 'string' ? id : []));
  return 'period' in data ? [...ids, markName(data)] : ids;
}

/**
 * Parts the outbox into what still waits and what needs attention; applied changes are in neither. An unsent change
 * that depends on a refused one goes with it, so that trying again sends them in their first order.
 */
export function sortOut<Entry extends QueuedChange & { number: number }>(
  outbox: readonly Entry[],
  verdicts: Verdicts,
): { waiting: Entry[]; refused: RefusedChange[] } {
  const waiting: Entry[] = [];
  const refused: RefusedChange[] = [];
  const unmade = new Map<string, RefusedChange>();
  for (const entry of outbox) {
    const { change, creates } = entry;
    const verdict = verdicts.get(entry.number);
    const [cause] = namesUsedBy(change).flatMap((name) => unmade.get(name) ?? []) as (RefusedChange | undefined)[];
    const reason = verdict === 'applied' ? undefined : (verdict ?? cause?.reason);
    if (reason) {
      const held = { change, creates, reason, groupId: cause?.groupId ?? change.id };
      refused.push(held);
      for (const name of creates) unmade.set(name, held);
    } else {
      if (!verdict) waiting.push(entry);
      for (const name of creates) unmade.delete(name);
    }
  }
  return { waiting, refused };
}

/**
 * The ids of the `queued` changes whose main row, which takes the change's id, is in `page`. The server applied these
 * even if the phone saw a refusal: an earlier reply was lost, or a duplicate request arrived late.
 */
export function findAppliedIds(queued: readonly QueuedChange[], page: Patch): string[] {
  if (queued.length === 0) return [];
  const changeIds = new Set(queued.map(({ change }) => change.id));
  const rowIds = Object.values<Row[]>(page.rows).flatMap((rows) => rows.map(({ id }) => id));
  return [...rowIds, ...Object.values(page.deleted).flat()].filter((id) => changeIds.has(id));
}

export function attentionItems(refused: readonly RefusedChange[]): AttentionItem[] {
  const items = new Map<string, AttentionItem>();
  for (const { groupId, change, reason } of refused) {
    const item = items.get(groupId);
    if (item) item.dependants.push(change);
    else items.set(groupId, { id: groupId, change, reason, dependants: [] });
  }
  return [...items.values()];
}
