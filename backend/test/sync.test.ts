import { randomUUID } from 'node:crypto';
import { familyOf, FIRST_CURSOR, RULES, TABLE_NAMES, type PullPage, type Row } from '@paintjar/core';
import { expectBooksToBalance } from '../../core/test/expectBooksToBalance';
import { MemoryLedger } from '../../core/test/memoryLedger';
import { randomIntent } from '../../core/test/randomIntent';
import { seededRandom } from '../../core/test/seededRandom';
import { query } from '../../test/support/postgres';
import { describeSyncContract } from '../../test/sync/contract';
import { byId, downloadAll } from '../../test/sync/syncCalls';
import { PrismaService } from '../src/prisma/prisma.service';
import { readPageJson } from '../src/sync/pull';
import { SyncService } from '../src/sync/sync.service';
import { change, newAccount, newFamily, serverForSuite } from './support/api';
import { fullFamily } from './support/fullFamily';

const server = serverForSuite({ env: { TZ: 'Pacific/Auckland' } });
const times = <T>(count: number, make: () => T) => Array.from({ length: count }, make);

async function withPrisma<Result>(work: (prisma: PrismaService) => Promise<Result>) {
  const prisma = new PrismaService({ DATABASE_URL: server.databaseUrl });
  return work(prisma).finally(() => prisma.onApplicationShutdown());
}

describeSyncContract('the real server', () => newAccount(server));

describe('a push', () => {
  it('gives, for every kind of change, the results and rows that the rules give in memory', async () => {
    const appliedKinds = new Set<string>();
    for (const seed of [1, 2, 3]) {
      const account = await newAccount(server);
      const ledger = new MemoryLedger();
      const random = seededRandom(seed);
      let batch: { sent: unknown; result: object }[] = [];

      for (let step = 0; step <= 700; step++) {
        const at = new Date(Date.UTC(2024, 0) + step * 7_777_777).toISOString();
        const intent = step === 0 ? fullFamily().changes[0] : randomIntent(ledger.allRows(), random, at.slice(0, 10));
        const sent = { ...intent, id: randomUUID(), at, currency: familyOf(ledger.state)?.currency ?? 'USD' };
        const [outcome] = (await ledger.apply([sent], at, account.userId)).outcomes;
        if (outcome.ok) appliedKinds.add(sent.kind);
        batch.push({ sent, result: { id: sent.id, ...(outcome.ok ? { status: 200 } : outcome.refusal) } });
        if (step < 700 && random() > 0.15) continue;

        const { results } = await account.push(batch.map((entry) => entry.sent));
        expect(results).toMatchObject(batch.map((entry) => entry.result));
        batch = [];
      }

      const { rows } = await account.download();
      for (const table of TABLE_NAMES) {
        expect(rows[table]).toEqual(JSON.parse(JSON.stringify(byId<Row>(ledger.rows(table)))));
      }
    }
    expect([...appliedKinds].sort()).toEqual(Object.keys(RULES).sort());
  });

  it('takes an id in any letter case as the same change', async () => {
    const family = await newFamily(server);
    const gift = family.inJar('jar.add', 500);
    const shouted = { ...gift, id: gift.id.toUpperCase() };
    expect((await family.push([shouted, gift])).results).toEqual(
      [shouted, gift].map(({ id }) => ({ id, status: 200 })),
    );
    await family.push([shouted]);
    expect(await family.balance()).toBe(500);
  });

  it('remembers a change that wrote nothing', async () => {
    const family = await newFamily(server);
    const sameName = change('family.edit', { name: 'Okafor' });
    for (const sent of [sameName, change('family.edit', { name: 'Bello' }), sameName]) await family.push([sent]);
    expect((await family.download()).rows.families[0].name).toBe('Bello');
  });

  it('refuses only the change that holds text which cannot be stored', async () => {
    const family = await newFamily(server);
    const gift = (note?: string) => family.inJar('jar.add', 1, note);
    const codes = await family.codes([
      gift('a\0b'),
      gift('half \ud83d'),
      { ...gift(), id: '\0' },
      { ...gift(), kind: 'jar.add\0' },
      change('lesson.complete', { lessonId: '\ud83d' }),
      gift(),
    ]);
    expect(codes).toEqual(['textUnstorable', 'textUnstorable', 'changeInvalid', 'kindUnknown', 'changeInvalid', 'ok']);
  });

  it('keeps a note as it was typed, and sums beyond 32 bits exact', async () => {
    const family = await newFamily(server);
    const note = `Gran's "gift" \\ $1 {a,b} <b> مرحبا 👨‍👩‍👧\nnext line`;
    await family.push(times(50, () => family.inJar('jar.add', 99_999_999, note)));
    expect(await family.balance()).toBe(4_999_999_950);
    expect((await family.download()).rows.jarTransactions[0].note).toBe(note);
  });

  it('cannot overdraw a jar from fifty devices at once', async () => {
    const family = await newFamily(server);
    await family.push([family.inJar('jar.add', 1000)]);
    const codes = await Promise.all(times(50, () => family.codes([family.inJar('jar.spend', 300)])));
    expect(codes.flat().filter((code) => code === 'ok')).toHaveLength(3);
    expect(await family.balance()).toBe(100);
  });

  it('can be made by another feature of the server', async () => {
    const family = await newFamily(server);
    const intent = { kind: 'family.edit', data: { name: 'Bello' } } as const;
    const result = await withPrisma((prisma) =>
      prisma.$transaction((db) => new SyncService(prisma).pushIntent(db, family.userId, intent)),
    );
    expect(result.status).toBe(200);
    expect((await family.download()).rows.families[0].name).toBe('Bello');
  });

  it('has the database behind it, which refuses impossible amounts by itself', async () => {
    const { push, userId } = await newAccount(server);
    await push(fullFamily().changes);
    for (const edit of [
      'jars SET "balanceMinor" = -1',
      'jars SET "owedMinor" = -1',
      'deposits SET "amountMinor" = 0',
    ]) {
      const update = query(server.databaseUrl, `UPDATE ${edit} WHERE "userId" = $1`, [userId]);
      await expect(update).rejects.toThrow('violates check constraint');
    }
  });
});

describe('a pull', () => {
  const sizeOf = ({ rows, deleted }: PullPage) => [...Object.values(rows), ...Object.values(deleted)].flat().length;

  async function longHistory() {
    const family = await newFamily(server);
    for (let batch = 0; batch < 5; batch++) await family.push(times(900, () => family.inJar('jar.add', 1)));
    return family;
  }

  it('pages inside one change, with rising progress', async () => {
    const family = await longHistory();
    let { cursor } = await family.download();
    const sweeping = [change('family.edit', { currency: 'JOD' }), change('child.remove', { childId: family.childId })];
    for (const [index, sent] of sweeping.entries()) {
      await family.push([sent]);
      const pages: PullPage[] = [];
      do {
        pages.push(await family.pull(cursor));
        cursor = pages.at(-1)!.cursor;
      } while (pages.at(-1)!.more);
      expect(pages.map(sizeOf)).toEqual([2000, 2000, [502, 504][index]]);
      expect(pages.map(({ progress }) => progress?.toFixed(1))).toEqual(['0.4', '0.9', undefined]);
    }
  });

  it('does not read the whole history for one page', async () => {
    const { userId } = await longHistory();
    const [{ read }] = await withPrisma((prisma) =>
      prisma.$transaction(async (db) => {
        await readPageJson(db, userId, FIRST_CURSOR);
        return db.$queryRaw<{ read: number }[]>`
          SELECT sum(pg_stat_get_xact_tuples_returned(oid))::int AS read FROM pg_class
          WHERE relkind = 'i' AND relname LIKE 'jarTransactions%'`;
      }),
    );
    // Each of the page's 2,000 rows twice: to find where the page ends, and to send it.
    expect(read).toBeLessThan(4100);
  });

  it('ends on the true state when the family changes between its pages', async () => {
    const family = await longHistory();
    const edits = [change('family.edit', { currency: 'JOD' })];
    const { rows } = await downloadAll({
      ...family,
      async pull(since) {
        if (since !== FIRST_CURSOR) await family.push(edits.splice(0));
        return family.pull(since);
      },
    });
    expect(rows).toEqual((await family.download()).rows);
    expect(rows.families[0].currency).toBe('JOD');
    expectBooksToBalance(rows);
  });

  it('shows a row that was deleted and made again as a row alone', async () => {
    const family = await newFamily(server);
    const preview = (styleId: string) => change('paintStyle.add', { styleId, name: 'Look', promptText: 'starry' });
    await family.push(times(32, () => preview(randomUUID())));
    const [dropped] = (await family.pull(FIRST_CURSOR)).deleted.paintStyles!;
    await family.push([preview(dropped)]);

    const { rows, deleted } = await family.pull(FIRST_CURSOR);
    expect(rows.paintStyles!.map(({ id }) => id)).toContain(dropped);
    expect(deleted.paintStyles).not.toContain(dropped);
  });

  it.each(['', '7', 'yesterday', '\0'])('sends a device with the cursor %j back to the start', async (since) => {
    await expect((await newAccount(server)).pull(since)).rejects.toMatchObject({ status: 410, code: 'cursorGone' });
  });
});
