import type { Painting } from '@paintjar/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { ApiError } from '../../../services/http';
import { downloadImage, PAINT_TIMEOUT_MS } from '../../../services/paintingsApi';
import { createWebpDataUri } from '../../../services/webpDataUri';
import { syncAndRequestPreview, type StylePreview } from './stylePreview';
import { REPAINT_QUOTA_QUERY_KEY } from './useRepaintQuota';

interface RequestState {
  isPainting: boolean;
  errorCode?: string;
}

export interface PaintRequest extends RequestState {
  startPainting: (painting: Painting, description: string) => Promise<void>;
  /** Aborts the request in flight, if any, and clears `errorCode`. */
  resetRequest: () => void;
}

export function usePaintRequest(onPreview: (preview: StylePreview) => void): PaintRequest {
  const queryClient = useQueryClient();
  const [state, setState] = useState<RequestState>({ isPainting: false });
  const activeController = useRef<AbortController>(null);
  // A preview that was counted but not downloaded. Requesting it again by styleId costs no repaint.
  const undeliveredPreview = useRef<{ description: string; styleId: string }>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  function endRequest(errorCode?: string): void {
    activeController.current?.abort();
    activeController.current = null;
    setState({ isPainting: false, errorCode });
  }

  async function fetchPreview(painting: Painting, description: string, signal: AbortSignal): Promise<StylePreview> {
    const { questlineId, sceneId } = painting;
    const undelivered = undeliveredPreview.current;
    const source = undelivered?.description === description ? { styleId: undelivered.styleId } : { description };
    const { style, understood, previewPath } = await syncAndRequestPreview({ questlineId, sceneId, ...source }, signal);
    undeliveredPreview.current = { description, styleId: style.id };
    const bytes = await downloadImage(previewPath, signal);
    undeliveredPreview.current = null;

    const generated = { description, understoodWords: understood, bytes, dataUri: createWebpDataUri(bytes) };
    return { questlineId, sceneId, styleId: style.id, styleName: style.name, generated };
  }

  async function startPainting(painting: Painting, description: string): Promise<void> {
    if (activeController.current) return;
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    // One deadline covers the sync, the paint request and the download.
    const timer = setTimeout(() => endRequest('timedOut'), PAINT_TIMEOUT_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));
    setState({ isPainting: true });
    try {
      const preview = await fetchPreview(painting, description, signal);
      if (signal.aborted) return;
      endRequest();
      onPreview(preview);
    } catch (error) {
      if (!(error instanceof ApiError)) console.error(error);
      if (!signal.aborted) endRequest(error instanceof ApiError ? error.code : 'unknown');
    } finally {
      void queryClient.invalidateQueries({ queryKey: REPAINT_QUOTA_QUERY_KEY });
    }
  }

  return { ...state, startPainting, resetRequest: () => endRequest() };
}
