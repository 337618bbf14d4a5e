import { LIMITS, RULES } from '@paintjar/core';
import fc from 'fast-check';
import { answerOf, newAccount, newEmail, serverForSuite } from './support/api';
import { fullFamily } from './support/fullFamily';

const server = serverForSuite();
const JSON_ROUTES = ['/auth/code', '/auth/verify', '/sync', '/paint-styles'];
const oddValue = fc.oneof(
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }),
  fc.constantFrom('\0', '\ud83d', -1, 0, 2 ** 31, 2 ** 53 - 1, 1e300, '0000-01-01', '9999-12-31T23:59:59+23:59'),
);

it.each(JSON_ROUTES)('%s names what is wrong with a body that it cannot read', async (path) => {
  const { http } = await newAccount(server);
  const send = async (body: string, type = 'json') => answerOf(await http.post(path).type(type).send(body));
  expect(await send('{"email":')).toBe('400 invalidRequest');
  expect(await send('{"code":"123456","surprise":1}')).toBe('400 invalidRequest');
  expect(await send('{}', 'application/json; charset=klingon')).toBe('400 invalidRequest');
  expect(await send(`{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`)).toBe('400 invalidRequest');
  expect(await send('hello', 'text')).toMatch(/^400 /);
  expect(await send(JSON.stringify({ changes: ['x'.repeat(LIMITS.pushBytes)] }))).toBe('413 tooLarge');
});

it('answers a push of too many changes, and an unknown path, with a code', async () => {
  const { http } = await newAccount(server);
  const changes = Array<null>(LIMITS.changesPerPush + 1).fill(null);
  expect(answerOf(await http.post('/sync').send({ changes }))).toBe('413 tooManyChanges');
  expect(answerOf(await http.get('/nowhere'))).toBe('404 notFound');
  expect(answerOf(await http.get('/%E0%A4%A'))).toBe('400 invalidRequest');
});

it('fails on no body', async () => {
  const { http } = await newAccount(server);
  const field = fc.oneof(oddValue, fc.constantFrom(newEmail(), '123456', '+12025550143'), fc.array(oddValue));
  const body = fc.oneof(
    oddValue,
    fc.dictionary(fc.constantFrom('email', 'phone', 'code', 'changes', 'questlineId', 'description', 'styleId'), field),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...JSON_ROUTES), body, async (path, sent) => {
      expect((await http.post(path).type('json').send(JSON.stringify(sent))).status).toBeLessThan(500);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('answers each change of a batch, whatever stands in one of its fields', async () => {
  const account = await newAccount(server);
  const { changes } = fullFamily();
  await account.push(changes);
  const bent = fc.tuple(fc.constantFrom(...changes), fc.uuid(), oddValue).chain(([sound, id, value]) =>
    fc.oneof(
      fc
        .constantFrom(...Object.keys(sound.data))
        .map((key) => ({ ...sound, id, data: { ...sound.data, [key]: value } })),
      fc.constantFrom(...Object.keys(sound)).map((key) => ({ ...sound, id, [key]: value })),
      fc.constantFrom(...Object.keys(RULES)).map((kind) => ({ ...sound, id, kind })),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(bent, { minLength: 30 }), async (batch) => {
      expect((await account.push(batch)).results).toHaveLength(batch.length);
    }),
    { seed: 2, numRuns: 50 },
  );
});
