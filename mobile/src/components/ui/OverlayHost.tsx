import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { answerQuestion, ConfirmHost } from './confirm';
import { useLayers } from './Layer';
import { ToastHost } from './ToastHost';
import { dismissToast } from './toastStore';

function Underneath({ children }: PropsWithChildren): ReactElement {
  const covered = useLayers((layers) => layers.length > 0);
  return (
    <View aria-hidden={covered} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}

export function dismissDialogAndToast(): void {
  answerQuestion(false);
  dismissToast();
}

/**
 * Sheets, dialogs and toasts are views in the app's one window, so they stack alike on every platform. A screen
 * presented as a native modal would cover them on iOS.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  useEffect(() => dismissDialogAndToast, []);
  return (
    <OverlayProvider>
      <Underneath>{children}</Underneath>
      <ConfirmHost />
      <ToastHost />
    </OverlayProvider>
  );
}
