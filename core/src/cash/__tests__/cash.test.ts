import { cashIn, handOver, paydayOf, undoHandOver, type Intent } from '../..';
import { TestFamily } from '../../../test/testFamily';

let family: TestFamily;

const owed = () => paydayOf(family.state).totalMinor;
const carryOut = ({ kind, data }: Intent) => family.do(kind, data);
const spend = (amountMinor: number) =>
  family.do('jar.spend', { childId: family.childId, jar: 'save', amountMinor, note: 'Comic' });
const earn = async (rewardMinor: number) =>
  family.do('chore.mark', { choreId: await family.chore(rewardMinor), rewardMinor, approve: true });

function count(countedMinor: number) {
  const jar = family.jar('save');
  const seen = { expectedMinor: cashIn(jar), lastCountId: jar.lastCountId };
  return family.change('jar.count', { childId: family.childId, jar: 'save', countedMinor, ...seen });
}

beforeEach(async () => {
  family = await TestFamily.start();
  await family.add('save', 1000);
  await earn(200);
});

describe('payday', () => {
  it('is cleared once by two phones, and leaves what was earned in between', async () => {
    const payday = handOver(family.jar('save'));
    await carryOut(payday);
    expect(owed()).toBe(0);
    await earn(300);
    await carryOut(payday);
    expect([owed(), family.balance('save')]).toEqual([300, 1500]);
  });

  it('owes a match to its goal', async () => {
    const questlineId = await family.goal(10000, { matchPercent: 50 });
    await family.do('deposit.log', { questlineId, amountMinor: 1000, withMatch: true });
    expect(paydayOf(family.state).questlines).toMatchObject([{ owedMinor: 500 }]);
    await carryOut(handOver(family.state.questlines[questlineId]));
    expect(owed()).toBe(200);
  });

  it('spends cash first', async () => {
    await spend(1000);
    expect(owed()).toBe(200);
    await spend(150);
    expect(owed()).toBe(50);
  });

  it('follows owed money into a goal and back', async () => {
    const questlineId = await family.goal(10000);
    const depositId = await family.do('deposit.log', { questlineId, amountMinor: 1150, childId: family.childId });
    expect([family.jar('save').owedMinor, family.state.questlines[questlineId].owedMinor]).toEqual([50, 150]);
    await family.do('deposit.delete', { depositId });
    expect([family.jar('save').owedMinor, owed()]).toEqual([200, 200]);
  });
});

describe('undoing a payday', () => {
  async function markPayday() {
    const jar = family.jar('save');
    await carryOut(handOver(jar));
    return undoHandOver(jar);
  }

  it('makes the cash owed again and keeps the balance', async () => {
    await carryOut(await markPayday());
    expect([owed(), family.balance('save')]).toEqual([200, 1200]);
  });

  it('takes effect once when it is sent twice', async () => {
    const undo = await markPayday();
    await carryOut(undo);
    await carryOut(undo);
    expect(owed()).toBe(200);
  });

  it('adds to what was earned since', async () => {
    const undo = await markPayday();
    await earn(300);
    await carryOut(undo);
    expect(owed()).toBe(500);
  });

  it("lets another device's mark of the same payday clear it", async () => {
    const otherMark = handOver(family.jar('save'));
    await carryOut(await markPayday());
    await carryOut(otherMark);
    expect(owed()).toBe(0);
  });

  it("makes a Questline's match owed again", async () => {
    const questlineId = await family.goal(10000, { matchPercent: 50 });
    await family.do('deposit.log', { questlineId, amountMinor: 1000, withMatch: true });
    const questline = family.state.questlines[questlineId];
    await carryOut(handOver(questline));
    await carryOut(undoHandOver(questline));
    expect(family.state.questlines[questlineId]).toEqual(questline);
  });

  it('is refused after cash was spent', async () => {
    const undo = await markPayday();
    await spend(1100);
    await expect(carryOut(undo)).rejects.toThrow('cashMovedSincePayday');
  });

  it('is refused after a later payday', async () => {
    const undo = await markPayday();
    await earn(300);
    await markPayday();
    await spend(300);
    await expect(carryOut(undo)).rejects.toThrow('cashMovedSincePayday');
  });

  it('is refused for more than the jar was promised', async () => {
    const undo = undoHandOver({ ...family.jar('save'), owedMinor: 201 });
    await markPayday();
    await expect(carryOut(undo)).rejects.toThrow('changeInvalid');
  });
});

describe('counting a jar', () => {
  it('allows for cash that has not been handed over', async () => {
    await family.send(count(1000));
    expect(family.rows('jarTransactions')).toHaveLength(2);
    await family.send(count(940));
    expect([family.balance('save'), owed()]).toEqual([1140, 200]);
    expect(family.rows('jarTransactions')[2]).toMatchObject({ kind: 'correction', amountMinor: -60 });
  });

  it.each(['in order', 'reversed'])('corrects it once when two counts arrive %s', async (order) => {
    const counts = [count(900), count(900)];
    for (const change of order === 'reversed' ? counts.reverse() : counts) await family.send(change);
    expect(cashIn(family.jar('save'))).toBe(900);
  });

  it('keeps what was spent after a count that arrives late', async () => {
    const [first, second] = [count(900), count(900)];
    await spend(300);
    await family.send(first);
    await family.send(second);
    expect(cashIn(family.jar('save'))).toBe(600);
  });
});
