import type { Painting } from '@paintjar/core';
import { create } from 'zustand';
import { startTimer } from '../../../stores/activeSync';
import { useFamilyStore } from '../../../stores/familyStore';
import { getImageFileName } from '../../../stores/imageCacheStore';
import { syncNow } from '../../../stores/syncStore';
import { ApiError } from '../../../sync/errors';
import { Scheduler } from '../../../sync/scheduler';
import { syncPaintingImage } from './syncPaintingImage';

const QUOTA_RETRY_DELAY_MS = 3_600_000;
const QUOTA_ERROR_CODES = ['repaintLimitReached', 'imageStorageFull'];

/** The images that the server refused because of a quota, by file name. */
export const useQuotaErrors = create<Partial<Record<string, { code: string; retryAtMs: number }>>>(() => ({}));

/** Returns false if the attempt should be retried with backoff. */
async function attemptImageSync(painting: Painting, signal: AbortSignal): Promise<boolean> {
  const fileName = getImageFileName(painting);
  const quotaError = useQuotaErrors.getState()[fileName];
  if (quotaError && Date.now() < quotaError.retryAtMs) return true;
  try {
    await syncPaintingImage(painting, signal);
    if (quotaError) useQuotaErrors.setState({ [fileName]: undefined });
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) console.error(error);
    else if (QUOTA_ERROR_CODES.includes(error.code)) {
      useQuotaErrors.setState({ [fileName]: { code: error.code, retryAtMs: Date.now() + QUOTA_RETRY_DELAY_MS } });
    }
    return false;
  }
}

function getPaintings(): Readonly<Record<string, Painting>> {
  return useFamilyStore.getState().state.paintings;
}

function clearQuotaErrors(): void {
  useQuotaErrors.setState({}, true);
}

async function syncAllImages(signal: AbortSignal): Promise<boolean> {
  // Downloads run first, since a cached image saves a repaint for a painting with the same scene and style.
  const paintingIds = Object.values(getPaintings())
    .sort((a, b) => Number(a.imageRemotePath === null) - Number(b.imageRemotePath === null))
    .map(({ id }) => id);
  let allSucceeded = true;
  for (const paintingId of paintingIds) {
    // The row may have changed or been deleted during the previous transfer.
    const painting: Painting | undefined = getPaintings()[paintingId];
    if (signal.aborted || !painting) continue;
    if (!(await attemptImageSync(painting, signal))) allSucceeded = false;
  }
  return allSucceeded;
}

/** Derives its work from the painting rows, so it needs no queue to resume after a restart. Returns its stop function. */
export function startImageSync(): () => void {
  const controller = new AbortController();
  const scheduler = new Scheduler({ random: Math.random, startTimer }, () => syncAllImages(controller.signal));
  const unsubscribe = useFamilyStore.subscribe(({ state }, { state: previousState }) => {
    if (state.paintings === previousState.paintings) return;
    scheduler.requestSoon();
    const hasQuotaError = Object.values(useQuotaErrors.getState()).some(Boolean);
    const wasPaintingDeleted = Object.keys(previousState.paintings).some((id) => !(id in state.paintings));
    // A deletion frees storage once the server has it, so refused images need not wait for `retryAtMs`.
    if (hasQuotaError && wasPaintingDeleted) void syncNow().then(clearQuotaErrors);
  });
  void scheduler.start();

  return () => {
    unsubscribe();
    scheduler.stop();
    controller.abort();
    clearQuotaErrors();
  };
}
