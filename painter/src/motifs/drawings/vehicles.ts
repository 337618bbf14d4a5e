import { star } from '../../geometry';
import { puff } from '../../scenes/props';
import { drawMirrored } from '../../scenes/props/expressions';
import { WHOLE } from '../../scenes/props/figures';
import type { Stage } from '../../stage';
import { defineFigure } from '../definition';
import { LIT } from './face';

/** Draws a wheel that rests on y = 0. */
function drawWheel(stage: Stage, x: number, radius: number, hubRole = 'steel+2'): void {
  stage.dot(x, -radius, radius, 'slate-1', WHOLE);
  stage.dot(x, -radius, radius * 0.5, hubRole);
}

function drawRocket(stage: Stage, role: string): void {
  stage.at(0, 0, { turn: 0.7 }, () => {
    stage.fill('M-22 60 Q-30 104 0 140 Q30 104 22 60 Z', 'fur', LIT);
    stage.fill('M-11 60 Q-14 90 0 110 Q14 90 11 60 Z', 'lamp', LIT);
    drawMirrored(stage, () => stage.fill('M32 4 Q72 30 66 84 L24 56 Z', role));
    const hull = stage.fill('M0 -116 C52 -70 48 20 28 64 L-28 64 C-48 20 -52 -70 0 -116 Z', 'white', WHOLE);
    stage.oval(0, -104, 60, 46, role, { within: hull });
    stage.rect(-44, 34, 88, 14, role, { within: hull });
    stage.dot(0, -16, 23, 'gold');
    stage.dot(0, -16, 15, 'blue+2');
  });
}

function drawAeroplane(stage: Stage, role: string): void {
  stage.at(0, 0, { turn: -0.15 }, () => {
    stage.fill('M30 -16 L-16 -68 -40 -68 -20 -16 Z', `${role}-1`);
    stage.fill('M-70 -18 L-100 -64 -122 -64 -110 -6 Z', role);
    const fuselage = stage.fill('M-114 -20 L60 -28 C130 -24 140 26 70 28 C-20 32 -94 24 -114 -20 Z', 'white', WHOLE);
    stage.oval(100, -16, 26, 14, 'blue+1', { within: fuselage });
    for (const x of [-48, -20, 8, 36]) stage.dot(x, -7, 8, 'blue+1');
    stage.fill('M40 10 L-22 78 -50 78 -18 10 Z', role, WHOLE);
  });
}

function drawBoat(stage: Stage, role: string): void {
  stage.line('M0 -40 L0 -196', 7, 'wood');
  stage.fill('M2 -198 L38 -186 2 -174 Z', role);
  stage.fill('M8 -170 Q70 -126 82 -58 L8 -58 Z', 'white', WHOLE);
  stage.fill('M-8 -156 L-8 -58 -76 -58 Z', 'gold', WHOLE);
  stage.fill('M-98 -48 L102 -48 Q88 -8 60 0 L-62 0 Q-88 -10 -98 -48 Z', role, WHOLE);
  for (const x of [-40, 0, 40]) stage.dot(x, -26, 8, 'white');
}

function drawCar(stage: Stage, role: string): void {
  stage.fill('M-108 -24 C-114 -60 -98 -70 -76 -72 C-60 -130 34 -130 56 -74 C100 -70 116 -56 112 -24 Z', role, WHOLE);
  stage.fill('M-58 -74 Q-48 -102 -16 -103 L-16 -74 Z', 'ice');
  stage.fill('M-6 -103 Q26 -102 38 -74 L-6 -74 Z', 'ice');
  stage.fill(star(0, -48, 17, 5, 0.5), 'white');
  stage.dot(101, -52, 8, 'lamp', LIT);
  for (const x of [-60, 62]) drawWheel(stage, x, 25);
}

function drawTruck(stage: Stage, role: string): void {
  stage.rect(-112, -112, 144, 80, `${role}+0.7`, WHOLE);
  stage.fill('M36 -124 L84 -124 112 -78 112 -32 36 -32 Z', role, WHOLE);
  stage.fill('M50 -112 L78 -112 97 -80 50 -80 Z', 'ice');
  stage.rect(-112, -76, 144, 13, 'white');
  stage.dot(106, -58, 7, 'lamp', LIT);
  for (const x of [-68, 66]) drawWheel(stage, x, 30);
}

function drawFireEngine(stage: Stage, role: string): void {
  stage.dot(62, -128, 12, 'blue+2', LIT);
  drawTruck(stage, role);
  stage.at(-108, -118, { turn: -0.25 }, () => {
    for (const x of [14, 40, 66, 92, 118]) stage.line(`M${x} 0 L${x} -22`, 6, 'slate');
    for (const y of [0, -22]) stage.line(`M0 ${y} L136 ${y}`, 8, 'slate');
  });
}

function drawDigger(stage: Stage, role: string): void {
  stage.line('M10 -66 L66 -150', 22, `${role}-1`);
  stage.line('M66 -150 L124 -96', 17, role);
  stage.fill('M112 -104 C162 -100 152 -38 88 -42 L102 -54 92 -62 108 -68 Z', 'steel-2', WHOLE);
  stage.fill('M-96 -42 L-96 -88 -62 -88 -58 -142 4 -142 24 -88 24 -42 Z', role, WHOLE);
  stage.fill('M-46 -130 L-4 -130 10 -90 -48 -90 Z', 'ice');
  stage.line('M-82 -21 L20 -21', 42, 'slate-1');
  for (const x of [-80, -47, -14, 19]) stage.dot(x, -21, 11, 'steel+1');
}

function drawTractor(stage: Stage, role: string): void {
  stage.line('M62 -92 L62 -134', 10, 'steel-2');
  stage.fill('M-78 -40 L-72 -156 4 -156 16 -98 92 -92 Q104 -88 104 -40 Z', role, WHOLE);
  stage.fill('M-58 -144 L-6 -144 3 -100 -60 -100 Z', 'ice');
  stage.line('M-80 -158 L12 -158', 11, `${role}-2`);
  stage.dot(96, -76, 7, 'lamp', LIT);
  drawWheel(stage, -48, 48, 'gold');
  drawWheel(stage, 72, 28, 'gold');
}

function drawTrain(stage: Stage, role: string): void {
  stage.fill(puff(stage, 30, -176, 32, 15, 6), 'white', WHOLE);
  stage.fill('M50 -96 L40 -146 82 -146 72 -96 Z', 'slate');
  stage.fill('M84 -44 L120 -8 80 -8 Z', 'gold');
  stage.fill('M-30 -104 L80 -104 C106 -100 106 -40 80 -36 L-30 -36 Z', role, WHOLE);
  for (const x of [4, 40]) stage.rect(x, -104, 8, 68, 'gold');
  stage.rect(-98, -142, 74, 106, 'blue+1', WHOLE);
  stage.rect(-81, -126, 40, 36, 'lamp', LIT);
  stage.line('M-104 -146 L-18 -146', 14, role);
  drawWheel(stage, -60, 33, 'gold');
  for (const x of [8, 56]) drawWheel(stage, x, 21, 'gold');
}

export const VEHICLE_MOTIFS = {
  rocket: defineFigure('air', drawRocket, ['hero', 'teal', 'plum'], 215),
  aeroplane: defineFigure('air', drawAeroplane, ['hero', 'gold', 'teal'], 205),
  boat: defineFigure('waterSurface', drawBoat, ['hero', 'blue', 'teal'], 200),
  car: defineFigure('ground', drawCar, ['hero', 'blue+1', 'gold'], 175),
  truck: defineFigure('ground', drawTruck, ['blue+1', 'fur', 'teal'], 180),
  fireEngine: defineFigure('ground', drawFireEngine, ['hero'], 205),
  digger: defineFigure('ground', drawDigger, ['gold', 'fur'], 205),
  tractor: defineFigure('ground', drawTractor, ['hero', 'blue+1'], 190),
  train: defineFigure('ground', drawTrain, ['hero', 'leaf'], 210),
};
