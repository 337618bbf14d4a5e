export { Columns } from './Columns';
export { Screen, type ScreenProps } from './Screen';
export { useIsWide } from './useIsWide';
