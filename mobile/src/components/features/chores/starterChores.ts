import type { ChoreRepeat } from '@paintjar/core';
import type { AgeBand } from '../../../content/lessons';
import { i18n } from '../../../i18n';
import type { ChoreIcon } from '../../art';
import type { ChoreDetails } from './choreIntents';

export type StarterChore = Omit<ChoreDetails, 'rewardMinor'>;

const STARTER_CHORES = {
  '3-5': [
    { icon: 'toys', repeat: 'daily' },
    { icon: 'teeth', repeat: 'daily' },
    { icon: 'plants', repeat: 'weekly' },
    { icon: 'laundry', repeat: 'weekly' },
  ],
  '6-8': [
    { icon: 'bed', repeat: 'daily' },
    { icon: 'table', repeat: 'daily' },
    { icon: 'pet', repeat: 'daily' },
    { icon: 'sweep', repeat: 'weekly' },
  ],
  '9-12': [
    { icon: 'dishes', repeat: 'daily' },
    { icon: 'dogWalk', repeat: 'daily' },
    { icon: 'bin', repeat: 'weekly' },
    { icon: 'cooking', repeat: 'weekly' },
  ],
} as const satisfies Record<AgeBand, { icon: ChoreIcon; repeat: ChoreRepeat }[]>;

/** Starter chores have no `rewardMinor`, because no amount suits every currency. */
export function getStarterChores(ageBand: AgeBand): StarterChore[] {
  return STARTER_CHORES[ageBand].map(({ icon, repeat }) => ({
    title: i18n.t(`chores.starters.titles.${icon}`),
    icon,
    repeat,
    weekdays: [],
  }));
}
