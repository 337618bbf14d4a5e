import { milestonesOf, percentSaved, undoIntent } from '../..';
import { TestFamily } from '../../../test/testFamily';

async function saving(targetMinor: number, matchPercent = 0) {
  const family = await TestFamily.start();
  await family.add('save', 3000);
  const questlineId = await family.goal(targetMinor, { matchPercent });
  const goal = () => family.state.questlines[questlineId];
  return {
    family,
    questlineId,
    goal,
    standing: () => [family.balance('save'), goal().savedMinor, family.points],
    log: (amountMinor: number, more = {}) => family.do('deposit.log', { questlineId, amountMinor, ...more }),
    remove: (depositId: string, mayReopen = false) => family.do('deposit.delete', { depositId, mayReopen }),
  };
}

it('adds a match, and takes back exactly what a deleted deposit brought', async () => {
  const { family, standing, log, remove } = await saving(10000, 50);
  await log(1000, { withMatch: true });
  expect(standing()).toEqual([3000, 1500, 2]);
  const fromJar = await log(1001, { withMatch: true, childId: family.childId });
  expect(standing()).toEqual([1999, 3002, 4]);
  await remove(fromJar);
  expect(standing()).toEqual([3000, 1500, 2]);
  await remove(family.rows('deposits').find(({ isMatch }) => isMatch)!.id);
  expect(standing()).toEqual([3000, 1000, 2]);
});

it('leaves out a match of nothing', async () => {
  const { family, log } = await saving(10000, 10);
  await log(4, { withMatch: true });
  expect(family.rows('deposits')).toHaveLength(1);
});

it('holds one award of 20, which goes only with the deposit that earned it', async () => {
  const { family, questlineId, goal, standing, log, remove } = await saving(10000);
  const shown = () => [...standing(), goal().status === 'completed' ? 'completed' : percentSaved(goal())];
  const first = await log(9000);
  expect(shown()).toEqual([3000, 9000, 2, 90]);
  const fromJar = await log(2500, { childId: family.childId });
  expect(shown()).toEqual([500, 11500, 24, 'completed']);
  expect(await family.refusalOf('deposit.delete', { depositId: fromJar, mayReopen: false })).toEqual({
    code: 'wouldReopen',
  });
  await remove(fromJar, true);
  expect(shown()).toEqual([3000, 9000, 2, 90]);
  await log(999);
  expect(shown()).toEqual([3000, 9999, 4, 99]);
  await log(1);
  expect(shown()).toEqual([3000, 10000, 26, 'completed']);
  await remove(first, true);
  expect(shown()).toEqual([3000, 1000, 24, 10]);
  await family.do('questline.edit', { questlineId, targetMinor: 1000 });
  expect(shown()).toEqual([3000, 1000, 24, 'completed']);
});

it('keeps the award when the goal stays completed without its deposit', async () => {
  const { family, log, remove } = await saving(1000);
  const completing = await log(1000);
  await log(1000);
  await remove(completing);
  expect(family.points).toBe(22);
});

it('rounds progress down', async () => {
  const { goal, log } = await saving(20000);
  await log(19999);
  expect([percentSaved(goal()), goal().status]).toEqual([99, 'active']);
});

it("keeps a milestone's first date", async () => {
  const { family, questlineId, log, remove } = await saving(10000);
  await remove(await log(3000));
  family.on('2027-01-06');
  await log(5000);
  const days = milestonesOf(family.state, questlineId).map(({ reachedAt }) => reachedAt?.slice(0, 10));
  expect(days).toEqual(['2027-01-04', '2027-01-06', undefined, undefined]);
});

it('refuses more than the Save jar holds, and names the balance', async () => {
  const { family, questlineId, standing } = await saving(10000);
  const refusal = await family.refusalOf('deposit.log', { questlineId, amountMinor: 3001, childId: family.childId });
  expect(refusal).toEqual({ code: 'notEnoughInJar', details: { jar: 'save', balanceMinor: 3000 } });
  expect(standing()).toEqual([3000, 0, 0]);
});

it('accepts a late deposit into an archived goal', async () => {
  const { family, questlineId, goal, log } = await saving(1000);
  await family.do('questline.archive', { questlineId });
  await log(1000);
  expect(goal()).toMatchObject({ status: 'archived', savedMinor: 1000 });
  await family.do('questline.restore', { questlineId });
  expect([goal().status, family.points]).toEqual(['completed', 22]);
});

it('gives a deposit an earlier date but never a later one', async () => {
  const { family, questlineId, log } = await saving(10000);
  await log(100, { savedOn: '2026-12-25' });
  expect(family.rows('deposits')[0]).toMatchObject({ createdAt: '2026-12-25T12:00:00.000Z', streakWeek: '2027-01-04' });
  const refusal = await family.refusalOf('deposit.log', { questlineId, amountMinor: 1, savedOn: '2027-01-05' });
  expect(refusal).toEqual({ code: 'dateInFuture' });
});

it("undoes a deposit from the jar's history, once", async () => {
  const { family, standing, log } = await saving(10000);
  await log(700, { childId: family.childId });
  const undos = () =>
    family
      .rows('jarTransactions')
      .slice(1)
      .map((row) => undoIntent(family.state, row));
  const { kind, data } = undos()[0]!;
  await family.do(kind, data);
  await family.do(kind, data);
  expect(standing()).toEqual([3000, 0, 0]);
  expect(undos()).toEqual([null, null]);
});

it('accepts a late deposit into a completed goal, with no second award', async () => {
  const { family, goal, log } = await saving(1000);
  await log(1000);
  await log(300);
  expect([goal().status, goal().savedMinor, family.points]).toEqual(['completed', 1300, 24]);
});

it("records the match of a child's deposit as the family's money, rounded half up", async () => {
  const { family, log } = await saving(10000, 50);
  await log(1001, { withMatch: true, childId: family.childId });
  const match = family.rows('deposits').find(({ isMatch }) => isMatch);
  expect(match).toMatchObject({ amountMinor: 501, source: 'family', childId: null });
});
