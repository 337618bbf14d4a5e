import { dayOf, type Contribution, type Day, type Deposit } from '@paintjar/core';
import { memo, type ReactElement } from 'react';
import { useFamily } from '../../../hooks/useFamily';
import { useMoney } from '../../../hooks/useMoney';
import { useTranslation } from '../../../i18n';
import { friendlyDay } from '../../../i18n/dates';
import { IconButton, ListRow } from '../../ui';
import { useChild } from '../questlines/useChild';
import { deleteDeposit } from './depositActions';
import { GiverIcon } from './GiverIcon';

interface DepositRowProps {
  deposit: Deposit;
  today: Day;
}

function getGiver({ isMatch, source }: Deposit): Contribution['giver'] {
  if (isMatch) return 'match';
  return source === 'family' ? 'family' : 'child';
}

export const DepositRow = memo(function DepositRow({ deposit, today }: DepositRowProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { timeZone } = useFamily();
  const child = useChild(deposit.childId);
  const giver = getGiver(deposit);
  const source = child ? t('questlines.deposits.fromJar', { name: child.name }) : t(`questlines.givers.${giver}`);
  const date = friendlyDay(dayOf(deposit.createdAt, timeZone), today);
  const amount = money.format(deposit.amountMinor);

  return (
    <ListRow
      testID="deposit"
      leading={<GiverIcon giver={giver} child={child} />}
      title={source}
      detail={deposit.note ? `${date} · ${deposit.note}` : date}
      value={amount}
      valueTone={deposit.isMatch ? 'success' : 'ink'}
      trailing={
        <IconButton
          icon="trash-outline"
          tone="soft"
          label={t('questlines.deposits.delete', { amount, source, date })}
          onPress={() => deleteDeposit(deposit, child, money)}
          className="-ml-2"
        />
      }
      className="mb-2 py-2.5 pr-1"
    />
  );
});
