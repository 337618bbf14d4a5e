import assert from 'node:assert/strict';
import type { AllRows } from './memoryLedger';

function totals<Row>(rows: readonly Row[], key: (row: Row) => string, amount: (row: Row) => number) {
  const sums = new Map<string, number>();
  for (const row of rows) sums.set(key(row), (sums.get(key(row)) ?? 0) + amount(row));
  return (of: string) => sums.get(of) ?? 0;
}

/** Adds up a family's history afresh and holds every running total against it. */
export function expectBooksToBalance(rows: AllRows) {
  const inJar = totals(
    rows.jarTransactions,
    (row) => row.jarId,
    (row) => row.amountMinor,
  );
  for (const jar of rows.jars) {
    assert.equal(jar.balanceMinor, inJar(jar.id), 'a balance equals its transactions');
    assert.ok(Number.isSafeInteger(jar.balanceMinor) && jar.balanceMinor >= 0, 'no jar is below 0');
    assert.ok(jar.owedMinor >= 0 && jar.owedMinor <= jar.balanceMinor, 'a jar is owed no more than it holds');
  }

  const inGoal = totals(
    rows.deposits,
    (row) => row.questlineId,
    (row) => row.amountMinor,
  );
  const eventIds = new Set(rows.scoreEvents.map(({ id }) => id));
  for (const goal of rows.questlines) {
    const isReached = goal.savedMinor >= goal.targetMinor;
    assert.equal(goal.savedMinor, inGoal(goal.id), "a Questline's total equals its deposits");
    assert.ok(goal.owedMinor >= 0 && goal.owedMinor <= goal.savedMinor, 'a goal is owed no more than it holds');
    assert.equal(goal.completedAt !== null, isReached, 'a goal is completed when it is reached');
    if (goal.status !== 'archived') assert.equal(goal.status, isReached ? 'completed' : 'active');
    if (isReached || goal.awardId) assert.ok(eventIds.has(goal.awardId!), 'a completed goal holds its award');
  }

  const earned = totals(
    rows.scoreEvents,
    (row) => row.familyId,
    (row) => row.points,
  );
  for (const score of rows.scores) {
    assert.equal(score.points, earned(score.id), 'the score equals its events');
    assert.ok(
      score.weeklyDeposits.every((count) => count >= 0),
      'no week holds fewer than no deposits',
    );
  }

  const chorePay = rows.jarTransactions.filter(({ kind }) => kind === 'chore');
  const paidFor = totals(
    chorePay,
    (row) => `${row.choreId}/${row.period}`,
    (row) => row.amountMinor,
  );
  const openChores = new Set(rows.chores.filter(({ active }) => active).map(({ id }) => id));
  for (const mark of rows.choreCompletions) {
    const due = mark.state === 'approved' ? mark.rewardMinor : 0;
    assert.equal(paidFor(`${mark.choreId}/${mark.period}`), due, 'an approval pays once, and nothing else pays');
    if (mark.state === 'pending') assert.ok(openChores.has(mark.choreId), 'a waiting mark has an open chore');
  }

  const children = new Set(rows.children.map(({ id }) => id));
  for (const row of Object.values(rows).flat()) {
    if ('childId' in row && row.childId) assert.ok(children.has(row.childId), 'no row names a removed child');
  }
}
