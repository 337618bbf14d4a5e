import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../../theme';

export function RowSpinner(): ReactElement {
  return <ActivityIndicator aria-hidden color={usePalette().soft} />;
}
