import { isDarkLight } from '../colour/palettes';
import { HEIGHT, TAU, WIDTH, grow, type Box, type Point } from '../geometry';
import { getCelestialBody, type Recipe } from '../recipe';
import type { Scene, Stage } from '../stage';
import type { Surroundings } from './effect';

const CLOUD_OUTLINES = [
  'M-140 22 C-150 -4 -118 -24 -94 -12 C-104 -66 -30 -92 -4 -46 C16 -68 62 -56 62 -22 C92 -36 122 -16 116 6 C140 2 160 10 170 22 C80 34 -60 36 -140 22 Z',
  'M-150 20 C-140 2 -118 -4 -100 0 C-98 -34 -58 -46 -36 -26 C-22 -70 52 -70 60 -20 C84 -34 112 -20 114 2 C136 0 152 8 160 20 C80 32 -70 32 -150 20 Z',
];
const CLOUD_UNDERSIDE =
  'M-160 8 C-120 20 -90 16 -72 2 C-50 18 -14 14 4 -4 C24 14 60 16 80 4 C110 20 150 12 180 10 L180 44 -160 44 Z';
const CRESCENT = 'M14 -60 C-75 -62 -80 62 10 62 C28 62 44 54 54 40 C-15 55 -42 -28 14 -60 Z';

export function sunPosition(scene: Scene, recipe: Recipe): Point {
  const isSunLow = recipe.light === 'sunset' || recipe.light === 'sunrise';
  return isSunLow ? (scene.lowSun ?? scene.sun) : scene.sun;
}

/** Outdoors the sky runs on below the horizon, so that no dip between hills shows bare paper. */
function extent({ setting, sky, horizon }: Scene): Box {
  if (setting === 'indoors') return sky;
  return { x: 0, y: 0, width: WIDTH, height: setting === 'space' ? HEIGHT : horizon + 80 };
}

function sunOrMoon(stage: Stage, isMoon: boolean): void {
  stage.dot(0, 0, 135, 'halo', { veil: 0.25, kind: 'halo' });
  stage.dot(0, 0, 96, 'halo', { veil: isMoon ? 0.25 : 0.55, kind: 'halo' });
  if (isMoon) stage.at(0, 0, { turn: -0.3 }, () => stage.fill(CRESCENT, 'sun', { lit: true }));
  else stage.dot(0, 0, 60, ['sun+1', 'sun-0.5'], { lit: true, whole: true, kind: 'sun' });
  stage.glow(0, 0, 220, 0.2);
}

function starfield(stage: Stage, { x, y, width, height }: Box): void {
  const { random } = stage;
  for (let count = (width * height) / 5000; count > 0; count--) {
    stage.dot(x + random(0, width), y + random(0, height), random(1.2, 2.8), 'white', { lit: true, fine: true });
  }
}

function drawSunRays(stage: Stage): void {
  const rayCount = 14;
  for (let index = 0; index < rayCount; index++) {
    const path = `M-15 -70 L0 ${index % 2 ? -135 : -175} 15 -70 Z`;
    stage.at(0, 0, { turn: (index * TAU) / rayCount }, () => stage.fill(path, 'sun', { lit: true }));
  }
}

export function drawCloud(stage: Stage, outlineIndex: number): void {
  const cloud = stage.fill(CLOUD_OUTLINES[outlineIndex], 'cloud', { brush: -0.1, kind: 'cloud' });
  stage.fill(CLOUD_UNDERSIDE, 'cloudShade', { within: cloud, veil: 0.75, wet: true });
}

export function drawSky(stage: Stage, { scene, recipe, sun }: Surroundings): void {
  const { light, hiddenSkyElements } = recipe;
  const { x, y, width, height } = grow(extent(scene), 20);
  stage.rect(x, y, width, height, ['skyTop', 'skyMid', 'skyPale', 'skyLow'], {
    span: [scene.sky.y, scene.horizon - 20],
    kind: 'sky',
    bare: true,
    brush: -0.25,
  });
  const hasStars = isDarkLight(light) || scene.setting === 'space';
  if (hasStars && !hiddenSkyElements.includes('stars')) starfield(stage, scene.sky);

  const body = getCelestialBody(recipe);
  // A space scene draws its own moon, so night adds no second one unless it is a requested motif.
  const isMoon = body === 'moon' && (scene.setting !== 'space' || recipe.motifs.includes('moon'));
  stage.at(...sun, { size: scene.setting === 'outdoors' ? 1 : 0.55 }, () => {
    if (body) sunOrMoon(stage, isMoon);
    if (body === 'sun' && (light === 'sunny' || light === 'sunrise')) drawSunRays(stage);
  });

  if (light === 'space' || light === 'underwater' || hiddenSkyElements.includes('clouds')) return;
  scene.clouds?.forEach(([cloudX, cloudY, size], index) => {
    stage.at(cloudX, cloudY, { size, flip: index % 3 === 1 }, () => drawCloud(stage, index % 2));
  });
}
