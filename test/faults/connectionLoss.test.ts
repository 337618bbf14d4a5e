import { createDatabase, type TestDatabase } from '../support/database';
import { startServer, type TestServer } from '../support/server';
import { startDatabaseProxy, type DatabaseProxy } from './support/databaseProxy';
import { installPauseTriggers, interruptPush, PUSH_PHASES } from './support/pausedPush';
import { createSavingFamily } from './support/savingFamily';
import { createSavingFamilies, runWriters } from './support/writers';

const POOL_SIZE = 10;

let database: TestDatabase;
let proxy: DatabaseProxy;
let servers: TestServer[] = [];

beforeAll(async () => {
  database = await createDatabase();
  await installPauseTriggers(database.url);
  proxy = await startDatabaseProxy(database.url);
  servers = await Promise.all([1, 2].map(() => startServer({ databaseUrl: proxy.url })));
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await proxy.stop();
  await database.drop();
});

describe.each(['terminateBackends', 'resetSockets', 'closeSockets'] as const)('%s', (fault) => {
  it.each(PUSH_PHASES)('during the %s answers 503, and the resent deposit is applied once', async (phase) => {
    const [server] = servers;
    const family = await createSavingFamily(server);
    // More interruptions than POOL_SIZE, so that leaking a connection in each would exhaust the pool.
    const deposits = Array.from({ length: POOL_SIZE + 1 }, family.createDeposit);

    for (const deposit of deposits) {
      const push = () => family.pushOnce(server, deposit);
      expect(await interruptPush(database.url, phase, { push, injectFault: proxy[fault] })).toBe('unavailable');
      await family.pushUntilConfirmed([server], deposit);
    }
    await family.expectAppliedOnce(server, deposits);
  });

  it('under the load of 50 writers stops neither server, and each deposit is applied once', async () => {
    const [probeFamily, ...families] = await createSavingFamilies(servers[0], 6);
    const writers = await runWriters(families, servers, async (confirmedCount) => {
      if (confirmedCount % 15 === 0) await proxy[fault]();
    });
    for (const server of servers) await probeFamily.pushUntilConfirmed([server], probeFamily.createDeposit());
    await writers.expectAppliedOnce(servers[0]);
  });
});
