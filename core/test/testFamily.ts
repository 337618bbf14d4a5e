import { randomUUID } from 'node:crypto';
import { familyOf, jarsOf, scoreOf, type ChangeData, type ChangeKind, type JarKind } from '../src';
import { MemoryLedger } from './memoryLedger';

/** A family with one child, driven one change at a time. */
export class TestFamily extends MemoryLedger {
  now = '2027-01-04T10:00:00.000Z';
  childId = '';

  static async start({ currency = 'USD', timeZone = 'UTC', day = '2027-01-04' } = {}) {
    const family = new TestFamily().on(day);
    await family.do('family.create', { name: 'Test', currency, timeZone, pinHash: 'salt:hash' });
    family.childId = await family.do('child.add', { name: 'Ada', colour: '#ff8800' });
    return family;
  }

  on(day: string, time = '10:00') {
    this.now = `${day}T${time}:00.000Z`;
    return this;
  }

  change<Kind extends ChangeKind>(kind: Kind, data: ChangeData<Kind>) {
    this.now = new Date(Date.parse(this.now) + 10).toISOString();
    return { id: randomUUID() as string, at: this.now, currency: familyOf(this.state)?.currency ?? 'USD', kind, data };
  }

  async send(change: unknown) {
    return (await this.apply([change], this.now)).outcomes[0];
  }

  /** Applies a change that must succeed, and returns its id. */
  async do<Kind extends ChangeKind>(kind: Kind, data: ChangeData<Kind>) {
    const change = this.change(kind, data);
    const outcome = await this.send(change);
    if (!outcome.ok) throw new Error(`${kind} was refused: ${outcome.refusal.code}`);
    return change.id;
  }

  async refusalOf<Kind extends ChangeKind>(kind: Kind, data: ChangeData<Kind>) {
    const outcome = await this.send(this.change(kind, data));
    return outcome.ok ? null : outcome.refusal;
  }

  jar(kind: JarKind) {
    return jarsOf(this.state, this.childId)[kind];
  }

  balance(kind: JarKind) {
    return this.jar(kind).balanceMinor;
  }

  get points() {
    return scoreOf(this.state)!.points;
  }

  add(jar: JarKind, amountMinor: number) {
    return this.do('jar.add', { childId: this.childId, jar, amountMinor, note: 'Gift' });
  }

  goal(targetMinor: number, more: Partial<ChangeData<'questline.create'>> = {}) {
    const look = { styleId: 'oil', sceneId: 'bike', seed: 1 } as const;
    return this.do('questline.create', { title: 'Bike', targetMinor, ...look, ...more });
  }

  chore(rewardMinor: number, more: Partial<ChangeData<'chore.create'>> = {}) {
    return this.do('chore.create', { childId: this.childId, title: 'Tidy up', rewardMinor, repeat: 'daily', ...more });
  }
}
