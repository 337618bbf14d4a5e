import { jarsOf, scoreOf, weekdayOf, type Change } from '@paintjar/core';
import { ChangeLog } from '../../dev/backend/demo/changeLog';
import { startServer, type TestServer } from '../support/server';
import { GOAL } from './household';
import { realAccount } from './simulation/realAccount';
import { downloadAll, type SyncCalls } from './syncCalls';
import { FAMILY, TestPhone } from './testPhone';

const DAY_MS = 86_400_000;

let server: TestServer;
let api: SyncCalls;
let phones: TestPhone[];
let ids: { childId: string; choreId: string; questlineId: string };
const sentBatches: Change[][] = [];

/** Save 0, Spend 10.00, a 5.00 allowance due, a 2.00 chore pending, 90.00 of 100.00 saved, score 2. */
async function seedFamily() {
  const log = new ChangeLog(new Date(Date.now() - 9 * DAY_MS).toISOString());
  log.add('family.create', FAMILY);
  const childId = log.add('child.add', { name: 'Ada', colour: '#3366ff' });
  log.add('jar.add', { childId, jar: 'spend', amountMinor: 1000, note: 'Gift' });
  log.add('allowance.set', { childId, amountMinor: 500, weekday: weekdayOf(log.at.slice(0, 10)) });
  const choreId = log.add('chore.create', { childId, title: 'Dishes', rewardMinor: 200, repeat: 'none' });
  log.add('chore.mark', { choreId, rewardMinor: 200 });
  const questlineId = log.add('questline.create', GOAL);
  log.add('deposit.log', { questlineId, amountMinor: 9000 });
  await api.push(log.changes);
  return { childId, choreId, questlineId };
}

async function queueOfflineChanges(phone: TestPhone, spendMinor: number) {
  await phone.do('payments.settle', { withInterest: false });
  await phone.do('chore.approve', { choreId: ids.choreId, period: 'once' });
  await phone.do('lesson.complete', { lessonId: 'threeJars' });
  await phone.do('deposit.log', { questlineId: ids.questlineId, amountMinor: 1000 });
  await phone.do('jar.spend', { childId: ids.childId, jar: 'spend', amountMinor: spendMinor, note: 'Toy' });
}

function recordAndPush(changes: Change[]) {
  sentBatches.push(changes);
  return api.push(changes);
}

beforeAll(async () => {
  server = await startServer();
  api = (await realAccount(server, 1)).server;
  ids = await seedFamily();
  const transport = { push: recordAndPush, pull: api.pull } as SyncCalls;
  phones = [await new TestPhone(transport).launch(), await new TestPhone(transport).launch()];

  await queueOfflineChanges(phones[0], 800);
  await queueOfflineChanges(phones[1], 700);
  for (const phone of [phones[0], phones[1], phones[0]]) await phone.sync.syncNow();
});

afterAll(() => server.stop());

it.each([0, 1])('applies the duplicated changes once on phone %i', (index) => {
  const { state } = phones[index].family;
  expect(jarsOf(state, ids.childId)).toMatchObject({ save: { balanceMinor: 700 }, spend: { balanceMinor: 200 } });
  expect(state.questlines[ids.questlineId].savedMinor).toBe(11_000);
  expect(scoreOf(state)?.points).toBe(34);
});

it('marks only the overdrawing spend as needing attention', () => {
  expect(phones[0].status.attention).toEqual([]);
  expect(phones[1].status.attention).toMatchObject([{ change: { kind: 'jar.spend', data: { amountMinor: 700 } } }]);
});

it('changes nothing when both batches are sent again', async () => {
  const expectedRows = (await downloadAll(api)).rows;
  expect(sentBatches).toHaveLength(2);
  for (const batch of sentBatches) await api.push(batch);
  expect((await downloadAll(api)).rows).toEqual(expectedRows);
});
