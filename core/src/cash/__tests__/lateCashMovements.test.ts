import { cashIn, handOver } from '../..';
import { TestFamily } from '../../../test/testFamily';

let family: TestFamily;

function createSpend(amountMinor: number) {
  return family.change('jar.spend', { childId: family.childId, jar: 'save', amountMinor, note: 'Comic' });
}

function countSaveJar(countedMinor: number) {
  const jar = family.jar('save');
  const displayed = { expectedMinor: cashIn(jar), lastCountId: jar.lastCountId };
  return family.do('jar.count', { childId: family.childId, jar: 'save', countedMinor, ...displayed });
}

beforeEach(async () => {
  family = await TestFamily.start();
  await family.add('save', 1000);
});

it('deducts spends once when they sync after a later count', async () => {
  const offlineSpends = [createSpend(200), createSpend(100)];
  await countSaveJar(700);
  for (const spend of offlineSpends) expect(await family.send(spend)).toMatchObject({ ok: true });
  expect(family.balance('save')).toBe(700);
});

it('deducts a late spend that was made after the count', async () => {
  await countSaveJar(700);
  const offlineSpend = createSpend(200);
  await family.add('save', 50);
  await family.send(offlineSpend);
  expect(family.balance('save')).toBe(550);
});

it('deducts a late spend when the count was undone', async () => {
  const offlineSpend = createSpend(200);
  await family.do('jar.undo', { childId: family.childId, entryId: await countSaveJar(700) });
  await family.send(offlineSpend);
  expect(family.balance('save')).toBe(800);
});

it('credits the uncounted jar of a late move', async () => {
  const data = { childId: family.childId, from: 'save', to: 'spend', amountMinor: 300, note: 'Fair' } as const;
  const offlineMove = family.change('jar.move', data);
  await countSaveJar(700);
  await family.send(offlineMove);
  expect([family.balance('save'), family.balance('spend')]).toEqual([700, 300]);
});

it('credits the cash of a late payday once', async () => {
  await family.do('chore.mark', { choreId: await family.chore(200), rewardMinor: 200, approve: true });
  const { kind, data } = handOver(family.jar('save'));
  const offlinePayday = family.change(kind, data);
  await countSaveJar(1200);
  await family.send(offlinePayday);
  expect(family.jar('save')).toMatchObject({ balanceMinor: 1200, owedMinor: 0 });
});

it('pays late chore pay in full, since it moves no cash', async () => {
  const offlineApproval = family.change('chore.mark', {
    choreId: await family.chore(200),
    rewardMinor: 200,
    approve: true,
  });
  await countSaveJar(700);
  await family.send(offlineApproval);
  expect(family.balance('save')).toBe(900);
});

it('rescales a counted jar on a late currency change', async () => {
  const lateCurrencyChange = family.change('family.edit', { currency: 'JOD' });
  await countSaveJar(700);
  await family.send(lateCurrencyChange);
  expect(family.balance('save')).toBe(7000);
});
