import { query } from './postgres';

/** Sets the repaint count of a family in the UTC time zone, for the month that is `monthOffset` from the current one. */
export async function setRepaintCount(databaseUrl: string, userId: string, repaintCount: number, monthOffset = 0) {
  await query(
    databaseUrl,
    `INSERT INTO "repaintCounters" ("userId", month, "repaintCount")
     VALUES ($1, date_trunc('month', now() AT TIME ZONE 'UTC') + make_interval(months => $3), $2)
     ON CONFLICT ("userId", month) DO UPDATE SET "repaintCount" = excluded."repaintCount"`,
    [userId, repaintCount, monthOffset],
  );
}
