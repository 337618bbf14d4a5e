import { createEmptyDatabase, databaseUrl, hasDatabase, migrate, withClient } from '../../test/support/postgres';

const NAME = 'paintjar_dev';

/** Creates the dev database where it is missing, migrates it and returns its address. */
export async function prepareDevDatabase(): Promise<string> {
  const url = databaseUrl(NAME);
  const existingUrl = databaseUrl() === url ? databaseUrl('postgres') : databaseUrl();
  await withClient(existingUrl, async (client) => {
    if (!(await hasDatabase(client, NAME))) await createEmptyDatabase(client, NAME);
  });
  await migrate(url);
  return url;
}
