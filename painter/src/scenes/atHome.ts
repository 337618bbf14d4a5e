import type { Scene } from '../stage';
import { games } from './games';
import { garden } from './garden';
import { music } from './music';
import { pet } from './pet';
import { treehouse } from './treehouse';

export const AT_HOME: readonly Scene[] = [pet, games, treehouse, music, garden];
