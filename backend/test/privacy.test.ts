import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { query } from '../../test/support/postgres';
import { answerOf, change, newAccount, newEmail, newFamily, readDatabase, serverForSuite } from './support/api';
import { fullFamily } from './support/fullFamily';
import { createImage } from './support/studio';

const server = serverForSuite({ stubPainter: true });

describe('one family among others', () => {
  it('is behind a token on every route but sign-in and health', async () => {
    const { body } = await request(server.url).get('/docs-json').expect(200);
    const open = [];
    for (const [path, methods] of Object.entries<object>(body.paths)) {
      for (const method of Object.keys(methods) as 'get'[]) {
        const response = await request(server.url)[method](path.replace(/{\w+}/g, randomUUID()));
        if (answerOf(response) !== '401 sessionEnded') open.push(path);
      }
    }
    expect(open.sort()).toEqual(['/auth/code', '/auth/verify', '/health']);
  });

  it('has ids that are unknown to any other', async () => {
    const [ours, theirs] = [await newAccount(server), await newFamily(server)];
    const { changes, childId, questlineId, choreId, depositId } = fullFamily();
    await ours.push(changes);
    const before = await ours.download();

    const codes = await theirs.codes([
      change('child.remove', { childId }),
      change('jar.add', { childId, jar: 'save', amountMinor: 1, note: 'Gift' }),
      change('deposit.log', { questlineId, amountMinor: 1 }),
      change('deposit.delete', { depositId }),
      change('chore.remove', { choreId }),
    ]);
    expect(codes).toEqual(['childNotFound', 'childNotFound', 'questlineNotFound', 'depositNotFound', 'choreNotFound']);
    expect(JSON.stringify(await theirs.pull('0'))).not.toMatch(new RegExp(changes.map(({ id }) => id).join('|')));
    expect(await ours.download()).toEqual(before);
  });

  it('is untouched by another that uses the very same ids', async () => {
    const [ours, theirs] = [await newAccount(server), await newAccount(server)];
    const { changes, childId } = fullFamily();
    await ours.push(changes);
    const before = await ours.download();

    expect(new Set(await theirs.codes(changes))).toEqual(new Set(['ok']));
    expect((await theirs.download()).rows.deposits).toEqual(before.rows.deposits);
    await expect(theirs.pull(before.cursor)).rejects.toMatchObject({ status: 410 });
    await theirs.push([change('child.remove', { childId }), change('family.edit', { currency: 'JOD' })]);
    await theirs.http.delete('/account').expect(204);
    expect(await ours.download()).toEqual(before);
  });
});

describe('deleting an account', () => {
  /** Leaves out what belongs to no account: the migrations, the count of sign-ups and the counters of callers. */
  async function readAccountData() {
    const { _prisma_migrations, signUpTally, ...tables } = await readDatabase(server.databaseUrl);
    tables.rateCounters = tables.rateCounters.filter((row) => !row.includes('PerCaller'));
    return tables;
  }

  it('leaves nothing of it in any table', async () => {
    await newFamily(server);
    const before = await readAccountData();
    const { email, http, push } = await newAccount(server);
    const { changes, questlineId } = fullFamily();
    await push(changes);
    await http.post('/paint-styles').send({ questlineId, description: 'starry night' }).expect(200);
    await http
      .post('/paintings')
      .type('image/png')
      .send(await createImage('png'))
      .expect(200);
    await http.post('/auth/code').send({ email }).expect(204);

    const filled = await readAccountData();
    const tablesNotTried = Object.keys(filled).filter((table) => filled[table].length === before[table].length);
    expect(tablesNotTried).toEqual([]);

    await http.delete('/account').expect(204);
    expect(await readAccountData()).toEqual(before);
  });

  it('is told to its other devices, even after the address has signed up anew', async () => {
    const phone = await newFamily(server);
    const tablet = await newAccount(server, phone.email);
    await phone.http.delete('/account').expect(204);
    expect(answerOf(await tablet.http.get('/sync'))).toBe('401 accountDeleted');

    const fresh = await newAccount(server, phone.email);
    expect(fresh.userId).not.toBe(phone.userId);
    expect((await fresh.download()).rows.families).toEqual([]);
    expect(answerOf(await tablet.http.post('/sync').send({ changes: [] }))).toBe('401 accountDeleted');
  });

  it('wins over pushes that arrive at the same moment', async () => {
    const before = await readAccountData();
    const { http, inJar } = await newFamily(server);
    const push = () => http.post('/sync').send({ changes: [inJar('jar.add', 1)] });
    const responses = await Promise.all([push(), push(), http.delete('/account'), push(), push(), push()]);
    for (const response of responses) expect(['200', '204', '401 accountDeleted']).toContain(answerOf(response));
    expect(await readAccountData()).toEqual(before);
  });
});

it('keeps codes, tokens, addresses, names and notes out of logs and error replies', async () => {
  const family = await newFamily(server);
  const email = newEmail();
  await family.http.post('/auth/code').send({ email });
  const code = await server.codeFor(email);
  await family.http.post('/auth/verify').send({ email, code });
  await family.http.get(`/${email}?code=${code}`);
  await family.http.post('/sync').type('json').send('{"note": Tooth fairy');

  // PostgreSQL quotes the note in the error that this check raises.
  await query(server.databaseUrl, 'ALTER TABLE "jarTransactions" ADD CONSTRAINT fault CHECK (note::int > 0) NOT VALID');
  const failed = await family.http.post('/sync').send({ changes: [family.inJar('jar.add', 1, 'Tooth fairy')] });
  await query(server.databaseUrl, 'ALTER TABLE "jarTransactions" DROP CONSTRAINT fault');
  expect(failed.body).toEqual({ code: 'serverError', message: 'Something went wrong on the server. Try again.' });

  while (!server.logs().includes('"status":500')) await request(server.url).get('/health');
  expect(server.logs()).toContain('"sqlState":"22P02"');
  expect(server.logs()).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
  for (const secret of [family.token, 'example.com', 'Okafor', 'Adaeze', 'Tooth']) {
    expect(server.logs()).not.toContain(secret);
  }
});
