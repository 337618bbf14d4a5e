import { TestFamily } from '../../../test/testFamily';

let family: TestFamily;
const entry = (amountMinor: number) => ({ childId: family.childId, amountMinor, note: 'Comic' });
const undo = (entryId: string) => family.refusalOf('jar.undo', { childId: family.childId, entryId });

beforeEach(async () => {
  family = await TestFamily.start();
  await family.add('spend', 500);
});

it('refuses to spend, give or move more than the jar holds', async () => {
  const refusal = { code: 'notEnoughInJar', details: { jar: 'spend', balanceMinor: 500 } };
  expect(await family.refusalOf('jar.spend', { ...entry(800), jar: 'spend' })).toEqual(refusal);
  expect(await family.refusalOf('jar.give', { ...entry(501), jar: 'spend' })).toEqual(refusal);
  expect(await family.refusalOf('jar.move', { ...entry(501), from: 'spend', to: 'save' })).toEqual(refusal);
  expect([family.balance('spend'), family.balance('save')]).toEqual([500, 0]);
});

it('wants a reason and two different jars', async () => {
  expect(await family.refusalOf('jar.add', { ...entry(1), jar: 'save', note: ' ' })).toEqual({
    code: 'reasonRequired',
  });
  expect(await family.refusalOf('jar.move', { ...entry(1), from: 'spend', to: 'spend' })).toEqual({ code: 'sameJar' });
});

it('undoes a move once, by reversing it', async () => {
  const move = await family.do('jar.move', { ...entry(200), from: 'spend', to: 'share' });
  expect([await undo(move), await undo(move)]).toEqual([null, null]);
  expect([family.balance('spend'), family.balance('share')]).toEqual([500, 0]);
  expect(family.rows('jarTransactions').map(({ amountMinor }) => amountMinor)).toEqual([500, -200, 200, -200, 200]);
});

it('cannot undo money that has been spent since', async () => {
  await family.do('jar.spend', { ...entry(100), jar: 'spend' });
  expect(await undo(family.rows('jarTransactions')[0].id)).toMatchObject({ code: 'notEnoughInJar' });
});
