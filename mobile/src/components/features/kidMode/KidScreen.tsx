import type { Child } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { exitKidMode } from '../../../stores/kidModeStore';
import { withAlpha } from '../../../theme';
import { Screen, type ScreenProps } from '../../layout';
import { IconButton } from '../../ui';
import { PinSheet } from '../pin/PinSheet';

const TINT_OPACITY = 0.16;

interface KidScreenProps extends Omit<ScreenProps, 'actions' | 'tint'> {
  child?: Child;
}

/** A screen in the colour of `child`, with the PIN-protected exit button. */
export function KidScreen({ child, children, ...props }: KidScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  return (
    <Screen
      {...props}
      tint={child && withAlpha(child.colour, TINT_OPACITY)}
      actions={
        <IconButton
          size="lg"
          icon="lock-closed-outline"
          label={t('kidMode.exit')}
          onPress={() => setIsPinSheetOpen(true)}
        />
      }
    >
      {children}
      <PinSheet
        open={isPinSheetOpen}
        prompt={t('kidMode.exitPrompt')}
        onVerified={exitKidMode}
        onClose={() => setIsPinSheetOpen(false)}
      />
    </Screen>
  );
}
