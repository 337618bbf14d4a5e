import { percentSaved, remainingMinor, type Questline } from '@paintjar/core';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useMoney } from '../../../hooks/useMoney';
import { useTranslation } from '../../../i18n';
import { Card } from '../../ui';

interface QuestlineLinkProps extends PropsWithChildren {
  questline: Questline;
  className?: string;
}

/** A card that opens Questline Detail. Its accessibility label summarises the progress. */
export function QuestlineLink({ questline, className, children }: QuestlineLinkProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { format } = useMoney();
  const label = t('questlines.progress.summary', {
    title: questline.title,
    percent: percentSaved(questline),
    remaining: format(remainingMinor(questline)),
  });
  return (
    <Card
      aria-label={label}
      onPress={() => navigation.navigate('QuestlineDetail', { questlineId: questline.id })}
      className={className}
    >
      {children}
    </Card>
  );
}
