import type { SceneId } from '@paintjar/core';
import type { Box, Point } from '../geometry';
import type { Stage } from './stage';

/** A scene never sees the recipe, so its sketch, its discoveries and every repaint line up. */
export interface Scene {
  id: SceneId;
  setting: 'outdoors' | 'indoors' | 'space';
  /** Where sky shows; indoors, the window. The sky is already there when `draw` starts. */
  sky: Box;
  /** The height at which the sky meets the land; indoors, as seen through the window. */
  horizon: number;
  /** Open ground or floor in the foreground, on which a motif may stand. */
  ground: Box;
  /** Where the sun or moon hangs. It also decides which side of things is lit. */
  sun: Point;
  /** Where the sun sets. */
  lowSun?: Point;
  clouds?: readonly (readonly [x: number, y: number, size: number])[];
  /** Colour roles of its own, or its own take on shared ones, as CSS colours. Names are letters only. */
  colours?: Readonly<Record<string, string>>;
  /** Draws back to front, with discoveries at 25, 50 and 75 and the hero at 100. */
  draw(stage: Stage): void;
}
