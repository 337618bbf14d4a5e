import fc from 'fast-check';
import { familyOf, RULES } from '../..';
import { busyFamily } from '../../../test/busyFamily';
import { expectBooksToBalance } from '../../../test/expectBooksToBalance';
import { MemoryLedger } from '../../../test/memoryLedger';
import { randomIntent } from '../../../test/randomIntent';
import { createSeededId, seededRandom } from '../../../test/seededRandom';

const NOW = '2030-01-01T00:00:00.000Z';
const HOUR_MS = 3_600_000;

it('keeps the books balanced through any changes, one at a time or as one batch', async () => {
  const applied = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.noShrink(fc.nat()), async (seed) => {
      const random = seededRandom(seed);
      const ledger = new MemoryLedger();
      const changes = [];
      let time = Date.parse('2027-01-04');
      for (let step = 0; step < 200; step++) {
        time += random() * 20 * HOUR_MS;
        const at = new Date(time - (random() < 0.1 ? random() * 300 * HOUR_MS : 0)).toISOString();
        const intent = step
          ? randomIntent(ledger.allRows(), random, at.slice(0, 10))
          : { kind: 'family.create', data: { name: 'Test', currency: 'USD', timeZone: 'Asia/Tokyo', pinHash: 'hash' } };
        const currency = familyOf(ledger.state)?.currency;
        changes.push({ id: createSeededId(`${seed}/${step}`), at, currency, ...intent });
        if ((await ledger.apply(changes.slice(-1), NOW)).outcomes[0].ok) applied.add(intent.kind);
        expectBooksToBalance(ledger.allRows());
      }

      const batched = new MemoryLedger();
      await batched.apply(changes.slice(0, 100), NOW);
      await batched.apply(changes.slice(100), NOW);
      expect(batched.state).toEqual(ledger.state);
      expectBooksToBalance(batched.allRows());
    }),
    { seed: 7, numRuns: 60 },
  );
  expect([...applied].sort()).toEqual(Object.keys(RULES).sort());
}, 120_000);

it("reads no history for a family's daily life", async () => {
  const ledger = new MemoryLedger();
  for (const change of busyFamily(70, '2027-01-07')) {
    expect((await ledger.apply([change], NOW)).outcomes[0].ok).toBe(true);
  }
  expect(ledger.loadedRows).toBe(0);
  expectBooksToBalance(ledger.allRows());
}, 120_000);
