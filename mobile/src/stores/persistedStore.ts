import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { services } from '../services/appServices';
import { accountKey, useSession } from './sessionStore';

export interface PersistedStore<State> {
  useStore: UseBoundStore<StoreApi<State>>;
  loadState: (userId: string) => Promise<void>;
  /** Updates the store synchronously. Rejects if the storage write fails. */
  saveState: (update: Partial<State>) => Promise<void>;
}

/** Creates a per-account store that is not synced. It survives a restart and a 401, and sign-out erases it. */
export function createPersistedStore<State extends object>(name: string, initialState: State): PersistedStore<State> {
  const useStore = create<State>(() => initialState);

  async function loadState(userId: string): Promise<void> {
    const json = await services().device.storage.get(accountKey(userId, name));
    useStore.setState({ ...initialState, ...(JSON.parse(json ?? '{}') as Partial<State>) }, true);
  }

  async function saveState(update: Partial<State>): Promise<void> {
    useStore.setState(update);
    const { account } = useSession.getState();
    if (!account) return;
    await services().device.storage.set(accountKey(account.userId, name), JSON.stringify(useStore.getState()));
  }

  return { useStore, loadState, saveState };
}
