import { star } from '../../geometry';
import { drawMirrored, drawWideEye } from '../../scenes/props/expressions';
import { WHOLE } from '../../scenes/props/figures';
import type { Stage } from '../../stage';
import { defineFigure } from '../definition';
import { drawCrown } from './decorations';
import { LIT, drawFace, drawSmile } from './face';

const SIZE = 205;
const SKIN_ROLES = ['skin', 'skinTan', 'skinBrown'];

function drawArms(stage: Stage, sleeveRole: string, handRole: string): void {
  stage.line('M-20 -94 Q-42 -84 -48 -64', 16, sleeveRole);
  stage.line('M20 -94 Q48 -92 60 -112', 16, sleeveRole);
  stage.dot(-49, -59, 9, handRole);
  stage.dot(63, -117, 9, handRole);
}

function drawSuit(stage: Stage, role: string, bootRole: string, handRole: string): void {
  drawMirrored(stage, () => {
    stage.line('M14 -50 L17 -14', 21, `${role}-1`);
    stage.oval(22, -8, 17, 10, bootRole);
  });
  drawArms(stage, role, handRole);
  stage.fill('M-24 -106 L24 -106 Q34 -74 30 -42 L-30 -42 Q-34 -74 -24 -106 Z', role, WHOLE);
}

function drawGown(stage: Stage, role: string): void {
  const gown = stage.fill('M-19 -106 L19 -106 18 -78 Q54 -54 60 -6 Q0 8 -60 -6 Q-54 -54 -18 -78 Z', role, WHOLE);
  stage.fill('M0 -78 L28 6 -28 6 Z', `${role}+2`, { within: gown });
}

function drawHead(stage: Stage, skinRole: string): void {
  stage.oval(0, -138, 39, 36, skinRole, WHOLE);
  drawFace(stage, 0, -136, 0.92);
}

function drawLongHair(stage: Stage, role: string): void {
  stage.fill('M0 -184 C58 -184 46 -126 56 -96 Q0 -76 -56 -96 C-46 -126 -58 -184 0 -184 Z', role, WHOLE);
}

function drawFringe(stage: Stage, role: string): void {
  stage.fill('M-42 -136 C-50 -196 50 -196 42 -136 Q26 -146 8 -162 Q-14 -146 -42 -136 Z', role, WHOLE);
}

function drawBeard(stage: Stage): void {
  stage.fill(
    'M-39 -134 Q-20 -118 0 -126 Q20 -118 39 -134 C46 -96 18 -78 0 -70 C-18 -78 -46 -96 -39 -134 Z',
    'white',
    WHOLE,
  );
  drawSmile(stage, 0, -115, 9);
}

function drawWand(stage: Stage): void {
  stage.line('M60 -106 L76 -158', 5, 'wood');
  stage.fill(star(79, -168, 20, 5, 0.5), 'gold', LIT);
  stage.glow(79, -168, 54, 0.4);
}

function drawPrincess(stage: Stage, role: string): void {
  const skinRole = stage.random.pick(SKIN_ROLES);
  drawLongHair(stage, 'wood-2');
  drawArms(stage, `${role}+1`, skinRole);
  drawGown(stage, role);
  drawHead(stage, skinRole);
  drawFringe(stage, 'wood-2');
  stage.at(0, -174, { size: 0.72 }, () => drawCrown(stage, 'gold'));
}

function drawFairy(stage: Stage, role: string): void {
  const skinRole = stage.random.pick(SKIN_ROLES);
  drawMirrored(stage, () => {
    stage.fill('M8 -86 C90 -100 96 -24 58 -32 Q26 -42 8 -86 Z', 'plum+3', LIT);
    stage.fill('M8 -88 C40 -190 132 -176 98 -110 Q70 -76 8 -88 Z', 'ice+1', LIT);
    stage.line('M10 -46 L14 -2', [14, 10], skinRole);
  });
  drawArms(stage, skinRole, skinRole);
  stage.fill('M-18 -106 L18 -106 18 -78 44 -38 20 -44 12 -28 0 -42 -12 -28 -20 -44 -44 -38 -18 -78 Z', role, WHOLE);
  stage.dot(0, -188, 17, 'fur-2');
  drawHead(stage, skinRole);
  drawFringe(stage, 'fur-2');
  drawWand(stage);
}

function drawMermaid(stage: Stage, role: string): void {
  const skinRole = stage.random.pick(SKIN_ROLES);
  drawLongHair(stage, 'hero');
  drawArms(stage, skinRole, skinRole);
  stage.fill('M-20 -106 L20 -106 22 -60 -22 -60 Z', 'plum', WHOLE);
  stage.fill('M62 -18 C56 -52 76 -68 96 -72 Q98 -46 86 -32 Q108 -32 122 -14 C100 0 78 -2 62 -18 Z', `${role}+2`, WHOLE);
  const tail = stage.fill('M-24 -68 Q0 -58 24 -68 C26 -34 44 -22 74 -28 C54 22 -42 14 -24 -68 Z', role, WHOLE);
  for (const [x, y] of [
    [-10, -48],
    [10, -46],
    [0, -30],
    [22, -26],
    [12, -13],
    [38, -16],
  ]) {
    stage.line(`M${x - 7} ${y} Q${x} ${y + 10} ${x + 7} ${y}`, 3, `${role}+3`, { within: tail });
  }
  drawHead(stage, skinRole);
  drawFringe(stage, 'hero');
  stage.fill(star(-28, -168, 14, 5, 0.5), 'gold');
}

function drawWizard(stage: Stage, role: string): void {
  const skinRole = stage.random.pick(SKIN_ROLES);
  drawLongHair(stage, 'fur-1');
  drawArms(stage, role, skinRole);
  drawGown(stage, role);
  drawHead(stage, skinRole);
  stage.fill('M-36 -164 Q-16 -204 -14 -246 Q22 -212 36 -164 Z', role, WHOLE);
  stage.oval(0, -164, 58, 10, `${role}-1`);
  stage.fill(star(2, -194, 13, 5, 0.5), 'gold', LIT);
  drawWand(stage);
}

function drawPirate(stage: Stage, role: string): void {
  const skinRole = stage.random.pick(SKIN_ROLES);
  drawSuit(stage, role, 'slate', skinRole);
  for (const y of [-90, -72]) stage.line(`M-27 ${y} L27 ${y}`, 8, 'white', { bare: true });
  stage.line('M-28 -50 L28 -50', 11, 'slate');
  drawHead(stage, skinRole);
  stage.line('M-30 -160 L38 -126', 3.5, 'ink');
  stage.dot(15, -136, 11, 'ink');
  stage.fill('M-68 -158 Q-48 -170 -40 -190 Q0 -222 40 -190 Q48 -170 68 -158 Q0 -150 -68 -158 Z', 'slate-1', WHOLE);
  drawMirrored(stage, () => stage.line('M-16 -186 L16 -164', 4.5, 'white'));
  stage.dot(0, -182, 11, 'white');
  drawMirrored(stage, () => stage.dot(4, -183, 2.6, 'ink'));
}

function drawKnight(stage: Stage, role: string): void {
  drawSuit(stage, 'steel', 'steel-2', 'steel-2');
  stage.line('M0 -182 C0 -218 -34 -216 -48 -192', [10, 24, 6], role);
  stage.oval(0, -142, 45, 45, 'steel', WHOLE);
  stage.oval(0, -132, 33, 25, stage.random.pick(SKIN_ROLES), WHOLE);
  drawFace(stage, 0, -137, 0.8);
  stage.line('M-40 -158 Q0 -174 40 -158', 16, 'steel-2');
  stage.fill('M-72 -96 L-10 -96 C-8 -52 -24 -34 -41 -24 C-58 -34 -74 -52 -72 -96 Z', role, WHOLE);
  stage.fill(star(-41, -66, 19, 5, 0.5), 'gold');
}

function drawSuperhero(stage: Stage, role: string): void {
  const skinRole = stage.random.pick(SKIN_ROLES);
  stage.at(0, 0, { turn: 0.55 }, () => {
    stage.fill('M-20 -108 L22 -108 36 -28 Q-20 -36 -42 -2 Q-62 -26 -98 -22 Q-72 -84 -20 -108 Z', 'hero', WHOLE);
    drawSuit(stage, role, 'hero', skinRole);
    stage.fill(star(0, -78, 19, 5, 0.5), 'gold');
    stage.line('M-28 -48 L28 -48', 9, 'gold');
    stage.oval(0, -138, 39, 36, skinRole, WHOLE);
    stage.line('M-26 -140 L26 -140', [26, 24, 14, 24, 26], role);
    drawMirrored(stage, () => drawWideEye(stage, 17, -140, 8));
    drawSmile(stage, 0, -120, 10);
    stage.fill('M-40 -148 C-40 -192 40 -192 40 -148 Q0 -168 -40 -148 Z', 'wood-3');
  });
}

function drawAstronaut(stage: Stage, role: string): void {
  stage.at(0, 0, { turn: 0.3 }, () => {
    stage.rect(-42, -108, 84, 54, 'steel-1');
    drawSuit(stage, role, 'fur', 'fur');
    stage.rect(-17, -82, 34, 22, 'blue+1');
    stage.dot(0, -142, 51, role, WHOLE);
    stage.oval(0, -141, 41, 36, 'blue', WHOLE);
    stage.oval(0, -137, 31, 28, stage.random.pick(SKIN_ROLES), WHOLE);
    drawFace(stage, 0, -141, 0.8);
  });
}

function drawSanta(stage: Stage, role: string): void {
  stage.oval(-56, -44, 38, 42, 'tan', WHOLE);
  drawSuit(stage, role, 'slate-1', 'white');
  stage.oval(0, -66, 40, 34, role, WHOLE);
  stage.line('M-35 -56 L35 -56', 12, 'slate-1');
  stage.rect(-9, -65, 18, 18, 'gold');
  drawHead(stage, stage.random.pick(SKIN_ROLES));
  drawBeard(stage);
  stage.fill('M38 -162 C30 -222 -44 -226 -60 -172 L-38 -180 -38 -162 Z', role, WHOLE);
  stage.line('M-36 -160 Q0 -170 36 -160', 17, 'white');
  stage.dot(-61, -166, 12, 'white');
}

export const PEOPLE_MOTIFS = {
  princess: defineFigure('ground', drawPrincess, ['pink-1.5', 'gold', 'teal+1'], SIZE),
  fairy: defineFigure('air', drawFairy, ['pink-1.5', 'mint-1', 'plum'], SIZE),
  mermaid: defineFigure('water', drawMermaid, ['teal', 'pink-2', 'mint-2'], SIZE),
  wizard: defineFigure('ground', drawWizard, ['plum-1', 'blue'], SIZE),
  pirate: defineFigure('ground', drawPirate, ['hero', 'blue'], SIZE),
  knight: defineFigure('ground', drawKnight, ['hero', 'blue'], SIZE),
  superhero: defineFigure('air', drawSuperhero, ['blue', 'leaf', 'plum'], SIZE),
  astronaut: defineFigure('air', drawAstronaut, ['white'], 190),
  santa: defineFigure('ground', drawSanta, ['hero'], SIZE),
};
