import { fromByteArray } from 'base64-js';

export function createWebpDataUri(bytes: Uint8Array): string {
  return `data:image/webp;base64,${fromByteArray(bytes)}`;
}
