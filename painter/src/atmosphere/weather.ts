import { HEIGHT, WIDTH, type Point } from '../geometry';
import { PLACED_MOTIFS } from '../motifs';
import { definePattern, type MotifDefinition } from '../motifs/definition';
import { drawMotifs } from '../motifs/layout';
import type { Weather } from '../recipe';
import { leaf } from '../scenes/props';
import type { Shape, Stage } from '../stage';
import type { Effect, Surroundings } from './effect';
import { drawCloud } from './sky';

type DrawParticle = (stage: Stage, x: number, y: number) => void;

const PAGE_BOX = { x: 0, y: 0, width: WIDTH, height: HEIGHT };
const PARTICLE_CLEARANCE = 18;
const UNSHADED = { lit: true, bare: true };

function drawThundercloud(stage: Stage, role: string): void {
  stage.fill('M-14 10 L44 10 14 74 52 74 -34 196 -8 108 -46 108 Z', role, { lit: true, whole: true });
  drawCloud(stage, 1);
  stage.glow(0, 100, 150, 0.35);
}

function drawGust(stage: Stage, role: string): void {
  const paths = [
    'M-110 -6 C-60 -24 10 4 54 -18 C92 -42 52 -76 38 -46',
    'M-84 22 C-20 4 40 22 84 20 C128 24 110 72 84 50',
  ];
  for (const path of paths) {
    stage.line(path, [6, 18, 12], 'blue+1.5', UNSHADED);
    stage.line(path, [2, 9, 5], role, UNSHADED);
  }
  leaf(stage, -40, -36, 36, 1.1, 'mint-1');
  leaf(stage, 0, 52, 36, 1.9, 'gold');
}

function drawFogBank(stage: Stage, role: string): void {
  for (const [x, y] of [
    [-30, -34],
    [30, 0],
    [-10, 34],
  ]) {
    stage.line(`M${x - 150} ${y} C${x - 50} ${y - 24} ${x + 50} ${y + 24} ${x + 150} ${y}`, [6, 38, 6], role, {
      ...UNSHADED,
      veil: 0.7,
      wet: true,
    });
  }
}

function drawRaindrop(stage: Stage, x: number, y: number): void {
  stage.at(x, y, { turn: 0.3, size: stage.random(0.8, 1.15) }, () => {
    stage.fill('M0 -16 C14 8 6 13 0 13 C-6 13 -14 8 0 -16 Z', stage.random.pick(['blue+2', 'blue+5']), UNSHADED);
  });
}

function drawRainCloud(stage: Stage): void {
  drawCloud(stage, 0);
  stage.at(0, 0, { size: 1.7 }, () => {
    for (const [x, y] of [
      [-60, 42],
      [-34, 66],
      [-4, 42],
      [22, 66],
      [52, 42],
    ])
      drawRaindrop(stage, x, y);
  });
}

function drawSnowParticle(stage: Stage, x: number, y: number): void {
  stage.dot(x, y, stage.random(4, 8.5), 'foam', UNSHADED);
}

const CLOUDS = definePattern('sky', (stage) => drawCloud(stage, stage.random.pick([0, 1])), ['cloud'], {
  size: 190,
  count: 8,
});
const RAIN_CLOUDS = definePattern('sky', drawRainCloud, ['cloud'], { size: 230, count: 6 });
const THUNDERCLOUDS = definePattern('sky', drawThundercloud, ['gold+1'], { size: 270, count: 3 });
const GUSTS = { ...definePattern('air', drawGust, ['foam'], { size: 165, count: 6 }), hasFixedOrientation: true };
const FOG_BANKS = definePattern('anywhere', drawFogBank, ['foam'], { size: 200, count: 12 });
const SNOWFLAKES = { ...PLACED_MOTIFS.snowflakes, size: 52, pluralCount: 12 };

function drawPattern(stage: Stage, surroundings: Surroundings, definition: MotifDefinition): void {
  drawMotifs(stage, surroundings, [{ definition, minCount: 3, maxCount: definition.pluralCount }]);
}

/** Draws particles on a jittered grid, skipping subjects and motifs. Indoors the grid covers only the window. */
function drawParticles(stage: Stage, { scene, surfaceMap }: Surroundings, drawParticle: DrawParticle): void {
  const isIndoors = scene.setting === 'indoors';
  const box = isIndoors ? scene.sky : PAGE_BOX;
  const spacing = isIndoors ? 42 : 66;
  const offsets = [-PARTICLE_CLEARANCE, 0, PARTICLE_CLEARANCE];
  for (let gridY = box.y; gridY < box.y + box.height; gridY += spacing) {
    for (let gridX = box.x; gridX < box.x + box.width; gridX += spacing) {
      const x = gridX + stage.random(0, spacing * 0.8);
      const y = gridY + stage.random(0, spacing * 0.8);
      const isBlocked = offsets.some((dx) =>
        offsets.some((dy) => surfaceMap.getSurface(x + dx, y + dy) === 'occupied'),
      );
      if (!isBlocked) drawParticle(stage, x, y);
    }
  }
}

/** Precipitation is drawn behind the window indoors and in front of the scenery elsewhere. */
function definePrecipitation(drawParticle: DrawParticle): Effect {
  return {
    afterSky(stage, surroundings) {
      if (surroundings.scene.setting === 'indoors') drawParticles(stage, surroundings, drawParticle);
    },
    onTop(stage, surroundings) {
      if (surroundings.scene.setting !== 'indoors') drawParticles(stage, surroundings, drawParticle);
    },
  };
}

/** Clouds are drawn behind the scenery. Indoors the window is too small for them, so they decorate the wall. */
function defineClouds(clouds: MotifDefinition): Effect {
  return {
    afterSky(stage, surroundings) {
      if (surroundings.scene.setting === 'indoors') return;
      // The map is cloned so that particles can still be drawn over the clouds.
      drawPattern(stage, { ...surroundings, surfaceMap: surroundings.surfaceMap.clone() }, clouds);
    },
    onTop(stage, surroundings) {
      if (surroundings.scene.setting === 'indoors') drawPattern(stage, surroundings, { ...clouds, habitat: 'air' });
    },
  };
}

/** An overlay is drawn in front of the scenery. Indoors it is limited to the wall and window. */
function defineOverlay(definition: MotifDefinition): Effect {
  return {
    onTop(stage, surroundings) {
      const habitat = surroundings.scene.setting === 'indoors' ? 'air' : definition.habitat;
      drawPattern(stage, surroundings, { ...definition, habitat });
    },
  };
}

function drawSnowCap(stage: Stage, { kind, contour }: Shape, { scene }: Surroundings): void {
  if (kind !== 'ground' || !contour || scene.setting === 'indoors') return;
  const upperEdge = contour.map(([x, y]): Point => [x, y - 4]);
  const lowerEdge = contour.map(([x, y]): Point => [
    x,
    y + 14 + Math.abs(Math.sin(x / 19)) * (15 + 9 * Math.sin(x / 47)),
  ]);
  stage.fill([...upperEdge, ...lowerEdge.reverse()], 'foam');
}

export const WEATHER_EFFECTS: Record<Weather, Effect[]> = {
  fair: [],
  cloudy: [defineClouds(CLOUDS)],
  rain: [defineClouds(RAIN_CLOUDS), definePrecipitation(drawRaindrop)],
  storm: [defineClouds(THUNDERCLOUDS), definePrecipitation(drawRaindrop)],
  snow: [{ afterShape: drawSnowCap }, defineOverlay(SNOWFLAKES), definePrecipitation(drawSnowParticle)],
  fog: [defineOverlay(FOG_BANKS)],
  wind: [defineOverlay(GUSTS)],
};
