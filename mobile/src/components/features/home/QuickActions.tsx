import { childrenOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTables } from '../../../hooks/useTables';
import { useIsWide } from '../../layout';
import { Button, type Action } from '../../ui';
import { KidModeButton } from '../kidMode/KidModeButton';

interface QuickActionsProps {
  /** Omitted while the footer shows this action. */
  newQuestlineAction?: Action;
}

export function QuickActions({ newQuestlineAction }: QuickActionsProps): ReactElement | null {
  const hasChildren = childrenOf(useTables('children')).length > 0;
  // A tablet's permanent drawer already shows the Kid Mode button.
  const hasKidModeButton = !useIsWide() && hasChildren;
  if (!newQuestlineAction && !hasKidModeButton) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {newQuestlineAction && (
        <Button variant="secondary" size="sm" icon="add" className="grow" {...newQuestlineAction} />
      )}
      {hasKidModeButton && (
        <View className="grow">
          <KidModeButton />
        </View>
      )}
    </View>
  );
}
