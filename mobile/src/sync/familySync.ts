import { EMPTY_STATE, familyOf, type Instant, type RowOf, type TableName } from '@paintjar/core';
import { shallow } from 'zustand/vanilla/shallow';
import { attentionItems, type RefusedChange } from './attention';
import { checkedTransport } from './checkedTransport';
import { Clock } from './clock';
import { ApiError, ClosedError, DamagedError, statusOf, StorageError } from './errors';
import type { SyncPorts } from './ports';
import { Puller } from './pull';
import { Pusher } from './push';
import { Replica, type Submission, type SubmitResult } from './replica';
import { CLOSED_FAMILY, IDLE_SYNC, type FamilyPhase, type SyncListener, type SyncStatus } from './reports';
import { Scheduler } from './scheduler';
import { Disk } from './storage/disk';
import type { HistoryOptions } from './view';

export const NOT_SAVED: SubmitResult = { ok: false, problem: { code: 'storageFailed' } };

/** One account on one device: it joins the phases of sync and reports how things stand. */
export class FamilySync {
  private readonly disk: Disk;
  private readonly clock: Clock;
  private readonly scheduler: Scheduler;
  private opened?: { replica: Replica; pusher: Pusher; puller: Puller };
  private life: 'opening' | 'unreadable' | 'open' | 'closed' = 'opening';
  private failure?: Exclude<SyncStatus, 'synced' | 'sending'>;
  private hasPulled = false;
  private mustReload = false;
  private isOnline = true;
  private downloadProgress = 0;
  private lastFamily = CLOSED_FAMILY;
  private lastSync = IDLE_SYNC;
  private lastRefused?: readonly RefusedChange[];

  constructor(
    private readonly ports: SyncPorts,
    private readonly listener: SyncListener,
  ) {
    this.disk = new Disk(ports);
    this.clock = new Clock(this.disk, ports.deviceTime);
    this.scheduler = new Scheduler(ports, () => this.syncOnce());
  }

  /** Reads what the phone holds, without the network. Resolves with whether that worked. */
  async open(): Promise<boolean> {
    this.report();
    try {
      const replica = await Replica.open(this.ports, this.disk, this.clock);
      const transport = checkedTransport(this.ports.transport, () => this.life === 'open');
      const pusher = new Pusher(transport, replica.storage.outbox);
      this.opened = { replica, pusher, puller: new Puller(transport, replica, this.clock) };
    } catch (error) {
      this.noteFault(error);
    }
    if (this.life === 'opening') this.life = this.opened ? 'open' : 'unreadable';
    this.report();
    return this.life === 'open';
  }

  /** Syncs from now on, until the session ends or the account is closed. Resolves as `syncNow` does. */
  start(): Promise<boolean> {
    return this.life === 'open' ? this.scheduler.start() : Promise.resolve(false);
  }

  /** Nothing is sent, stored or reported after this call. */
  close(): Promise<void> {
    this.life = 'closed';
    this.scheduler.stop();
    return this.disk.close();
  }

  now(): Instant {
    return this.clock.now();
  }

  /** Resolves with true when the outbox is sent and the pull is in. */
  syncNow(): Promise<boolean> {
    if (this.phase() === 'downloadFailed') {
      this.failure = undefined;
      this.report();
    }
    return this.scheduler.request();
  }

  setOnline(isOnline: boolean): void {
    const mayHelp = isOnline && (!this.isOnline || this.failure !== undefined);
    this.isOnline = isOnline;
    this.report();
    if (mayHelp) this.scheduler.wake();
  }

  setForeground(isInForeground: boolean): void {
    this.scheduler.setForeground(isInForeground);
  }

  async submit(submissions: readonly Submission[]): Promise<SubmitResult> {
    const result = await this.attempt((replica) => replica.submit(submissions, { save: true }), NOT_SAVED);
    if (result.ok) this.scheduler.requestSoon();
    return result;
  }

  rehearse(submissions: readonly Submission[]): Promise<SubmitResult> {
    return this.attempt((replica) => replica.submit(submissions, { save: false }), NOT_SAVED);
  }

  async history<T extends TableName>(
    table: T,
    within?: readonly string[],
    options?: HistoryOptions<T>,
  ): Promise<RowOf[T][]> {
    try {
      return await this.parts().replica.history(table, within, options);
    } catch (error) {
      this.noteFault(error);
      throw error;
    }
  }

  async retryAttention(itemId: string): Promise<boolean> {
    const wasSaved = await this.save((replica) => replica.retry(itemId));
    this.scheduler.requestSoon();
    return wasSaved;
  }

  discardAttention(itemId: string): Promise<boolean> {
    return this.save((replica) => replica.discard(itemId));
  }

  dismissReloaded(): Promise<boolean> {
    return this.save((replica) => replica.dismissReloaded());
  }

  private parts(): NonNullable<FamilySync['opened']> {
    if (!this.opened || this.life !== 'open') throw new ClosedError();
    return this.opened;
  }

  private save(work: (replica: Replica) => Promise<void>): Promise<boolean> {
    return this.attempt((replica) => work(replica).then(() => true), false);
  }

  private async attempt<T>(work: (replica: Replica) => Promise<T>, whenStorageFails: T): Promise<T> {
    try {
      return await work(this.parts().replica);
    } catch (error) {
      if (!(error instanceof StorageError || error instanceof ClosedError)) throw error;
      this.noteFault(error);
      this.failure = 'storageFailed';
      return whenStorageFails;
    } finally {
      this.report();
    }
  }

  private async syncOnce(): Promise<boolean> {
    try {
      await this.pushAndPull().catch((error: unknown) => {
        if (statusOf(error) !== 410) throw error;
        this.mustReload = true;
        return this.pushAndPull();
      });
      this.hasPulled = true;
      this.failure = undefined;
    } catch (error) {
      if (statusOf(error) === 401) this.scheduler.stop();
      if (error instanceof StorageError) this.failure = 'storageFailed';
      else this.failure = error instanceof ApiError && error.isOffline ? 'offline' : 'retrying';
      this.noteFault(error);
    }
    const succeeded = !this.failure;
    this.report();
    return succeeded;
  }

  private async pushAndPull(): Promise<void> {
    const { pusher, puller } = this.parts();
    if (this.mustReload) {
      this.mustReload = false;
      // A server that was restored from a backup may have lost what it had just applied, so the outbox goes again.
      pusher.verdicts.clear();
      await puller.startOver();
    }
    await pusher.pushAll();
    await puller.pullAll(pusher.verdicts, (progress) => {
      if (this.phase() === 'ready') return;
      this.downloadProgress = progress;
      this.failure = undefined;
      this.report();
    });
    pusher.verdicts.clear();
  }

  private noteFault(error: unknown): void {
    if (error instanceof DamagedError) this.mustReload = true;
    if (![ApiError, StorageError, ClosedError].some((kind) => error instanceof kind)) this.listener.onFault(error);
  }

  private phase(): FamilyPhase {
    if (this.life !== 'open') return this.life;
    if (familyOf(this.parts().replica.state)) return 'ready';
    if (this.hasPulled) return 'needsSetup';
    return this.failure ? 'downloadFailed' : 'downloading';
  }

  private status(unsentCount: number): SyncStatus {
    if (!this.isOnline && this.failure !== 'storageFailed') return 'offline';
    return this.failure ?? (unsentCount > 0 ? 'sending' : 'synced');
  }

  private report(): void {
    if (this.life === 'closed') return;
    const replica = this.opened?.replica;
    const family = {
      phase: this.phase(),
      state: replica?.state ?? EMPTY_STATE,
      downloadProgress: this.downloadProgress,
      revisions: replica?.revisions ?? CLOSED_FAMILY.revisions,
      clockCorrectionMs: this.clock.correctionMs,
    };
    if (!shallow(family, this.lastFamily)) this.listener.onFamily((this.lastFamily = family));

    const { outbox, refused, wasReloaded = false } = replica?.storage ?? {};
    const unsentCount = outbox?.entries.length ?? 0;
    const attention = refused === this.lastRefused ? this.lastSync.attention : attentionItems(refused ?? []);
    const sync = { status: this.status(unsentCount), isOnline: this.isOnline, unsentCount, attention, wasReloaded };
    this.lastRefused = refused;
    if (!shallow(sync, this.lastSync)) this.listener.onSync((this.lastSync = sync));
  }
}
