import { waitUntil } from '../../test/faults/support/waitUntil';
import { createDatabase, type TestDatabase } from '../../test/support/database';
import { query } from '../../test/support/postgres';
import { startServer } from '../../test/support/server';
import { change, newFamily } from './support/api';

let database: TestDatabase;

async function getScanCounts() {
  const [counts] = await query<{ sequential: number; indexed: number }>(
    database.url,
    `SELECT sum(seq_scan)::int AS sequential, sum(idx_scan)::int AS indexed FROM pg_stat_user_tables
     WHERE relname IN ('deletions', 'jarTransactions', 'choreCompletions')`,
  );
  return counts;
}

beforeAll(async () => {
  database = await createDatabase();
  // With statistics of empty tables, the planner rates a sequential scan as free.
  await query(database.url, 'VACUUM ANALYZE');
});

afterAll(() => database.drop());

it('syncs without a sequential scan of a history table', async () => {
  const server = await startServer({ databaseUrl: database.url });
  try {
    const family = await newFamily(server);
    await family.push([change('child.remove', { childId: family.childId })]);
    await family.download();
  } finally {
    await server.stop();
  }

  await waitUntil('the closed connections have flushed their statistics', async () => {
    const { sequential, indexed } = await getScanCounts();
    return sequential + indexed > 0;
  });
  expect((await getScanCounts()).sequential).toBe(0);
});
