import { TAU, arc, star } from '../../geometry';
import { drawHeart } from '../../scenes/props/expressions';
import { WHOLE } from '../../scenes/props/figures';
import type { Stage } from '../../stage';
import { definePattern } from '../definition';
import { LIT } from './face';

const PARTY_ROLES = ['hero', 'gold', 'teal+1', 'plum', 'pink', 'mint'];

export function drawBubble(stage: Stage, role: string, radius = 30): void {
  const rimWidth = 3 + radius / 30;
  stage.dot(0, 0, radius, `${role}+1`, { ...LIT, veil: 0.55 });
  ['pink', 'plum+2', 'foam', `${role}-2`].forEach((rimRole, index) => {
    const startAngle = (index * TAU) / 4;
    stage.line(arc(0, 0, radius, radius, startAngle, startAngle + 1.6), rimWidth, rimRole, { ...LIT, bare: true });
  });
  stage.line(arc(0, 0, radius * 0.75, radius * 0.75, 3.6, 4.4), [2, rimWidth * 1.6, 2], 'white', {
    ...LIT,
    bare: true,
  });
}

function drawConfetti(stage: Stage, role: string): void {
  stage.line('M-26 -20 C-6 -34 -26 4 -6 -8 C12 -18 -6 18 16 8', 7, role, { bare: true });
  stage.fill('M12 -28 L28 -22 22 -8 6 -14 Z', `${role}+1`, { bare: true });
  stage.dot(-18, 18, 7, 'gold+1', { bare: true });
}

function drawMusicNote(stage: Stage, role: string): void {
  stage.fill('M-16 22 L-16 -30 34 -42 34 12 26 12 26 -24 -8 -16 -8 22 Z', role, WHOLE);
  stage.oval(-23, 24, 15, 12, role);
  stage.oval(19, 14, 15, 12, role);
}

function drawCoin(stage: Stage, role: string): void {
  stage.dot(4, 2, 32, `${role}-2.5`, WHOLE);
  const face = stage.dot(0, 0, 32, role, WHOLE);
  stage.line(arc(0, 0, 25), 2.5, `${role}-2`, { within: face });
  stage.fill(star(0, 0, 17, 5, 0.5), `${role}-2`, { within: face });
}

function drawGem(stage: Stage, role: string): void {
  const gem = stage.fill('M-22 -28 L22 -28 40 -6 0 38 -40 -6 Z', role, WHOLE);
  stage.fill('M-42 -30 L42 -30 42 -6 -42 -6 Z', `${role}+2`, { within: gem });
  stage.fill('M0 -28 L17 -6 0 38 -17 -6 Z', `${role}+1`, { within: gem });
  stage.fill(star(24, -26, 14, 4, 0.28), 'white', { ...LIT, bare: true });
}

export function drawCrown(stage: Stage, role: string): void {
  stage.fill('M-32 0 L-42 -44 -18 -26 0 -54 18 -26 42 -44 32 0 Z', role, WHOLE);
  for (const [x, y] of [
    [-42, -46],
    [0, -56],
    [42, -46],
  ])
    stage.dot(x, y, 6, `${role}+1`);
  ['teal', 'hero', 'teal'].forEach((gemRole, index) => stage.dot(index * 19 - 19, -13, 6, gemRole));
}

function drawFootball(stage: Stage, role: string): void {
  const ball = stage.dot(0, 0, 42, role, WHOLE);
  const pentagonWaist = Math.cos(Math.PI / 5);
  stage.fill(star(0, 0, 15, 5, pentagonWaist), 'ink', { within: ball });
  for (let index = 0; index < 5; index++) {
    stage.at(0, 0, { turn: (index * TAU) / 5 }, () => {
      stage.line('M0 -12 L0 -30', 2.5, 'ink', { within: ball });
      stage.fill(star(0, -42, 15, 5, pentagonWaist, Math.PI), 'ink', { within: ball });
    });
  }
}

export const DECORATION_MOTIFS = {
  hearts: definePattern('anywhere', (stage, role) => drawHeart(stage, 0, 0, 30, role), ['hero', 'pink-1.5', 'hero+1'], {
    size: 60,
    count: 20,
  }),
  dots: definePattern('anywhere', (stage, role) => stage.dot(0, 0, 20, role), PARTY_ROLES, { size: 36, count: 48 }),
  bubbles: definePattern('anywhere', drawBubble, ['ice'], { size: 62, count: 24 }),
  confetti: definePattern('anywhere', drawConfetti, PARTY_ROLES, { size: 52, count: 34 }),
  notes: {
    ...definePattern('air', drawMusicNote, ['plum-1', 'hero', 'gold', 'teal'], { size: 68, count: 12 }),
    hasFixedOrientation: true,
  },
  coins: definePattern('anywhere', drawCoin, ['gold'], { size: 60, count: 16 }),
  gems: definePattern('anywhere', drawGem, ['teal+1', 'pink-1', 'plum', 'hero'], { size: 68, count: 13 }),
  crowns: definePattern('air', drawCrown, ['gold'], { size: 85, count: 7 }),
  footballs: definePattern('anywhere', drawFootball, ['white'], { size: 85, count: 6 }),
};
