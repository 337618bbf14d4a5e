import { TestFamily } from '../../../test/testFamily';

let family: TestFamily;
const gift = (data = {}) =>
  family.change('jar.add', { childId: family.childId, jar: 'save', amountMinor: 100, note: 'Gift', ...data });

beforeEach(async () => {
  family = await TestFamily.start();
});

it.each([
  [{ amountMinor: 0 }, 'amountZero'],
  [{ amountMinor: 1.5 }, 'changeInvalid'],
  [{ amountMinor: '100' }, 'changeInvalid'],
  [{ amountMinor: 100_000_001 }, 'amountTooLarge'],
  [{ note: 'a\0b' }, 'textUnstorable'],
  [{ note: 'half \ud83d' }, 'textUnstorable'],
  [{ note: 'x'.repeat(201) }, 'noteTooLong'],
  [{ balanceMinor: 5 }, 'changeInvalid'],
])('refuses %j alone, and applies the rest of its batch', async (data, code) => {
  const { outcomes } = await family.apply([gift(), gift(data), gift()], family.now);
  expect(outcomes).toMatchObject([{ ok: true }, { refusal: { code } }, { ok: true }]);
  expect(family.balance('save')).toBe(200);
});

it('refuses what is no change at all', async () => {
  const { outcomes } = await family.apply([null, 7, { ...gift(), kind: 'constructor' }], family.now);
  expect(outcomes.map((outcome) => !outcome.ok && outcome.refusal.code)).toEqual([
    'changeInvalid',
    'changeInvalid',
    'kindUnknown',
  ]);
});

it("refuses a change whose id is a derived row's id", async () => {
  await family.add('save', 100);
  await family.do('jar.move', { childId: family.childId, from: 'save', to: 'spend', amountMinor: 50, note: 'Toy' });
  const derivedRow = family.rows('jarTransactions').find(({ step }) => step === 1)!;
  expect(await family.send({ ...gift(), id: derivedRow.id })).toEqual({
    ok: false,
    refusal: { code: 'changeInvalid' },
  });
});

it('counts an emoji as one character', async () => {
  expect(await family.send(gift({ note: '🎂'.repeat(200) }))).toMatchObject({ ok: true });
});

it.each(['2031-01-01T00:00:00Z', '1970-01-01T00:00:05Z'])('takes the impossible time %s as now', async (at) => {
  await family.send({ ...gift(), at });
  expect(family.rows('jarTransactions')[0].createdAt).toBe(family.now);
});

it('brings two offline phones to the same money', async () => {
  const { childId } = family;
  await family.add('spend', 1000);
  await family.do('allowance.set', { childId, amountMinor: 500, weekday: 6 });
  const choreId = await family.chore(200);
  await family.do('chore.mark', { choreId, rewardMinor: 200 });
  const questlineId = await family.goal(10000);
  await family.do('deposit.log', { questlineId, amountMinor: 9000 });

  family.on('2027-01-09');
  const offline = (amountMinor: number) => [
    family.change('payments.settle', { withInterest: false }),
    family.change('chore.approve', { choreId, period: '2027-01-04' }),
    family.change('lesson.complete', { lessonId: 'coins' }),
    family.change('deposit.log', { questlineId, amountMinor: 1000 }),
    family.change('jar.spend', { childId, jar: 'spend', amountMinor, note: 'Toy' }),
  ];
  await family.apply(offline(800), family.now);
  const { outcomes } = await family.apply(offline(700), family.now);

  expect(outcomes.map(({ ok }) => ok)).toEqual([true, true, true, true, false]);
  expect([family.balance('save'), family.balance('spend')]).toEqual([700, 200]);
  expect([family.state.questlines[questlineId].savedMinor, family.points]).toEqual([11000, 34]);
});
