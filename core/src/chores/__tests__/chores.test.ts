import { approvalQueue, choresOn } from '../..';
import { TestFamily } from '../../../test/testFamily';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
let family: TestFamily;
let choreId: string;

const mark = (more = {}) => family.do('chore.mark', { choreId, rewardMinor: 200, ...more });
const monday = () => ({ choreId, period: MONDAY });
const statusOn = (day: string) =>
  choresOn(family.state, family.state.children[family.childId], day).find(({ chore }) => chore.id === choreId)?.status;

beforeEach(async () => {
  family = await TestFamily.start({ day: MONDAY });
  choreId = await family.chore(200);
});

it('pays only on approval, and takes five quick taps as one', async () => {
  for (let tap = 0; tap < 5; tap++) await mark();
  expect([approvalQueue(family.state).length, family.balance('save')]).toEqual([1, 0]);
  for (let tap = 0; tap < 5; tap++) await family.do('chore.approve', monday());
  await mark();
  expect([statusOn(MONDAY), family.balance('save'), family.points]).toEqual(['approved', 200, 3]);
  expect(family.rows('jarTransactions')).toMatchObject([{ kind: 'chore', note: 'Tidy up' }]);
});

it("pays Monday's mark on Tuesday with Monday's reward, and leaves Tuesday free", async () => {
  await mark();
  await family.on(TUESDAY).do('chore.edit', { choreId, rewardMinor: 500 });
  await family.do('chore.approve', monday());
  expect([family.balance('save'), statusOn(TUESDAY)]).toEqual([200, 'todo']);
});

it('frees the period on a rejection, or when the child takes the mark back', async () => {
  for (const kind of ['chore.reject', 'chore.unmark'] as const) {
    await mark();
    expect(statusOn(MONDAY)).toBe('pending');
    await family.do(kind, monday());
    expect(statusOn(MONDAY)).toBe('todo');
  }
});

it.each([
  ['chore.approve', 'chore.reject', 'alreadyApproved'],
  ['chore.reject', 'chore.approve', 'alreadyRejected'],
] as const)('lets %s stand when %s crosses it', async (first, second, code) => {
  await mark();
  await family.do(first, monday());
  expect(await family.refusalOf(second, monday())).toEqual({ code });
});

it('takes a weekly chore once from Monday to Sunday', async () => {
  choreId = await family.chore(200, { repeat: 'weekly' });
  for (const day of [TUESDAY, '2027-01-10', '2027-01-11']) {
    family.on(day);
    await mark({ approve: true });
  }
  expect(family.rows('choreCompletions').map(({ period }) => period)).toEqual([MONDAY, '2027-01-11']);
});

it('closes a one-off chore on approval, and opens it again on undo', async () => {
  choreId = await family.chore(200, { repeat: 'none' });
  await mark({ approve: true });
  await mark({ approve: true });
  expect([statusOn(MONDAY), family.balance('save')]).toEqual([undefined, 200]);
  await family.do('chore.undo', { choreId, period: 'once' });
  expect([statusOn(MONDAY), family.balance('save')]).toEqual(['pending', 0]);
});

it('keeps the points of an undone approval, and gives none for approving again', async () => {
  await mark({ approve: true });
  await family.do('chore.undo', monday());
  expect([family.balance('save'), family.points]).toEqual([0, 3]);
  await family.do('chore.approve', monday());
  expect([family.balance('save'), family.points]).toEqual([200, 3]);
});

it("drops a removed chore's pending marks and keeps what it paid", async () => {
  await mark({ approve: true });
  family.on(TUESDAY);
  await mark();
  await family.do('chore.remove', { choreId });
  expect(approvalQueue(family.state)).toEqual([]);
  expect(family.rows('jarTransactions')).toMatchObject([{ amountMinor: 200, note: 'Tidy up' }]);
  expect(await family.refusalOf('chore.approve', { choreId, period: TUESDAY })).toEqual({ code: 'markNotFound' });
});

it('offers a chore only on its weekdays', async () => {
  await family.do('chore.edit', { choreId, weekdays: [2, 4] });
  expect([statusOn(MONDAY), statusOn(TUESDAY)]).toEqual(['notToday', 'todo']);
  expect(await family.refusalOf('chore.mark', { choreId, rewardMinor: 200 })).toEqual({ code: 'choreNotToday' });
});

it('rests during a holiday', async () => {
  await family.do('pause.set', { childId: family.childId, until: MONDAY });
  expect([statusOn(MONDAY), statusOn(TUESDAY)]).toEqual(['paused', 'todo']);
  expect(await family.refusalOf('chore.mark', { choreId, rewardMinor: 200 })).toEqual({ code: 'chorePaused' });
});

it("puts a mark on the family's day, not on UTC's", async () => {
  await family.do('family.edit', { timeZone: 'America/Los_Angeles' });
  family.on(TUESDAY, '03:00');
  await mark();
  expect(approvalQueue(family.state)[0].mark.period).toBe(MONDAY);
});

describe('a daily chore that becomes weekly after marks on Monday and Tuesday', () => {
  beforeEach(async () => {
    await mark({ approve: true });
    family.on(TUESDAY);
    await mark();
    await family.do('chore.edit', { choreId, repeat: 'weekly' });
  });

  it("counts as done for that week once Tuesday's mark is approved", async () => {
    await family.do('chore.approve', { choreId, period: TUESDAY });
    expect(statusOn('2027-01-06')).toBe('approved');
  });

  it("is not offered that week while Tuesday's mark is pending", () => {
    expect(statusOn('2027-01-06')).toBe('notToday');
  });

  it('is offered the next week', () => {
    expect(statusOn('2027-01-11')).toBe('todo');
  });
});
