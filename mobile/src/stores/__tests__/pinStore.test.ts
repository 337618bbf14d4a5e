import { hashPin } from '../../services/pinHash';
import { getRemainingLockoutMs, resetPinFailures, verifyPin } from '../pinStore';

let pinHash: string;

async function failPin(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await verifyPin('0000', pinHash);
}

beforeEach(async () => {
  jest.useFakeTimers();
  pinHash = await hashPin('2468');
  await resetPinFailures();
});

afterEach(() => jest.useRealTimers());

it('accepts the correct PIN after four failures', async () => {
  await failPin(4);
  expect(await verifyPin('2468', pinHash)).toBe(true);
});

it('rejects the correct PIN during a lockout', async () => {
  await failPin(5);
  expect(await verifyPin('2468', pinHash)).toBe(false);
});

it('increases the lockout with each further failure, up to an hour', async () => {
  await failPin(4);
  for (const expectedMinutes of [1, 5, 15, 60, 60]) {
    await failPin(1);
    expect(getRemainingLockoutMs()).toBe(expectedMinutes * 60_000);
    jest.advanceTimersByTime(expectedMinutes * 60_000);
  }
});
