import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { create } from 'zustand';
import { services } from '../services/appServices';
import * as authApi from '../services/authApi';
import { ApiError, setCredentials } from '../services/http';
import { eraseAccount, secretKey } from '../sync/storage/keys';
import { closeFamily, openFamily } from './familyStore';
import { cancelReminder } from './reminderStore';

export { accountKey } from '../sync/storage/keys';

const SESSION_KEY = 'session';

const storedSession = z.object({
  account: z.object({ userId: z.string(), email: z.string() }).nullable(),
  endedBecause: z.enum(['expired', 'deleted']).nullable(),
  /** The user whose data is being erased, so that a launch finishes what a crash cut short. */
  erasing: z.string().optional(),
});
type StoredSession = z.infer<typeof storedSession>;

export type Account = NonNullable<StoredSession['account']>;

export interface Session {
  phase: 'starting' | 'unreadable' | 'signedOut' | 'signedIn';
  /** Kept after a 401, together with the account's data. */
  account: Account | null;
  endedBecause: StoredSession['endedBecause'];
}

const NOBODY = { account: null, endedBecause: null };

export const useSession = create<Session>(() => ({ phase: 'starting', ...NOBODY }));

const turn = new Mutex();

function store(session: StoredSession): Promise<void> {
  return services().device.storage.set(SESSION_KEY, JSON.stringify(session));
}

async function erase(userId: string, endedBecause: Session['endedBecause']): Promise<void> {
  const { storage, secrets, images, documents } = services().device;
  await eraseAccount(userId, storage, secrets);
  await images.clear(userId);
  documents.clearSharedFiles();
  await cancelReminder();
  await (endedBecause ? store({ account: null, endedBecause }) : storage.remove([SESSION_KEY]));
}

async function readStored(): Promise<StoredSession> {
  const text = await services().device.storage.get(SESSION_KEY);
  const session: StoredSession = text === null ? NOBODY : storedSession.parse(JSON.parse(text));
  if (session.erasing) await erase(session.erasing, session.endedBecause);
  return session;
}

async function leave(endedBecause: 'deleted' | null): Promise<void> {
  const { account } = useSession.getState();
  setCredentials(null);
  useSession.setState({ phase: 'signedOut', account: null, endedBecause });
  await closeFamily();
  if (!account) return store({ account, endedBecause });
  // A full disk may refuse the note. Erasing makes room, so it goes ahead all the same.
  await store({ account: null, endedBecause, erasing: account.userId }).catch(console.error);
  await erase(account.userId, endedBecause);
}

async function expire(account: Account): Promise<void> {
  setCredentials(null);
  useSession.setState({ phase: 'signedOut', endedBecause: 'expired' });
  await services().device.secrets.remove(secretKey(account.userId, 'token'));
}

async function enter(account: Account, token: string): Promise<void> {
  const end = async (code: string): Promise<void> => {
    if (useSession.getState().account !== account) return;
    await (code === 'accountDeleted' ? leave('deleted') : expire(account));
  };
  await closeFamily();
  setCredentials({ token, onRejected: (code) => void turn.runExclusive(() => end(code)).catch(console.error) });
  useSession.setState({ phase: 'signedIn', account, endedBecause: null });
  await openFamily({ userId: account.userId, hasSession: true });
}

/** Picks up where the app was closed, without the network. Call it again to retry after `unreadable`. */
export function restoreSession(): Promise<void> {
  return turn.runExclusive(async () => {
    try {
      const { account, endedBecause } = await readStored();
      if (!account) return useSession.setState({ phase: 'signedOut', account, endedBecause });
      const token = await services().device.secrets.get(secretKey(account.userId, 'token'));
      if (token) return await enter(account, token);
      await openFamily({ userId: account.userId, hasSession: false });
      useSession.setState({ phase: 'signedOut', account, endedBecause: 'expired' });
    } catch (error) {
      console.error(error);
      useSession.setState({ phase: 'unreadable' });
    }
  });
}

/** Rejects, and leaves the person signed out, when the phone cannot save the session. */
export function signIn({ token, userId, email }: Account & { token: string }): Promise<void> {
  return turn.runExclusive(async () => {
    const account = { userId, email };
    const earlier = useSession.getState().account;
    // An address gets a new user only after its account was deleted.
    if (earlier?.email === email && earlier.userId !== userId) await leave(null);
    await services().device.secrets.set(secretKey(userId, 'token'), token);
    await store({ account, endedBecause: null });
    await enter(account, token);
  });
}

/** Erases the account's data from this phone, unsent changes included. The server is told if it can be reached. */
export function signOut(): Promise<void> {
  return turn.runExclusive(async () => {
    // Offline, the session runs out by itself, and its token is gone from here.
    if (useSession.getState().phase === 'signedIn') authApi.signOut().catch(() => undefined);
    await leave(null);
  });
}

/** Rejects with an `ApiError`, and erases nothing, unless the server has deleted the account. */
export async function deleteAccount(): Promise<void> {
  const { account } = useSession.getState();
  await authApi.deleteAccount().catch((error: unknown) => {
    if (!(error instanceof ApiError && error.code === 'accountDeleted')) throw error;
  });
  await turn.runExclusive(async () => {
    if (useSession.getState().account === account) await leave('deleted');
  });
}
