import request from 'supertest';
import { USUAL_SIGN_IN_LIMITS as LIMITS } from '../src/auth/sign-in-limits';
import { query } from '../../test/support/postgres';
import { answerOf, newEmail, serverForSuite } from './support/api';

const server = serverForSuite({ realLimits: true, env: { TRUST_PROXY: '1' } });

let callers = 0;
const newNetwork = () => `2001:db8:${(++callers).toString(16)}::`;
const post = (path: string, body: object, caller = `${newNetwork()}1`) =>
  request(server.url).post(path).set('X-Forwarded-For', caller).send(body);

async function tally(count: number, call: (index: number) => request.Test) {
  const answers: Record<string, number> = {};
  for (const response of await Promise.all(Array.from({ length: count }, (_, index) => call(index)))) {
    answers[answerOf(response)] = (answers[answerOf(response)] ?? 0) + 1;
  }
  return answers;
}

it('limits the codes for one address, whoever asks, and says how long to wait', async () => {
  const email = newEmail();
  const { points, duration } = LIMITS.codesPerAddress;
  expect(await tally(points + 5, () => post('/auth/code', { email }))).toEqual({
    204: points,
    '429 tooManyRequests': 5,
  });

  const wait = Number((await post('/auth/code', { email })).headers['retry-after']);
  expect(wait).toBeGreaterThan(duration / 2);
  expect(wait).toBeLessThanOrEqual(duration);
  await post('/auth/code', { email: newEmail() }).expect(204);
});

it('limits the codes for one caller, counting an IPv6 network as one', async () => {
  const network = newNetwork();
  const { points } = LIMITS.codesPerCaller;
  const answers = await tally(points + 5, (index) => post('/auth/code', { email: newEmail() }, network + (index + 1)));
  expect(answers).toEqual({ 204: points, '429 tooManyRequests': 5 });
});

it('limits wrong codes for one address, and a new code resets nothing', async () => {
  const email = newEmail();
  const { points } = LIMITS.failuresPerAddress;
  const answers = await tally(points + 5, () => post('/auth/verify', { email, code: '123456' }));
  expect(answers).toEqual({ '400 invalidCode': points, '429 tooManyRequests': 5 });

  await post('/auth/code', { email }).expect(204);
  await post('/auth/verify', { email, code: await server.codeFor(email) }).expect(429);
});

it('limits wrong codes for one address over a day', async () => {
  const email = newEmail();
  const judged = [];
  for (let hour = 0; hour < 4; hour++) {
    judged.push((await tally(10, () => post('/auth/verify', { email, code: '123456' })))['400 invalidCode'] ?? 0);
    await query(server.databaseUrl, 'UPDATE "rateCounters" SET expire = expire - 3600000');
  }
  expect(judged).toEqual([10, 10, 10, 0]);
});

it('limits wrong codes from one caller', async () => {
  const { points } = LIMITS.failuresPerCaller;
  const answers = await tally(points + 5, () =>
    post('/auth/verify', { email: newEmail(), code: '123456' }, '192.0.2.1'),
  );
  expect(answers).toEqual({ '400 invalidCode': points, '429 tooManyRequests': 5 });
});

it('does not count a right code as a failure', async () => {
  const email = newEmail();
  await tally(LIMITS.failuresPerAddress.points - 1, () => post('/auth/verify', { email, code: '123456' }));
  const first = await server.signIn(email);
  expect((await server.signIn(email)).userId).toBe(first.userId);
});
