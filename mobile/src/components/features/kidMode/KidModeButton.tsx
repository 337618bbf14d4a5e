import { childrenOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { hasDirtyScreen } from '../../../navigation/useDiscardGuard';
import { enterKidMode } from '../../../stores/kidModeStore';
import { Button, confirmDiscard, dismissToast } from '../../ui';

export function KidModeButton(): ReactElement | null {
  const { t } = useTranslation();
  const children = childrenOf(useTables('children'));
  if (children.length === 0) return null;

  async function handlePress(): Promise<void> {
    if (hasDirtyScreen() && !(await confirmDiscard())) return;
    // A visible toast may have an Undo action, which a child must not reach.
    dismissToast();
    await enterKidMode(children.length === 1 ? children[0].id : null);
  }

  return <Button variant="secondary" size="sm" icon="happy-outline" label={t('kidMode.enter')} onPress={handlePress} />;
}
