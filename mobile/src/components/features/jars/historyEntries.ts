import {
  dayOf,
  JAR_KINDS,
  sumAmounts,
  type Day,
  type Jar,
  type JarKind,
  type JarTransaction,
  type JarTransactionKind,
} from '@paintjar/core';

const MOVE_STEP_COUNT = 2;

/** The transactions that share an `entryId`, summed per jar. */
export interface HistoryEntry {
  /** Any one of the transactions. They share the note, time, origin and undo state. */
  transaction: JarTransaction;
  kind: JarTransactionKind;
  day: Day;
  /** The net change of each jar whose balance changed. */
  jarChanges: { jar: JarKind; amountMinor: number }[];
  netMinor: number;
}

/** A split payment reaches Spend and Share through `move` steps, so the kind of one step can be misleading. */
function getEntryKind({ kind, steps, choreId }: JarTransaction): JarTransactionKind {
  if (steps <= MOVE_STEP_COUNT) return kind;
  return choreId ? 'chore' : 'allowance';
}

/** Groups `transactions` by entry and preserves their order. They may be filtered to one jar. */
export function groupTransactions(
  transactions: readonly JarTransaction[],
  jars: Record<JarKind, Jar>,
  timeZone: string,
): HistoryEntry[] {
  const stepsByEntryId = new Map<string, JarTransaction[]>();
  for (const transaction of transactions) {
    stepsByEntryId.set(transaction.entryId, [...(stepsByEntryId.get(transaction.entryId) ?? []), transaction]);
  }
  return [...stepsByEntryId.values()].map((steps) => ({
    transaction: steps[0],
    kind: getEntryKind(steps[0]),
    day: dayOf(steps[0].createdAt, timeZone),
    jarChanges: JAR_KINDS.map((jar) => ({
      jar,
      amountMinor: sumAmounts(steps.filter(({ jarId }) => jarId === jars[jar].id)),
    })).filter(({ amountMinor }) => amountMinor !== 0),
    netMinor: sumAmounts(steps),
  }));
}
