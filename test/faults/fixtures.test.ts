import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { newAccount } from '../../backend/test/support/api';
import { expectBooksToBalance } from '../../core/test/expectBooksToBalance';
import { createDatabase } from '../support/database';
import { createEmptyDatabase, databaseUrl, migrate, query, withClient } from '../support/postgres';
import { startServer, type TestServer } from '../support/server';
import { failWith } from '../sync/household';
import { MemoryStores } from '../sync/memoryStores';
import { TestPhone } from '../sync/testPhone';
import { FIXTURES_DIRECTORY, getFixturePaths, type ExpectedContents, type PhoneSnapshot } from './support/fixtureFiles';

const FIXTURE_NAMES = readdirSync(FIXTURES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

function readSchema(url: string) {
  return query(
    url,
    `SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS definition
       FROM information_schema.columns WHERE table_schema = 'public'
     UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
     UNION ALL SELECT conname::text COLLATE "default" FROM pg_constraint WHERE connamespace = 'public'::regnamespace
     ORDER BY 1`,
  );
}

// Rows are compared with toMatchObject, so that a later format can add tables and fields.
describe.each(FIXTURE_NAMES)('fixture %s', (fixtureName) => {
  const paths = getFixturePaths(fixtureName);
  const expected: ExpectedContents = JSON.parse(readFileSync(paths.expected, 'utf8'));
  const databaseName = `paintjar_test_${randomBytes(8).toString('hex')}`;
  const restoredUrl = databaseUrl(databaseName);
  let server: TestServer | undefined;
  let account: Awaited<ReturnType<typeof newAccount>>;
  let restoredRows: ExpectedContents['serverRows'];

  function openPhone() {
    const snapshot: PhoneSnapshot = JSON.parse(readFileSync(paths.phone, 'utf8'));
    const stores = new MemoryStores();
    for (const [key, value] of Object.entries(snapshot.storage)) stores.values.set(key, value);
    for (const [key, value] of Object.entries(snapshot.secrets)) stores.secretValues.set(key, value);
    return new TestPhone(account, { userId: expected.userId }, stores).open();
  }

  beforeAll(async () => {
    await withClient(databaseUrl(), (client) => createEmptyDatabase(client, databaseName));
    await query(restoredUrl, readFileSync(paths.database, 'utf8'));
    await migrate(restoredUrl);
    server = await startServer({ databaseUrl: restoredUrl });
    account = await newAccount(server, expected.email);
    restoredRows = (await account.download()).rows;
  });

  afterAll(async () => {
    await server?.stop();
    await query(databaseUrl(), `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  });

  it('migrates to the schema of a new database', async () => {
    const newDatabase = await createDatabase();
    expect(await readSchema(restoredUrl)).toEqual(await readSchema(newDatabase.url).finally(newDatabase.drop));
  });

  it('serves every row of the dump', () => {
    expect(restoredRows).toMatchObject(expected.serverRows);
  });

  it('serves the uploaded image', async () => {
    const { body } = await account.http.get(expected.serverRows.paintings[0].imageRemotePath!);
    expect(body.toString('base64')).toBe(expected.imageBase64);
  });

  it('opens every row of the phone offline, with the queued changes applied', async () => {
    expect(await (await openPhone()).allRows()).toMatchObject(expected.phoneRows);
  });

  it('keeps the change that needs attention', async () => {
    expect((await openPhone()).status.attention).toMatchObject(expected.attention);
  });

  it('sends the queued changes with their original ids and order', async () => {
    const phone = await openPhone();
    phone.transport.push = jest.fn(failWith());
    await phone.sync.start();
    expect(phone.transport.push).toHaveBeenCalledWith(expected.queuedChanges);
  });

  it('syncs the phone with the restored server from its stored cursor', async () => {
    const phone = await openPhone();
    await phone.sync.start();
    const { rows } = await account.download();
    expect(phone.status).toMatchObject({ status: 'synced', unsentCount: 0, wasReloaded: false });
    expect(rows).toMatchObject(expected.phoneRows);
    expect(await phone.allRows()).toEqual(rows);
    expectBooksToBalance(rows);
  });
});
