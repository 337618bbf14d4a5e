import { numbersIn, type Disk } from './disk';

const CACHED_BLOBS = 48;

export type BlobId = number;

function nameOf(id: BlobId): string {
  return `blob/${id}`;
}

/** Lists that are written once and never changed. A later blob has a higher id. */
export class Blobs {
  nextId: BlobId;
  private readonly stored: Set<BlobId>;
  private readonly cache = new Map<BlobId, readonly unknown[]>();

  constructor(
    private readonly disk: Disk,
    names: readonly string[],
  ) {
    const ids = numbersIn('blob', names);
    this.stored = new Set(ids);
    this.nextId = (ids.at(-1) ?? 0) + 1;
  }

  get count(): number {
    return this.stored.size;
  }

  async read<T>(id: BlobId): Promise<readonly T[]> {
    const items = this.cache.get(id) ?? (await this.disk.readList(nameOf(id)));
    this.remember(id, items);
    return items as readonly T[];
  }

  async write(items: readonly unknown[]): Promise<BlobId> {
    const id = this.nextId++;
    await this.disk.write(nameOf(id), items);
    this.stored.add(id);
    this.remember(id, items);
    return id;
  }

  async keepOnly(isWanted: (id: BlobId) => boolean): Promise<void> {
    const ids = [...this.stored].filter((id) => !isWanted(id));
    await this.disk.remove(ids.map(nameOf));
    for (const id of ids) {
      this.stored.delete(id);
      this.cache.delete(id);
    }
  }

  private remember(id: BlobId, items: readonly unknown[]): void {
    this.cache.delete(id);
    this.cache.set(id, items);
    const [leastRecent] = this.cache.keys();
    if (this.cache.size > CACHED_BLOBS) this.cache.delete(leastRecent);
  }
}
