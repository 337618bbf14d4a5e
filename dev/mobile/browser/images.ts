import type { ImageFiles } from '@paintjar/mobile/src/device/types';
import { Asset } from 'expo-asset';
import { createStore, del, get, keys, set } from 'idb-keyval';

const blobs = createStore('paintjar-images', 'values');
const objectUrls = new Map<string, string>();

function urlOf(key: string, blob: Blob): string {
  const url = objectUrls.get(key) ?? URL.createObjectURL(blob);
  objectUrls.set(key, url);
  return url;
}

async function forget(key: string): Promise<void> {
  await del(key, blobs);
  const url = objectUrls.get(key);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(key);
}

export const images: ImageFiles = {
  async keep(userId, name, bytes) {
    const key = `${userId}/${name}`;
    const blob = new Blob([new Uint8Array(bytes)]);
    await set(key, blob, blobs);
    objectUrls.delete(key);
    return urlOf(key, blob);
  },
  async find(userId, name) {
    const key = `${userId}/${name}`;
    const blob = await get<Blob>(key, blobs);
    return blob ? urlOf(key, blob) : null;
  },
  bundledUri: (assetModule) => Promise.resolve(Asset.fromModule(assetModule).uri),
  async read(source) {
    const response = await fetch(typeof source === 'string' ? source : Asset.fromModule(source).uri);
    if (!response.ok) throw new Error(`Reading an image failed with status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
  remove: (userId, name) => forget(`${userId}/${name}`),
  async clear(userId) {
    const kept = await keys<string>(blobs);
    await Promise.all(kept.filter((key) => key.startsWith(`${userId}/`)).map(forget));
  },
};
