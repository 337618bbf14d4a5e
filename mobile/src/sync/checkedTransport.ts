import { z } from 'zod';
import { ApiError, ClosedError } from './errors';
import type { Transport } from './ports';

const pushReply = z.object({ results: z.array(z.object({ status: z.int() })) });
const pullPage = z.object({
  cursor: z.string(),
  more: z.boolean(),
  now: z.iso.datetime(),
  rows: z.object({}),
  deleted: z.object({}),
});

/**
 * Lets no call start, and no answer in, once the account is closed. It also turns away a 200 that is not our server's,
 * such as a hotel network's sign-in page.
 */
export function checkedTransport(transport: Transport, isOpen: () => boolean): Transport {
  const checkOpen = (): void => {
    if (!isOpen()) throw new ClosedError();
  };
  async function call<T>(request: () => Promise<T>, isSound: (reply: T) => boolean): Promise<T> {
    checkOpen();
    const reply = await request().finally(checkOpen);
    if (!isSound(reply)) throw new ApiError('replyUnreadable', 200);
    return reply;
  }

  return {
    push: (changes) =>
      call(
        () => transport.push(changes),
        (reply) => pushReply.safeParse(reply).data?.results.length === changes.length,
      ),
    pull: (since) =>
      call(
        () => transport.pull(since),
        (page) => pullPage.safeParse(page).success,
      ),
    isHealthy: () => transport.isHealthy().finally(checkOpen),
  };
}
