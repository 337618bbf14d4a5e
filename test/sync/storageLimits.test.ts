import { childrenOf, LIMITS, type Intent } from '@paintjar/core';
import { busyFamily } from '../../core/test/busyFamily';
import { expectBooksToBalance } from '../../core/test/expectBooksToBalance';
import { slices } from '../../mobile/src/sync/slices';
import { GOAL, household } from './household';
import { MemoryServer } from './memoryServer';
import { ANDROID_VALUE_BYTES } from './memoryStores';
import { TestPhone } from './testPhone';

const SAFE_VALUE_BYTES = ANDROID_VALUE_BYTES / 4;

async function downloaded(days: number) {
  const server = new MemoryServer();
  for (const batch of slices(busyFamily(days, '2025-01-01'), LIMITS.changesPerPush)) await server.push(batch);
  const phone = new TestPhone(server);
  return { server, phone, download: await phone.stores.useBy(() => phone.launch()) };
}

describe('a ten-year family', () => {
  let tenYears: Awaited<ReturnType<typeof downloaded>>;
  let phone: TestPhone;

  beforeAll(async () => {
    tenYears = await downloaded(3650);
    phone = tenYears.phone;
  }, 600_000);
  beforeEach(() => phone.launch());

  const activeGoalId = () => Object.values(phone.family.state.questlines).find(({ status }) => status === 'active')!.id;

  it('downloads whole, in small values, for ten times the writing of one year', async () => {
    const rows = await phone.allRows();
    expect(Object.values(rows).flat()).toHaveLength(Object.values(tenYears.server.ledger.allRows()).flat().length);
    expect(Object.values(rows).flat().length).toBeGreaterThan(130_000);
    expectBooksToBalance(rows);
    expect(phone.stores.largestValueBytes).toBeLessThan(SAFE_VALUE_BYTES);
    expect(phone.stores.plainText.length).toBeLessThan(50_000_000);
    phone.expectNoLeftovers();
    const one = await downloaded(365);
    expect(tenYears.download.writtenLength / one.download.writtenLength).toBeLessThan(11);
  });

  it('launches without reading any history', async () => {
    const { reads, readLength, writes } = await phone.stores.useBy(() => phone.launch());
    expect(reads).toBeLessThan(15);
    expect(readLength).toBeLessThan(100_000);
    expect(writes).toBe(0);
  });

  it("opens few chunks for the first page of a child's history", async () => {
    const [child] = childrenOf(phone.family.state);
    const { reads } = await phone.stores.useBy(async () => {
      const rows = await phone.sync.history('jarTransactions', [child.id], { limit: 50 });
      expect(rows).toHaveLength(50);
      expect(rows[0].createdAt).toMatch(/^2024-12-31/);
    });
    expect(reads).toBeLessThan(6);
  });

  it('opens few chunks to delete an old deposit, or one that it never saw confirmed', async () => {
    const { id, questlineId } = tenYears.server.ledger.rows('deposits')[0];
    const { reads } = await phone.stores.useBy(async () => {
      await phone.do('deposit.delete', { depositId: id, questlineId, mayReopen: true });
      const fleeting = await phone.do('deposit.log', { questlineId: activeGoalId(), amountMinor: 1 });
      await phone.do('deposit.delete', { depositId: fleeting });
      await phone.sync.syncNow();
    });
    expect(reads).toBeLessThan(phone.stores.values.size / 15);
    expectBooksToBalance(await phone.allRows());
  });

  it('keeps no trace of a removed child', async () => {
    const [child] = childrenOf(phone.family.state);
    await phone.do('child.remove', { childId: child.id });
    await phone.sync.syncNow();
    const { plainText } = phone.stores;
    expect([plainText.includes(child.id), plainText.includes(child.name)]).toEqual([false, false]);
    expectBooksToBalance(await phone.allRows());
  });
});

it('appends the 5,000th queued change as cheaply as the first ones, and holds them all for attention', async () => {
  const { phone, other } = await household();
  const childId = await other.do('child.add', { name: 'Ben', colour: '#3366ff' });
  await other.sync.syncNow();
  await phone.sync.syncNow();
  const questlineId = await phone.do('questline.create', { ...GOAL, childId });
  const queue = (count: number) =>
    phone.stores.useBy(async () => {
      while (count-- > 0) await phone.do('deposit.log', { questlineId, amountMinor: 1, note: '🎨'.repeat(200) });
    });
  const first = await queue(100);
  await queue(4800);
  const last = await queue(100);
  expect([last.reads, last.writes]).toEqual([0, 100]);
  expect(last.writtenLength).toBeLessThan(first.writtenLength * 1.2);
  expect((await phone.open()).family.state.questlines[questlineId].savedMinor).toBe(5000);

  await other.do('child.remove', { childId });
  await other.sync.syncNow();
  await phone.sync.start();
  expect(phone.status.attention.map(({ dependants }) => dependants.length)).toEqual([5000]);
  await phone.sync.retryAttention(questlineId);
  expect((await phone.open()).status).toMatchObject({ unsentCount: 5001, attention: [] });
  expect(phone.stores.largestValueBytes).toBeLessThan(SAFE_VALUE_BYTES);
});

it('holds 1,500 finished Questlines in small values', async () => {
  const { phone, sendFromElsewhere } = await household();
  for (let batch = 0; batch < 15; batch++) {
    const { results } = await sendFromElsewhere(Array<Intent>(100).fill({ kind: 'questline.create', data: GOAL }));
    await sendFromElsewhere(
      results.map(({ id }) => ({ kind: 'deposit.log', data: { questlineId: id!, amountMinor: GOAL.targetMinor } })),
    );
  }
  await phone.sync.syncNow();
  expect(Object.keys((await phone.open()).family.state.questlines)).toHaveLength(1500);
  expect(phone.stores.largestValueBytes).toBeLessThan(SAFE_VALUE_BYTES);
});
