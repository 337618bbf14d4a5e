import type { Scene } from '../stage';
import { bike } from './bike';
import { seaside } from './seaside';

export const OUTINGS: readonly Scene[] = [seaside, bike];
