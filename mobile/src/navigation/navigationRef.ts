import { createNavigationContainerRef } from '@react-navigation/native';

/** Dispatches to the focused stack. The drawer's own `navigation` does not forward actions to a child navigator. */
export const navigationRef = createNavigationContainerRef();
