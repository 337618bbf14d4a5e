import type { Change } from '@paintjar/core';
import { change, newEmail } from '../../../backend/test/support/api';
import { expectBooksToBalance } from '../../../core/test/expectBooksToBalance';
import { ApiError } from '../../../mobile/src/sync/errors';
import type { TestServer } from '../../support/server';
import { GOAL } from '../../sync/household';
import { createHttpCalls } from '../../sync/httpCalls';
import { downloadAll } from '../../sync/syncCalls';
import { FAMILY } from '../../sync/testPhone';
import { waitUntil } from './waitUntil';

const DEPOSIT_MINOR = 7;

export type SavingFamily = Awaited<ReturnType<typeof createSavingFamily>>;

/** Creates a family with one Questline. Its methods take any server that shares the database. */
export async function createSavingFamily(signInServer: TestServer) {
  const { token, userId } = await signInServer.signIn(newEmail());
  const connect = ({ url }: TestServer) => createHttpCalls(url, token);
  const questline = change('questline.create', GOAL);
  await connect(signInServer).push([change('family.create', FAMILY), questline]);

  /** Throws on any result that would make a phone set the change aside: a refusal, a 4xx or a 500. */
  async function pushOnce(server: TestServer, deposit: Change) {
    try {
      const { results } = await connect(server).push([deposit]);
      expect(results).toEqual([{ id: deposit.id, status: 200 }]);
      return 'confirmed';
    } catch (error) {
      if (error instanceof ApiError && error.isOffline) return 'noResponse';
      if (error instanceof ApiError && error.status === 503) return 'unavailable';
      throw error;
    }
  }

  return {
    userId,
    connect,
    pushOnce,
    createDeposit: (): Change => change('deposit.log', { questlineId: questline.id, amountMinor: DEPOSIT_MINOR }),

    /** Retries on `servers` in rotation, as behind a load balancer. */
    pushUntilConfirmed(servers: TestServer[], deposit: Change) {
      let attemptCount = 0;
      const getNextServer = () => servers[attemptCount++ % servers.length];
      return waitUntil('the push is confirmed', async () => (await pushOnce(getNextServer(), deposit)) === 'confirmed');
    },

    async expectAppliedOnce(server: TestServer, deposits: Change[]) {
      const { rows } = await downloadAll(connect(server));
      expect(rows.deposits.map(({ id }) => id)).toEqual(deposits.map(({ id }) => id).sort());
      expect(rows.questlines[0].savedMinor).toBe(deposits.length * DEPOSIT_MINOR);
      expectBooksToBalance(rows);
    },
  };
}
