import type { Instant } from '../calendar/days';
import type { Patch } from '../model/state';
import type { Refusal } from './refusal';

export const FIRST_CURSOR = '0';

export interface ChangeResult extends Partial<Refusal> {
  /** Null where the change had none. */
  id: string | null;
  status: number;
}

export interface PushReply {
  results: ChangeResult[];
}

export interface PullPage extends Patch {
  cursor: string;
  more: boolean;
  /** How much of this download is in, from 0 to 1. Present while there is more. */
  progress?: number;
  now: Instant;
}
