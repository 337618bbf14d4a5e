import type { Chore, Intent } from '@paintjar/core';
import { shallow } from 'zustand/shallow';

export type ChoreDetails = Pick<Chore, 'title' | 'rewardMinor' | 'repeat' | 'weekdays' | 'icon'>;

export function buildCreateIntent(childId: string, details: ChoreDetails): Intent {
  return { kind: 'chore.create', data: { childId, ...details } };
}

/**
 * Sends only the fields that differ from `chore`, so that another device's edit of other fields is preserved.
 * `isRewardEdited` decides for `rewardMinor`, because a currency change can make the two values incomparable.
 */
export function buildEditIntent(chore: Chore, details: ChoreDetails, isRewardEdited: boolean): Intent {
  const changedFields = Object.entries(details).filter(([field, value]) =>
    field === 'rewardMinor' ? isRewardEdited : !shallow(chore[field as keyof ChoreDetails], value),
  );
  return { kind: 'chore.edit', data: { choreId: chore.id, ...Object.fromEntries(changedFields) } };
}
