import { serverForSuite } from '../../backend/test/support/api';
import { query } from '../support/postgres';
import { startServer, type TestServer } from '../support/server';
import { installPauseTriggers, interruptPush } from './support/pausedPush';
import { createSavingFamily } from './support/savingFamily';
import { createSavingFamilies, runWriters } from './support/writers';

const survivingServer = serverForSuite();
let crashingServer: TestServer;

beforeAll(() => installPauseTriggers(survivingServer.databaseUrl));

beforeEach(async () => {
  crashingServer = await startServer({ databaseUrl: survivingServer.databaseUrl });
});

afterEach(() => crashingServer.stop());

/** Returns once the transactions of the killed server have released their account locks. */
const waitForOrphanedTransactions = () => query(survivingServer.databaseUrl, 'SELECT FROM users FOR UPDATE');

it.each([
  { phase: 'write', isCommitted: false },
  { phase: 'commit', isCommitted: true },
] as const)('applies a resent deposit once after SIGKILL during the $phase', async ({ phase, isCommitted }) => {
  const family = await createSavingFamily(survivingServer);
  const deposit = family.createDeposit();

  const result = await interruptPush(survivingServer.databaseUrl, phase, {
    push: () => family.pushOnce(crashingServer, deposit),
    injectFault: () => crashingServer.stop('SIGKILL'),
  });
  await waitForOrphanedTransactions();
  expect(result).toBe('noResponse');
  await family.expectAppliedOnce(survivingServer, isCommitted ? [deposit] : []);

  expect(await family.pushOnce(survivingServer, deposit)).toBe('confirmed');
  await family.expectAppliedOnce(survivingServer, [deposit]);
});

it('applies the deposits of 50 writers once when a server is killed under load', async () => {
  const families = await createSavingFamilies(survivingServer, 5);
  const writers = await runWriters(families, [crashingServer, survivingServer], async (confirmedCount) => {
    if (confirmedCount === 80) await crashingServer.stop('SIGKILL');
  });
  await writers.expectAppliedOnce(survivingServer);
});
