import { LIMITS, type Change, type PushReply } from '@paintjar/core';
import { failWith, household } from './household';

async function withPoison(status: number) {
  const home = await household();
  const { phone, server, gifts, inJar } = home;
  await phone.sync.submit(gifts(5));
  const poisonId = await phone.do('jar.add', inJar(500));
  await phone.sync.submit(gifts(4));
  phone.transport.push = (changes) =>
    changes.some(({ id }) => id === poisonId) ? failWith(status)() : server.push(changes);
  return { ...home, poisonId };
}

it.each([
  ['count', 'Gift', [1000, 200]],
  ['size', '\u0001'.repeat(LIMITS.noteLength), [expect.any(Number), expect.any(Number)]],
])('keeps each batch within the limit on %s', async (_, note, sizes) => {
  const { phone, server, gifts, childId } = await household();
  for (let part = 0; part < 12; part++) await phone.sync.submit(gifts(100, note));
  const push = (phone.transport.push = jest.fn((changes: readonly Change[]) => server.push(changes)));
  expect(await phone.sync.syncNow()).toBe(true);
  expect(push.mock.calls.map(([changes]) => changes.length)).toEqual(sizes);
  expect([phone.spendMinor(childId), phone.status.unsentCount]).toEqual([2200, 0]);
});

it('starts no pull while a sent change is unanswered, and counts that change once', async () => {
  const { phone, server, inJar, childId } = await household();
  await phone.do('jar.add', inJar(5));
  const pull = jest.spyOn(phone.transport, 'pull');
  jest.spyOn(phone.transport, 'push').mockImplementationOnce((changes) => server.push(changes).then(failWith()));
  expect(await phone.sync.syncNow()).toBe(false);
  expect(pull).not.toHaveBeenCalled();
  expect([phone.status.status, phone.spendMinor(childId)]).toEqual(['offline', 1005]);

  expect(await phone.sync.syncNow()).toBe(true);
  expect([phone.status.status, phone.spendMinor(childId)]).toEqual(['synced', 1005]);
});

it.each([408, 429, 502, 503])('only ever tries again after a %i', async (status) => {
  const { phone } = await withPoison(status);
  for (let tries = 0; tries < 6; tries++) await phone.sync.syncNow();
  expect(phone.status).toMatchObject({ status: 'retrying', unsentCount: 10, attention: [] });
});

it('stops at a 401, and sends the outbox after the next sign-in', async () => {
  const { phone, server, childId } = await withPoison(401);
  await phone.sync.syncNow();
  expect([phone.timers.size, phone.status.unsentCount]).toEqual([0, 10]);
  phone.transport.push = server.push;
  await phone.launch();
  expect([phone.spendMinor(childId), phone.status.unsentCount]).toEqual([1509, 0]);
});

it('halves a batch that is refused whole until one change needs attention', async () => {
  const { phone, poisonId, childId } = await withPoison(400);
  expect(await phone.sync.syncNow()).toBe(true);
  expect(phone.status.attention).toMatchObject([{ id: poisonId, reason: { code: 'serverRefused' } }]);
  expect(phone.spendMinor(childId)).toBe(1009);
});

it('halves at the third 500, but only while the server is healthy', async () => {
  const { phone, poisonId } = await withPoison(500);
  phone.transport.isHealthy = async () => false;
  for (let tries = 0; tries < 5; tries++) expect(await phone.sync.syncNow()).toBe(false);
  phone.transport.isHealthy = async () => true;
  for (const succeeds of [false, false, true]) expect(await phone.sync.syncNow()).toBe(succeeds);
  expect(phone.status).toMatchObject({ unsentCount: 0, attention: [{ id: poisonId }] });
});

it("takes a network's sign-in page for no answer", async () => {
  const { phone, inJar } = await household();
  await phone.do('jar.add', inJar(5));
  phone.transport.push = async () => '<html>Welcome</html>' as unknown as PushReply;
  expect(await phone.sync.syncNow()).toBe(false);
  expect(phone.status).toMatchObject({ status: 'retrying', unsentCount: 1, attention: [] });
});
