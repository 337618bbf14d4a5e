import { FIRST_CURSOR } from '@paintjar/core';
import { busyFamily } from '../../core/test/busyFamily';
import { failWith, holdNext, household } from './household';
import { MemoryServer } from './memoryServer';
import { downloadAll } from './syncCalls';
import { TestPhone } from './testPhone';

async function serverWith(changeCount: number) {
  const server = new MemoryServer(undefined, 50);
  await server.push(busyFamily(14, '2025-01-01').slice(0, changeCount));
  return server;
}

it('neither reports nor touches storage when nothing is new', async () => {
  const { phone } = await household();
  const { reportCount } = phone;
  expect(await phone.stores.useBy(() => phone.sync.syncNow())).toMatchObject({ reads: 0, writes: 0 });
  expect(phone.reportCount).toBe(reportCount);
});

it('asks for set-up only once the server has said that there is no family', async () => {
  const phone = await new TestPhone(new MemoryServer()).open();
  expect(phone.family.phase).toBe('downloading');
  jest.spyOn(phone.transport, 'pull').mockImplementationOnce(failWith(503));
  await phone.sync.start();
  expect(phone.family.phase).toBe('downloadFailed');
  await phone.sync.syncNow();
  expect(phone.family.phase).toBe('needsSetup');
});

it('shows progress but no half family, and goes on where a download was cut off', async () => {
  const server = await serverWith(300);
  const phone = new TestPhone(server);
  const asked: string[] = [];
  phone.transport.pull = (since) => (asked.push(since) === 4 ? failWith()() : server.pull(since));
  await phone.launch();
  expect([phone.family.phase, phone.family.state.families]).toEqual(['downloadFailed', {}]);
  expect(phone.family.downloadProgress).toBeGreaterThan(0);

  await phone.sync.syncNow();
  expect(asked.filter((since) => since === FIRST_CURSOR)).toHaveLength(1);
  expect(await phone.allRows()).toEqual((await downloadAll(server)).rows);
});

it('reloads from a restored server, keeps the outbox and says so until dismissed', async () => {
  const phone = await new TestPhone(await serverWith(300)).launch();
  const childId = await phone.do('child.add', { name: 'Eli', colour: '#3366ff' });
  phone.transport.pull = failWith();
  await phone.sync.syncNow();

  const restored = await serverWith(100);
  Object.assign(phone.transport, { push: restored.push, pull: restored.pull });
  expect(await phone.sync.syncNow()).toBe(true);
  expect(restored.ledger.state.children[childId].name).toBe('Eli');
  expect(await phone.allRows()).toEqual((await downloadAll(restored)).rows);
  phone.expectNoLeftovers();

  expect((await phone.open()).status.wasReloaded).toBe(true);
  await phone.sync.dismissReloaded();
  expect((await phone.open()).status.wasReloaded).toBe(false);
});

it.each(['push', 'pull'] as const)('drops the answer to a %s once the account is closed', async (name) => {
  const { phone, inJar } = await household();
  await phone.do('jar.add', inJar(5));
  const call = holdNext(phone, name);
  const syncing = phone.sync.syncNow();
  await call.reached;
  await phone.sync.close();

  const { reportCount } = phone;
  const pull = jest.spyOn(phone.transport, 'pull');
  call.release();
  const { writes } = await phone.stores.useBy(() => syncing);
  expect([await syncing, writes, phone.reportCount, phone.timers.size]).toEqual([false, 0, reportCount, 0]);
  expect(pull).not.toHaveBeenCalled();
});

it("corrects a wrong clock by the server's, also after an offline restart", async () => {
  const serverNow = '2027-03-01T12:00:00.000Z';
  const phone = await new TestPhone(new MemoryServer(() => serverNow), { deviceTime: () => 86_400_000 }).launch();
  expect(phone.sync.now()).toBe(serverNow);
  expect((await phone.open()).sync.now()).toBe(serverNow);
});
