import type { Chore } from '@paintjar/core';
import type { ComponentProps, ReactElement } from 'react';
import { useMoney } from '../../../hooks/useMoney';
import { ChoreArt } from '../../art';
import { ListRow } from '../../ui';
import { describeSchedule } from './describeSchedule';

interface ChoreRowProps extends Pick<ComponentProps<typeof ListRow>, 'aria-label' | 'onPress' | 'trailing'> {
  chore: Chore;
  /** Replaces the reward and schedule. */
  detail?: string;
}

export function ChoreRow({ chore, detail, ...rowProps }: ChoreRowProps): ReactElement {
  const money = useMoney();
  return (
    <ListRow
      plain
      leading={<ChoreArt icon={chore.icon} size={44} />}
      title={chore.title}
      detail={detail ?? `${money.format(chore.rewardMinor)} · ${describeSchedule(chore)}`}
      className="border-t py-2.5"
      {...rowProps}
    />
  );
}
