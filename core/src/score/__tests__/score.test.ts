import { addDays, chartWeeks, levelOf, nextLevelOf, pointsByWeek, scoreOf, streakOf } from '../..';
import { TestFamily } from '../../../test/testFamily';

let family: TestFamily;
let questlineId: string;

const dayInWeek = (week: number) => addDays('2027-01-06', (week - 1) * 7);
const depositIn = (week: number, more = {}) =>
  family.on(dayInWeek(week)).do('deposit.log', { questlineId, amountMinor: 100, ...more });
const streakDays = () =>
  family
    .rows('scoreEvents')
    .filter(({ reason }) => reason === 'streak')
    .map(({ createdAt }) => createdAt.slice(0, 10));

beforeEach(async () => {
  family = await TestFamily.start();
  questlineId = await family.goal(1_000_000);
});

it('rewards the first deposit of the 4th and 8th week in a row', async () => {
  for (const week of [1, 2, 3, 4, 4, 5, 6, 7, 8, 8, 9]) await depositIn(week);
  expect(streakDays()).toEqual([dayInWeek(4), dayInWeek(8)]);
  expect(streakOf(scoreOf(family.state)!, dayInWeek(10))).toEqual({ weeks: 9, savedThisWeek: false, weeksToAward: 3 });
  expect(streakOf(scoreOf(family.state)!, dayInWeek(11)).weeks).toBe(0);
});

it('starts again after a missed week, whatever date a deposit is given', async () => {
  for (const week of [1, 2, 3]) await depositIn(week);
  await depositIn(5, { savedOn: dayInWeek(4) });
  expect(streakDays()).toEqual([]);
});

it('rewards a run that a late phone completes', async () => {
  for (const week of [2, 4, 3, 1]) await depositIn(week);
  expect(streakDays()).toHaveLength(1);
});

it("takes a deleted deposit's streak points and its week back", async () => {
  for (const week of [1, 2, 3]) await depositIn(week);
  await family.do('deposit.delete', { depositId: await depositIn(4) });
  await depositIn(5);
  expect(family.points).toBe(8);
});

it('scores a lesson once', async () => {
  await family.do('lesson.complete', { lessonId: 'coins' });
  await family.do('lesson.complete', { lessonId: 'coins' });
  expect(family.points).toBe(5);
});

it('climbs the levels at their thresholds', () => {
  expect([0, 49, 50, 150, 350, 700].map((points) => levelOf(points).id)).toEqual([
    'acorn',
    'acorn',
    'sprout',
    'sapling',
    'oak',
    'champion',
  ]);
  expect([nextLevelOf(50)?.points, nextLevelOf(700)]).toEqual([150, undefined]);
});

it('charts the last twelve weeks', async () => {
  for (const week of [1, 2, 13, 13]) await depositIn(week);
  const points = pointsByWeek(chartWeeks(dayInWeek(13), 'UTC'), family.rows('scoreEvents'));
  expect(points).toEqual([2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4]);
});

it('does not count a match toward the streak', async () => {
  await family.do('questline.edit', { questlineId, matchPercent: 50 });
  await depositIn(1, { withMatch: true });
  expect(scoreOf(family.state)!.weeklyDeposits).toEqual([1]);
});

it("assigns a deposit to the week of the family's time zone", async () => {
  await family.do('family.edit', { timeZone: 'Pacific/Auckland' });
  await family.on('2027-01-10', '11:00').do('deposit.log', { questlineId, amountMinor: 100 });
  expect(scoreOf(family.state)!.firstWeek).toBe('2027-01-11');
});
