import request from 'supertest';
import { databaseUrl, query, withClient } from '../../test/support/postgres';
import { startServer } from '../../test/support/server';
import { answerOf, device, newAccount, newFamily, serverForSuite } from './support/api';

const server = serverForSuite();
const databaseName = () => new URL(server.databaseUrl).pathname.slice(1);
const administer = (sql: string) => query(databaseUrl(), sql);
const connections = () => `pg_stat_activity WHERE datname = '${databaseName()}' AND backend_type = 'client backend'`;
const cutConnections = () => administer(`SELECT pg_terminate_backend(pid) FROM ${connections()}`);

/** Holds an account's lock until a push waits for it, so that `meanwhile` happens in the middle of that push. */
function duringPush<Result>(userId: string, push: () => Promise<Result>, meanwhile: () => unknown) {
  return withClient(server.databaseUrl, async (client) => {
    await client.query('BEGIN');
    await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
    const pushed = push().catch(() => 'failed');
    while ((await administer(`SELECT FROM ${connections()} AND wait_event_type = 'Lock'`)).length === 0);
    await meanwhile();
    await client.query('COMMIT');
    return pushed;
  });
}

it('loses and doubles nothing while its connections are cut, and recovers by itself', async () => {
  const family = await newFamily(server);
  const answers = new Set<string>();
  const writers = Array.from({ length: 20 }, async (_, writer) => {
    for (let gift = 0; gift < 5; gift++) {
      const changes = [family.inJar('jar.add', 1)];
      if (writer < 3) await cutConnections();
      for (let answer = ''; answer !== '200'; answers.add(answer)) {
        answer = answerOf(await family.http.post('/sync').send({ changes }));
      }
    }
  });
  await Promise.all(writers);
  expect(['200', '503 unavailable']).toEqual(expect.arrayContaining([...answers]));
  expect(await family.balance()).toBe(100);
});

it('signs nobody out while the database is away, and says so on /health', async () => {
  const { http } = await newFamily(server);
  await administer(`ALTER DATABASE ${databaseName()} ALLOW_CONNECTIONS false`);
  await cutConnections();
  while ((await administer(`SELECT FROM ${connections()}`)).length > 0);
  const answers = [answerOf(await http.get('/health')), answerOf(await http.get('/sync'))];
  await administer(`ALTER DATABASE ${databaseName()} ALLOW_CONNECTIONS true`);

  expect(answers).toEqual(['503 unavailable', '503 unavailable']);
  await http.get('/health').expect(200, { status: 'ok' });
  await http.get('/sync').expect(200);
});

it('shares a family with a second server, and takes over when that one is killed mid-push', async () => {
  const second = await startServer({ databaseUrl: server.databaseUrl });
  const family = await newFamily(server);
  const there = device(second, family.token);
  await family.push([family.inJar('jar.add', 25)]);
  const spends = Array.from({ length: 50 }, (_, n) => (n % 2 ? family : there).codes([family.inJar('jar.spend', 1)]));
  const codes = (await Promise.all(spends)).flat();

  const gift = [family.inJar('jar.add', 500)];
  const cutShort = await duringPush(
    family.userId,
    () => there.codes(gift),
    () => second.stop('SIGKILL'),
  );
  expect(codes.filter((code) => code === 'ok')).toHaveLength(25);
  expect(cutShort).toBe('failed');
  expect(await family.codes(gift)).toEqual(['ok']);
  expect(await family.balance()).toBe(500);
});

it('finishes a push that is under way when it is told to stop', async () => {
  const second = await startServer({ databaseUrl: server.databaseUrl });
  const family = await newFamily(server);
  const isListening = () =>
    request(second.url)
      .get('/health')
      .then(Boolean, () => false);
  let stopped;
  const codes = await duringPush(
    family.userId,
    () => device(second, family.token).codes([family.inJar('jar.add', 500)]),
    async () => {
      stopped = second.stop();
      while (await isListening());
    },
  );
  await stopped;
  expect(codes).toEqual(['ok']);
});

it('after a restore makes devices reload, and tells none that its account was deleted', async () => {
  const family = await newFamily(server);
  const atBackup = await family.download();
  const backup = `${databaseName()}_backup`;
  await cutConnections();
  await administer(`CREATE DATABASE ${backup} TEMPLATE ${databaseName()}`);

  const [lost, resent] = [family.inJar('jar.add', 100), family.inJar('jar.add', 20)];
  for (const gift of [lost, resent]) await family.push([gift]);
  const { cursor } = await family.download();
  const newcomers = [await newFamily(server), await newFamily(server)];

  const restored = await startServer({ databaseUrl: databaseUrl(backup) });
  const toldToNewcomers = () =>
    Promise.all(newcomers.map(async ({ token }) => answerOf(await device(restored, token).http.get('/sync'))));
  try {
    const phone = device(restored, family.token);
    await expect(phone.pull(cursor)).rejects.toMatchObject({ status: 410 });
    expect(await phone.pull(atBackup.cursor)).toMatchObject({ more: false });
    // The same change reaches the same version again, over another history.
    for (const gift of [family.inJar('jar.add', 3), resent]) await phone.push([gift]);
    await expect(phone.pull(cursor)).rejects.toMatchObject({ status: 410 });

    expect(await toldToNewcomers()).toEqual(['401 sessionEnded', '401 sessionEnded']);
    await newAccount(restored);
    await (await newAccount(restored)).http.delete('/account').expect(204);
    expect(await toldToNewcomers()).toEqual(['401 sessionEnded', '401 sessionEnded']);
  } finally {
    await restored.stop();
    await administer(`DROP DATABASE ${backup} WITH (FORCE)`);
  }
});
