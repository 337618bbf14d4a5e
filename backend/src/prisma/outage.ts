import { describeFailure } from '../common/logging';

/** Prisma's and the system's codes for a connection that was refused, unreachable, closed or not free in time. */
const CONNECTION_CODE =
  /^(P100[128]|P1017|P2024|P2028|P2037|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** PostgreSQL's classes for connection faults, lack of resources, a closed database and a shutdown. */
const CONNECTION_STATE = /^(08|53|55000|57P)/;
/** What has no code of its own: pg's errors, and Prisma's in a raw query or a commit. */
const CONNECTION_MESSAGE =
  /Connection terminated|not queryable|when trying to connect|reach database server|closed the connection|^ConnectionClosed$/;

/** Tells a database that is away from a fault in a request. Phones set a change aside only for the second. */
export function isDatabaseOutage(error: unknown): boolean {
  const { code = '', sqlState } = describeFailure(error);
  if (sqlState) return CONNECTION_STATE.test(sqlState);
  if (CONNECTION_CODE.test(code) || CONNECTION_STATE.test(code)) return true;
  return error instanceof Error && CONNECTION_MESSAGE.test(error.message);
}
