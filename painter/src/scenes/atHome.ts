import type { Scene } from '../stage';

export const AT_HOME: readonly Scene[] = [];
