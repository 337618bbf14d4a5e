import type { Questline } from '@paintjar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { SectionHeader } from '../../ui';
import { QuestlineRow } from '../questlines/QuestlineRow';

const MAX_ROW_COUNT = 4;

export function OtherQuestlines({ questlines }: { questlines: readonly Questline[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (questlines.length === 0) return null;

  const seeAllAction = { label: t('common.seeAll'), onPress: () => navigation.navigate('Questlines') };
  return (
    <>
      <SectionHeader
        title={t('home.otherGoals')}
        action={questlines.length > MAX_ROW_COUNT ? seeAllAction : undefined}
      />
      {questlines.slice(0, MAX_ROW_COUNT).map((questline) => (
        <QuestlineRow key={questline.id} questline={questline} />
      ))}
    </>
  );
}
