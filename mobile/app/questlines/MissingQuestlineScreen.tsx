import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../src/components/ui';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';

/** Replaces a screen whose Questline was deleted while it was open. */
export function MissingQuestlineScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ParentScreen>
      <EmptyState
        icon="image-outline"
        tone="soft"
        title={t('questlines.detail.missingTitle')}
        hint={t('questlines.detail.missingHint')}
        action={{ label: t('questlines.detail.missingAction'), onPress: () => navigation.goBack() }}
      />
    </ParentScreen>
  );
}
