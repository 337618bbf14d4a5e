import { ClosedError, DamagedError, StorageError } from '../errors';
import type { SyncPorts } from '../ports';
import { accountKey, secretKey } from './keys';

function parse<T>(name: string, text: string | null): T | undefined {
  try {
    return text === null ? undefined : (JSON.parse(text) as T);
  } catch {
    throw new DamagedError(`The stored value "${name}" is garbled`);
  }
}

/** One account's corner of the phone's two stores, as JSON. Once closed it touches neither again. */
export class Disk {
  private readonly prefix: string;
  private readonly underWay = new Set<Promise<unknown>>();
  private isClosed = false;

  constructor(private readonly ports: Pick<SyncPorts, 'userId' | 'storage' | 'secrets'>) {
    this.prefix = accountKey(ports.userId, 'sync/');
  }

  async find<T>(name: string): Promise<T | undefined> {
    return parse<T>(name, await this.use(() => this.ports.storage.get(this.prefix + name)));
  }

  async readList<T>(name: string): Promise<T[]> {
    const list = await this.find<T[]>(name);
    if (!Array.isArray(list)) throw new DamagedError(`The stored list "${name}" is missing`);
    return list;
  }

  write(name: string, value: unknown): Promise<void> {
    return this.use(() => this.ports.storage.set(this.prefix + name, JSON.stringify(value)));
  }

  async remove(names: readonly string[]): Promise<void> {
    if (names.length > 0) await this.use(() => this.ports.storage.remove(names.map((name) => this.prefix + name)));
  }

  async names(): Promise<string[]> {
    const keys = await this.use(() => this.ports.storage.keys());
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  async findSecret<T>(): Promise<T | undefined> {
    return parse<T>('pins', await this.use(() => this.ports.secrets.get(secretKey(this.ports.userId, 'pins'))));
  }

  writeSecret(value: unknown): Promise<void> {
    return this.use(() => this.ports.secrets.set(secretKey(this.ports.userId, 'pins'), JSON.stringify(value)));
  }

  /** Resolves when the last write has landed, so that erasing the account afterwards leaves nothing. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([...this.underWay]);
  }

  private async use<T>(call: () => Promise<T>): Promise<T> {
    if (this.isClosed) throw new ClosedError();
    const result = call();
    this.underWay.add(result);
    try {
      return await result;
    } catch (cause) {
      throw new StorageError("The phone's storage failed", { cause });
    } finally {
      this.underWay.delete(result);
    }
  }
}

/** The numbers of the names `<folder>/<number>`, in rising order. */
export function numbersIn(folder: string, names: readonly string[]): number[] {
  return names
    .filter((name) => name.startsWith(`${folder}/`))
    .map((name) => Number(name.slice(folder.length + 1)))
    .sort((a, b) => a - b);
}
