import type { Row } from '@paintjar/core';
import { slices } from '../slices';
import type { Blobs } from './blobs';
import { chunkFor, inHistoryOrder, sortKey } from './historyOrder';
import { HistoryTable, type Chunk } from './historyTable';
import { mayHoldAny, printsOf } from './idPrints';

const CHUNK_ROWS = 250;
const PRINTS_PER_PAGE = 32;
/** The next page mostly adds to the chunks that this one changed, so those wait in memory to be written once. */
const MOST_UNSAVED_CHUNKS = 48;

interface Slot {
  firstKey: string;
  prints: string;
  stored?: Chunk;
}

/** The next version of a history table. It writes new chunks beside the old ones, which stay as they are. */
export class HistoryDraft {
  private readonly unsaved = new Map<Slot, readonly Row[]>();

  private constructor(
    private readonly blobs: Blobs,
    private readonly base: HistoryTable,
    private readonly slots: Slot[],
  ) {}

  static async over(blobs: Blobs, base: HistoryTable): Promise<HistoryDraft> {
    const [chunks, prints] = await Promise.all([base.chunks.read(), base.prints.read()]);
    const slots = chunks.map((stored, position) => ({ firstKey: stored.firstKey, prints: prints[position], stored }));
    return new HistoryDraft(blobs, base, slots);
  }

  async put(rows: readonly Row[]): Promise<void> {
    const arrivals = new Map<number, Row[]>();
    for (const row of rows) {
      const position = chunkFor(this.slots, sortKey(this.base.name, row));
      const arrived = arrivals.get(position) ?? [];
      arrived.push(row);
      arrivals.set(position, arrived);
    }
    // From the back, so that a split moves no chunk that is still to come.
    for (const [position, arrived] of [...arrivals].sort(([a], [b]) => b - a)) {
      const present = await this.rowsIn(this.slots.at(position));
      await this.replace(position, inHistoryOrder(this.base.name, [...present, ...arrived]));
    }
  }

  async remove(ids: readonly string[]): Promise<void> {
    const unfound = new Set(ids);
    const mayHold = mayHoldAny(ids);
    for (let position = this.slots.length - 1; position >= 0 && unfound.size > 0; position--) {
      if (!mayHold(this.slots[position].prints)) continue;
      const rows = await this.rowsIn(this.slots[position]);
      const kept = rows.filter(({ id }) => !unfound.delete(id));
      if (kept.length < rows.length) await this.replace(position, kept);
    }
  }

  async finish(): Promise<HistoryTable> {
    await this.saveDownTo(0);
    const chunks = this.slots.flatMap(({ stored }) => stored ?? []);
    const prints = this.slots.map((slot) => slot.prints);
    return new HistoryTable(
      this.blobs,
      this.base.name,
      await this.base.chunks.rewrite(chunks),
      await this.base.prints.rewrite(prints, PRINTS_PER_PAGE),
    );
  }

  private async rowsIn(slot: Slot | undefined): Promise<readonly Row[]> {
    if (slot?.stored) return this.blobs.read<Row>(slot.stored.blob);
    return (slot && this.unsaved.get(slot)) ?? [];
  }

  private async replace(position: number, rows: readonly Row[]): Promise<void> {
    const evenSize = Math.ceil(rows.length / Math.ceil(rows.length / CHUNK_ROWS));
    const added = (rows.length > 0 ? slices(rows, evenSize) : []).map((part) => {
      const slot = { firstKey: sortKey(this.base.name, part[0]), prints: printsOf(part) };
      this.unsaved.set(slot, part);
      return slot;
    });
    for (const replaced of this.slots.splice(position, 1, ...added)) this.unsaved.delete(replaced);
    await this.saveDownTo(MOST_UNSAVED_CHUNKS);
  }

  private async saveDownTo(count: number): Promise<void> {
    for (const [slot, rows] of this.unsaved) {
      if (this.unsaved.size <= count) return;
      slot.stored = { blob: await this.blobs.write(rows), firstKey: slot.firstKey };
      this.unsaved.delete(slot);
    }
  }
}
