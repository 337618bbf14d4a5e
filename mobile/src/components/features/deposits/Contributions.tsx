import { contributionsTo, type Contribution } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useHistory } from '../../../hooks/useHistory';
import { useMoney } from '../../../hooks/useMoney';
import { useTranslation } from '../../../i18n';
import { Card, ListRow, SectionHeader } from '../../ui';
import { useChild } from '../questlines/useChild';
import { GiverIcon } from './GiverIcon';

function ContributionRow({ giver, childId, amountMinor }: Contribution): ReactElement {
  const { t } = useTranslation();
  const { format } = useMoney();
  const child = useChild(childId);
  return (
    <ListRow
      plain
      role="listitem"
      leading={<GiverIcon giver={giver} child={child} />}
      title={child?.name ?? t(`questlines.givers.${giver}`)}
      value={format(amountMinor)}
      valueTone="ink"
      className="min-h-12 py-1.5"
    />
  );
}

/** Totals by giver. They need every deposit, so a history longer than one page is read only on request. */
export function Contributions({ questlineId }: { questlineId: string }): ReactElement | null {
  const { t } = useTranslation();
  const [isRequested, setIsRequested] = useState(false);
  const { rows, hasMore, error } = useHistory('deposits', [questlineId], { all: isRequested });
  if (rows.length === 0 || error) return null;

  return (
    <View className="gap-3">
      <SectionHeader title={t('questlines.contributions.title')} />
      {hasMore ? (
        <ListRow icon="people" title={t('questlines.contributions.show')} onPress={() => setIsRequested(true)} />
      ) : (
        <Card role="list" aria-label={t('questlines.contributions.title')} className="py-2">
          {contributionsTo(rows).map((contribution) => (
            <ContributionRow key={contribution.childId ?? contribution.giver} {...contribution} />
          ))}
        </Card>
      )}
    </View>
  );
}
