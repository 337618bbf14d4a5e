import { FIRST_CURSOR } from '@paintjar/core';
import { ApiError } from '../common/api-error';

/**
 * Names a push. A restored database hands out the same versions again, perhaps even to the same changes, but never
 * with the same random stamp.
 */
export interface Anchor {
  changeId: string;
  stamp: number;
}

export interface Cursor {
  /** The device has every row up to this version. */
  version: number;
  /** The newest push when the page was read. Only the first cursor has none. */
  anchor?: Anchor;
  /** Between the pages of one download: the version at which it began. */
  origin?: number;
}

const CURSOR = /^(\d{1,15})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})_(\d{1,10})(?:_(\d{1,15}))?$/;

export function formatCursor({ version, anchor, origin }: Cursor): string {
  return [version, anchor?.changeId, anchor?.stamp, origin].filter((part) => part !== undefined).join('_');
}

export function parseCursor(text: string): Cursor {
  if (text === FIRST_CURSOR) return { version: 0 };
  const match = CURSOR.exec(text);
  if (!match) throw new ApiError('cursorGone');
  const [, version, changeId, stamp, origin] = match;
  return {
    version: Number(version),
    anchor: { changeId, stamp: Number(stamp) },
    origin: origin ? Number(origin) : undefined,
  };
}
