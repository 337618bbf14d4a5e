import { familyOf } from '@paintjar/core';
import { eraseAccount } from '../../mobile/src/sync/storage/keys';
import { failWith, GOAL, household } from './household';
import { MemoryServer } from './memoryServer';
import { FAMILY, TestPhone } from './testPhone';

const ROOT = 'account/parent/sync/root';

function keyHolding({ stores }: TestPhone, text: string) {
  return stores.keysWith('/blob/').find((key) => stores.values.get(key)!.includes(text))!;
}

describe('what cannot be read', () => {
  const newer = (root: string) => root.replace('"format":1', '"format":2');

  it.each<[string, (phone: TestPhone) => unknown]>([
    ['a newer format', ({ stores }) => stores.values.set(ROOT, newer(stores.values.get(ROOT)!))],
    ['a garbled root', ({ stores }) => stores.values.set(ROOT, '{"form')],
    ['a missing table', (phone) => phone.stores.values.delete(keyHolding(phone, 'Ada'))],
    ['a failed read', ({ stores }) => jest.spyOn(stores.storage, 'get').mockRejectedValue(new Error('I/O'))],
    ['a locked secret store', ({ stores }) => jest.spyOn(stores.secrets, 'get').mockRejectedValue(new Error('locked'))],
  ])('%s is an error, and nothing is overwritten', async (_, damage) => {
    const { phone } = await household();
    damage(phone);
    const { writes } = await phone.stores.useBy(async () => {
      await phone.launch();
      expect((await phone.sync.submit([{ kind: 'family.create', data: FAMILY }])).ok).toBe(false);
    });
    expect([phone.family.phase, writes]).toEqual(['unreadable', 0]);
  });

  it('a damaged chunk of history is an error, and the next sync mends it', async () => {
    const { phone, serverRows } = await household();
    phone.stores.values.set(keyHolding(phone, 'Because'), '[{');
    await phone.launch();
    await expect(phone.sync.history('jarTransactions')).rejects.toThrow('garbled');
    await phone.sync.syncNow();
    expect(await phone.allRows()).toEqual(await serverRows());
  });
});

describe('a failure at any write of a sync', () => {
  async function beforeSync() {
    const home = await household();
    const { phone, other, inJar } = home;
    await other.do('jar.spend', inJar(800));
    await other.sync.syncNow();
    await phone.do('jar.spend', inJar(700));
    await phone.do('family.edit', { pinHash: 'salt:second' });
    await phone.do('deposit.log', { questlineId: await phone.do('questline.create', GOAL), amountMinor: 500 });
    return home;
  }

  const fillDiskAfter = ({ stores }: TestPhone, writes: number) => {
    stores.afterWrite = () => (stores.isFull = --writes <= 0);
  };

  it.each<[string, (phone: TestPhone, writes: number) => void]>([
    ['a crash', (phone, writes) => phone.crashAfter(writes)],
    ['a full disk', fillDiskAfter],
  ])('%s loses nothing and leaves no orphan', async (_, failAfter) => {
    const trial = await beforeSync();
    const { writes } = await trial.phone.stores.useBy(() => trial.phone.sync.syncNow());
    expect(writes).toBeGreaterThan(15);

    for (let landed = 1; landed <= writes; landed++) {
      const { phone, childId, serverRows } = await beforeSync();
      failAfter(phone, landed);
      await phone.sync.syncNow();
      await phone.open();
      const { unsentCount, attention } = phone.status;
      expect([
        [300, 4, 0],
        [200, 0, 1],
      ]).toContainEqual([phone.spendMinor(childId), unsentCount, attention.length]);
      expect(familyOf(phone.family.state)?.pinHash).toBe('salt:second');

      phone.crashAfter(Infinity);
      phone.stores.isFull = false;
      await phone.launch();
      expect(await phone.allRows()).toEqual(await serverRows());
      expect(phone.status.attention).toHaveLength(1);
      phone.expectNoLeftovers();
    }
  });
});

it('reports a full disk, shows nothing unsaved, and recovers when there is room', async () => {
  const { phone, childId, gifts, sendFromElsewhere } = await household();
  const stored = phone.stores.plainText;
  phone.stores.isFull = true;
  expect(await phone.sync.submit(gifts(1))).toEqual({ ok: false, problem: { code: 'storageFailed' } });
  await sendFromElsewhere(gifts(2));
  expect(await phone.sync.syncNow()).toBe(false);
  expect([phone.status.status, phone.spendMinor(childId)]).toEqual(['storageFailed', 1000]);
  expect(phone.stores.plainText).toBe(stored);

  phone.stores.isFull = false;
  await phone.sync.syncNow();
  expect([phone.status.status, phone.spendMinor(childId)]).toEqual(['synced', 1002]);
});

it('keeps accounts apart, and erases one without the other', async () => {
  const { phone, inJar } = await household();
  await phone.do('jar.add', inJar(5));
  const { stores } = phone;
  const guest = new TestPhone(new MemoryServer(), { userId: 'parent2' }, stores);
  const push = jest.spyOn(guest.transport, 'push');
  await guest.launch();
  expect([guest.family.phase, push.mock.calls]).toEqual(['needsSetup', []]);

  await eraseAccount('parent', stores.storage, stores.secrets);
  expect([stores.keysWith(''), stores.secretValues.size]).toEqual([['account/parent2/sync/root'], 0]);
});

describe("the PIN's hash", () => {
  it('rests only in the secret store, whether confirmed, queued or refused', async () => {
    const { phone } = await household();
    await phone.do('family.edit', { pinHash: 'salt:refused' });
    phone.transport.push = failWith(400);
    await phone.sync.syncNow();
    await phone.do('family.edit', { pinHash: 'salt:queued' });
    expect(phone.stores.plainText).not.toContain('salt:');

    await phone.open();
    expect(familyOf(phone.family.state)?.pinHash).toBe('salt:queued');
    expect(phone.status.attention[0].change.data).toEqual({ pinHash: 'salt:refused' });
  });

  it('leaves the secret store once it is replaced', async () => {
    const { phone } = await household();
    await phone.do('family.edit', { pinHash: 'salt:second' });
    await phone.sync.syncNow();
    expect([...phone.stores.secretValues.values()].join().match(/salt:\w+/g)).toEqual(['salt:second']);
  });

  it('is fetched again on a phone set up from a backup, which keeps its outbox', async () => {
    const { phone, inJar, childId } = await household();
    await phone.do('jar.add', inJar(5));
    phone.stores.secretValues.clear();
    expect((await phone.open()).family.phase).toBe('downloading');
    await phone.sync.start();
    expect([familyOf(phone.family.state)?.pinHash, phone.spendMinor(childId)]).toEqual([FAMILY.pinHash, 1005]);
  });
});
