import { contributionsTo, jarsOf, recentPace, weeklyToMeetTarget } from '../..';
import { TestFamily } from '../../../test/testFamily';

let family: TestFamily;
let questlineId: string;
const goal = () => family.state.questlines[questlineId];

beforeEach(async () => {
  family = await TestFamily.start();
  await family.add('save', 3000);
  questlineId = await family.goal(10000, { matchPercent: 10, targetDate: '2027-03-15' });
  await family.do('deposit.log', { questlineId, amountMinor: 1200, childId: family.childId });
  await family.do('deposit.log', { questlineId, amountMinor: 800 });
});

it('completes at a target equal to the savings, and reopens above them', async () => {
  await family.do('questline.edit', { questlineId, targetMinor: 2000 });
  expect([goal().status, family.points]).toEqual(['completed', 24]);
  await family.do('questline.edit', { questlineId, targetMinor: 2001 });
  expect([goal().status, goal().completedAt, family.points]).toEqual(['active', null, 24]);
});

it('archives and restores without moving money', async () => {
  const before = goal();
  await family.do('questline.archive', { questlineId });
  expect([goal().status, family.balance('save')]).toEqual(['archived', 1800]);
  await family.do('questline.restore', { questlineId });
  expect(goal()).toEqual(before);
});

it("returns a child's money when an unfinished goal is deleted, and keeps points and jar history", async () => {
  await family.do('questline.delete', { questlineId, refund: true });
  await family.do('questline.delete', { questlineId, refund: true });
  expect([family.balance('save'), family.points]).toEqual([3000, 4]);
  expect(family.rows('jarTransactions').map(({ amountMinor }) => amountMinor)).toEqual([3000, -1200, 1200]);
  expect(family.allRows()).toMatchObject({ questlines: [], deposits: [], milestones: [], paintings: [] });
});

it('returns nothing from a completed goal, and refuses a confirmation that promised otherwise', async () => {
  await family.do('deposit.log', { questlineId, amountMinor: 8000 });
  expect(await family.refusalOf('questline.delete', { questlineId, refund: true })).toEqual({ code: 'refundChanged' });
  await family.do('questline.delete', { questlineId, refund: false });
  expect(family.balance('save')).toBe(1800);
});

it('works out the weekly amount for the target date, rounded up', () => {
  expect(weeklyToMeetTarget(goal(), '2027-01-04')).toBe(800);
  expect(weeklyToMeetTarget(goal(), '2027-02-20')).toBe(2667);
  expect(weeklyToMeetTarget(goal(), '2027-03-15')).toBe(8000);
  expect(weeklyToMeetTarget(goal(), '2027-03-16')).toBeNull();
});

it('forecasts the finish from the last eight weeks', () => {
  const paceOn = (day: string) => recentPace(goal(), family.rows('deposits'), day, 'UTC');
  expect(paceOn('2027-01-04')).toEqual({ weeklyMinor: 2000, finishOn: '2027-02-01' });
  expect(paceOn('2027-01-31')).toEqual({ weeklyMinor: 500, finishOn: '2027-05-23' });
  expect(paceOn('2027-03-01')).toBeNull();
});

it('says who gave what', async () => {
  await family.do('deposit.log', { questlineId, amountMinor: 1000, withMatch: true });
  expect(contributionsTo(family.rows('deposits'))).toEqual([
    { giver: 'family', childId: null, amountMinor: 1800 },
    { giver: 'child', childId: family.childId, amountMinor: 1200 },
    { giver: 'match', childId: null, amountMinor: 100 },
  ]);
});

it('completes when the target is lowered below the savings', async () => {
  await family.do('questline.edit', { questlineId, targetMinor: 1500 });
  expect(goal()).toMatchObject({ status: 'completed', savedMinor: 2000, bestMilestone: 100 });
});

it("refunds each child's own deposits, without their matches", async () => {
  const siblingId = await family.do('child.add', { name: 'Kit', colour: '#112233' });
  await family.do('jar.add', { childId: siblingId, jar: 'save', amountMinor: 700, note: 'Gift' });
  await family.do('deposit.log', { questlineId, amountMinor: 650, childId: siblingId, withMatch: true });
  await family.do('questline.delete', { questlineId, refund: true });
  expect([family.balance('save'), jarsOf(family.state, siblingId).save.balanceMinor]).toEqual([3000, 700]);
});
