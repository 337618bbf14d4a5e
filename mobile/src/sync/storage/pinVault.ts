import type { Change } from '@paintjar/core';
import type { Disk } from './disk';

export function pinHashIn(holder: object): string | undefined {
  return 'pinHash' in holder && typeof holder.pinHash === 'string' ? holder.pinHash : undefined;
}

/** Keeps PIN hashes in the secret store. What goes to plain storage holds a random ticket in place of its hash. */
export class PinVault {
  private constructor(
    private readonly disk: Disk,
    private readonly newTicket: () => string,
    private hashes: Record<string, string>,
  ) {}

  static async open(disk: Disk, newTicket: () => string): Promise<PinVault> {
    return new PinVault(disk, newTicket, (await disk.findSecret<Record<string, string>>()) ?? {});
  }

  async conceal<T extends object>(holder: T): Promise<T> {
    const hash = pinHashIn(holder);
    if (!hash) return holder;
    const ticket = Object.keys(this.hashes).find((known) => this.hashes[known] === hash) ?? this.newTicket();
    if (!this.hashes[ticket]) await this.save({ ...this.hashes, [ticket]: hash });
    return { ...holder, pinHash: ticket };
  }

  /** The hash comes back empty where the secret store has lost it, as it does on a phone set up from a backup. */
  reveal<T extends object>(holder: T): T {
    const ticket = pinHashIn(holder);
    return ticket ? { ...holder, pinHash: this.hashes[ticket] ?? '' } : holder;
  }

  async concealChanges<T extends { change: Change }>(entries: readonly T[]): Promise<T[]> {
    const concealed: T[] = [];
    for (const entry of entries) concealed.push(withData(entry, await this.conceal(entry.change.data)));
    return concealed;
  }

  revealChanges<T extends { change: Change }>(entries: readonly T[]): T[] {
    return entries.map((entry) => withData(entry, this.reveal(entry.change.data)));
  }

  async keepOnly(holders: readonly object[]): Promise<void> {
    const inUse = new Set(holders.map(pinHashIn));
    const kept = Object.entries(this.hashes).filter(([, hash]) => inUse.has(hash));
    if (kept.length < Object.keys(this.hashes).length) await this.save(Object.fromEntries(kept));
  }

  private async save(hashes: Record<string, string>): Promise<void> {
    await this.disk.writeSecret(hashes);
    this.hashes = hashes;
  }
}

function withData<T extends { change: Change }>(entry: T, data: object): T {
  return data === entry.change.data ? entry : { ...entry, change: { ...entry.change, data } };
}
