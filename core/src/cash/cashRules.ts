import { z } from 'zod';
import { fields } from '../changes/fields';
import { rule } from '../changes/rule';
import { jarOf, postEntry } from '../jars/entries';
import type { Owing } from '../model/rows';
import { cashIn, jarHolding } from './owing';

function owedAfterPayday({ owedMinor, promisedMinor }: Owing, upToMinor: number): number {
  return Math.min(owedMinor, Math.max(0, promisedMinor - upToMinor));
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
      postEntry(books, { id, childId, at }, (entry) => {
        if (differenceMinor > 0) entry.credit(kind, differenceMinor, 'correction');
        else entry.debit(kind, -differenceMinor, 'correction');
      });
    },
  ),
};
