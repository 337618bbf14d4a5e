import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import type { Change } from '@paintjar/core';
import { newAccount } from '../../backend/test/support/api';
import { startServer, type TestServer } from '../support/server';
import { createStubPreview } from '../support/stubPainter';
import { failWith, GOAL } from '../sync/household';
import { FAMILY, TestPhone } from '../sync/testPhone';
import { getFixturePaths, type ExpectedContents, type PhoneSnapshot } from './support/fixtureFiles';

/** Fills every synced table. `phone` ends offline, with three queued changes and one that needs attention. */
async function createFamily(server: TestServer) {
  const account = await newAccount(server, 'fixture@example.com');
  const { email, userId, http } = account;
  let nowMs = Date.parse('2024-01-01T09:00:00Z');
  const pull = async (since: string) => ({ ...(await account.pull(since)), now: new Date(nowMs).toISOString() });
  const launchPhone = () => new TestPhone({ push: account.push, pull }, { userId, deviceTime: () => nowMs }).launch();

  const otherPhone = await launchPhone();
  await otherPhone.do('family.create', { ...FAMILY, timeZone: 'Africa/Lagos' });
  const childId = await otherPhone.do('child.add', { name: 'Adaeze', colour: '#3366ff', birthYear: 2018 });
  const spendJar = { childId, jar: 'spend', note: "Gran's gift 🎂" } as const;
  await otherPhone.do('jar.add', { ...spendJar, amountMinor: 1000 });
  await otherPhone.do('jar.add', { ...spendJar, jar: 'save', amountMinor: 3000 });
  await otherPhone.do('allowance.set', { childId, amountMinor: 500, weekday: 6 });
  await otherPhone.do('interest.set', { childId, weeklyRateBp: 100 });
  const choreId = await otherPhone.do('chore.create', { childId, title: 'Dishes', rewardMinor: 200, repeat: 'daily' });
  await otherPhone.do('chore.mark', { choreId, rewardMinor: 200, approve: true });
  const questlineId = await otherPhone.do('questline.create', { ...GOAL, matchPercent: 50 });
  const depositId = await otherPhone.do('deposit.log', { questlineId, amountMinor: 2001, childId, withMatch: true });
  await otherPhone.do('deposit.delete', {
    depositId: await otherPhone.do('deposit.log', { questlineId, amountMinor: 1 }),
  });
  await otherPhone.do('lesson.complete', { lessonId: 'needs' });
  await otherPhone.sync.syncNow();

  nowMs = Date.parse('2024-01-09T09:00:00Z');
  const image = await createStubPreview();
  const { style } = (await http.post('/paint-styles').send({ questlineId, description: 'starry night' })).body;
  const { imageRemotePath } = (await http.post('/paintings').type('image/webp').send(image)).body;
  await otherPhone.sync.syncNow();
  await otherPhone.do('painting.set', { questlineId, styleId: style.id, imageRemotePath });
  await otherPhone.do('payments.settle', { withInterest: true });
  await otherPhone.do('chore.mark', { choreId, rewardMinor: 200 });
  await otherPhone.sync.syncNow();

  const phone = await launchPhone();
  for (const spendingPhone of [otherPhone, phone]) {
    await spendingPhone.do('jar.spend', { ...spendJar, amountMinor: 700, note: 'Comic' });
    await spendingPhone.sync.syncNow();
  }

  let queuedChanges: Change[] = [];
  phone.transport.push = (changes) => {
    queuedChanges = [...changes];
    return failWith()();
  };
  await phone.do('deposit.log', { questlineId, amountMinor: 1250, note: 'Birthday' });
  await phone.do('deposit.delete', { depositId, questlineId });
  await phone.do('family.edit', { pinHash: 'salt:second' });
  await phone.sync.syncNow();

  const { values, secretValues } = phone.stores;
  const snapshot: PhoneSnapshot = { storage: Object.fromEntries(values), secrets: Object.fromEntries(secretValues) };
  const expected: ExpectedContents = {
    email,
    userId,
    imageBase64: image.toString('base64'),
    serverRows: (await account.download()).rows,
    phoneRows: await phone.allRows(),
    queuedChanges,
    attention: phone.status.attention,
  };
  return { snapshot, expected };
}

/** Plain SQL that any client can run: INSERT in place of COPY, and no psql meta-commands. */
function dumpDatabase(databaseUrl: string) {
  const sql = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', databaseUrl], {
    encoding: 'utf8',
  });
  return sql.replace(/^(\\|--).*\n/gm, '').replace(/\n{2,}/g, '\n');
}

async function writeFixture(fixtureName: string | undefined) {
  assert.ok(fixtureName, 'Usage: npm run fixture -- <name>');
  const paths = getFixturePaths(fixtureName);
  assert.ok(!existsSync(paths.directory), `${paths.directory} exists. Fixtures are never overwritten.`);

  const server = await startServer({ stubPainter: true });
  try {
    const { snapshot, expected } = await createFamily(server);
    const sql = dumpDatabase(server.databaseUrl);
    mkdirSync(paths.directory, { recursive: true });
    writeFileSync(paths.database, sql);
    writeFileSync(paths.phone, `${JSON.stringify(snapshot, null, 2)}\n`);
    writeFileSync(paths.expected, `${JSON.stringify(expected, null, 2)}\n`);
  } finally {
    await server.stop();
  }
}

void writeFixture(process.argv[2]);
