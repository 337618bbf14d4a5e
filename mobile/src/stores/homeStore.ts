import { createPersistedStore } from './persistedStore';

const store = createPersistedStore<{ selectedQuestlineId: string | null }>('home', { selectedQuestlineId: null });

export const useHomeStore = store.useStore;

/** Never rejects: without a stored selection, Home features the oldest active Questline. */
export function loadHomeState(userId: string): Promise<void> {
  return store.loadState(userId).catch(console.error);
}

export function saveSelectedQuestline(selectedQuestlineId: string): void {
  if (selectedQuestlineId === useHomeStore.getState().selectedQuestlineId) return;
  store.saveState({ selectedQuestlineId }).catch(console.error);
}
