import { familyOf } from '@paintjar/core';
import type { RefusedChange } from '../attention';
import { Blobs, type BlobId } from './blobs';
import type { Disk } from './disk';
import { Outbox, type OutboxEntry } from './outbox';
import { PagedList } from './pagedList';
import { PinVault } from './pinVault';
import { openRoot, writeRoot } from './root';
import { blobsOf, emptySnapshot, readSnapshot, recordOf, SnapshotDraft, type Snapshot } from './snapshot';

export interface Commit {
  snapshot?: Snapshot;
  waiting?: OutboxEntry[];
  refused?: readonly RefusedChange[];
  wasReloaded?: boolean;
}

/** All that a phone keeps of one account's family. Its caller makes one change at a time. */
export class FamilyStorage {
  refused: readonly RefusedChange[] = [];
  private draft?: SnapshotDraft;

  private constructor(
    private readonly disk: Disk,
    private readonly blobs: Blobs,
    private readonly vault: PinVault,
    private refusedList: PagedList<RefusedChange>,
    readonly outbox: Outbox,
    public snapshot: Snapshot,
    public wasReloaded: boolean,
  ) {}

  static async open(disk: Disk, newId: () => string): Promise<FamilyStorage> {
    const [root, names, vault] = await Promise.all([openRoot(disk), disk.names(), PinVault.open(disk, newId)]);
    const blobs = new Blobs(disk, names);
    const refusedList = new PagedList<RefusedChange>(blobs, root.refused);
    const [snapshot, outbox, refused] = await Promise.all([
      readSnapshot(blobs, vault, root),
      Outbox.open(disk, vault, names, root.outbox),
      refusedList.read(),
    ]);
    const storage = new FamilyStorage(disk, blobs, vault, refusedList, outbox, snapshot, root.wasReloaded);
    storage.refused = vault.revealChanges(refused);
    storage.forgetRequeued();

    // Only the server can give a lost PIN hash back, and it sends the family's row again only from the start.
    if (familyOf(snapshot.state)?.pinHash === '') await storage.commit({ snapshot: emptySnapshot(blobs) });
    else await storage.sweep({ hasOrphans: blobs.count !== root.blobCount });
    return storage;
  }

  /** The one write to the outbox moves them: a change that is in both places counts as waiting. */
  async requeue(changes: readonly RefusedChange[]): Promise<void> {
    await this.outbox.append(changes);
    this.forgetRequeued();
  }

  startDraft({ fromScratch }: { fromScratch: boolean }): SnapshotDraft {
    this.draft = new SnapshotDraft(this.blobs, this.vault, fromScratch ? emptySnapshot(this.blobs) : this.snapshot);
    return this.draft;
  }

  async dropDraft(): Promise<void> {
    const hasOrphans = this.draft !== undefined && this.blobs.nextId > this.draft.firstOwnBlob;
    this.draft = undefined;
    if (hasOrphans) await this.sweep({ hasOrphans });
  }

  /** Either all of it takes effect, on the phone and in memory, or none. */
  async commit(commit: Commit): Promise<void> {
    const { snapshot = this.snapshot, waiting = this.outbox.entries } = commit;
    const { refused = this.refused, wasReloaded = this.wasReloaded } = commit;
    const refusedList = await this.refusedList.rewrite(await this.vault.concealChanges(refused));
    await writeRoot(this.disk, {
      ...recordOf(snapshot),
      outbox: this.outbox.markFor(waiting),
      refused: refusedList.pageIds,
      wasReloaded,
      blobCount: (await liveBlobs(snapshot, refusedList)).size,
    });

    if (commit.snapshot) this.draft = undefined;
    this.snapshot = snapshot;
    this.outbox.entries = waiting;
    this.refused = refused;
    this.refusedList = refusedList;
    this.wasReloaded = wasReloaded;
    await this.sweep({ hasOrphans: true });
  }

  private forgetRequeued(): void {
    const waiting = new Set(this.outbox.entries.map(({ change }) => change.id));
    this.refused = this.refused.filter(({ change }) => !waiting.has(change.id));
  }

  private async sweep({ hasOrphans }: { hasOrphans: boolean }): Promise<void> {
    try {
      if (hasOrphans) {
        const live = await liveBlobs(this.snapshot, this.refusedList);
        await this.blobs.keepOnly((id) => live.has(id) || id >= (this.draft?.firstOwnBlob ?? Infinity));
      }
      await this.outbox.sweep();
      const changeData = [...this.outbox.entries, ...this.refused].map(({ change }) => change.data);
      await this.vault.keepOnly([...Object.values(this.snapshot.state.families), ...changeData]);
    } catch {
      // What is committed stands without this. The next commit or launch sweeps again.
    }
  }
}

async function liveBlobs(snapshot: Snapshot, refused: PagedList<RefusedChange>): Promise<Set<BlobId>> {
  return new Set([...(await blobsOf(snapshot)), ...refused.pageIds]);
}
