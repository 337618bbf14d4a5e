import { duePayments, interestProjection, weeklyInterest } from '../..';
import { TestFamily } from '../../../test/testFamily';

let family: TestFamily;

const setAllowance = (amountMinor: number, weekday: number) =>
  family.do('allowance.set', { childId: family.childId, amountMinor, weekday });
const paidDays = () => family.rows('jarTransactions').map(({ createdAt }) => createdAt.slice(5, 10));

async function saveAfterOpening(day: string, withInterest = true) {
  await family.on(day).do('payments.settle', { withInterest });
  return family.balance('save');
}

describe('a Saturday allowance of 5.00, set up on a Saturday', () => {
  beforeEach(async () => {
    family = await TestFamily.start({ day: '2027-01-02' });
    await setAllowance(500, 6);
  });

  it('starts a week later, catches up eight dates at most and never pays a week twice', async () => {
    expect(await saveAfterOpening('2027-01-02')).toBe(0);
    expect(await saveAfterOpening('2027-01-09')).toBe(500);
    const [{ allowance }] = duePayments(family.state, '2027-03-30', false);
    expect(allowance.skipped).toEqual(['2027-01-16', '2027-01-23', '2027-01-30']);
    expect(await saveAfterOpening('2027-03-30')).toBe(4500);
    expect(await saveAfterOpening('2027-03-30')).toBe(4500);
    expect(paidDays().slice(1)).toEqual(['02-06', '02-13', '02-20', '02-27', '03-06', '03-13', '03-20', '03-27']);
    expect(await saveAfterOpening('2027-04-03')).toBe(5000);
    await setAllowance(500, 7);
    expect(await saveAfterOpening('2027-04-04')).toBe(5000);
    expect(await saveAfterOpening('2027-04-11')).toBe(5500);
  });

  it('pays what is due at the old amount before an edit', async () => {
    family.on('2027-01-17');
    await setAllowance(900, 6);
    expect(await saveAfterOpening('2027-01-23')).toBe(1900);
  });

  it('does not pay a week twice after stopping and starting', async () => {
    await family.on('2027-01-09').do('allowance.stop', { childId: family.childId });
    await setAllowance(500, 7);
    expect(await saveAfterOpening('2027-01-10')).toBe(500);
  });

  it('pays no catch-up for a holiday with an end date', async () => {
    await family.do('pause.set', { childId: family.childId, from: '2027-01-10', until: '2027-01-23' });
    await saveAfterOpening('2027-01-31');
    expect(paidDays()).toEqual(['01-09', '01-30']);
  });

  it('pays no catch-up when a holiday is ended by hand', async () => {
    await family.on('2027-01-10').do('pause.set', { childId: family.childId });
    expect(duePayments(family.state, '2027-02-01', false)).toEqual([]);
    await family.on('2027-02-01').do('pause.end', { childId: family.childId });
    await saveAfterOpening('2027-02-06');
    expect(paidDays()).toEqual(['01-09', '02-06']);
  });

  it('is paid into Save and then split, with odd units staying in Save', async () => {
    await setAllowance(505, 6);
    await family.do('split.set', { childId: family.childId, spendPercent: 30, sharePercent: 10 });
    await saveAfterOpening('2027-01-09');
    expect(family.rows('jarTransactions').map(({ amountMinor }) => amountMinor)).toEqual([505, -151, 151, -50, 50]);
    expect(family.rows('jars').map(({ owedMinor }) => owedMinor)).toEqual([304, 151, 50]);
  });
});

describe('5 % interest on 100.00 with a Saturday allowance of 10.00', () => {
  beforeEach(async () => {
    family = await TestFamily.start({ day: '2027-05-01' });
    await family.add('save', 10000);
    await setAllowance(1000, 6);
    await family.do('interest.set', { childId: family.childId, weeklyRateBp: 500 });
  });

  it.each([
    ['2027-05-07', 10000],
    ['2027-05-08', 11500],
    ['2027-05-24', 14728],
    ['2027-07-26', 24321],
  ])('compounds before the allowance, next opened on %s', async (day, balance) => {
    expect(await saveAfterOpening(day)).toBe(balance);
  });

  it('dates each payment on its due day, interest first', async () => {
    await saveAfterOpening('2027-05-16');
    const payments = family.rows('jarTransactions').slice(1);
    payments.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    expect(payments.map(({ createdAt, kind, amountMinor }) => [createdAt.slice(5, 10), kind, amountMinor])).toEqual([
      ['05-08', 'interest', 500],
      ['05-08', 'allowance', 1000],
      ['05-15', 'interest', 575],
      ['05-15', 'allowance', 1000],
    ]);
  });

  it('reports the interest dates beyond the latest eight as skipped', () => {
    const [{ interest }] = duePayments(family.state, '2027-07-26', true);
    expect(interest.skipped).toEqual(['2027-05-08', '2027-05-15', '2027-05-22', '2027-05-29']);
  });

  it('pays due interest at the old rate before an edit', async () => {
    await family.on('2027-05-09').do('interest.set', { childId: family.childId, weeklyRateBp: 1000 });
    expect(family.balance('save')).toBe(11500);
  });

  it('waits while Pro is off and catches up when it is back', async () => {
    expect(await saveAfterOpening('2027-05-15', false)).toBe(12000);
    expect(family.rows('interestSettings')[0].lastAppliedOn).toBe('2027-05-01');
    expect(await saveAfterOpening('2027-05-16')).toBe(13230);
  });

  it('starts seven days after it is switched on again', async () => {
    await family.do('interest.set', { childId: family.childId, weeklyRateBp: 0 });
    await family.on('2027-05-05').do('interest.set', { childId: family.childId, weeklyRateBp: 100 });
    expect(await saveAfterOpening('2027-05-11')).toBe(11000);
    expect(await saveAfterOpening('2027-05-12')).toBe(11110);
  });
});

it('stops interest at a thousand million', () => {
  expect(weeklyInterest(99_999_999_999, 1000, 'USD')).toBe(9_999_999_999);
  expect(weeklyInterest(100_000_000_000, 1000, 'USD')).toBe(0);
});

it('projects 100.00 at 10 % past 14,000 in a year', () => {
  expect(interestProjection(10000, 1000, 'USD', 52)[52]).toBeGreaterThan(1_400_000);
});

it('rounds interest down', () => {
  expect(weeklyInterest(199, 100, 'USD')).toBe(1);
});

it.each([
  ['07:59', 0],
  ['08:00', 500],
])("pays an allowance from midnight in the family's time zone, at %s UTC", async (time, expectedMinor) => {
  family = await TestFamily.start({ timeZone: 'America/Los_Angeles' });
  await setAllowance(500, 6);
  await family.on('2027-01-09', time).do('payments.settle', {});
  expect(family.balance('save')).toBe(expectedMinor);
});
