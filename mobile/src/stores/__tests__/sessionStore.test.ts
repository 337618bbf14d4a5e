import { familyOf } from '@paintjar/core';
import { waitFor } from '@testing-library/react-native';
import { ACCOUNT, relaunch, startSyncedApp } from '../../../test/startSyncedApp';
import { http } from '../../services/http';
import { closeFamily, retryOpen, submit, useFamilyStore } from '../familyStore';
import { accountKey, deleteAccount, restoreSession, signIn, signOut, useSession } from '../sessionStore';
import { syncNow, useSyncStore } from '../syncStore';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

let app: Awaited<ReturnType<typeof startSyncedApp>>;
const addChild = () => submit({ kind: 'child.add', data: { name: 'Ada', colour: '#3366ff' } });
const accountData = () => [...app.stores.keysWith('account/parent/'), ...app.stores.secretValues.keys()];

async function answer401(data: unknown) {
  app.failure = { status: 401, data };
  await syncNow();
  await waitFor(() => expect(useSession.getState().phase).toBe('signedOut'));
  app.failure = undefined;
}

beforeEach(async () => {
  app = await startSyncedApp();
});
afterEach(closeFamily);

it('stays signed in, with the family, on an offline launch', async () => {
  app.failure = 'offline';
  await relaunch();
  expect(await syncNow()).toBe(false);
  expect(useSession.getState()).toEqual({ phase: 'signedIn', account: ACCOUNT, endedBecause: null });
  expect([useFamilyStore.getState().phase, useSyncStore.getState().status]).toEqual(['ready', 'offline']);
  expect(app.stores.plainText).not.toContain('token-1');
});

it('keeps the account, its PIN and its outbox after a 401, and sends the outbox after signing in again', async () => {
  await addChild();
  await answer401({ code: 'sessionEnded' });
  await relaunch();
  expect(useSession.getState()).toEqual({ phase: 'signedOut', account: ACCOUNT, endedBecause: 'expired' });
  expect(familyOf(useFamilyStore.getState().state)?.pinHash).toBe('salt:first');
  expect(await syncNow()).toBe(false);

  await signIn({ token: 'token-2', ...ACCOUNT });
  await syncNow();
  expect(app.server.ledger.rows('children')).toHaveLength(1);
  expect(app.requests.at(-1)).toBe('get /sync Bearer token-2');
});

it("neither shows nor sends one account's changes as another's", async () => {
  await addChild();
  await answer401({ code: 'sessionEnded' });
  app.failure = 'offline';
  await signIn({ token: 'guest', userId: 'guest', email: 'guest@example.com' });
  await syncNow();
  expect(useFamilyStore.getState()).toMatchObject({ phase: 'downloadFailed' });
  expect(app.requests).not.toContain('post /sync Bearer guest');

  await signIn({ token: 'token-2', ...ACCOUNT });
  expect(useSyncStore.getState().unsentCount).toBe(1);
});

it('ignores a 401 that belongs to another token', async () => {
  app.failure = { status: 401, data: { code: 'sessionEnded' } };
  const call = http.post('/auth/sign-out', null, { headers: { Authorization: 'Bearer old' } });
  app.failure = undefined;
  await expect(call).rejects.toMatchObject({ status: 401, code: 'sessionEnded', isOffline: false });
  expect(await syncNow()).toBe(true);
  expect(useSession.getState().phase).toBe('signedIn');
});

it('erases all that the account kept on signing out, offline too', async () => {
  await app.stores.storage.set(accountKey(ACCOUNT.userId, 'kidMode'), 'on');
  app.failure = 'offline';
  await Promise.all([addChild(), signOut()]);
  expect([app.stores.values.size, app.stores.secretValues.size]).toEqual([0, 0]);
  expect(app.clearImages).toHaveBeenCalledWith(ACCOUNT.userId);
  expect(app.requests).toContain('post /auth/sign-out Bearer token-1');
  expect([useSession.getState().account, useFamilyStore.getState().phase]).toEqual([null, 'closed']);
});

it('finishes at the next launch a sign-out that was cut short', async () => {
  jest.spyOn(app.stores.storage, 'remove').mockRejectedValueOnce(new Error('crash'));
  await expect(signOut()).rejects.toThrow('crash');
  await relaunch();
  expect([useSession.getState().phase, accountData()]).toEqual(['signedOut', []]);
});

it('erases its copy when the account was deleted elsewhere', async () => {
  await answer401({ code: 'accountDeleted' });
  await relaunch();
  expect(useSession.getState()).toEqual({ phase: 'signedOut', account: null, endedBecause: 'deleted' });
  expect(accountData()).toEqual([]);
});

it('erases nothing until the server has deleted the account', async () => {
  app.failure = 'offline';
  await expect(deleteAccount()).rejects.toMatchObject({ isOffline: true });
  expect(useFamilyStore.getState().phase).toBe('ready');
  app.failure = undefined;
  await deleteAccount();
  expect([useSession.getState().endedBecause, accountData()]).toEqual(['deleted', []]);
});

it('offers another try when the session or the family cannot be read', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(app.stores.secrets, 'get').mockRejectedValueOnce(new Error('locked'));
  await relaunch();
  expect(useSession.getState().phase).toBe('unreadable');
  log.mockRestore();

  jest.spyOn(app.stores.storage, 'keys').mockRejectedValueOnce(new Error('busy'));
  await restoreSession();
  expect(useFamilyStore.getState().phase).toBe('unreadable');
  await retryOpen();
  expect(useFamilyStore.getState().phase).toBe('ready');
});
