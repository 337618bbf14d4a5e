import { useEffect } from 'react';
import { useFamilyStore } from '../../../stores/familyStore';
import { useSyncStore } from '../../../stores/syncStore';
import { startImageSync } from './imageSync';

/** Uploads, downloads and repaints the family's images in the background. Mount it once while signed in. */
export function usePaintingUploads(): void {
  const isFamilyReady = useFamilyStore(({ phase }) => phase === 'ready');
  const isServerReachable = useSyncStore(({ status }) => status !== 'offline');
  const isEnabled = isFamilyReady && isServerReachable;
  useEffect(() => (isEnabled ? startImageSync() : undefined), [isEnabled]);
}
