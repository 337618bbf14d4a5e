import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../src/components/ui';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';

/** Replaces a child's screen when another device removes that child. */
export function RemovedChildScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ParentScreen>
      <EmptyState
        icon="person-remove-outline"
        tone="soft"
        title={t('kids.gone.title')}
        hint={t('kids.gone.hint')}
        action={{ label: t('kids.gone.back'), onPress: () => navigation.goBack() }}
      />
    </ParentScreen>
  );
}
