import { jarsOf } from '@paintjar/core';
import { failWith, GOAL, holdNext, household } from './household';

async function afterCrossedSpends() {
  const home = await household();
  await home.other.do('jar.spend', home.inJar(800));
  await home.other.sync.syncNow();
  const spendId = await home.phone.do('jar.spend', home.inJar(700));
  await home.phone.do('jar.add', home.inJar(1));
  await home.phone.sync.syncNow();
  return { ...home, spendId };
}

/** Makes the server turn one change down until the returned function is called. */
function turnDown({ phone, server }: Awaited<ReturnType<typeof household>>, changeId: string) {
  phone.transport.push = (changes) =>
    changes.some(({ id }) => id === changeId) ? failWith(400)() : server.push(changes);
  return () => (phone.transport.push = server.push);
}

it('keeps a refused change with its reason across restarts, and lets the queue go on', async () => {
  const { phone, spendId, childId } = await afterCrossedSpends();
  await phone.open();
  const reason = { code: 'notEnoughInJar', details: { jar: 'spend', balanceMinor: 200 } };
  expect(phone.status.attention).toMatchObject([{ id: spendId, reason, change: { data: { amountMinor: 700 } } }]);
  expect([phone.spendMinor(childId), phone.status.unsentCount]).toEqual([201, 0]);
});

it('brings it back when trying again fails, and applies it once when that works', async () => {
  const { phone, spendId, childId, inJar } = await afterCrossedSpends();
  await phone.sync.retryAttention(spendId);
  await phone.sync.syncNow();
  expect(phone.status.attention).toMatchObject([{ id: spendId, reason: { details: { balanceMinor: 201 } } }]);

  await phone.do('jar.add', inJar(2000));
  await Promise.all([phone.sync.retryAttention(spendId), phone.sync.retryAttention(spendId)]);
  expect((await phone.open()).status).toMatchObject({ attention: [], unsentCount: 2 });
  await phone.sync.start();
  expect([phone.spendMinor(childId), phone.status.attention]).toEqual([1501, []]);
});

it('discards it for good', async () => {
  const { phone, spendId } = await afterCrossedSpends();
  await phone.sync.discardAttention(spendId);
  expect((await phone.launch()).status).toMatchObject({ attention: [], unsentCount: 0 });
  expect(phone.stores.plainText).not.toContain(spendId);
});

it('holds later edits with the refused change that they name, and replays them in order', async () => {
  const home = await household();
  const { phone, inJar } = home;
  const questlineId = await phone.do('questline.create', GOAL);
  const relent = turnDown(home, questlineId);
  const dependants = [
    await phone.do('questline.edit', { questlineId, title: 'Second' }),
    await phone.do('deposit.log', { questlineId, amountMinor: 500 }),
  ];
  const pull = holdNext(phone, 'pull');
  const syncing = phone.sync.syncNow();
  await pull.reached;
  await phone.do('jar.add', inJar(1));
  dependants.push(await phone.do('questline.edit', { questlineId, title: 'Third' }));
  dependants.push(await phone.do('deposit.delete', { depositId: dependants[1] }));
  pull.release();
  await syncing;

  await phone.open();
  const attention = [{ id: questlineId, dependants: dependants.map((id) => ({ id })) }];
  expect(phone.status).toMatchObject({ attention, unsentCount: 1 });
  relent();
  await phone.sync.retryAttention(questlineId);
  await phone.sync.start();
  expect((await home.serverRows()).questlines).toMatchObject([{ title: 'Third', savedMinor: 0 }]);
  expect(phone.status.attention).toEqual([]);
});

it("groups an approval with its refused mark, and a payday with its jar's refused child", async () => {
  const home = await household();
  const { phone, childId } = home;
  const choreId = await phone.do('chore.create', { childId, title: 'Tidy up', rewardMinor: 200, repeat: 'none' });
  const markId = await phone.do('chore.mark', { choreId, rewardMinor: 200 });
  await phone.do('chore.approve', { choreId, period: 'once' });
  turnDown(home, markId);
  await phone.sync.syncNow();

  const addId = await phone.do('child.add', { name: 'Ben', colour: '#3366ff' });
  await phone.do('payday.mark', { jarId: jarsOf(phone.family.state, addId).save.id, upToMinor: 0 });
  turnDown(home, addId);
  await phone.sync.syncNow();
  expect(phone.status.attention).toMatchObject([
    { id: markId, dependants: [{ kind: 'chore.approve' }] },
    { id: addId, dependants: [{ kind: 'payday.mark' }] },
  ]);
});

it('keeps two refusals apart when they only name the same child', async () => {
  const { phone, other, childId, inJar } = await household();
  await other.do('child.remove', { childId });
  await other.sync.syncNow();
  await phone.do('child.edit', { childId, name: 'Adaeze' });
  await phone.do('jar.add', inJar(1));
  await phone.sync.syncNow();
  expect(phone.status.attention.map(({ reason }) => reason.code)).toEqual(['childNotFound', 'childNotFound']);
});

it('does not list a change that was applied before its resend was refused', async () => {
  const { server, phone, childId, inJar } = await household();
  await phone.do('jar.add', inJar(50));
  phone.transport.push = (changes) => server.push(changes).then(failWith());
  await phone.sync.syncNow();
  phone.transport.push = failWith(400);
  await phone.sync.syncNow();
  expect([phone.status.attention, phone.spendMinor(childId)]).toEqual([[], 1050]);
});

describe('a refused change that a late duplicate request applies', () => {
  async function applyRefusedSpend() {
    const { server, phone, childId, inJar, sendFromElsewhere } = await household();
    await sendFromElsewhere([{ kind: 'jar.spend', data: inJar(1000) }]);
    await phone.do('jar.spend', inJar(300));
    await phone.sync.syncNow();
    await sendFromElsewhere([{ kind: 'jar.add', data: inJar(1000) }]);
    const [item] = phone.status.attention;
    await server.push([item.change]);
    return { phone, childId, itemId: item.id };
  }

  it('leaves Needs attention with the next pull', async () => {
    const { phone } = await applyRefusedSpend();
    await phone.sync.syncNow();
    expect(phone.status.attention).toEqual([]);
  });

  it('is shown once when it is retried during that pull', async () => {
    const { phone, childId, itemId } = await applyRefusedSpend();
    const pull = holdNext(phone, 'pull');
    const synced = phone.sync.syncNow();
    await pull.reached;
    phone.transport.push = failWith();
    await phone.sync.retryAttention(itemId);
    pull.release();
    await synced;
    expect(phone.spendMinor(childId)).toBe(700);
  });
});
