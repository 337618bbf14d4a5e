import { createDatabase, type TestDatabase } from '../support/database';
import { startServer, type TestServer } from '../support/server';
import { downloadAll } from '../sync/syncCalls';
import { TestPhone } from '../sync/testPhone';
import { createSavingFamily } from './support/savingFamily';
import { createSavingFamilies, runWriters, WRITER_COUNT } from './support/writers';

let database: TestDatabase;
let servers: TestServer[] = [];

beforeAll(async () => {
  database = await createDatabase();
  servers = await Promise.all([1, 2].map(() => startServer({ databaseUrl: database.url })));
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});

it.each([1, WRITER_COUNT])('applies the deposits of 50 writers once, with familyCount %i', async (familyCount) => {
  const writers = await runWriters(await createSavingFamilies(servers[0], familyCount), servers);
  await writers.expectAppliedOnce(servers[1]);
});

it('applies a deposit once when both servers receive it concurrently', async () => {
  const family = await createSavingFamily(servers[0]);
  const deposits = Array.from({ length: 25 }, family.createDeposit);
  await Promise.all(
    deposits.flatMap((deposit) => servers.map((server) => family.pushUntilConfirmed([server], deposit))),
  );
  await family.expectAppliedOnce(servers[0], deposits);
});

it('skips no row for a phone that pulls while both servers write', async () => {
  const family = await createSavingFamily(servers[0]);
  const calls = family.connect(servers[0]);
  const phone = await new TestPhone(calls, { userId: family.userId }).launch();

  await runWriters([family], servers, async (confirmedCount) => {
    if (confirmedCount % 10 === 0) await phone.sync.syncNow();
  });

  expect(await phone.allRows()).toEqual((await downloadAll(calls)).rows);
  expect(phone.status.wasReloaded).toBe(false);
});
