import { randomUUID } from 'node:crypto';
import type { ChangeData, ChangeKind, PullPage, PushReply } from '@paintjar/core';
import request from 'supertest';
import { query } from '../../../test/support/postgres';
import { startServer, type ServerOptions, type TestServer } from '../../../test/support/server';
import { downloadAll } from '../../../test/sync/syncCalls';

/** One server for a test file. Its fields are there once the first test runs. */
export function serverForSuite(options?: ServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.stop?.());
  return server;
}

export function newEmail() {
  return `parent-${randomUUID()}@example.com`;
}

export function change<Kind extends ChangeKind>(kind: Kind, data: ChangeData<Kind>) {
  return { id: randomUUID() as string, at: new Date(Date.now() - 1000).toISOString(), currency: 'USD', kind, data };
}

export function answerOf({ status, body }: request.Response) {
  return body.code ? `${status} ${body.code}` : String(status);
}

export function device({ url }: { url: string }, token: string) {
  const http = request.agent(url).auth(token, { type: 'bearer' });
  const bodyOf = ({ status, body }: request.Response) => {
    if (status !== 200) throw Object.assign(new Error(`${status} ${body.code}`), { status, code: body.code });
    return body;
  };
  const calls = {
    push: async (changes: readonly unknown[]): Promise<PushReply> => bodyOf(await http.post('/sync').send({ changes })),
    pull: async (since: string): Promise<PullPage> => bodyOf(await http.get('/sync').query({ since })),
  };
  return {
    ...calls,
    http,
    token,
    codes: async (changes: readonly unknown[]) => (await calls.push(changes)).results.map(({ code }) => code ?? 'ok'),
    download: () => downloadAll(calls),
  };
}

export async function newAccount(server: TestServer, email = newEmail()) {
  const { token, userId } = await server.signIn(email);
  return { ...device(server, token), email, userId };
}

/** An account with a family and one child. */
export async function newFamily(server: TestServer) {
  const account = await newAccount(server);
  const child = change('child.add', { name: 'Adaeze', colour: '#3366ff' });
  const family = change('family.create', { name: 'Okafor', currency: 'USD', timeZone: 'UTC', pinHash: 'salt:hash' });
  await account.push([family, child]);
  const inJar = (kind: 'jar.add' | 'jar.spend', amountMinor: number, note = 'Because') =>
    change(kind, { childId: child.id, jar: 'spend', amountMinor, note });
  const balance = async () => (await account.download()).rows.jars.find(({ kind }) => kind === 'spend')!.balanceMinor;
  return { ...account, childId: child.id, inJar, balance };
}

/** Every row of every table that the database's own catalogue lists, as text. */
export async function readDatabase(url: string) {
  const tables = await query<{ name: string }>(
    url,
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const contents: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await query<{ text: string }>(url, `SELECT t::text AS text FROM ${name} t ORDER BY 1`);
    contents[name.replace(/^public\.|"/g, '')] = rows.map(({ text }) => text);
  }
  return contents;
}
