// Written by `npm run art`. Do not edit.
import type { PresetStyleId, RevealLayout, SceneId } from '@paintjar/core';
import { seaside } from './seaside';
import { bike } from './bike';
import { pet } from './pet';
import { camping } from './camping';
import { funfair } from './funfair';
import { rocket } from './rocket';
import { games } from './games';
import { treehouse } from './treehouse';
import { journey } from './journey';
import { sport } from './sport';
import { music } from './music';
import { garden } from './garden';

export interface SceneSubject {
  key: string;
  percent: 25 | 50 | 75 | 100;
  box: { x: number; y: number; width: number; height: number };
}

export interface SceneArt {
  styles: Record<PresetStyleId, number>;
  thumbnails: Record<PresetStyleId, number>;
  sketch: number;
  /** Three discoveries and then the hero, in the order in which they are finished. */
  subjects: SceneSubject[];
  layout: () => RevealLayout;
}

export const SCENE_ART = { seaside, bike, pet, camping, funfair, rocket, games, treehouse, journey, sport, music, garden } satisfies Record<SceneId, SceneArt>;
