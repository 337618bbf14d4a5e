import { exec } from 'node:child_process';
import { userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Client, type QueryResultRow } from 'pg';

export const BACKEND_DIR = path.resolve(__dirname, '../../backend');

/** Its message says all there is to say, so it carries no stack. */
export class NoDatabaseError extends Error {
  override stack = this.message;
}

/** The database that DATABASE_URL names, or another one on the same server. */
export function databaseUrl(name?: string): string {
  const url = new URL(process.env.DATABASE_URL?.trim() || 'postgresql://127.0.0.1:5432/postgres');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (name) url.pathname = `/${name}`;
  return url.href;
}

export async function withClient<Result>(url: string, work: (client: Client) => Promise<Result>): Promise<Result> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new NoDatabaseError(
      `Cannot reach PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL.',
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export function query<Row extends QueryResultRow>(url: string, sql: string, values?: unknown[]): Promise<Row[]> {
  return withClient(url, async (client) => (await client.query<Row>(sql, values)).rows);
}

export async function hasDatabase(client: Client, name: string): Promise<boolean> {
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
  return rowCount === 1;
}

/** Names the encoding, since a server's default may not hold every script. */
export async function createEmptyDatabase(client: Client, name: string): Promise<void> {
  await client.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`);
}

export async function migrate(url: string): Promise<void> {
  const env = { ...process.env, DATABASE_URL: url, CHECKPOINT_DISABLE: '1' };
  await promisify(exec)('npm run db:migrate', { cwd: BACKEND_DIR, env });
}
