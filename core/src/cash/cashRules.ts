import { z } from 'zod';
import { fields } from '../changes/fields';
import { refuse } from '../changes/refusal';
import { rule } from '../changes/rule';
import { jarOf, postEntry } from '../jars/entries';
import type { Owing } from '../model/rows';
import { cashIn, jarHolding } from './owing';

function owedAfterPayday({ owedMinor, promisedMinor }: Owing, upToMinor: number): number {
  return Math.min(owedMinor, Math.max(0, promisedMinor - upToMinor));
}

/** The row's `promisedMinor`, `owedMinor` and total when the payday was marked. */
const markedPayday = z.strictObject({ upToMinor: fields.total, owedMinor: fields.amount, totalMinor: fields.total });

/** Returns the row's `owedMinor` without `payday`. `totalMinor` is the row's current balance or savings. */
function getOwedAfterUndo(row: Owing, totalMinor: number, payday: z.output<typeof markedPayday>): number {
  if (payday.owedMinor > Math.min(payday.upToMinor, payday.totalMinor)) refuse('changeInvalid');
  const clearedMinor = row.promisedMinor - row.owedMinor;
  const isAlreadyUndone = clearedMinor < payday.upToMinor;
  if (isAlreadyUndone) return row.owedMinor;

  // After any other cash movement, the running totals no longer show how much the payday cleared.
  const cashMinor = totalMinor - row.owedMinor;
  if (clearedMinor > payday.upToMinor || cashMinor !== payday.totalMinor) refuse('cashMovedSincePayday');
  return row.owedMinor + payday.owedMinor;
}

export const cashRules = {
  /** `upToMinor` is the promised total that the parent saw, so the same payday marked twice clears it once. */
  'payday.mark': rule(
    z.union([
      z.strictObject({ jarId: fields.id, upToMinor: fields.total }),
      z.strictObject({ questlineId: fields.id, upToMinor: fields.total }),
    ]),
    ({ books, at }, data) => {
      if ('questlineId' in data) {
        const questline = books.findUnlessDeleted('questlines', data.questlineId, 'questlineNotFound');
        if (questline) books.update('questlines', questline, { owedMinor: owedAfterPayday(questline, data.upToMinor) });
        return;
      }
      const jar = books.findUnlessDeleted('jars', data.jarId, 'childNotFound');
      if (jar) books.update('jars', jar, jarHolding(jar, jar.balanceMinor, owedAfterPayday(jar, data.upToMinor), at));
    },
  ),

  /** Leaves `promisedMinor` unchanged, so that the same `upToMinor` marks the payday again. */
  'payday.undo': rule(
    z.union([markedPayday.extend({ jarId: fields.id }), markedPayday.extend({ questlineId: fields.id })]),
    ({ books, at }, data) => {
      if ('questlineId' in data) {
        const questline = books.findUnlessDeleted('questlines', data.questlineId, 'questlineNotFound');
        if (!questline) return;
        books.update('questlines', questline, { owedMinor: getOwedAfterUndo(questline, questline.savedMinor, data) });
        return;
      }
      const jar = books.findUnlessDeleted('jars', data.jarId, 'childNotFound');
      if (!jar) return;
      const owedMinor = getOwedAfterUndo(jar, jar.balanceMinor, data);
      const { cashMovedAt } = jarHolding(jar, jar.balanceMinor, owedMinor, at);
      books.update('jars', jar, { owedMinor, cashMovedAt });
    },
  ),

  /** `expectedMinor` and `lastCountId` are the jar as the parent saw it. */
  'jar.count': rule(
    z.strictObject({
      childId: fields.id,
      jar: fields.jar,
      countedMinor: fields.total,
      expectedMinor: fields.total,
      lastCountId: fields.id.nullable(),
    }),
    ({ books, id, at }, { childId, jar: kind, countedMinor, expectedMinor, lastCountId }) => {
      const jar = jarOf(books, childId, kind);
      // A count that arrives after later cash movements must not wipe them out: only its difference still holds, and
      // not even that if another count has corrected the jar meanwhile.
      const isLate = at < (jar.cashMovedAt ?? '');
      if (isLate && jar.lastCountId !== lastCountId) return;
      const differenceMinor = countedMinor - (isLate ? expectedMinor : cashIn(jar));
      if (differenceMinor === 0) return;

      books.update('jars', jar, { lastCountId: id });
      postEntry(books, { id, childId, at }, (entry) => entry.correctBalance(kind, differenceMinor));
    },
  ),
};
