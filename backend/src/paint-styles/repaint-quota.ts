import { addDays, dayOf, LIMITS, startOfDay, type Day, type RepaintQuota } from '@paintjar/core';
import { ApiError } from '../common/api-error';
import type { Prisma } from '../generated/prisma/client';

interface MonthlyQuota extends RepaintQuota {
  month: Date;
  secondsUntilReset: number;
}

function getFirstDayOfMonth(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

export async function loadQuota(db: Prisma.TransactionClient, userId: string): Promise<MonthlyQuota> {
  const family = await db.family.findUnique({ where: { userId }, select: { timeZone: true } });
  if (!family) throw new ApiError('familyNotFound');

  const nowMs = Date.now();
  const firstDay = getFirstDayOfMonth(dayOf(nowMs, family.timeZone));
  const resetsOn = getFirstDayOfMonth(addDays(firstDay, 31));
  const month = new Date(firstDay);
  const counter = await db.repaintCounter.findUnique({ where: { userId_month: { userId, month } } });
  return {
    repaintsLeft: LIMITS.repaintsPerMonth - (counter?.repaintCount ?? 0),
    resetsOn,
    month,
    secondsUntilReset: Math.ceil((Date.parse(startOfDay(resetsOn, family.timeZone)) - nowMs) / 1000),
  };
}

export function assertRepaintsLeft({ repaintsLeft, secondsUntilReset }: MonthlyQuota): void {
  if (repaintsLeft <= 0) throw new ApiError('repaintLimitReached', secondsUntilReset);
}

/** `db` must hold the account lock, so that concurrent requests cannot exceed the limit. */
export async function consumeRepaint(db: Prisma.TransactionClient, userId: string): Promise<void> {
  const quota = await loadQuota(db, userId);
  assertRepaintsLeft(quota);
  const key = { userId, month: quota.month };
  await db.repaintCounter.upsert({
    where: { userId_month: key },
    create: { ...key, repaintCount: 1 },
    update: { repaintCount: { increment: 1 } },
  });
}
