import { FIRST_CURSOR, TABLE_NAMES } from '@paintjar/core';
import { z } from 'zod';
import { StorageError } from '../errors';
import type { Disk } from './disk';

export const STORAGE_FORMAT = 1;

const blobIds = z.array(z.int()).readonly();
const rootSchema = z.object({
  format: z.literal(STORAGE_FORMAT),
  cursor: z.string(),
  tables: z.partialRecord(z.enum(TABLE_NAMES), z.object({ current: blobIds, chunks: blobIds, prints: blobIds })),
  outbox: z.object({ from: z.int(), except: z.array(z.int()) }),
  refused: blobIds,
  wasReloaded: z.boolean(),
  /** Lets a launch see that there are orphans without reading any index. */
  blobCount: z.int(),
});

/** The one value that says which blobs and outbox entries count. Writing it is the commit. */
export type Root = z.infer<typeof rootSchema>;

const FIRST_ROOT: Root = {
  format: STORAGE_FORMAT,
  cursor: FIRST_CURSOR,
  tables: {},
  outbox: { from: 0, except: [] },
  refused: [],
  wasReloaded: false,
  blobCount: 0,
};

export function writeRoot(disk: Disk, root: Omit<Root, 'format'>): Promise<void> {
  return disk.write('root', { format: STORAGE_FORMAT, ...root });
}

export async function openRoot(disk: Disk): Promise<Root> {
  const stored = await disk.find('root');
  if (stored === undefined) {
    await writeRoot(disk, FIRST_ROOT);
    return FIRST_ROOT;
  }
  const { data } = rootSchema.safeParse(stored);
  if (!data) throw new StorageError(`The stored family is not in format ${STORAGE_FORMAT}`);
  return data;
}
