import { ApiError } from '../common/api-error';
import type { Prisma } from '../generated/prisma/client';

/**
 * Locks the account's row until the transaction ends, and returns its sync version. Load other rows in a later
 * statement: this one reads from a snapshot taken before it waited for the lock.
 */
export async function lockAccount(db: Prisma.TransactionClient, userId: string): Promise<number> {
  const [account] = await db.$queryRaw<{ version: bigint }[]>`
    SELECT version FROM users WHERE id = ${userId}::uuid FOR NO KEY UPDATE`;
  if (!account) throw new ApiError('accountDeleted');
  return Number(account.version);
}
