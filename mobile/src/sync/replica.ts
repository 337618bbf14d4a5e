import { type FamilyState, type Intent, type Patch, type Refusal, type RowOf, type TableName } from '@paintjar/core';
import { Mutex } from 'async-mutex';
import { sortOut, type QueuedChange, type Verdicts } from './attention';
import type { Clock } from './clock';
import { reuseState } from './identity';
import { judge, replay, toChanges } from './judge';
import type { SyncPorts } from './ports';
import { slices } from './slices';
import type { Disk } from './storage/disk';
import { FamilyStorage } from './storage/familyStorage';
import { HISTORY_TABLES } from './storage/historyOrder';
import type { SnapshotDraft } from './storage/snapshot';
import type { HistoryOptions, View } from './view';

const REQUEUED_PER_WRITE = 250;
/** Changes made together are stored as one value. This is room for over a thousand usual ones. */
const LONGEST_SUBMISSION = 250_000;

export type Submission = Intent & { id?: string };
export type SubmitProblem = Refusal | { code: 'storageFailed'; details?: undefined };
export type SubmitResult = { ok: true; ids: string[]; patch: Patch } | { ok: false; problem: SubmitProblem };

/** A number for each table that rises whenever its history may have changed. */
export type Revisions = Readonly<Partial<Record<TableName, number>>>;

/** This phone's copy of the family. It keeps the view in step with storage by doing one thing at a time. */
export class Replica {
  revisions: Revisions = {};
  private readonly turn = new Mutex();

  private constructor(
    private readonly ports: SyncPorts,
    private readonly clock: Clock,
    readonly storage: FamilyStorage,
    private view: View,
  ) {}

  static async open(ports: SyncPorts, disk: Disk, clock: Clock): Promise<Replica> {
    const [storage] = await Promise.all([FamilyStorage.open(disk, ports.newId), clock.restore()]);
    const view = await replay(storage.snapshot, storage.outbox.entries, ports.userId, clock.now());
    return new Replica(ports, clock, storage, view);
  }

  get state(): FamilyState {
    return this.view.state;
  }

  history<T extends TableName>(
    table: T,
    within?: readonly string[],
    options: HistoryOptions<T> = {},
  ): Promise<RowOf[T][]> {
    return this.turn.runExclusive(() => this.view.history(table, within, options));
  }

  submit(submissions: readonly Submission[], { save }: { save: boolean }): Promise<SubmitResult> {
    return this.turn.runExclusive(async (): Promise<SubmitResult> => {
      if (submissions.some(({ id }) => id && this.holds(id))) return { ok: false, problem: { code: 'idTaken' } };

      const intents = submissions.map((intent) => ({ ...intent, id: intent.id ?? this.ports.newId() }));
      if (JSON.stringify(intents).length > LONGEST_SUBMISSION) return { ok: false, problem: { code: 'changeInvalid' } };
      const stamps = this.clock.stamps(intents.length);
      const changes = toChanges(this.view, intents, stamps);
      const judgement = await judge(this.view, changes, this.ports.userId, stamps.at(-1) ?? this.clock.now());
      if (!judgement.ok) return judgement;

      const { queued, patch } = judgement;
      if (save && queued.length > 0) {
        await this.storage.outbox.append(queued);
        this.view.apply(patch);
        this.revise((table) => table in patch.rows || table in patch.deleted);
      }
      return { ok: true, ids: intents.map(({ id }) => id), patch };
    });
  }

  /**
   * Commits a finished pull together with the verdicts on the changes that were pushed before it. A change in
   * `appliedIds` leaves the outbox and Needs attention whatever its verdict was.
   */
  confirm(
    draft: SnapshotDraft,
    verdicts: Verdicts,
    { isReload, appliedIds }: { isReload: boolean; appliedIds: ReadonlySet<string> },
  ): Promise<void> {
    return this.turn.runExclusive(async () => {
      const { storage } = this;
      const snapshot = await draft.finish();
      const isUnapplied = ({ change }: QueuedChange): boolean => !appliedIds.has(change.id);
      const { waiting, refused } = sortOut(storage.outbox.entries.filter(isUnapplied), verdicts);
      const isAttentionUnchanged = refused.length === 0 && storage.refused.every(isUnapplied);
      const view = await replay(snapshot, waiting, this.ports.userId, this.clock.now());
      await storage.commit({
        snapshot,
        waiting,
        refused: isAttentionUnchanged ? storage.refused : [...storage.refused.filter(isUnapplied), ...refused],
        wasReloaded: storage.wasReloaded || isReload,
      });
      this.show(view);
    });
  }

  dropDraft(): Promise<void> {
    return this.turn.runExclusive(() => this.storage.dropDraft());
  }

  retry(itemId: string): Promise<void> {
    return this.turn.runExclusive(async () => {
      const { storage } = this;
      const group = storage.refused.filter(({ groupId }) => groupId === itemId);
      try {
        for (const part of slices(group, REQUEUED_PER_WRITE)) await storage.requeue(part);
      } finally {
        this.show(await replay(storage.snapshot, storage.outbox.entries, this.ports.userId, this.clock.now()));
      }
    });
  }

  discard(itemId: string): Promise<void> {
    return this.turn.runExclusive(() =>
      this.storage.commit({ refused: this.storage.refused.filter(({ groupId }) => groupId !== itemId) }),
    );
  }

  dismissReloaded(): Promise<void> {
    return this.turn.runExclusive(() => this.storage.commit({ wasReloaded: false }));
  }

  private holds(changeId: string): boolean {
    const { outbox, refused } = this.storage;
    return [outbox.entries, refused].some((list) => list.some(({ change }) => change.id === changeId));
  }

  private show(view: View): void {
    view.state = reuseState(this.view.state, view.state);
    this.revise((table) => view.mayDifferFrom(this.view, table));
    this.view = view;
  }

  private revise(hasChanged: (table: TableName) => boolean): void {
    for (const table of HISTORY_TABLES.filter(hasChanged)) {
      this.revisions = { ...this.revisions, [table]: (this.revisions[table] ?? 0) + 1 };
    }
  }
}
