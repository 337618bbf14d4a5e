import { familyOf, LIMITS, RULES, type ChangeKind } from '@paintjar/core';
import fc from 'fast-check';
import { answerOf, change, newAccount, newFamily, serverForSuite } from '../../backend/test/support/api';
import { fullFamily } from '../../backend/test/support/fullFamily';
import { expectBooksToBalance } from '../../core/test/expectBooksToBalance';
import type { AllRows } from '../../core/test/memoryLedger';
import { randomIntent } from '../../core/test/randomIntent';
import { seededRandom } from '../../core/test/seededRandom';
import { createHttpCalls } from '../sync/httpCalls';
import { FAMILY, TestPhone } from '../sync/testPhone';
import { malformedValue } from './support/malformedValue';

const CHANGES_PER_KIND = 450;

const server = serverForSuite();

/** Several samples, so that every optional field occurs. */
function createValidData(kind: ChangeKind, rows: AllRows) {
  if (kind === 'family.create') return [FAMILY];
  const random = seededRandom(kind);
  const samples = [];
  while (samples.length < 10) {
    const intent = randomIntent(rows, random, '2024-01-01');
    if (intent.kind === kind) samples.push(intent.data);
  }
  return samples;
}

it.each(Object.keys(RULES) as ChangeKind[])(
  '%s with any value in one field keeps the totals consistent',
  async (kind) => {
    const account = await newAccount(server);
    if (kind !== 'family.create') await account.push(fullFamily().changes);
    const { rows } = await account.download();
    const existingIds = [account.userId, ...Object.values(rows).flatMap((table) => table.map(({ id }) => id))];

    const mutations = fc.constantFrom(...createValidData(kind, rows)).chain((data) =>
      fc.record({
        data: fc.constant(data),
        field: fc.constantFrom('id', 'at', 'currency', 'data', ...Object.keys(data)),
        value: fc.oneof({ weight: 3, arbitrary: malformedValue }, fc.constantFrom(...existingIds)),
      }),
    );
    const batchSize = kind === 'family.edit' ? LIMITS.currencyChangesPerPush : 50;
    await fc.assert(
      fc.asyncProperty(fc.array(mutations, { minLength: batchSize, maxLength: batchSize }), async (batch) => {
        const changes = batch.map(({ data, field, value }) =>
          field in data ? change(kind, { ...data, [field]: value }) : { ...change(kind, data), [field]: value },
        );
        expect((await account.push(changes)).results).toHaveLength(changes.length);
      }),
      { seed: 1, numRuns: CHANGES_PER_KIND / batchSize, endOnFailure: true },
    );
    expectBooksToBalance((await account.download()).rows);
  },
);

it.each([
  [LIMITS.currencyChangesPerPush, '200'],
  [LIMITS.currencyChangesPerPush + 1, '413 tooManyChanges'],
])('answers a push of %i currency changes with %s', async (changeCount, expectedAnswer) => {
  const { http } = await newFamily(server);
  const changes = Array.from({ length: changeCount }, () => change('family.edit', { currency: 'JOD' }));
  expect(answerOf(await http.post('/sync').send({ changes }))).toBe(expectedAnswer);
});

it('syncs an outbox with more currency changes than one push may hold', async () => {
  const { token, userId } = await newFamily(server);
  const phone = await new TestPhone(createHttpCalls(server.url, token), { userId }).launch();
  await phone.open();
  for (const currency of ['EUR', 'GBP', 'CHF', 'CAD', 'AUD']) await phone.do('family.edit', { currency });
  await phone.sync.start();
  expect(phone.status).toMatchObject({ unsentCount: 0, attention: [] });
  expect(familyOf(phone.family.state)?.currency).toBe('AUD');
});
