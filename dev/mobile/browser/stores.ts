import type { KeyValueStore, SecretStore } from '@paintjar/mobile/src/device/types';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

const records = createStore('paintjar-storage', 'values');
const secretRecords = createStore('paintjar-secrets', 'values');

export const storage: KeyValueStore = {
  get: async (key) => (await get<string>(key, records)) ?? null,
  set: (key, value) => set(key, value, records),
  remove: (unwanted) => delMany(unwanted, records),
  keys: () => keys<string>(records),
};

/** Refuses what a phone's secure store would, so that the mistake shows in a browser too. */
function secretKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`A phone's secure store refuses the key "${key}"`);
  return key;
}

export const secrets: SecretStore = {
  get: async (key) => (await get<string>(secretKey(key), secretRecords)) ?? null,
  set: async (key, value) => set(secretKey(key), value, secretRecords),
  remove: async (key) => del(secretKey(key), secretRecords),
};
