import type { Instant } from '../calendar/days';
import { jarHolding, owedAfterTaking } from '../cash/owing';
import type { Books } from '../changes/books';
import { refuse } from '../changes/refusal';
import { deriveId } from '../model/ids';
import type { Jar, JarKind, JarTransaction, JarTransactionKind } from '../model/rows';

export interface EntryHead extends Partial<
  Pick<JarTransaction, 'note' | 'isReversal' | 'choreId' | 'period' | 'questlineId' | 'depositId'>
> {
  id: string;
  childId: string;
  at: Instant;
}

type Step = Pick<JarTransaction, 'jarId' | 'amountMinor' | 'owedMinor' | 'kind' | 'otherJar'>;

export function jarOf(books: Books, childId: string, kind: JarKind): Jar {
  return books.working('jars').find((jar) => jar.childId === childId && jar.kind === kind) ?? refuse('childNotFound');
}

export function stepId(entryId: string, step: number): string {
  return step === 0 ? entryId : deriveId(entryId, `step/${step}`);
}

/** The only writer of balances, so that a balance always equals its transactions. */
class Entry {
  readonly steps: Step[] = [];

  constructor(
    private readonly books: Books,
    private readonly head: EntryHead,
  ) {}

  credit(into: JarKind, amountMinor: number, kind: JarTransactionKind, owedMinor = 0, otherJar?: JarKind): void {
    const jar = jarOf(this.books, this.head.childId, into);
    this.write(jar, { jarId: jar.id, amountMinor, owedMinor, kind, otherJar: otherJar ?? null });
  }

  /** Returns how much of the amount was still owed instead of cash. */
  debit(from: JarKind, amountMinor: number, kind: JarTransactionKind, owedFirstMinor = 0, otherJar?: JarKind): number {
    const jar = jarOf(this.books, this.head.childId, from);
    if (amountMinor > jar.balanceMinor) refuse('notEnoughInJar', { jar: from, balanceMinor: jar.balanceMinor });
    const owedMinor = owedAfterTaking(jar, jar.balanceMinor - amountMinor, owedFirstMinor) - jar.owedMinor;
    this.write(jar, { jarId: jar.id, amountMinor: -amountMinor, owedMinor, kind, otherJar: otherJar ?? null });
    return Math.abs(owedMinor);
  }

  move(from: JarKind, to: JarKind, amountMinor: number, owedFirstMinor = 0): void {
    this.credit(to, amountMinor, 'move', this.debit(from, amountMinor, 'move', owedFirstMinor, to), from);
  }

  correctBalance(jar: JarKind, differenceMinor: number): void {
    if (differenceMinor > 0) this.credit(jar, differenceMinor, 'correction');
    else this.debit(jar, -differenceMinor, 'correction');
  }

  private write(jar: Jar, step: Step): void {
    const balanceMinor = jar.balanceMinor + step.amountMinor;
    this.books.put('jars', jarHolding(jar, balanceMinor, jar.owedMinor + step.owedMinor, this.head.at));
    this.steps.push(step);
  }
}

export function postEntry<Result>(books: Books, head: EntryHead, write: (entry: Entry) => Result): Result {
  const entry = new Entry(books, head);
  const result = write(entry);
  entry.steps.forEach((written, step) => {
    books.add('jarTransactions', {
      id: stepId(head.id, step),
      childId: head.childId,
      ...written,
      note: head.note ?? null,
      createdAt: head.at,
      entryId: head.id,
      step,
      steps: entry.steps.length,
      isUndone: false,
      isReversal: head.isReversal ?? false,
      choreId: head.choreId ?? null,
      period: head.period ?? null,
      questlineId: head.questlineId ?? null,
      depositId: head.depositId ?? null,
    });
  });
  return result;
}
