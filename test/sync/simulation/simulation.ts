import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';
import { isMember, TABLE_NAMES, TABLES, type Intent, type Row } from '@paintjar/core';
import { expectBooksToBalance } from '../../../core/test/expectBooksToBalance';
import { randomIntent } from '../../../core/test/randomIntent';
import { createSeededId, seededRandom } from '../../../core/test/seededRandom';
import { MemoryServer } from '../memoryServer';
import { byId, downloadAll } from '../syncCalls';
import { FAMILY, TestPhone } from '../testPhone';
import { FaultyNetwork } from './faultyNetwork';
import { Witness, type SimulatedAccount } from './witness';

const STEPS = 200;
const DAY_MS = 86_400_000;
const START_MS = Date.parse('2024-01-01T09:00:00Z');

export type Tally = Record<string, number>;

/** Comparing as JSON ignores prototypes, which differ between Jest's realms. */
function assertSame(actual: unknown, expected: unknown) {
  assert.deepEqual(JSON.parse(JSON.stringify(actual)), JSON.parse(JSON.stringify(expected)));
}

/** Three phones of one family, on which everything goes wrong. The same seed gives the same run. */
export class Simulation {
  private nowMs = START_MS;
  private idCount = 0;
  private readonly random: () => number;
  private readonly witness: Witness;
  private readonly network: FaultyNetwork;
  private readonly phones: TestPhone[];
  private readonly clockErrors = new Map<TestPhone, number>();
  private readonly signedOut = new Set<TestPhone>();
  /** Changes that a phone said it had saved, and that nobody discarded. */
  private readonly promised = new Set<string>();
  /** Changes that a phone said it had not saved. */
  private readonly denied = new Set<string>();

  constructor(
    private readonly seed: number,
    private readonly tally: Tally = {},
    account?: SimulatedAccount,
  ) {
    const random = (this.random = seededRandom(seed));
    const now = () => new Date(this.nowMs).toISOString();
    account ??= { server: new MemoryServer(now, this.pick([8, 30, 2000])), userId: 'parent', now };
    this.witness = new Witness(account, now);
    this.network = new FaultyNetwork(this.witness, random, this.count);
    this.phones = Array.from({ length: 3 }, () => {
      const deviceTime = () => this.nowMs + (this.clockErrors.get(phone) ?? 0);
      const calls = this.network.callsFor(() => this.signedOut.add(phone));
      const phone: TestPhone = new TestPhone(calls, { userId: account.userId, deviceTime, newId: this.newId, random });
      return phone;
    });
  }

  async run() {
    await this.syncEveryone();
    await this.submit(this.phones[0], [{ kind: 'family.create', data: FAMILY }]);
    assert.equal(this.promised.size, 1, 'family.create is saved, without which every later step would do nothing');
    for (let step = 0; step < STEPS; step++) {
      this.nowMs += Math.floor(this.random() < 0.04 ? this.random() * 9 * DAY_MS : this.random() * 60_000);
      await this.step(this.pick(this.phones));
      // Otherwise the next step falls in the middle of what this one set off.
      if (this.random() < 0.7) await settle();
    }
    await this.syncEveryone();
    await this.syncEveryone();
    await this.check();
  }

  private async step(phone: TestPhone) {
    if (phone.hasCrashed) this.count('crashes');
    if (phone.hasCrashed || (this.signedOut.has(phone) && this.random() < 0.3)) return this.restart(phone);
    const roll = this.random() * 100;
    if (roll < 50) return this.network.deliverOne();
    if (roll < 76) return this.doSomething(phone);
    if (roll < 89) return phone.fireTimers();
    if (roll < 93) return this.attendTo(phone);
    if (roll < 95.5) return phone.crashAfter(1 + Math.floor(this.random() * 25));
    if (roll < 96.5) return this.restart(phone);
    if (roll < 97.5) return this.skewClock(phone);
    phone.stores.isFull = this.random() < 0.25;
  }

  private skewClock(phone: TestPhone) {
    this.count('clock skews');
    this.clockErrors.set(phone, Math.round((this.random() - 0.5) * 60 * DAY_MS));
  }

  private async doSomething(phone: TestPhone) {
    await settle();
    if (phone.hasCrashed || phone.family.phase !== 'ready') return;
    const rows = await phone.allRows();
    expectBooksToBalance(rows);
    const today = phone.sync.now().slice(0, 10);
    const intents = Array.from({ length: this.pick([1, 1, 1, 2]) }, () => randomIntent(rows, this.random, today));
    if (this.random() < 0.5) await this.network.deliverOne();
    for (let pause = this.random() * 60; pause > 0; pause--) await Promise.resolve();
    await this.submit(phone, intents);
  }

  private async submit(phone: TestPhone, intents: Intent[]) {
    const submissions = intents.map((intent) => ({ ...intent, id: this.newId() }));
    const result = await phone.sync.submit(submissions);
    if (!result.ok && result.problem.code === 'storageFailed') this.count('failed saves');
    for (const { id } of submissions) {
      if (result.ok) this.promised.add(id);
      else if (!phone.hasCrashed) this.denied.add(id);
    }
    assert.ok(!phone.stores.plainText.includes('salt:'), "no PIN's hash is in plain storage");
  }

  private async attendTo(phone: TestPhone) {
    await settle();
    const item = this.pick(phone.status.attention);
    if (!item) return;
    if (this.random() < 0.7) {
      this.count('retries');
      return phone.sync.retryAttention(item.id);
    }
    if ((await phone.sync.discardAttention(item.id)) || phone.hasCrashed) {
      this.count('discards');
      for (const { id } of [item.change, ...item.dependants]) this.promised.delete(id);
    }
  }

  private async restart(phone: TestPhone) {
    this.signedOut.delete(phone);
    await phone.open();
    assert.ok(phone.hasCrashed || phone.family.phase !== 'unreadable', 'storage can always be opened');
    void phone.sync.start();
  }

  private async syncEveryone() {
    this.network.isFaulty = false;
    await this.drainNetwork();
    for (const phone of this.phones) {
      phone.stores.isFull = false;
      phone.crashAfter(Infinity);
      await this.restart(phone);
      await this.drainNetwork();
    }
    this.network.isFaulty = true;
  }

  private async drainNetwork() {
    for (await settle(); !this.network.isQuiet; await settle()) await this.network.deliverOne();
  }

  private async check() {
    const { witness, phones } = this;
    assert.ifError([...witness.complaints, ...phones.flatMap(({ faults }) => faults)][0]);
    const { rows } = await downloadAll(witness);
    expectBooksToBalance(rows);
    for (const table of TABLE_NAMES) assertSame(rows[table], byId<Row>(witness.ledger.rows(table)));

    for (const phone of phones) {
      assertSame([phone.status.status, phone.status.unsentCount], ['synced', 0]);
      assertSame(await phone.allRows(), rows);
      for (const table of TABLE_NAMES.filter((name) => TABLES[name].historyOrder)) {
        const current = rows[table].filter((row) => isMember(TABLES[table].current, row));
        assertSame(byId(Object.values<Row>(phone.family.state[table])), current);
      }
      phone.expectNoLeftovers();
    }

    const items = phones.flatMap((phone) => phone.status.attention);
    const held = new Set(items.flatMap(({ change, dependants }) => [change, ...dependants]).map(({ id }) => id));
    for (const id of this.promised) assert.ok(witness.applied.has(id) || held.has(id), 'no saved change is lost');
    for (const id of this.denied) assert.ok(!witness.applied.has(id) && !held.has(id), 'no unsaved change turns up');
    for (const { id } of Object.values(rows).flat()) assert.ok(!held.has(id), 'no applied entry needs attention');
    for (const kind of witness.applied.values()) this.count(`applied ${kind}`);
    this.count('changes applied', witness.applied.size);
    this.count('changes that need attention', held.size);
  }

  private pick<T>(choices: readonly T[]) {
    return choices[Math.floor(this.random() * choices.length)];
  }

  private readonly newId = () => createSeededId(`simulation/${this.seed}/${this.idCount++}`);

  private readonly count = (event: string, times = 1) => {
    this.tally[event] = (this.tally[event] ?? 0) + times;
  };
}
