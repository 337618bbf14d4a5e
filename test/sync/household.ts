import { randomUUID } from 'node:crypto';
import type { Change, Intent } from '@paintjar/core';
import { ApiError } from '../../mobile/src/sync/errors';
import { MemoryServer } from './memoryServer';
import { downloadAll } from './syncCalls';
import { FAMILY, TestPhone } from './testPhone';

export const GOAL = { title: 'Bike', targetMinor: 10_000, styleId: 'oil', sceneId: 'bike', seed: 1 } as const;

export function failWith(status?: number) {
  return () => Promise.reject(new ApiError('failed', status));
}

/** Makes a call wait, after the server has answered it, until `release`. */
export function holdNext(phone: TestPhone, name: 'push' | 'pull') {
  const call = phone.transport[name] as (argument: unknown) => Promise<never>;
  let release = () => {};
  const reached = new Promise<void>((arrive) => {
    phone.transport[name] = async (argument: unknown) => {
      phone.transport[name] = call;
      const reply = await call(argument);
      await new Promise<void>((resolve) => {
        release = resolve;
        arrive();
      });
      return reply;
    };
  });
  return { reached, release: () => release() };
}

/** Two synced phones of a family whose one child has 10.00 to spend. */
export async function household(server = new MemoryServer()) {
  const phone = await new TestPhone(server).launch();
  await phone.do('family.create', FAMILY);
  const childId = await phone.do('child.add', { name: 'Ada', colour: '#3366ff' });
  const inJar = (amountMinor: number, note = 'Because') => ({ childId, jar: 'spend' as const, amountMinor, note });
  await phone.do('jar.add', inJar(1000));
  await phone.sync.syncNow();
  const other = await new TestPhone(server).launch();

  return {
    server,
    phone,
    other,
    childId,
    inJar,
    serverRows: async () => (await downloadAll(server)).rows,
    gifts: (count: number, note?: string) => Array<Intent>(count).fill({ kind: 'jar.add', data: inJar(1, note) }),
    /** As if from a third phone. */
    sendFromElsewhere: (intents: Intent[]) =>
      server.push(
        intents.map((intent): Change => ({
          ...intent,
          id: randomUUID(),
          at: new Date().toISOString(),
          currency: 'USD',
        })),
      ),
  };
}
