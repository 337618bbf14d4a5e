import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Client } from 'pg';
import { BACKEND_DIR, createEmptyDatabase, databaseUrl, hasDatabase, migrate, query, withClient } from './postgres';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

function templateName(): string {
  const directory = path.join(BACKEND_DIR, 'prisma/migrations');
  const files = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.sql'));
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(readFileSync(path.join(directory, file)));
  return `paintjar_template_${hash.digest('hex').slice(0, 12)}`;
}

/** The template gets its name only once it is whole, so a run that was cut short leaves none half made. */
async function ensureTemplate(client: Client): Promise<string> {
  const template = templateName();
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [template]);
  if (!(await hasDatabase(client, template))) {
    const draft = `${template}_draft`;
    await client.query(`DROP DATABASE IF EXISTS ${draft} WITH (FORCE)`);
    await createEmptyDatabase(client, draft);
    await migrate(databaseUrl(draft));
    await client.query(`ALTER DATABASE ${draft} RENAME TO ${template}`);
  }
  await client.query('SELECT pg_advisory_unlock(hashtext($1))', [template]);
  return template;
}

/** A migrated, empty database on the server that DATABASE_URL names. */
export async function createDatabase(): Promise<TestDatabase> {
  const serverUrl = databaseUrl();
  const name = `paintjar_test_${randomBytes(8).toString('hex')}`;
  await withClient(serverUrl, async (client) => {
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${await ensureTemplate(client)}`);
  });
  return {
    url: databaseUrl(name),
    async drop() {
      await query(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
