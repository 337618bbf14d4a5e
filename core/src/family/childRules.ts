import { z } from 'zod';
import type { Day } from '../calendar/days';
import { fields } from '../changes/fields';
import { refuse } from '../changes/refusal';
import { rule } from '../changes/rule';
import { deriveId } from '../model/ids';
import { LIMITS } from '../model/limits';
import { JAR_KINDS } from '../model/rows';
import { ageOf, childById } from './children';

const ERASED_WITH_CHILD = [
  'jarTransactions',
  'jars',
  'choreCompletions',
  'chores',
  'allowances',
  'interestSettings',
] as const;

const profile = z.strictObject({ name: fields.name, birthYear: fields.birthYear.nullish(), colour: fields.colour });

function checkBorn(birthYear: number | null | undefined, today: Day): void {
  if ((ageOf({ birthYear: birthYear ?? null }, today) ?? 0) < 0) refuse('birthYearInvalid');
}

export const childRules = {
  'child.add': rule(profile, ({ books, id, at, family, today }, { name, birthYear = null, colour }) => {
    if (books.working('children').length >= LIMITS.children) refuse('tooManyChildren');
    checkBorn(birthYear, today);
    books.add('children', {
      id,
      familyId: family.id,
      name,
      birthYear,
      colour,
      spendPercent: 0,
      sharePercent: 0,
      pausedFrom: null,
      pausedUntil: null,
      lastAllowanceOn: null,
      createdAt: at,
    });
    for (const kind of JAR_KINDS) {
      books.put('jars', {
        id: deriveId(id, kind),
        childId: id,
        kind,
        balanceMinor: 0,
        owedMinor: 0,
        promisedMinor: 0,
        cashMovedAt: null,
        lastCountId: null,
      });
    }
  }),

  'child.edit': rule(profile.partial().extend({ childId: fields.id }), ({ books, today }, { childId, ...edit }) => {
    checkBorn(edit.birthYear, today);
    books.update('children', childById(books, childId), edit);
  }),

  'child.remove': rule(z.strictObject({ childId: fields.id }), ({ books }, { childId }) => {
    if (!books.findUnlessDeleted('children', childId, 'childNotFound')) return;
    for (const table of ERASED_WITH_CHILD) {
      for (const { id } of books.where(table, 'childId', childId)) books.remove(table, id);
    }
    for (const table of ['deposits', 'questlines'] as const) {
      for (const row of books.where(table, 'childId', childId)) books.update(table, row, { childId: null });
    }
    books.remove('children', childId);
  }),
};
