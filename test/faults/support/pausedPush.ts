import { query, withClient } from '../../support/postgres';
import { waitUntil } from './waitUntil';

/** The statements of a push's transaction at which it can be paused. */
export const PUSH_PHASES = ['lock', 'load', 'write', 'commit'] as const;
type PushPhase = (typeof PUSH_PHASES)[number];

const PENDING = Symbol('pending');

const BLOCKING_STATEMENTS: Record<PushPhase, string> = {
  lock: 'SELECT FROM users FOR UPDATE',
  load: 'LOCK TABLE jars',
  write: `SELECT pg_advisory_xact_lock(hashtext('write'))`,
  commit: `SELECT pg_advisory_xact_lock(hashtext('commit'))`,
};

/** Makes a push wait for one advisory lock after its write, and for another inside its COMMIT. */
export async function installPauseTriggers(databaseUrl: string) {
  await query(
    databaseUrl,
    `CREATE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql AS
       'BEGIN PERFORM pg_advisory_xact_lock_shared(hashtext(TG_ARGV[0])); RETURN NULL; END';
     CREATE TRIGGER pause_write AFTER INSERT ON "appliedChanges"
       FOR EACH ROW EXECUTE FUNCTION wait_for_test('write');
     CREATE CONSTRAINT TRIGGER pause_commit AFTER INSERT ON "appliedChanges" INITIALLY DEFERRED
       FOR EACH ROW EXECUTE FUNCTION wait_for_test('commit')`,
  );
}

/** Starts `push`, runs `injectFault` while PostgreSQL blocks it at `phase`, and returns the result of `push`. */
export function interruptPush<Result>(
  databaseUrl: string,
  phase: PushPhase,
  { push, injectFault }: { push: () => Promise<Result>; injectFault: () => unknown },
) {
  return withClient(databaseUrl, async (client) => {
    await client.query(`BEGIN; ${BLOCKING_STATEMENTS[phase]}`);
    let result = push();
    await waitUntil(`the push is blocked at ${phase}`, async () => {
      // A connection that an earlier fault cut can fail the push before it reaches `phase`.
      if ((await Promise.race([result, PENDING])) !== PENDING) result = push();
      const { rows } = await client.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      );
      return rows.length > 0;
    });
    await injectFault();
    await client.query('COMMIT');
    return result;
  });
}
