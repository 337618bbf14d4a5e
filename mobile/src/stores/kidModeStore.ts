import { createPersistedStore } from './persistedStore';

/** Saved fraction of the target (0 to 1), by Questline id. */
type ProgressByQuestline = Record<string, number>;

interface KidModeState {
  isEnabled: boolean;
  childId: string | null;
  viewedProgressByChild: Record<string, ProgressByQuestline>;
}

const store = createPersistedStore<KidModeState>('kidMode', {
  isEnabled: false,
  childId: null,
  viewedProgressByChild: {},
});

export const useKidMode = store.useStore;
export const loadKidMode = store.loadState;

/** Rejects and rolls back if the flag cannot be stored, because a restart would then exit without the PIN. */
export async function enterKidMode(childId: string | null): Promise<void> {
  try {
    await store.saveState({ isEnabled: true, childId });
  } catch (error) {
    useKidMode.setState({ isEnabled: false });
    throw error;
  }
}

function saveOrLogError(update: Partial<KidModeState>): void {
  store.saveState(update).catch(console.error);
}

export function exitKidMode(): void {
  saveOrLogError({ isEnabled: false, childId: null });
}

export function selectChild(childId: string | null): void {
  saveOrLogError({ childId });
}

export function getViewedProgress(childId: string, questlineId: string): number | undefined {
  return useKidMode.getState().viewedProgressByChild[childId]?.[questlineId];
}

export function saveViewedProgress(childId: string, questlineId: string, progress: number): void {
  if (getViewedProgress(childId, questlineId) === progress) return;
  const { viewedProgressByChild } = useKidMode.getState();
  const viewedProgress = { ...viewedProgressByChild[childId], [questlineId]: progress };
  saveOrLogError({ viewedProgressByChild: { ...viewedProgressByChild, [childId]: viewedProgress } });
}
