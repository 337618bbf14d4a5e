import type { RuleContext } from '../changes/rule';
import { postEntry } from '../jars/entries';
import { deriveId } from '../model/ids';
import type { Jar } from '../model/rows';
import { cashIn } from './owing';

/**
 * A count already includes cash that moved before it. If the change in `context` is older than a jar's last count,
 * this posts the opposite correction, so that the order of sync does not affect the balance.
 */
export function offsetLateCashMovements({ books, id, at }: RuleContext, jarsBeforeChange: readonly Jar[]): void {
  for (const previousJar of jarsBeforeChange) {
    const { id: jarId, childId, kind, lastCountId, cashMovedAt } = previousJar;
    // `cashMovedAt` is never earlier than the count, so this check spares a history read for changes in order.
    if (lastCountId === null || cashMovedAt === null || at >= cashMovedAt) continue;

    const jar = books.find('jars', jarId);
    const movedMinor = jar ? cashIn(jar) - cashIn(previousJar) : 0;
    if (movedMinor === 0) continue;

    const count = books.find('jarTransactions', lastCountId, [childId]);
    if (!count || count.isUndone || at >= count.createdAt) continue;
    const head = { id: deriveId(id, `countOffset/${jarId}`), childId, at: count.createdAt };
    postEntry(books, head, (entry) => entry.correctBalance(kind, -movedMinor));
  }
}
