import { z } from 'zod';
import { fields } from '../changes/fields';
import { refuse } from '../changes/refusal';
import { rule, type Rule } from '../changes/rule';
import { postEntry } from './entries';
import { firstStepOf, reverseEntry } from './reversal';

const entry = z.strictObject({ childId: fields.id, amountMinor: fields.amount, note: fields.reason });
const oneJarEntry = entry.extend({ jar: fields.jar });

function oneJarRule(kind: 'add' | 'spend' | 'give'): Rule<typeof oneJarEntry> {
  return rule(oneJarEntry, ({ books, id, at }, { childId, jar, amountMinor, note }) => {
    postEntry(books, { id, childId, at, note }, (posting) => {
      if (kind === 'add') posting.credit(jar, amountMinor, kind);
      else posting.debit(jar, amountMinor, kind);
    });
  });
}

export const jarRules = {
  'jar.add': oneJarRule('add'),
  'jar.spend': oneJarRule('spend'),
  'jar.give': oneJarRule('give'),

  'jar.move': rule(
    entry.extend({ from: fields.jar, to: fields.jar }),
    ({ books, id, at }, { childId, from, to, amountMinor, note }) => {
      if (from === to) refuse('sameJar');
      postEntry(books, { id, childId, at, note }, (posting) => posting.move(from, to, amountMinor));
    },
  ),

  /** Chore pay and deposits have changes of their own, because more than a jar hangs on them. */
  'jar.undo': rule(
    z.strictObject({ childId: fields.id, entryId: fields.id }),
    ({ books, at }, { childId, entryId }) => {
      const first = firstStepOf(books, childId, entryId);
      if (first.isReversal || first.kind === 'chore' || first.kind === 'questline') refuse('cannotUndo');
      if (!first.isUndone) reverseEntry(books, first, at);
    },
  ),
};
