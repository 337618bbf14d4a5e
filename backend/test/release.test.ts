import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import request from 'supertest';
import { createDatabase, type TestDatabase } from '../../test/support/database';
import { runFromSource, type ServerProcess } from '../../test/support/serverProcess';
import { codeIn } from '../../test/support/signIn';
import { answerOf, device, readDatabase } from './support/api';

const ENTRY = path.join(__dirname, '../src/main.ts');

it('names every missing setting and exits', async () => {
  const { ended, output } = runFromSource(ENTRY, { DATABASE_URL: '', JWT_SECRET: ' ', SMTP_URL: '', MAIL_FROM: '' });
  expect(await ended).toBe(1);
  expect(output()).toBe(
    'Paintjar cannot start: DATABASE_URL is not set; JWT_SECRET is not set; SMTP_URL is not set; MAIL_FROM is not set.\n',
  );
});

describe('the release entry', () => {
  const mails: ParsedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _, done) => done(address.startsWith('full') ? new Error(`${address} is full`) : null),
    onData: (stream, _, done) => void simpleParser(stream).then((mail) => mails.push(mail) && done()),
  });
  let database: TestDatabase;
  let server: ServerProcess;
  let url: string;
  const askForCode = (body: object) => request(url).post('/auth/code').send(body);

  beforeAll(async () => {
    database = await createDatabase();
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    server = runFromSource(ENTRY, {
      DATABASE_URL: database.url,
      JWT_SECRET: 'for-tests',
      SMTP_URL: `smtp://paintjar:p%40ss@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'Paintjar <hello@example.org>',
      HOST: '',
      PORT: '0',
      TRUST_PROXY: '',
    });
    const address = () => /Listening on ([\d.:]+)/.exec(server.output())?.[1];
    while (!address()) {
      if (server.child.exitCode !== null) throw new Error(server.output());
      await setTimeout(50);
    }
    url = `http://${address()}`;
  });

  afterAll(async () => {
    server.child.kill();
    await server.ended;
    await new Promise<void>((resolve) => smtp.close(resolve));
    await database.drop();
  });

  it('mails a code by SMTP, below what a notification shows', async () => {
    await askForCode({ email: ' Parent@Example.com' }).expect(204);
    const mail = mails.at(-1)!;
    expect(mail).toMatchObject({
      to: { text: 'parent@example.com' },
      from: { value: [{ name: 'Paintjar', address: 'hello@example.org' }] },
      subject: 'Your Paintjar code',
    });
    const code = codeIn(mail.text!);
    expect(mail.text!.indexOf(code)).toBeGreaterThan(350);

    const { body } = await request(url).post('/auth/verify').send({ email: 'parent@example.com', code }).expect(200);
    expect(await device({ url }, body.token).pull('0')).toMatchObject({ cursor: '0', more: false });
  });

  it('says when the mail was not taken, and does not hold that against the address', async () => {
    for (let attempt = 0; attempt < 11; attempt++) {
      expect(answerOf(await askForCode({ email: 'full@example.com' }))).toBe('503 codeNotSent');
    }
    expect(server.output()).toContain('EENVELOPE');
    expect(server.output()).not.toContain('example.com');
  });

  it('refuses a phone number, having no way to send a text message', async () => {
    expect(answerOf(await askForCode({ phone: '+12025550143' }))).toBe('400 smsUnavailable');
  });

  it('believes no forwarded address and invites no web origin', async () => {
    for (const caller of ['192.0.2.1', '192.0.2.2']) {
      const sent = { 'X-Forwarded-For': caller, Origin: 'https://example.com' };
      const { headers } = await askForCode({ email: 'other@example.com' }).set(sent).expect(204);
      expect(headers['access-control-allow-origin']).toBeUndefined();
    }
    const { rateCounters } = await readDatabase(database.url);
    expect(rateCounters.filter((row) => row.includes('codesPerCaller'))).toHaveLength(1);
  });

  it('serves its API docs', async () => {
    expect((await request(url).get('/docs').expect(200)).text).toContain('swagger-ui');
  });
});
