import { getNamedColourRole } from '../colour/roles';
import { WIDTH, arc, type Point } from '../geometry';
import type { ShapeOptions, Stage } from '../stage';
import type { Effect, Surroundings } from './effect';

type DrawBackdrop = (stage: Stage, surroundings: Surroundings, options: ShapeOptions) => void;

const RAINBOW_ROLES = ['hero+1', 'fur+1', 'gold+1', 'mint', 'blue+2', 'plum'];
const RAINBOW_BAND_WIDTH = 27;
const INDOOR_RAINBOW_BASE_Y = 620;
const AURORA_ROLES = ['teal+2', 'mint+0.5', 'pink-1'];

/** A backdrop is drawn on the sky behind the scene. Indoors it continues across the back wall, like a mural. */
function defineBackdrop(draw: DrawBackdrop): Effect {
  const options = { bare: true, lit: true };
  return {
    afterSky: (stage, surroundings) => draw(stage, surroundings, options),
    afterShape(stage, shape, surroundings) {
      const isBackWall = surroundings.scene.setting === 'indoors' && shape.land && shape.holes;
      if (isBackWall) draw(stage, surroundings, { ...options, within: shape });
    },
  };
}

export const RAINBOW = defineBackdrop((stage, { scene }, options) => {
  const baseY = scene.setting === 'indoors' ? INDOOR_RAINBOW_BASE_Y : scene.horizon;
  RAINBOW_ROLES.forEach((role, index) => {
    const inset = index * RAINBOW_BAND_WIDTH;
    stage.line(arc(WIDTH / 2, baseY, 560 - inset, baseY - 80 - inset, 2.8, 6.6), RAINBOW_BAND_WIDTH + 2, role, options);
  });
});

export const AURORA = defineBackdrop((stage, { recipe }, options) => {
  const roles = recipe.tints.aurora?.map(getNamedColourRole) ?? AURORA_ROLES;
  for (let band = 0; band < Math.max(3, roles.length); band++) {
    const role = roles[band % roles.length];
    const lowerEdge = Array.from({ length: 66 }, (_, index): Point => {
      const x = index * 20 - 10;
      return [x, 330 - band * 85 + 52 * Math.sin(x / 150 + band * 1.1)];
    });
    for (const height of [110, 46]) {
      const upperEdge = lowerEdge.map(([x, y]): Point => [
        x + 10,
        y - height * (0.75 + 0.35 * Math.sin(x / 70 + band)),
      ]);
      stage.fill([...lowerEdge, ...upperEdge.reverse()], role, { ...options, veil: 0.55 });
    }
  }
});

export const UNDERWATER_LIGHT = defineBackdrop((stage, _surroundings, options) => {
  for (let x = 120; x < WIDTH + 200; x += 250) {
    stage.fill(`M${x} -20 L${x + 70} -20 ${x - 10} 860 ${x - 170} 860 Z`, 'foam', { ...options, veil: 0.16 });
  }
  const waterSurface = Array.from({ length: 132 }, (_, index): Point => [
    index * 10 - 15,
    62 + 11 * Math.sin(index / 2),
  ]);
  stage.fill([...waterSurface, [WIDTH + 20, -20], [-20, -20]], 'foam', { ...options, veil: 0.55 });
});
