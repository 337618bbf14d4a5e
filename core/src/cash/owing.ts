import type { Instant } from '../calendar/days';
import type { Jar, Owing } from '../model/rows';

export function owing({ owedMinor, promisedMinor }: Owing, nextOwedMinor: number): Owing {
  return { owedMinor: nextOwedMinor, promisedMinor: promisedMinor + Math.max(0, nextOwedMinor - owedMinor) };
}

/** What stays owed when money leaves: `owedFirstMinor` of the debt goes first, then cash, then the rest of the debt. */
export function owedAfterTaking({ owedMinor }: Owing, leftMinor: number, owedFirstMinor: number): number {
  return Math.min(Math.max(0, owedMinor - owedFirstMinor), leftMinor);
}

/** The coins and notes that should really be in a jar. */
export function cashIn({ balanceMinor, owedMinor }: Jar): number {
  return balanceMinor - owedMinor;
}

export function jarHolding(jar: Jar, balanceMinor: number, owedMinor: number, at: Instant): Jar {
  const next = { ...jar, balanceMinor, ...owing(jar, owedMinor) };
  const cashMoved = cashIn(next) !== cashIn(jar) && at > (jar.cashMovedAt ?? '');
  return cashMoved ? { ...next, cashMovedAt: at } : next;
}
