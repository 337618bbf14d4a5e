import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { MemoryServer } from '../../test/sync/memoryServer';
import { MemoryStores } from '../../test/sync/memoryStores';
import { FAMILY } from '../../test/sync/testPhone';
import type { DeviceServices } from '../src/device/types';
import { provideServices } from '../src/services/appServices';
import { http, setCredentials } from '../src/services/http';
import { closeFamily, submit } from '../src/stores/familyStore';
import { restoreSession, signIn, useSession } from '../src/stores/sessionStore';
import { syncNow } from '../src/stores/syncStore';

export const ACCOUNT = { userId: 'parent', email: 'parent@example.com' };

/** The app's stores and HTTP client, signed in with a new family, in front of the in-memory server. */
export async function startSyncedApp({ timeZone = 'UTC' } = {}) {
  const app = {
    server: new MemoryServer(),
    stores: new MemoryStores(),
    clearImages: jest.fn(async () => {}),
    requests: [] as string[],
    failure: undefined as 'offline' | { status: number; data: unknown } | undefined,
  };
  const { storage, secrets } = app.stores;
  const network = { isOnline: async () => true, subscribe: () => () => {} };
  const device = {
    storage,
    secrets,
    network,
    images: { clear: app.clearImages },
    reminders: { cancel: async () => {} },
    documents: { clearSharedFiles() {} },
  } as unknown as DeviceServices;
  provideServices({ apiUrl: 'http://paintjar.invalid', device });

  http.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const { failure, server } = app;
    const route = `${config.method} ${config.url}`;
    app.requests.push(`${route} ${config.headers.Authorization}`);
    if (failure === 'offline') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (failure) throw new AxiosError('Failed', 'ERR_BAD_REQUEST', config, null, failure as AxiosResponse);
    const answers: Record<string, () => unknown> = {
      'post /sync': () => server.push(JSON.parse(config.data).changes),
      'get /sync': () => server.pull(config.params.since),
    };
    return { status: 200, statusText: 'OK', headers: {}, config, data: await answers[route]?.() };
  };

  await relaunch();
  await signIn({ token: 'token-1', ...ACCOUNT });
  await submit({ kind: 'family.create', data: { ...FAMILY, timeZone } });
  await syncNow();
  return app;
}

export async function relaunch() {
  await closeFamily();
  setCredentials(null);
  useSession.setState(useSession.getInitialState());
  await restoreSession();
}
