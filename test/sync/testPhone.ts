import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { jarsOf, TABLE_NAMES, TABLES, type ChangeData, type ChangeKind, type Intent, type Row } from '@paintjar/core';
import type { AllRows } from '../../core/test/memoryLedger';
import { FamilySync } from '../../mobile/src/sync/familySync';
import type { SyncPorts, Transport } from '../../mobile/src/sync/ports';
import { CLOSED_FAMILY, IDLE_SYNC } from '../../mobile/src/sync/reports';
import { MemoryStores } from './memoryStores';
import { byId, type SyncCalls } from './syncCalls';

export const FAMILY = { name: 'Okafor', currency: 'USD', timeZone: 'UTC', pinHash: 'salt:first' };

/** The app's real sync and storage code on stores in memory. Its timers fire only when a test says so. */
export class TestPhone {
  sync!: FamilySync;
  family = CLOSED_FAMILY;
  status = IDLE_SYNC;
  reportCount = 0;
  hasCrashed = false;
  /** Replace a call to make the network or the server misbehave. */
  readonly transport: Transport;
  readonly timers = new Set<{ delayMs: number; onTime: () => void }>();
  readonly faults: unknown[] = [];

  constructor(
    server: SyncCalls,
    readonly ports: Partial<SyncPorts> = {},
    readonly stores = new MemoryStores(),
  ) {
    this.transport = { push: server.push, pull: server.pull, isHealthy: async () => true };
  }

  /** Starts the app afresh, without the network. */
  async open() {
    await this.sync?.close();
    this.hasCrashed = false;
    this.status = IDLE_SYNC;
    const ports: SyncPorts = {
      userId: 'parent',
      storage: this.stores.storage,
      secrets: this.stores.secrets,
      transport: this.transport,
      deviceTime: Date.now,
      newId: randomUUID,
      random: Math.random,
      startTimer: (delayMs, onTime) => {
        const timer = { delayMs, onTime };
        this.timers.add(timer);
        return () => void this.timers.delete(timer);
      },
      ...this.ports,
    };
    this.sync = new FamilySync(ports, {
      onFamily: (report) => {
        this.family = report;
        this.reportCount += 1;
      },
      onSync: (report) => {
        this.status = report;
        this.reportCount += 1;
      },
      onFault: (error) => this.faults.push(error),
    });
    await this.sync.open();
    return this;
  }

  async launch() {
    await this.open();
    await this.sync.start();
    return this;
  }

  /** The app dies just after that many more writes have landed. */
  crashAfter(writes: number) {
    this.stores.afterWrite = () => {
      if (--writes !== 0) return;
      this.hasCrashed = true;
      void this.sync.close();
      throw new Error('The app has crashed');
    };
  }

  fireTimers() {
    const due = [...this.timers];
    this.timers.clear();
    for (const { onTime } of due) onTime();
  }

  /** Submits a change that the phone must accept, and returns its id. */
  async do<Kind extends ChangeKind>(kind: Kind, data: ChangeData<Kind>) {
    const result = await this.sync.submit([{ kind, data } as Intent]);
    if (!result.ok) throw new Error(`${kind} was refused: ${result.problem.code}`);
    return result.ids[0];
  }

  spendMinor(childId: string) {
    return jarsOf(this.family.state, childId).spend.balanceMinor;
  }

  /** Every row that the person can see, by table and in the order of their ids. */
  async allRows() {
    const rows: Record<string, Row[]> = {};
    for (const table of TABLE_NAMES) {
      const current = Object.values<Row>(this.family.state[table]);
      rows[table] = byId(TABLES[table].historyOrder ? await this.sync.history(table) : current);
    }
    return rows as AllRows;
  }

  /** For a phone that has sent everything. */
  expectNoLeftovers() {
    const root = JSON.parse(this.stores.values.get(this.stores.keysWith('/root')[0])!);
    assert.equal(this.stores.keysWith('/blob/').length, root.blobCount, 'no blob is an orphan');
    assert.equal(this.stores.keysWith('/outbox/').length, 0, 'no outbox segment is left');
  }
}
