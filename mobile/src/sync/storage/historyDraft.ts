import type { Row } from '@paintjar/core';
import { slices } from '../slices';
import type { BlobId, Blobs } from './blobs';
import { chunkFor, inHistoryOrder, sortKey } from './historyOrder';
import { HistoryTable, type Chunk } from './historyTable';
import { mayHoldAny, printsOf } from './idPrints';

const CHUNK_ROWS = 250;
const PRINTS_PER_PAGE = 32;

/** The next version of a history table. It writes new chunks beside the old ones, which stay as they are. */
export class HistoryDraft {
  private readonly firstOwnBlob: BlobId;

  private constructor(
    private readonly blobs: Blobs,
    private readonly base: HistoryTable,
    private readonly chunks: Chunk[],
    private readonly prints: string[],
  ) {
    this.firstOwnBlob = blobs.nextId;
  }

  static async over(blobs: Blobs, base: HistoryTable): Promise<HistoryDraft> {
    return new HistoryDraft(blobs, base, await base.chunks.read(), await base.prints.read());
  }

  async put(rows: readonly Row[]): Promise<void> {
    const arrivals = new Map<number, Row[]>();
    for (const row of rows) {
      const position = chunkFor(this.chunks, sortKey(this.base.name, row));
      const arrived = arrivals.get(position) ?? [];
      arrived.push(row);
      arrivals.set(position, arrived);
    }
    // From the back, so that a split moves no chunk that is still to come.
    for (const [position, arrived] of [...arrivals].sort(([a], [b]) => b - a)) {
      await this.replace(position, inHistoryOrder(this.base.name, [...(await this.rowsAt(position)), ...arrived]));
    }
  }

  async remove(ids: readonly string[]): Promise<void> {
    const unfound = new Set(ids);
    const mayHold = mayHoldAny(ids);
    for (let position = this.chunks.length - 1; position >= 0 && unfound.size > 0; position--) {
      if (!mayHold(this.prints[position])) continue;
      const rows = await this.rowsAt(position);
      const kept = rows.filter(({ id }) => !unfound.delete(id));
      if (kept.length < rows.length) await this.replace(position, kept);
    }
  }

  async finish(): Promise<HistoryTable> {
    const chunks = await this.base.chunks.rewrite(this.chunks);
    const prints = await this.base.prints.rewrite(this.prints, PRINTS_PER_PAGE);
    return new HistoryTable(this.blobs, this.base.name, chunks, prints);
  }

  private async rowsAt(position: number): Promise<readonly Row[]> {
    return position < this.chunks.length ? this.blobs.read<Row>(this.chunks[position].blob) : [];
  }

  private async replace(position: number, rows: readonly Row[]): Promise<void> {
    const evenSize = Math.ceil(rows.length / Math.ceil(rows.length / CHUNK_ROWS));
    const parts = rows.length > 0 ? slices(rows, evenSize) : [];
    const written: Chunk[] = [];
    for (const part of parts) {
      written.push({ blob: await this.blobs.write(part), firstKey: sortKey(this.base.name, part[0]) });
    }
    this.prints.splice(position, 1, ...parts.map(printsOf));
    const replaced = this.chunks.splice(position, 1, ...written);
    await this.blobs.remove(replaced.map(({ blob }) => blob).filter((blob) => blob >= this.firstOwnBlob));
  }
}
