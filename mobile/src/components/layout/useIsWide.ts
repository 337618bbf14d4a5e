import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 768;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}
