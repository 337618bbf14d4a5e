import type { PreviewRequest, PreviewResponse, RepaintQuota, UploadResponse } from '@paintjar/core';
import { http } from './http';

export const PAINT_TIMEOUT_MS = 60_000;
const TRANSFER_TIMEOUT_MS = 120_000;

export async function fetchRepaintQuota(): Promise<RepaintQuota> {
  return (await http.get<RepaintQuota>('/paint-styles/quota')).data;
}

export async function requestPreview(request: PreviewRequest, signal: AbortSignal): Promise<PreviewResponse> {
  return (await http.post<PreviewResponse>('/paint-styles', request, { signal, timeout: PAINT_TIMEOUT_MS })).data;
}

export async function downloadImage(remotePath: string, signal: AbortSignal): Promise<Uint8Array> {
  const config = { responseType: 'arraybuffer', signal, timeout: TRANSFER_TIMEOUT_MS } as const;
  return new Uint8Array((await http.get<ArrayBuffer>(remotePath, config)).data);
}

/** Uploads a WebP image and returns its remote path. */
export async function uploadImage(bytes: Uint8Array, signal: AbortSignal): Promise<string> {
  // axios sends the whole buffer behind a typed array, so the body is an exact-size copy.
  const body = bytes.slice().buffer;
  // Android's networking module rejects a binary body without a Content-Type.
  const config = { headers: { 'Content-Type': 'image/webp' }, signal, timeout: TRANSFER_TIMEOUT_MS };
  return (await http.post<UploadResponse>('/paintings', body, config)).data.imageRemotePath;
}
