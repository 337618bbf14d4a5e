import { childrenOf, familyOf, type Intent } from '@paintjar/core';
import { GOAL, holdNext, household } from './household';

it('shows a change only once it is saved, and still has it after a restart', async () => {
  const { phone, childId, inJar } = await household();
  const shownAtWrite: number[] = [];
  phone.stores.afterWrite = () => shownAtWrite.push(phone.spendMinor(childId));
  await phone.do('jar.spend', inJar(300));
  expect(shownAtWrite).toEqual([1000]);
  expect(phone.spendMinor(childId)).toBe(700);

  await phone.open();
  expect(phone.spendMinor(childId)).toBe(700);
  expect(phone.status).toMatchObject({ status: 'sending', unsentCount: 1 });
});

it('saves none of several intents when one is refused', async () => {
  const { phone, childId, inJar } = await household();
  const spend: Intent = { kind: 'jar.spend', data: inJar(600) };
  const { writes } = await phone.stores.useBy(async () => {
    const problem = { code: 'notEnoughInJar', details: { jar: 'spend', balanceMinor: 400 } };
    expect(await phone.sync.submit([spend, spend])).toEqual({ ok: false, problem });
  });
  expect([writes, phone.spendMinor(childId)]).toEqual([0, 1000]);
});

it('judges two taps at once one after the other', async () => {
  const { phone, inJar } = await household();
  const tap = () => phone.sync.submit([{ kind: 'jar.spend', data: inJar(600) }]);
  expect((await Promise.all([tap(), tap()])).map(({ ok }) => ok)).toEqual([true, false]);
});

it('keeps the order of intents submitted together, on every phone', async () => {
  const { phone, other } = await household();
  const names = ['Ben', 'Cleo', 'Dev', 'Eli', 'Fay', 'Gus'];
  await new Promise((resolve) => setTimeout(resolve, 20));
  await phone.sync.submit(names.map((name) => ({ kind: 'child.add', data: { name, colour: '#3366ff' } })));
  await phone.sync.syncNow();
  await other.sync.syncNow();
  expect(childrenOf(other.family.state).map(({ name }) => name)).toEqual(['Ada', ...names]);
});

it('takes a chosen id once, and lets a later intent name it', async () => {
  const { phone } = await household();
  const id = 'f4b5c1c2-52c8-4f0e-9d58-0a4f6f1d2e3a';
  const create = { id, kind: 'questline.create', data: GOAL } as const;
  await phone.sync.submit([create, { kind: 'deposit.log', data: { questlineId: id, amountMinor: 500 } }]);
  expect(phone.family.state.questlines[id].savedMinor).toBe(500);
  expect(await phone.sync.submit([create])).toEqual({ ok: false, problem: { code: 'idTaken' } });
});

it('rehearses without saving or showing', async () => {
  const { phone } = await household();
  const { reportCount } = phone;
  const { writes } = await phone.stores.useBy(async () => {
    const result = await phone.sync.rehearse([{ kind: 'family.edit', data: { currency: 'JOD' } }]);
    expect(result).toMatchObject({ ok: true, patch: { rows: { jarTransactions: [{ amountMinor: 10_000 }] } } });
  });
  expect([writes, phone.reportCount, familyOf(phone.family.state)?.currency]).toEqual([0, reportCount, 'USD']);
});

it('refuses a submission too long for one stored value', async () => {
  const { phone, gifts } = await household();
  const padded = gifts(1, `Gift${' '.repeat(3_000_000)}`);
  expect(await phone.sync.submit(padded)).toEqual({ ok: false, problem: { code: 'changeInvalid' } });
});

it('keeps the identity of all that a change, or its confirmation, leaves alone', async () => {
  const { phone, inJar } = await household();
  const before = phone.family.state;
  await new Promise((resolve) => setTimeout(resolve, 20));
  await phone.do('jar.spend', inJar(300));
  const shown = phone.family.state;
  expect(shown.children).toBe(before.children);
  expect(Object.values(shown.jars).filter((jar) => jar !== before.jars[jar.id])).toMatchObject([{ kind: 'spend' }]);

  await phone.sync.syncNow();
  expect(phone.family.state).toBe(shown);
});

it('keeps a change made during a pull, and counts it once', async () => {
  const { phone, childId, inJar } = await household();
  await phone.do('jar.add', inJar(10));
  const pull = holdNext(phone, 'pull');
  const syncing = phone.sync.syncNow();
  await pull.reached;
  await phone.do('jar.add', inJar(1));
  pull.release();
  await syncing;
  expect([phone.spendMinor(childId), phone.status.unsentCount]).toEqual([1011, 1]);
});

it('lists history newest first with the outbox applied', async () => {
  const { phone } = await household();
  const questlineId = await phone.do('questline.create', GOAL);
  const log = (amountMinor: number, savedOn: string) => phone.do('deposit.log', { questlineId, amountMinor, savedOn });
  await log(1, '2024-01-01');
  const depositId = await log(2, '2024-02-01');
  await log(4, '2024-04-01');
  await phone.do('deposit.log', { questlineId: await phone.do('questline.create', GOAL), amountMinor: 99 });
  await phone.sync.syncNow();
  await log(3, '2024-03-01');
  await phone.do('deposit.delete', { depositId, questlineId });

  const amounts = async (options = {}) =>
    (await phone.sync.history('deposits', [questlineId], options)).map(({ amountMinor }) => amountMinor);
  expect(await amounts()).toEqual([4, 3, 1]);
  expect(await amounts({ limit: 2 })).toEqual([4, 3]);
  expect(await amounts({ from: '2024-03-15' })).toEqual([4]);
});
