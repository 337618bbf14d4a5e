import type { TestServer } from '../../support/server';
import { createSavingFamily, type SavingFamily } from './savingFamily';

export const WRITER_COUNT = 50;
const DEPOSITS_PER_WRITER = 4;

export async function createSavingFamilies(server: TestServer, familyCount: number) {
  const families: SavingFamily[] = [];
  while (families.length < familyCount) families.push(await createSavingFamily(server));
  return families;
}

/**
 * Runs 50 concurrent writers, spread over `families` and `servers`, until their 200 deposits are confirmed.
 * `onConfirmed` schedules faults by progress, so they occur under load on a machine of any speed.
 */
export async function runWriters(
  families: SavingFamily[],
  servers: TestServer[],
  onConfirmed?: (confirmedCount: number) => Promise<unknown>,
) {
  const writers = Array.from({ length: WRITER_COUNT }, (_, index) => {
    const family = families[index % families.length];
    const serverOrder = index % 2 === 0 ? servers : [...servers].reverse();
    return { family, serverOrder, deposits: Array.from({ length: DEPOSITS_PER_WRITER }, family.createDeposit) };
  });

  let confirmedCount = 0;
  await Promise.all(
    writers.map(async ({ family, serverOrder, deposits }) => {
      for (const deposit of deposits) {
        await family.pushUntilConfirmed(serverOrder, deposit);
        confirmedCount += 1;
        await onConfirmed?.(confirmedCount);
      }
    }),
  );

  return {
    async expectAppliedOnce(server: TestServer) {
      for (const family of families) {
        const deposits = writers.filter((writer) => writer.family === family).flatMap((writer) => writer.deposits);
        await family.expectAppliedOnce(server, deposits);
      }
    },
  };
}
