import type { Scene } from '../stage';
import { bike } from './bike';
import { camping } from './camping';
import { funfair } from './funfair';
import { journey } from './journey';
import { rocket } from './rocket';
import { seaside } from './seaside';
import { sport } from './sport';

export const OUTINGS: readonly Scene[] = [seaside, bike, camping, funfair, rocket, journey, sport];
