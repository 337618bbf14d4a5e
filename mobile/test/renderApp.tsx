import { randomUUID } from 'node:crypto';
import type { Change } from '@paintjar/core';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AxiosError, type AxiosAdapter } from 'axios';
import { demoHistory } from '../../dev/backend/demo/demoHistory';
import { MemoryServer } from '../../test/sync/memoryServer';
import { RootNavigator } from '../src/navigation/RootNavigator';
import type { AppServices } from '../src/services/appServices';
import { http } from '../src/services/http';
import { signIn, signOut } from '../src/stores/sessionStore';
import { syncNow } from '../src/stores/syncStore';
import { renderOnPhone } from './renderOnPhone';

/** Serves /sync from `server`. Every other request fails with a network error. */
function createSyncAdapter(server: MemoryServer): AxiosAdapter {
  return async (config) => {
    if (config.url !== '/sync') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const call =
      config.method === 'post' ? server.push(JSON.parse(config.data).changes) : server.pull(config.params.since);
    return { data: await call, status: 200, statusText: 'OK', headers: {}, config };
  };
}

afterEach(() => act(signOut));

/** Renders the whole app, signed in to the family that `changes` create. */
export async function renderApp(changes: Change[] = demoHistory('UTC'), services: Partial<AppServices> = {}) {
  const server = new MemoryServer();
  await server.push(changes);
  http.defaults.adapter = createSyncAdapter(server);
  renderOnPhone(<RootNavigator />, services);
  await act(async () => {
    await signIn({ token: 'token', userId: randomUUID(), email: 'parent@example.test' });
    await syncNow();
  });
  return server;
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name }, { timeout: 20_000 });
  await act(async () => fireEvent.press(button));
}

export async function openDrawerItem(drawerItem: string) {
  const menu = await screen.findByLabelText('Menu', { includeHiddenElements: true });
  await act(async () => fireEvent.press(within(menu).getByText(drawerItem, { includeHiddenElements: true })));
}
