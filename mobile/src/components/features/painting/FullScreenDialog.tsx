import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Layer } from '../../ui';

interface FullScreenDialogProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

export function FullScreenDialog({ label, onClose, children }: FullScreenDialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Layer onDismiss={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        className="flex-1 bg-page"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        {children}
      </View>
    </Layer>
  );
}
