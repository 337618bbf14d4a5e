import { TAU, arc, star } from '../../geometry';
import { WHOLE } from '../../scenes/props/figures';
import type { Stage } from '../../stage';
import { defineFigure, definePattern } from '../definition';
import { LIT } from './face';

function drawStar(stage: Stage, role: string): void {
  stage.fill(star(0, 0, 30, 5, 0.5), role, LIT);
  stage.glow(0, 0, 64, 0.3);
}

function drawSparkle(stage: Stage, role: string): void {
  stage.fill(star(0, 0, 24, 4, 0.32), role, { ...LIT, bare: true });
  stage.glow(0, 0, 40, 0.35);
}

function drawShootingStar(stage: Stage, role: string): void {
  ['pink+1', 'white', `${role}-1`].forEach((trailRole, index) => {
    const y = index * 13 - 13;
    stage.line(`M0 ${y} Q-70 ${y - 48} ${-150 + index * 14} ${y * 1.6 - 52}`, [14, 9, 2], trailRole, LIT);
  });
  drawStar(stage, role);
}

function drawPlanet(stage: Stage, role: string): void {
  stage.at(0, 0, { turn: -0.3 }, () => {
    stage.line(arc(0, 0, 88, 22, Math.PI, TAU), 11, 'lamp', LIT);
    const globe = stage.dot(0, 0, 52, role, WHOLE);
    for (const y of [-30, -6, 32]) stage.line(`M-56 ${y} Q0 ${y + 16} 56 ${y}`, 9, `${role}+2`, { within: globe });
    stage.line(arc(0, 0, 88, 22, 0, Math.PI), 11, 'lamp', LIT);
  });
}

function drawFirework(stage: Stage, role: string): void {
  const rayCount = 14;
  for (let index = 0; index < rayCount; index++) {
    const length = index % 2 ? 60 : 78;
    stage.at(0, 0, { turn: (index * TAU) / rayCount }, () => {
      stage.line(`M0 -16 L0 ${-length}`, [2, 10], index % 2 ? `${role}+2` : role, { ...LIT, bare: true });
      stage.dot(0, -length - 15, 4.5, 'lamp', LIT);
    });
  }
  stage.glow(0, 0, 130, 0.35);
}

function drawSnowflake(stage: Stage, role: string): void {
  // The blue layer keeps a white flake visible on snow and on pale skies.
  for (const [width, layerRole] of [
    [8, 'blue+3'],
    [4.5, role],
  ] as const) {
    for (let index = 0; index < 6; index++) {
      stage.at(0, 0, { turn: (index * TAU) / 6 }, () => {
        for (const path of ['M0 0 L0 -36', 'M0 -19 L-10 -28', 'M0 -19 L10 -28']) {
          stage.line(path, width, layerRole, { ...LIT, bare: true });
        }
      });
    }
  }
}

function drawBalloon(stage: Stage, role: string): void {
  stage.line('M0 40 C-12 60 12 72 0 94', 2.5, 'slate+1');
  stage.fill('M0 34 L-8 48 8 48 Z', `${role}-1`);
  stage.fill('M0 40 C-52 14 -38 -42 0 -42 C38 -42 52 14 0 40 Z', role, WHOLE);
  stage.line('M-21 -8 Q-21 -24 -8 -29', [3, 7, 3], 'white', { ...LIT, bare: true });
}

function drawLantern(stage: Stage, role: string): void {
  stage.line('M0 34 L0 66', [3, 10], 'gold');
  stage.line(arc(0, -40, 11, 14, Math.PI, TAU), 3, 'gold-1');
  const paper = stage.oval(0, 0, 42, 35, role, LIT);
  stage.oval(0, 0, 26, 35, `${role}+2`, { ...LIT, within: paper });
  stage.oval(0, 0, 10, 35, 'lamp', { ...LIT, within: paper });
  for (const y of [-42, 31]) stage.rect(-17, y, 34, 11, 'gold-1');
  stage.glow(0, 0, 100, 0.4);
}

function drawKite(stage: Stage, role: string): void {
  stage.line('M0 60 C-4 100 -50 76 -64 118', 3, 'slate+1');
  for (const [x, y] of [
    [-14, 84],
    [-42, 95],
    [-63, 116],
  ]) {
    stage.fill(`M${x - 9} ${y - 12} L${x + 9} ${y + 12} ${x - 9} ${y + 12} ${x + 9} ${y - 12} Z`, 'gold');
  }
  const sail = stage.fill('M20 -66 L60 -8 0 62 -34 -22 Z', role, WHOLE);
  stage.fill('M20 -66 L12 -15 60 -8 Z', 'white', { within: sail });
  stage.fill('M0 62 L12 -15 -34 -22 Z', 'gold', { within: sail });
}

function drawHotAirBalloon(stage: Stage, role: string): void {
  for (const side of [-1, 1]) stage.line(`M${side * 24} 70 L${side * 18} 104`, 3.5, 'wood');
  const envelope = stage.fill('M-24 74 C-120 0 -84 -96 0 -96 C84 -96 120 0 24 74 Z', role, WHOLE);
  stage.oval(0, -12, 52, 92, 'white', { ...WHOLE, within: envelope });
  stage.oval(0, -12, 22, 92, 'gold', { ...WHOLE, within: envelope });
  stage.fill('M-25 100 L25 100 20 132 -20 132 Z', 'tan');
}

export const SKY_MOTIFS = {
  stars: definePattern('air', drawStar, ['lamp', 'gold+0.5'], { size: 50, count: 22 }),
  sparkles: definePattern('anywhere', drawSparkle, ['gold', 'white', 'lamp'], { size: 42, count: 42 }),
  shootingStars: definePattern('air', drawShootingStar, ['lamp'], { size: 135, count: 4 }),
  planets: definePattern('air', drawPlanet, ['fur', 'teal', 'pink-1', 'mint'], { size: 145, count: 4 }),
  fireworks: definePattern('air', drawFirework, ['pink-1', 'gold', 'teal+2', 'hero+1', 'mint'], {
    size: 185,
    count: 5,
  }),
  snowflakes: definePattern('anywhere', drawSnowflake, ['foam'], { size: 62, count: 16 }),
  balloons: definePattern('air', drawBalloon, ['hero', 'gold', 'plum', 'mint', 'pink', 'blue+1'], {
    size: 105,
    count: 9,
  }),
  lanterns: definePattern('air', drawLantern, ['hero', 'fur', 'pink-1'], { size: 95, count: 7 }),
  kites: definePattern('air', drawKite, ['hero', 'plum', 'teal'], { size: 160, count: 3 }),
  hotAirBalloon: defineFigure('air', drawHotAirBalloon, ['hero', 'plum', 'teal'], 205),
};
