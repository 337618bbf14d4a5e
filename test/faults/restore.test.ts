import { familyOf } from '@paintjar/core';
import { serverForSuite } from '../../backend/test/support/api';
import { databaseUrl, query } from '../support/postgres';
import { startServer, type TestServer } from '../support/server';
import { createHttpCalls } from '../sync/httpCalls';
import { downloadAll, type SyncCalls } from '../sync/syncCalls';
import { FAMILY, TestPhone } from '../sync/testPhone';
import { waitUntil } from './support/waitUntil';

const originalServer = serverForSuite();
let restoredServer: TestServer | undefined;
let restoredCalls: SyncCalls;
let childId: string;
/** Synced after the backup, and has queued changes. */
let writingPhone: TestPhone;
/** Synced after the backup. */
let readingPhone: TestPhone;
/** Last synced before the backup. */
let stalePhone: TestPhone;

const getDatabaseName = () => new URL(originalServer.databaseUrl).pathname.slice(1);
const getBackupName = () => `${getDatabaseName()}_backup`;

async function createBackup() {
  // PostgreSQL copies a database only while it has no connections.
  await query(
    databaseUrl(),
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND backend_type = 'client backend'`,
    [getDatabaseName()],
  );
  await query(databaseUrl(), `CREATE DATABASE ${getBackupName()} TEMPLATE ${getDatabaseName()}`);
}

function addToSpendJar(jarChildId: string, amountMinor: number) {
  return writingPhone.do('jar.add', { childId: jarChildId, jar: 'spend', amountMinor, note: 'Gift' });
}

beforeAll(async () => {
  const { token, userId } = await originalServer.signIn('parent@example.com');
  const launchPhone = () => new TestPhone(createHttpCalls(originalServer.url, token), { userId }).launch();

  writingPhone = await launchPhone();
  await writingPhone.do('family.create', FAMILY);
  childId = await writingPhone.do('child.add', { name: 'Ada', colour: '#3366ff' });
  await addToSpendJar(childId, 1000);
  await writingPhone.sync.syncNow();
  stalePhone = await launchPhone();
  await createBackup();

  await addToSpendJar(childId, 200);
  await writingPhone.do('family.edit', { pinHash: 'salt:second' });
  const lostChildId = await writingPhone.do('child.add', { name: 'Kit', colour: '#ff6633' });
  await waitUntil('the server has reconnected', () => writingPhone.sync.syncNow());
  readingPhone = await launchPhone();
  expect(readingPhone.spendMinor(childId)).toBe(1200);

  await writingPhone.open();
  await addToSpendJar(childId, 30);
  await addToSpendJar(lostChildId, 4);

  restoredServer = await startServer({ databaseUrl: databaseUrl(getBackupName()) });
  restoredCalls = createHttpCalls(restoredServer.url, token);
  for (const phone of [writingPhone, readingPhone, stalePhone]) {
    Object.assign(phone.transport, restoredCalls);
    await phone.launch();
  }
});

afterAll(async () => {
  await restoredServer?.stop();
  await query(databaseUrl(), `DROP DATABASE IF EXISTS ${getBackupName()} WITH (FORCE)`);
});

it('gives every phone exactly the rows of the restored server', async () => {
  const { rows } = await downloadAll(restoredCalls);
  for (const phone of [writingPhone, readingPhone, stalePhone]) expect(await phone.allRows()).toEqual(rows);
});

it('reports the reload on the phones that had synced after the backup', () => {
  expect([writingPhone.status.wasReloaded, readingPhone.status.wasReloaded]).toEqual([true, true]);
});

it('does not reload a phone that last synced before the backup', () => {
  expect(stalePhone.status).toMatchObject({ status: 'synced', wasReloaded: false });
});

it('applies a queued change once, on top of the restored balance', () => {
  expect(readingPhone.spendMinor(childId)).toBe(1030);
});

it('moves a queued change to Needs attention when the backup lacks its child', () => {
  expect(writingPhone.status.attention).toMatchObject([
    { change: { data: { amountMinor: 4 } }, reason: { code: 'childNotFound' } },
  ]);
});

it("keeps the backup's PIN hash across a restart", async () => {
  await readingPhone.open();
  expect(familyOf(readingPhone.family.state)?.pinHash).toBe(FAMILY.pinHash);
});
