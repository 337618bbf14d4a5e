import type { Instant } from '../calendar/days';
import type { Books } from '../changes/books';
import { refuse } from '../changes/refusal';
import { deriveId } from '../model/ids';
import type { JarTransaction } from '../model/rows';
import { postEntry, stepId } from './entries';

export function firstStepOf(books: Books, childId: string, entryId: string): JarTransaction {
  const first = books.find('jarTransactions', entryId, [childId]);
  return first?.step === 0 && first.childId === childId ? first : refuse('entryNotFound');
}

/** Posts the opposite of an entry, last step first. The entry itself stays in the history. */
export function reverseEntry(books: Books, first: JarTransaction, at: Instant): void {
  const { id, childId, note, choreId, period } = first;
  const ids = Array.from({ length: first.steps }, (_, step) => stepId(id, step));
  const steps = books.findAll('jarTransactions', ids, [childId]).reverse();

  postEntry(books, { id: deriveId(id, 'undo'), childId, at, note, choreId, period, isReversal: true }, (entry) => {
    for (const step of steps) {
      const { jarId, amountMinor, owedMinor, kind, otherJar } = step;
      const jar = (books.find('jars', jarId) ?? refuse('childNotFound')).kind;
      books.update('jarTransactions', step, { isUndone: true });
      if (otherJar) {
        if (amountMinor > 0) entry.move(jar, otherJar, amountMinor, owedMinor);
      } else if (amountMinor > 0) entry.debit(jar, amountMinor, kind, owedMinor);
      else entry.credit(jar, -amountMinor, kind, Math.abs(owedMinor));
    }
  });
}
