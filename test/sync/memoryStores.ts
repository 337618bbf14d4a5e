import type { KeyValueStore, SecretStore } from '../../mobile/src/device/types';

/** Android cannot read a larger value back. */
export const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;

/** A phone's plain and secret stores, with a record of their use. */
export class MemoryStores {
  readonly values = new Map<string, string>();
  readonly secretValues = new Map<string, string>();
  isFull = false;
  largestValueBytes = 0;
  use = { reads: 0, readLength: 0, writes: 0, writtenLength: 0 };
  /** Runs once a write has landed and before its caller hears so. */
  afterWrite = () => {};

  readonly storage: KeyValueStore = {
    get: async (key) => this.get(this.values, key),
    set: async (key, value) => this.set(this.values, key, value),
    remove: async (keys) => keys.forEach((key) => this.remove(this.values, key)),
    keys: async () => [...this.values.keys()],
  };

  readonly secrets: SecretStore = {
    get: async (key) => this.get(this.secretValues, key),
    set: async (key, value) => this.set(this.secretValues, key, value),
    remove: async (key) => this.remove(this.secretValues, key),
  };

  get plainText() {
    return [...this.values.values()].join('\n');
  }

  keysWith(part: string) {
    return [...this.values.keys()].filter((key) => key.includes(part));
  }

  async useBy(work: () => Promise<unknown>) {
    this.use = { reads: 0, readLength: 0, writes: 0, writtenLength: 0 };
    await work();
    return { ...this.use };
  }

  private get(values: Map<string, string>, key: string) {
    this.use.reads += 1;
    this.use.readLength += values.get(key)?.length ?? 0;
    return values.get(key) ?? null;
  }

  private set(values: Map<string, string>, key: string, value: string) {
    if (this.isFull) throw new Error('database or disk is full');
    values.set(key, value);
    this.largestValueBytes = Math.max(this.largestValueBytes, Buffer.byteLength(value));
    this.use.writes += 1;
    this.use.writtenLength += value.length;
    this.afterWrite();
  }

  private remove(values: Map<string, string>, key: string) {
    values.delete(key);
    this.use.writes += 1;
    this.afterWrite();
  }
}
