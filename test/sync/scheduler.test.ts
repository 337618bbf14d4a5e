import { setImmediate as settle } from 'node:timers/promises';
import { failWith, holdNext, household } from './household';
import { MemoryServer } from './memoryServer';
import { TestPhone } from './testPhone';

const delays = (phone: TestPhone) => [...phone.timers].map(({ delayMs }) => delayMs);

async function elapse(phone: TestPhone) {
  phone.fireTimers();
  await settle();
}

it('syncs right after a change, and then every five seconds', async () => {
  const { phone, other, inJar, childId } = await household();
  await phone.do('jar.add', inJar(5));
  expect(delays(phone)).toEqual([0]);
  await elapse(phone);
  await elapse(other);
  expect([delays(phone), delays(other), other.spendMinor(childId)]).toEqual([[5000], [5000], 1005]);
});

it.each([
  [0, [1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('backs off with a jitter of %i', async (jitter, expected) => {
  const phone = new TestPhone(new MemoryServer(), { random: () => jitter });
  phone.transport.pull = failWith(503);
  await phone.launch();
  for (const delayMs of expected) {
    expect(delays(phone)).toEqual([delayMs]);
    await elapse(phone);
  }
});

it('rests in the background and syncs on foreground', async () => {
  const { phone, gifts, sendFromElsewhere, childId } = await household();
  phone.sync.setForeground(false);
  await elapse(phone);
  expect(delays(phone)).toEqual([]);
  await sendFromElsewhere(gifts(1));
  phone.sync.setForeground(true);
  await settle();
  expect([delays(phone), phone.spendMinor(childId)]).toEqual([[5000], 1001]);
});

it('syncs on reconnect', async () => {
  const { phone, inJar } = await household();
  phone.sync.setOnline(false);
  await phone.do('jar.add', inJar(5));
  expect(phone.status).toMatchObject({ status: 'offline', isOnline: false, unsentCount: 1 });
  phone.sync.setOnline(true);
  await settle();
  expect(phone.status).toMatchObject({ status: 'synced', isOnline: true, unsentCount: 0 });
});

it('answers all requests made during a sync with one further sync', async () => {
  const { phone, inJar } = await household();
  const held = holdNext(phone, 'pull');
  void phone.sync.syncNow();
  await held.reached;
  const pull = jest.spyOn(phone.transport, 'pull');
  await phone.do('jar.add', inJar(5));
  const later = Promise.all([phone.sync.syncNow(), phone.sync.syncNow()]);
  held.release();
  expect(await later).toEqual([true, true]);
  expect([pull.mock.calls.length, phone.status.unsentCount]).toEqual([1, 0]);
});
