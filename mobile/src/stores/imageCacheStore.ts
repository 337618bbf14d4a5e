import type { Painting } from '@paintjar/core';
import { create } from 'zustand';
import { services } from '../services/appServices';
import { ClosedError } from '../sync/errors';
import { useSession } from './sessionStore';

/** Paintings with the same scene and style share one image. */
export type ImageKey = Pick<Painting, 'sceneId' | 'styleId'>;

/** The uri of each custom-style image by file name: null if the file is absent, undefined before the first lookup. */
export const useImageCache = create<Partial<Record<string, string | null>>>(() => ({}));

useSession.subscribe((session, previousSession) => {
  if (session.account !== previousSession.account) useImageCache.setState({}, true);
});

function getUserId(): string {
  const { account } = useSession.getState();
  if (!account) throw new ClosedError('The image cache requires a signed-in account');
  return account.userId;
}

export function getImageFileName({ sceneId, styleId }: ImageKey): string {
  return `${sceneId}-${styleId}.webp`;
}

export async function findCachedImage(key: ImageKey): Promise<string | null> {
  const fileName = getImageFileName(key);
  if (useImageCache.getState()[fileName] === undefined) {
    const uri = await services().device.images.find(getUserId(), fileName);
    useImageCache.setState((uris) => ({ [fileName]: uris[fileName] ?? uri }));
  }
  return useImageCache.getState()[fileName] ?? null;
}

export async function cacheImage(key: ImageKey, bytes: Uint8Array): Promise<void> {
  const fileName = getImageFileName(key);
  const uri = await services().device.images.keep(getUserId(), fileName, bytes);
  useImageCache.setState({ [fileName]: uri });
}
