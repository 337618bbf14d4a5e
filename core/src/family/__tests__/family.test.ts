import { familyOf } from '../..';
import { expectBooksToBalance } from '../../../test/expectBooksToBalance';
import { TestFamily } from '../../../test/testFamily';

let family: TestFamily;
let depositId: string;

beforeEach(async () => {
  family = await TestFamily.start();
  const { childId } = family;
  await family.add('save', 3000);
  await family.do('allowance.set', { childId, amountMinor: 500, weekday: 6 });
  await family.do('interest.set', { childId, weeklyRateBp: 100 });
  await family.do('chore.mark', { choreId: await family.chore(200), rewardMinor: 200, approve: true });
  const questlineId = await family.goal(10000, { childId });
  depositId = await family.do('deposit.log', { questlineId, amountMinor: 1200, childId });
});

describe('removing a child', () => {
  it('erases all that is theirs, and keeps their deposits and the points', async () => {
    await family.do('child.remove', { childId: family.childId });
    expect(JSON.stringify(family.allRows())).not.toMatch(new RegExp(`Ada|${family.childId}`));
    expect([family.rows('questlines')[0].savedMinor, family.points]).toEqual([1200, 5]);
    await family.do('deposit.delete', { depositId });
    expect(family.rows('jarTransactions')).toEqual([]);
  });
});

it('takes twenty children and no more', async () => {
  const child = { name: 'Kit', colour: '#112233' };
  for (let count = 1; count < 20; count++) await family.do('child.add', child);
  expect(await family.refusalOf('child.add', child)).toEqual({ code: 'tooManyChildren' });
});

describe('changing currency', () => {
  it.each([
    ['EUR', 2000],
    ['JPY', 20],
    ['JOD', 20000],
  ])('keeps face values in %s', async (currency, balance) => {
    await family.do('family.edit', { currency });
    expect(family.balance('save')).toBe(balance);
    expect(family.rows('allowances')[0].amountMinor).toBe(balance / 4);
    expectBooksToBalance(family.allRows());
  });

  it('is refused where a fraction would be lost', async () => {
    await family.add('spend', 150);
    expect(await family.refusalOf('family.edit', { currency: 'JPY' })).toEqual({ code: 'fractionWouldBeLost' });
    expect([familyOf(family.state)?.currency, family.balance('save')]).toEqual(['USD', 2000]);
  });

  it('ignores the fraction of a deleted match', async () => {
    const questlineId = await family.goal(10000, { matchPercent: 50 });
    const matchedId = await family.do('deposit.log', { questlineId, amountMinor: 100, withMatch: true });
    await family.do('deposit.delete', { depositId: matchedId });
    expect(await family.refusalOf('family.edit', { currency: 'JPY' })).toBeNull();
  });

  it("ignores the fraction of a removed chore's reward", async () => {
    await family.do('chore.remove', { choreId: await family.chore(50) });
    expect(await family.refusalOf('family.edit', { currency: 'JPY' })).toBeNull();
  });

  it("ignores the fraction of a rejected mark's reward", async () => {
    const choreId = await family.chore(50);
    await family.do('chore.mark', { choreId, rewardMinor: 50 });
    await family.do('chore.reject', { choreId, period: '2027-01-04' });
    await family.do('chore.edit', { choreId, rewardMinor: 100 });
    expect(await family.refusalOf('family.edit', { currency: 'JPY' })).toBeNull();
  });

  it("is refused for the fraction of a pending mark's reward", async () => {
    const choreId = await family.chore(50);
    await family.do('chore.mark', { choreId, rewardMinor: 50 });
    await family.do('chore.edit', { choreId, rewardMinor: 100 });
    expect(await family.refusalOf('family.edit', { currency: 'JPY' })).toEqual({ code: 'fractionWouldBeLost' });
  });

  it('refuses an amount that was queued with other decimals', async () => {
    const queue = () =>
      family.change('jar.add', { childId: family.childId, jar: 'save', amountMinor: 500, note: 'Gift' });
    const [first, second] = [queue(), queue()];
    await family.do('family.edit', { currency: 'EUR' });
    expect(await family.send(first)).toMatchObject({ ok: true });
    await family.do('family.edit', { currency: 'JPY' });
    expect(await family.send(second)).toEqual({ ok: false, refusal: { code: 'currencyChanged' } });
  });
});

it('records the time of a PIN reset for the other devices', async () => {
  await family.do('family.edit', { pinHash: 'salt:new', isPinReset: true });
  expect(familyOf(family.state)).toMatchObject({ pinHash: 'salt:new', pinResetAt: family.now });
});

it('records no reset for an ordinary PIN change', async () => {
  await family.do('family.edit', { pinHash: 'salt:new' });
  expect(familyOf(family.state)).toMatchObject({ pinHash: 'salt:new', pinResetAt: null });
});
