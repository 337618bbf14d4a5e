import { randomUUID } from 'node:crypto';
import { FIRST_CURSOR, isEmptyPatch, LIMITS, type ChangeData, type ChangeKind } from '@paintjar/core';
import { expectBooksToBalance } from '../../core/test/expectBooksToBalance';
import { downloadAll, type SyncCalls } from './syncCalls';

export type { SyncCalls };

function change<Kind extends ChangeKind>(kind: Kind, data: ChangeData<Kind>) {
  return { id: randomUUID(), at: new Date(Date.now() - 1000).toISOString(), currency: 'USD', kind, data };
}

function newFamily() {
  const family = change('family.create', { name: 'Okafor', currency: 'USD', timeZone: 'UTC', pinHash: 'salt:hash' });
  const child = change('child.add', { name: 'Ada', colour: '#3366ff' });
  const inJar = (kind: 'jar.add' | 'jar.spend', amountMinor: number) =>
    change(kind, { childId: child.id, jar: 'spend', amountMinor, note: 'Because' });
  return { setUp: [family, child], childId: child.id, inJar };
}

/** What phones rely on in a server. `freshAccount` gives the calls of an account that has no family yet. */
export function describeSyncContract(name: string, freshAccount: () => SyncCalls | Promise<SyncCalls>) {
  describe(`the sync contract, on ${name}`, () => {
    let server: SyncCalls;
    let family: ReturnType<typeof newFamily>;
    const statuses = async (changes: unknown[]) => (await server.push(changes)).results.map(({ status }) => status);
    const spendJar = async () => (await downloadAll(server)).rows.jars.find(({ kind }) => kind === 'spend')!;

    beforeEach(async () => {
      server = await freshAccount();
      family = newFamily();
    });

    it('confirms that a new account has no family, and tells the time', async () => {
      const page = await server.pull(FIRST_CURSOR);
      expect(page).toMatchObject({ cursor: FIRST_CURSOR, more: false });
      expect(isEmptyPatch(page)).toBe(true);
      expect(new Date(page.now).toISOString()).toBe(page.now);
    });

    it('answers each change in order, and gives what it creates its id and time', async () => {
      const { results } = await server.push(family.setUp);
      expect(results).toEqual(family.setUp.map(({ id }) => ({ id, status: 200 })));
      const { rows } = await downloadAll(server);
      expect(rows.children).toMatchObject([{ id: family.childId, name: 'Ada', createdAt: family.setUp[1].at }]);
      expect(rows.jars).toHaveLength(3);
    });

    it('applies a change once, however often and in whatever batch it comes', async () => {
      const gift = family.inJar('jar.add', 500);
      expect(await statuses([...family.setUp, gift, gift])).toEqual([200, 200, 200, 200]);
      const { cursor } = await downloadAll(server);
      await Promise.all([server.push([gift]), server.push([...family.setUp, gift])]);
      expect((await spendJar()).balanceMinor).toBe(500);
      expect((await downloadAll(server)).cursor).toBe(cursor);
    });

    it('refuses one change with its reason, goes on, and judges it afresh the next time', async () => {
      const spend = family.inJar('jar.spend', 800);
      const batch = [...family.setUp, family.inJar('jar.add', 500), spend, family.inJar('jar.add', 400)];
      const { results } = await server.push(batch);
      const details = { jar: 'spend', balanceMinor: 500 };
      expect(results[3]).toEqual({ id: spend.id, status: 409, code: 'notEnoughInJar', details });
      expect(results[4].status).toBe(200);
      expect(await statuses([spend])).toEqual([200]);
      expect((await spendJar()).balanceMinor).toBe(100);
    });

    it('lets no malformed change fail its batch', async () => {
      const gift = family.inJar('jar.add', 500);
      const malformed = [null, 'text', {}, { ...gift, id: randomUUID(), kind: 'jar.print' }, { ...gift, id: 'one' }];
      expect(await statuses([...family.setUp, ...malformed, gift])).toEqual([200, 200, 400, 400, 400, 400, 400, 200]);
    });

    it('treats a time in the future as now', async () => {
      await server.push([...family.setUp, { ...family.inJar('jar.add', 1), at: '2199-01-01T00:00:00.000Z' }]);
      const { rows, now } = await server.pull(FIRST_CURSOR);
      expect(Date.parse(rows.jarTransactions![0].createdAt)).toBeLessThanOrEqual(Date.parse(now));
    });

    it('sends only what changed since a cursor, and then nothing', async () => {
      await server.push(family.setUp);
      const { cursor } = await downloadAll(server);
      await server.push([family.inJar('jar.add', 500)]);

      const news = await server.pull(cursor);
      expect(news.rows.jars).toMatchObject([{ kind: 'spend', balanceMinor: 500 }]);
      expect(news.rows.children ?? []).toEqual([]);
      const nothing = await server.pull(news.cursor);
      expect(isEmptyPatch(nothing)).toBe(true);
      expect(nothing).toMatchObject({ cursor: news.cursor, more: false });
    });

    it('tells of every deleted row by its id alone', async () => {
      const gift = family.inJar('jar.add', 500);
      await server.push([...family.setUp, gift]);
      const { cursor } = await downloadAll(server);
      await server.push([change('child.remove', { childId: family.childId })]);

      const { deleted } = await server.pull(cursor);
      expect(deleted).toMatchObject({ children: [family.childId], jarTransactions: [gift.id] });
      expect(deleted.jars).toHaveLength(3);
      expect(JSON.stringify(await server.pull(FIRST_CURSOR))).not.toContain('Ada');
    });

    it('lets only one of two spends through when they arrive together', async () => {
      await server.push([...family.setUp, family.inJar('jar.add', 1000)]);
      const both = await Promise.all([800, 700].map((minor) => statuses([family.inJar('jar.spend', minor)])));
      expect(both.flat().sort()).toEqual([200, 409]);
    });

    it('pages a long history without losing a row', async () => {
      await server.push(family.setUp);
      for (let batch = 0; batch < 6; batch++) {
        await server.push(Array.from({ length: LIMITS.changesPerPush }, () => family.inJar('jar.add', 1)));
      }
      const { rows } = await downloadAll(server);
      expect(rows.jarTransactions).toHaveLength(6 * LIMITS.changesPerPush);
      expectBooksToBalance(rows);
    }, 60_000);

    it('refuses a batch past the limit as a whole', async () => {
      const gifts = Array.from({ length: LIMITS.changesPerPush }, () => family.inJar('jar.add', 1));
      const refusal = await server.push([...family.setUp, ...gifts]).catch((error) => error);
      expect([400, 413]).toContain(refusal.status);
      expect(isEmptyPatch(await server.pull(FIRST_CURSOR))).toBe(true);
    });

    it('answers 410 to a cursor that its own history did not make', async () => {
      const other = await freshAccount();
      await other.push(newFamily().setUp);
      const { cursor } = await downloadAll(other);
      const gone = { status: 410, code: 'cursorGone' };
      await expect(server.pull(cursor)).rejects.toMatchObject(gone);
      await server.push([...family.setUp, family.inJar('jar.add', 1)]);
      await expect(server.pull(cursor)).rejects.toMatchObject(gone);
    });
  });
}
