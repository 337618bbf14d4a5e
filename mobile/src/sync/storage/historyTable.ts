import type { Row, TableName } from '@paintjar/core';
import type { BlobId, Blobs } from './blobs';
import { chunkFor, isInRange, sortKey, type KeyRange } from './historyOrder';
import { mayHoldAny } from './idPrints';
import type { PagedList } from './pagedList';

export interface Chunk {
  blob: BlobId;
  firstKey: string;
}

/** Reads every confirmed row of one table, from chunks in history order. `prints` runs parallel to `chunks`. */
export class HistoryTable {
  constructor(
    private readonly blobs: Blobs,
    readonly name: TableName,
    readonly chunks: PagedList<Chunk>,
    readonly prints: PagedList<string>,
  ) {}

  /** Newest first. It opens no further chunk once it has `limit` rows. */
  async read(range: KeyRange, isWanted: (row: Row) => boolean, limit: number): Promise<Row[]> {
    const found: Row[] = [];
    for (const { blob } of await this.chunksIn(range)) {
      if (found.length >= limit) break;
      const rows = await this.blobs.read<Row>(blob);
      found.push(...rows.filter((row) => isInRange(range, sortKey(this.name, row)) && isWanted(row)).reverse());
    }
    return found.slice(0, limit);
  }

  async find(id: string, range: KeyRange): Promise<Row | undefined> {
    const mayHold = mayHoldAny([id]);
    let prints: string[] | undefined;
    for (const { blob, position } of await this.chunksIn(range)) {
      if (prints && !mayHold(prints[position])) continue;
      const found = (await this.blobs.read<Row>(blob)).find((row) => row.id === id);
      if (found) return found;
      // The newest chunk nearly always has the row, so the prints are read only after it.
      prints ??= await this.prints.read();
    }
    return undefined;
  }

  async blobIds(): Promise<BlobId[]> {
    const chunks = await this.chunks.read();
    return [...this.chunks.pageIds, ...this.prints.pageIds, ...chunks.map(({ blob }) => blob)];
  }

  private async chunksIn({ low, high }: KeyRange): Promise<{ blob: BlobId; position: number }[]> {
    const chunks = await this.chunks.read();
    const first = chunkFor(chunks, low);
    return chunks
      .slice(first, chunkFor(chunks, high) + 1)
      .map(({ blob }, at) => ({ blob, position: first + at }))
      .reverse();
  }
}
