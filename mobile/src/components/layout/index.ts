export { Columns } from './Columns';
export { Deferred } from './Deferred';
export { Grid } from './Grid';
export { Screen, type ScreenProps } from './Screen';
export { useIsWide } from './useIsWide';
