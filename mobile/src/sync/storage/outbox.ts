import type { QueuedChange } from '../attention';
import { numbersIn, type Disk } from './disk';
import type { PinVault } from './pinVault';

const SEGMENT_LENGTH = 8000;

export interface OutboxEntry extends QueuedChange {
  number: number;
}

/** Which entries still wait: those numbered `from` or higher, but for the ones in `except`. */
export interface OutboxMark {
  from: number;
  except: number[];
}

function nameOf(firstNumber: number): string {
  return `outbox/${firstNumber}`;
}

/** The changes that the confirmed rows do not include yet, stored in short segments named by their first entry. */
export class Outbox {
  entries: OutboxEntry[] = [];
  private nextNumber = 0;
  /** The newest segment as it is stored, while it may still grow. */
  private tail: OutboxEntry[] = [];

  private constructor(
    private readonly disk: Disk,
    private readonly vault: PinVault,
    private segments: number[],
  ) {}

  static async open(disk: Disk, vault: PinVault, names: readonly string[], mark: OutboxMark): Promise<Outbox> {
    const outbox = new Outbox(disk, vault, numbersIn('outbox', names));
    const stored = (
      await Promise.all(outbox.segments.map((first) => disk.readList<OutboxEntry>(nameOf(first))))
    ).flat();
    const except = new Set(mark.except);
    outbox.entries = vault.revealChanges(stored.filter(({ number }) => number >= mark.from && !except.has(number)));
    outbox.nextNumber = Math.max(mark.from, (stored.at(-1)?.number ?? -1) + 1);
    return outbox;
  }

  /** Saves all of the changes or none, in one write whose size does not depend on how many are waiting. */
  async append(changes: readonly QueuedChange[]): Promise<void> {
    const added = changes.map(({ change, creates }, at) => ({ number: this.nextNumber + at, change, creates }));
    const before = JSON.stringify(this.tail).length < SEGMENT_LENGTH ? this.tail : [];
    const segment = [...before, ...(await this.vault.concealChanges(added))];
    await this.disk.write(nameOf(segment[0].number), segment);

    if (before.length === 0) this.segments.push(this.nextNumber);
    this.tail = segment;
    this.entries.push(...added);
    this.nextNumber += added.length;
  }

  markFor(waiting: readonly OutboxEntry[]): OutboxMark {
    const from = waiting[0]?.number ?? this.nextNumber;
    const numbers = new Set(waiting.map(({ number }) => number));
    const later = Array.from({ length: this.nextNumber - from }, (_, at) => from + at);
    return { from, except: later.filter((number) => !numbers.has(number)) };
  }

  /** Removes the segments that lie wholly before the first waiting entry. */
  async sweep(): Promise<void> {
    const from = this.entries[0]?.number ?? this.nextNumber;
    const spent = this.segments.filter((_, at) => (this.segments[at + 1] ?? this.nextNumber) <= from);
    this.tail = [];
    await this.disk.remove(spent.map(nameOf));
    this.segments = this.segments.slice(spent.length);
  }
}
