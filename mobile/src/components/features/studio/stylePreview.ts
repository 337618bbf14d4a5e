import type { Painting, PreviewRequest, PreviewResponse } from '@paintjar/core';
import { ApiError } from '../../../services/http';
import { requestPreview } from '../../../services/paintingsApi';
import type { Submission } from '../../../stores/familyStore';
import { cacheImage } from '../../../stores/imageCacheStore';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { syncNow, useSyncStore } from '../../../stores/syncStore';

export interface StylePreview extends Pick<Painting, 'questlineId' | 'sceneId' | 'styleId'> {
  styleName: string;
  /** Set for a style that was just painted from a description. */
  generated?: { description: string; understoodWords: string[]; bytes: Uint8Array; dataUri: string };
}

/** Sends the outbox first, since the server paints only for a Questline that it has stored. */
export async function syncAndRequestPreview(request: PreviewRequest, signal: AbortSignal): Promise<PreviewResponse> {
  if (!(await syncNow())) throw new ApiError(useSyncStore.getState().status === 'offline' ? 'offline' : 'serverFailed');
  return requestPreview(request, signal);
}

/** Returns whether the change was saved. `usePaintingUploads` then uploads the image. */
export async function applyPreview(preview: StylePreview): Promise<boolean> {
  const { questlineId, styleId, styleName, generated } = preview;
  const setStyle: Submission = { kind: 'painting.set', data: { questlineId, styleId } };
  if (!generated) return (await submitOrWarn(setStyle)).ok;

  await cacheImage(preview, generated.bytes);
  // The server has already added the style, but this device may not have pulled it. The change is idempotent.
  const style = { styleId, name: styleName, promptText: generated.description };
  return (await submitOrWarn({ kind: 'paintStyle.add', data: style }, setStyle)).ok;
}
