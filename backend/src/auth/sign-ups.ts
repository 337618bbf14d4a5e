import type { Prisma, User } from '../generated/prisma/client';

export type SignUp = Pick<User, 'number' | 'createdAt'>;

export async function findOrSignUp(db: Prisma.TransactionClient, address: string): Promise<User> {
  const known = await db.user.findUnique({ where: { address } });
  if (known) return known;
  const { total } = await db.signUpTally.update({ where: { id: 1 }, data: { total: { increment: 1 } } });
  return db.user.create({ data: { address, number: total, createdAt: new Date() } });
}

/**
 * A deleted account leaves no row, and neither does one that is younger than a restored backup. A phone erases its copy
 * of the first kind and must keep its copy of the second. So an account counts as deleted only if this database has
 * handed out its number, nobody holds that number, and the accounts before it are older: younger ones there mean that
 * the numbers were handed out anew.
 */
export async function wasDeleted(db: Prisma.TransactionClient, { number, createdAt }: SignUp): Promise<boolean> {
  const { total } = await db.signUpTally.findFirstOrThrow();
  if (number > total) return false;
  const nearest = await db.user.findFirst({ where: { number: { lte: number } }, orderBy: { number: 'desc' } });
  return !nearest || (nearest.number < number && nearest.createdAt <= createdAt);
}
