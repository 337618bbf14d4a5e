import type { Bounds } from '../geometry';
import type { Light } from '../recipe';
import { WHOLE, drawGroundShadow } from '../scenes/props/figures';
import type { Scene, Stage } from '../stage';
import type { MotifDefinition } from './definition';
import { drawBubble } from './drawings/decorations';
import type { Surface } from './surfaceMap';

/** Draws what carries a motif with the given `bounds`, behind the motif. */
export type DrawSupport = (stage: Stage, bounds: Bounds) => void;

/** `draw` is authored for a motif 200 pixels wide whose base is centred on the origin. */
function definePlatform(draw: (stage: Stage) => void): DrawSupport {
  return (stage, { centreX, bottom, width }) => stage.at(centreX, bottom, { size: width / 200 }, () => draw(stage));
}

const drawShadow = definePlatform((stage) => drawGroundShadow(stage, 0, -4, 88));

const drawCloud = definePlatform((stage) => {
  stage.fill(
    'M-92 20 C-122 14 -112 -26 -82 -18 C-76 -46 -36 -44 -28 -24 C-12 -44 24 -42 32 -22 C46 -44 84 -38 84 -16 C116 -20 120 16 90 20 C70 38 44 32 34 24 C14 40 -20 38 -32 24 C-50 38 -80 34 -92 20 Z',
    ['cloud', 'cloudShade'],
    WHOLE,
  );
});

const drawAsteroid = definePlatform((stage) => {
  const rock = stage.fill('M-102 -6 C-80 -30 80 -30 102 -6 C90 52 -80 56 -102 -6 Z', 'rock', WHOLE);
  for (const [x, y] of [
    [-56, 10],
    [4, 22],
    [60, 8],
  ])
    stage.oval(x, y, 15, 8, 'rock-2', { within: rock });
});

const drawShelf = definePlatform((stage) => {
  for (const x of [-70, 56]) stage.fill(`M${x} 8 L${x + 14} 8 ${x + 7} 34 Z`, 'wood');
  stage.rect(-104, -4, 208, 16, 'tan');
});

const drawIsland = definePlatform((stage) => {
  stage.oval(0, 4, 114, 21, 'foam');
  stage.oval(0, -3, 102, 20, 'sand', WHOLE);
});

const drawPond = definePlatform((stage) => {
  stage.oval(0, -14, 112, 32, 'shallow', WHOLE);
  stage.oval(0, -14, 98, 24, 'sea+1', { ...WHOLE, bare: true });
});

const drawSplash = definePlatform((stage) => {
  stage.fill(
    'M-100 -26 Q-76 -20 -66 -10 L-62 -34 Q-40 -12 0 -12 Q40 -12 62 -34 L66 -10 Q76 -20 100 -26 C84 22 -84 22 -100 -26 Z',
    'foam',
    WHOLE,
  );
});

const drawEnclosingBubble: DrawSupport = (stage, { centreX, centreY, width, height }) => {
  stage.at(centreX, centreY, {}, () => drawBubble(stage, 'ice', Math.hypot(width, height) * 0.5));
};

/** Selects the support for a motif whose base is over `surface`. Returns undefined if it needs none. */
export function selectSupport(
  { habitat, type }: MotifDefinition,
  surface: Surface,
  setting: Scene['setting'],
  light: Light,
): DrawSupport | undefined {
  const isOnLand = surface === 'ground' || surface === 'hills';
  if (habitat === 'sky' || habitat === 'air' || habitat === 'anywhere') return undefined;
  if (habitat === 'water') {
    if (light === 'underwater') return undefined;
    if (surface === 'water') return type === 'figure' ? drawSplash : undefined;
    return surface === 'ground' && type === 'figure' ? drawPond : drawEnclosingBubble;
  }
  if (isOnLand) return habitat === 'waterSurface' ? drawPond : drawShadow;
  if (surface === 'water') return habitat === 'waterSurface' ? drawSplash : drawIsland;
  if (setting === 'indoors') return drawShelf;
  return setting === 'space' || light === 'space' || light === 'underwater' ? drawAsteroid : drawCloud;
}
