import { jarsOf, type Change } from '@paintjar/core';
import { act, renderHook } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { ACCOUNT, startSyncedApp } from '../../../../../test/startSyncedApp';
import { acceptEntitlement, useEntitlementStore } from '../../../../stores/entitlementStore';
import { closeFamily, newId, submit, useFamilyStore } from '../../../../stores/familyStore';
import { syncNow, useSyncStore } from '../../../../stores/syncStore';
import { usePaymentSummaries } from '../paymentNoticeStore';
import { useSettlePayments } from '../useSettlePayments';

const childId = newId();
const appStateListeners = new Set<(status: AppStateStatus) => void>();
let app: Awaited<ReturnType<typeof startSyncedApp>>;

function getSaveBalance() {
  return jarsOf(useFamilyStore.getState().state, childId).save.balanceMinor;
}

function getSummaries(today: string) {
  return renderHook(() => usePaymentSummaries(today)).result.current;
}

function grantPro() {
  acceptEntitlement(ACCOUNT.userId, { isPro: true, plan: 'monthly', inTrial: false, expiresAt: null });
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchAt(instant: string) {
  jest.setSystemTime(Date.parse(instant));
  renderHook(useSettlePayments);
  await advanceTime(100);
}

async function foregroundAt(instant: string) {
  jest.setSystemTime(Date.parse(instant));
  await act(async () => [...appStateListeners].forEach((listener) => listener('active')));
  await advanceTime(100);
}

// On Saturday 2027-05-01: Save holds 100.00, with 5 % interest and a Saturday allowance of 10.00.
beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-05-01T12:00:00Z') });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  useEntitlementStore.setState({ userId: ACCOUNT.userId, entitlement: null, tier: 'free' });
  app = await startSyncedApp();
  await submit(
    { id: childId, kind: 'child.add', data: { name: 'Ada', colour: '#3366ff' } },
    { kind: 'jar.add', data: { childId, jar: 'save', amountMinor: 10_000, note: 'Gift' } },
    { kind: 'allowance.set', data: { childId, amountMinor: 1000, weekday: 6 } },
    { kind: 'interest.set', data: { childId, weeklyRateBp: 500 } },
  );
  await syncNow();
});

afterEach(async () => {
  await act(closeFamily);
  jest.useRealTimers();
});

it('queues no change while nothing is due', async () => {
  app.failure = 'offline';
  await launchAt('2027-05-06T12:00:00Z');
  await foregroundAt('2027-05-07T12:00:00Z');
  expect(useSyncStore.getState().unsentCount).toBe(0);
});

it('settles on launch while offline', async () => {
  app.failure = 'offline';
  await launchAt('2027-05-08T09:00:00Z');
  expect(getSaveBalance()).toBe(11_000);
});

it('settles after a timeout when the server does not respond', async () => {
  jest.spyOn(app.server, 'pull').mockReturnValue(new Promise(() => {}));
  await launchAt('2027-05-08T09:00:00Z');
  await advanceTime(3000);
  expect(getSaveBalance()).toBe(11_000);
});

it('settles on foreground', async () => {
  await launchAt('2027-05-07T12:00:00Z');
  await foregroundAt('2027-05-15T09:00:00Z');
  expect(getSaveBalance()).toBe(12_000);
});

it('settles at midnight while the app is open', async () => {
  await launchAt('2027-05-07T23:59:58Z');
  expect(getSaveBalance()).toBe(10_000);
  await advanceTime(2000);
  await advanceTime(100);
  expect(getSaveBalance()).toBe(11_000);
});

it('pays interest before allowance with Pro', async () => {
  grantPro();
  await launchAt('2027-05-24T12:00:00Z');
  expect(getSaveBalance()).toBe(14_728);
});

it('catches up interest when Pro returns', async () => {
  await launchAt('2027-05-08T12:00:00Z');
  expect(getSaveBalance()).toBe(11_000);
  await act(async () => grantPro());
  await advanceTime(100);
  expect(getSaveBalance()).toBe(11_550);
});

it('reports nothing for dates that another device has paid', async () => {
  const at = '2027-07-26T12:00:00.000Z';
  jest.setSystemTime(Date.parse(at));
  await app.server.push([{ id: newId(), at, currency: 'USD', kind: 'payments.settle', data: {} }]);
  await launchAt(at);
  expect(getSaveBalance()).toBe(18_000);
  expect(getSummaries('2027-07-26')).toEqual([]);
});

it('does not resubmit a refused settlement in a loop', async () => {
  jest.spyOn(app.server, 'push').mockImplementation(async (changes) => ({
    results: (changes as Change[]).map(({ id }) => ({ id, status: 400, code: 'changeInvalid' })),
  }));
  await launchAt('2027-05-08T12:00:00Z');
  for (let pollCount = 0; pollCount < 3; pollCount++) await advanceTime(5000);
  expect(useSyncStore.getState().attention).toHaveLength(1);
});

it('expires a summary after three days', async () => {
  await launchAt('2027-05-08T12:00:00Z');
  expect(getSummaries('2027-05-10')).toMatchObject([{ kind: 'allowance', amountMinor: 1000 }]);
  expect(getSummaries('2027-05-11')).toEqual([]);
});

it('retains a summary that has skipped dates', async () => {
  await launchAt('2027-07-03T12:00:00Z');
  expect(getSummaries('2027-12-31')).toMatchObject([{ paidCount: 8, skippedDates: ['2027-05-08'] }]);
});
