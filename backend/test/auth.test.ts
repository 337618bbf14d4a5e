import request from 'supertest';
import { query } from '../../test/support/postgres';
import { SweepService } from '../src/auth/sweep.service';
import { PrismaService } from '../src/prisma/prisma.service';
import { answerOf, device, newAccount, newEmail, readDatabase, serverForSuite } from './support/api';

const server = serverForSuite({ sms: true });
const post = (path: string, body: object) => request(server.url).post(path).send(body);
const verify = async (email: string, code: unknown) => answerOf(await post('/auth/verify', { email, code }));
const sql = (text: string, ...values: unknown[]) => query(server.databaseUrl, text, values);
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const ageCodes = (by: string) => sql(`UPDATE "signInCodes" SET "expiresAt" = "expiresAt" - $1::interval`, by);
const ageSessions = (userId: string, by: string) =>
  sql(`UPDATE sessions SET "lastUsedAt" = "lastUsedAt" - $2::interval WHERE "userId" = $1`, userId, by);

async function askForCode(email = newEmail()) {
  await post('/auth/code', { email }).expect(204);
  return { email, code: await server.codeFor(email) };
}

describe('a sign-in code', () => {
  it('works once, even when sent several times side by side', async () => {
    const { email, code } = await askForCode();
    const answers = await Promise.all([1, 2, 3].map(() => verify(email, code)));
    expect(answers.sort()).toEqual(['200', '400 invalidCode', '400 invalidCode']);
  });

  it.each([
    [4, '200'],
    [5, '400 invalidCode'],
  ])('after %i wrong tries answers %s', async (tries, answer) => {
    const { email, code } = await askForCode();
    await Promise.all(Array.from({ length: tries }, () => verify(email, otherThan(code))));
    expect(await verify(email, code)).toBe(answer);
  });

  it.each([
    ['9 minutes', '200'],
    ['10 minutes', '400 invalidCode'],
  ])('after %s answers %s', async (age, answer) => {
    const { email, code } = await askForCode();
    await ageCodes(age);
    expect(await verify(email, code)).toBe(answer);
  });

  it('gives way to a newer one, and fits no other address', async () => {
    const first = await askForCode();
    let second = first;
    while (second.code === first.code) second = await askForCode(first.email);
    expect(await verify(first.email, first.code)).toBe('400 invalidCode');
    expect(await verify(newEmail(), second.code)).toBe('400 invalidCode');
    expect(await verify(first.email, second.code)).toBe('200');
  });

  it.each<[string, (code: string) => string]>([
    ['with spaces', (code) => ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`],
    ['with a dash and a direction mark', (code) => `\u200e${code.slice(0, 3)}-${code.slice(3)}`],
    ['in Arabic digits', (code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)])],
    ['in full-width digits', (code) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)])],
  ])('can be typed %s', async (_, type) => {
    const { email, code } = await askForCode();
    expect(await verify(email, type(code))).toBe('200');
  });

  it('is stored without itself or its address', async () => {
    const { email, code } = await askForCode();
    const { signInCodes, rateCounters } = await readDatabase(server.databaseUrl);
    expect(signInCodes.join()).not.toContain(code);
    expect([...signInCodes, ...rateCounters].join()).not.toContain(email);
  });
});

describe('an address', () => {
  it('is the same account in any letter case and with spaces around it', async () => {
    const { email, userId } = await newAccount(server);
    expect((await server.signIn(`  ${email.toUpperCase()} `)).userId).toBe(userId);
  });

  it('gets the same answer whether or not it has an account', async () => {
    const { email } = await newAccount(server);
    const [known, unknown] = await Promise.all([email, newEmail()].map((to) => post('/auth/code', { email: to })));
    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it.each([
    '',
    'parent',
    'a@example.com, b@example.com',
    '"a\r\nBcc: b"@example.com',
    'a\0@example.com',
    'a\ud83d@example.com',
    7,
    null,
  ])('such as %j is refused by name', async (email) => {
    expect(answerOf(await post('/auth/code', { email }))).toBe('400 invalidEmail');
  });

  it('can be a phone number where the server sends text messages', async () => {
    await post('/auth/code', { phone: '+1 (202) 555-0143' }).expect(204);
    const phone = '+12025550143';
    const { body } = await post('/auth/verify', { phone, code: await server.codeFor(phone) }).expect(200);
    await device(server, body.token).http.get('/sync').expect(200);
    expect(answerOf(await post('/auth/code', { phone: '555-0143' }))).toBe('400 invalidPhone');
  });
});

describe('a session', () => {
  it('ends at sign-out, on that device alone', async () => {
    const phone = await newAccount(server);
    const tablet = await newAccount(server, phone.email);
    await phone.http.post('/auth/sign-out').expect(204);
    expect(answerOf(await phone.http.get('/sync'))).toBe('401 sessionEnded');
    expect(answerOf(await tablet.http.get('/sync'))).toBe('200');
  });

  it('is renewed by use, and ends after 90 idle days', async () => {
    const { http, userId } = await newAccount(server);
    const answers = [];
    for (const idle of ['89 days', '89 days', '91 days']) {
      await ageSessions(userId, idle);
      answers.push(answerOf(await http.get('/sync')));
    }
    expect(answers).toEqual(['200', '200', '401 sessionEnded']);
  });

  it('is not opened by a damaged token', async () => {
    const { token } = await newAccount(server);
    for (const damaged of ['nonsense', token.slice(0, -4), token.replace(/[^.]+$/, '')]) {
      expect(answerOf(await device(server, damaged).http.get('/sync'))).toBe('401 sessionEnded');
    }
  });
});

it('sweeps what has expired and nothing else', async () => {
  const [idle, active] = [await newAccount(server), await newAccount(server)];
  await askForCode();
  await ageSessions(idle.userId, '91 days');
  await ageCodes('11 minutes');
  await sql('UPDATE "rateCounters" SET expire = 1');
  await askForCode();

  const prisma = new PrismaService({ DATABASE_URL: server.databaseUrl });
  await new SweepService(prisma).sweep();
  await prisma.onApplicationShutdown();

  const { sessions, signInCodes, rateCounters } = await readDatabase(server.databaseUrl);
  expect(sessions.join()).toContain(active.userId);
  expect(sessions.join()).not.toContain(idle.userId);
  expect(signInCodes).toHaveLength(1);
  expect(rateCounters).toHaveLength(2);
});
