import { puff } from '../../scenes/props';
import { drawMirrored, drawWideEye } from '../../scenes/props/expressions';
import { WHOLE } from '../../scenes/props/figures';
import type { Shape, Stage } from '../../stage';
import { defineFigure } from '../definition';
import { drawEyes, drawSmile } from './face';

const SIZE = 200;

function drawBody(stage: Stage, role: string, bellyRole = 'cream', limbRole = `${role}-0.6`): void {
  const body = stage.fill('M-46 -12 C-54 -60 -32 -96 0 -96 C32 -96 54 -60 46 -12 Q0 6 -46 -12 Z', role, WHOLE);
  stage.oval(0, -38, 25, 31, bellyRole, { within: body, bare: true });
  drawMirrored(stage, () => {
    stage.line('M34 -72 Q46 -56 32 -42', 20, limbRole);
    stage.oval(38, -12, 23, 15, limbRole);
  });
}

function drawHead(stage: Stage, role: string): Shape {
  return stage.oval(0, -126, 57, 48, role, WHOLE);
}

function drawSnout(stage: Stage, noseRole = 'ink'): void {
  stage.fill('M-9 -119 Q0 -124 9 -119 Q5 -109 0 -109 Q-5 -109 -9 -119 Z', noseRole);
  drawMirrored(stage, () => stage.line('M0 -110 Q3 -97 14 -104', 3, 'ink'));
}

function drawRoundEars(stage: Stage, role: string, innerRole = 'cream'): void {
  drawMirrored(stage, () => {
    stage.dot(41, -165, 19, role);
    stage.dot(42, -166, 10, innerRole, { bare: true });
  });
}

function drawPointedEars(stage: Stage, role: string, innerRole = 'pink'): void {
  drawMirrored(stage, () => {
    stage.fill('M12 -168 L52 -200 55 -138 Z', role);
    stage.fill('M26 -165 L46 -184 48 -150 Z', innerRole, { bare: true });
  });
}

function drawWhiskers(stage: Stage): void {
  drawMirrored(stage, () => {
    for (const offsetY of [-7, 7])
      stage.line(`M38 ${-110 + offsetY / 2} L76 ${-110 + offsetY * 1.4}`, [3, 1.5], 'slate');
  });
}

function drawCat(stage: Stage, role: string): void {
  stage.line('M36 -18 C98 -14 62 -70 90 -92', [17, 14], `${role}-0.6`);
  drawBody(stage, role, 'white');
  drawPointedEars(stage, role);
  const head = drawHead(stage, role);
  for (const x of [-14, 0, 14])
    stage.line(`M${x} -176 L${x * 0.8} -153`, [8, 3], `${role}-2`, { within: head, bare: true });
  stage.oval(0, -104, 25, 18, 'white', { within: head, bare: true });
  drawMirrored(stage, () => drawWideEye(stage, 24, -131, 11));
  drawSnout(stage, 'pink-2');
  drawWhiskers(stage);
}

function drawDog(stage: Stage, role: string): void {
  stage.line('M38 -24 Q78 -30 80 -72', [17, 8], `${role}-2`);
  drawBody(stage, role, 'white');
  stage.line('M-28 -82 Q0 -66 28 -82', 10, 'hero');
  const head = drawHead(stage, role);
  stage.fill('M-6 -176 L6 -176 10 -128 C44 -116 34 -78 0 -78 C-34 -78 -44 -116 -10 -128 Z', 'white', {
    within: head,
    bare: true,
  });
  drawMirrored(stage, () =>
    stage.fill('M30 -170 C70 -184 92 -116 72 -102 C50 -94 48 -142 30 -170 Z', `${role}-3`, WHOLE),
  );
  stage.line('M0 -99 L0 -91', 14, 'pink-1');
  drawEyes(stage, -134, 23);
  drawSnout(stage);
}

function drawBunny(stage: Stage, role: string): void {
  stage.dot(54, -28, 17, 'white');
  drawBody(stage, role, 'pink+2');
  drawMirrored(stage, () => {
    stage.line('M20 -164 Q24 -204 38 -232', [20, 33, 18], role);
    stage.line('M21 -172 Q25 -202 36 -226', [6, 15, 6], 'pink', { bare: true });
  });
  drawHead(stage, role);
  drawEyes(stage, -131, 23);
  drawSnout(stage, 'pink-2');
  drawWhiskers(stage);
}

function drawBear(stage: Stage, role: string): void {
  drawBody(stage, role);
  drawRoundEars(stage, role);
  drawHead(stage, role);
  stage.oval(0, -108, 24, 20, 'cream', { bare: true });
  drawEyes(stage, -135, 24);
  drawSnout(stage);
}

function drawPanda(stage: Stage, role: string): void {
  drawBody(stage, role, role, 'slate-2');
  drawRoundEars(stage, 'slate-2', 'slate-2');
  drawHead(stage, role);
  drawMirrored(stage, () => {
    stage.at(26, -129, { turn: -0.5 }, () => stage.oval(0, 0, 15, 20, 'ink'));
    drawWideEye(stage, 24, -132, 8);
  });
  drawSnout(stage);
}

function drawKoala(stage: Stage, role: string): void {
  drawBody(stage, role, 'white');
  drawMirrored(stage, () => {
    stage.fill(puff(stage, 60, -154, 27, 27, 8), role, WHOLE);
    stage.dot(61, -152, 16, 'pink+2', { bare: true });
  });
  drawHead(stage, role);
  drawEyes(stage, -132, 28, 6.5);
  stage.oval(0, -120, 12, 18, 'ink');
  drawSmile(stage, 0, -96, 9);
}

function drawLion(stage: Stage, role: string): void {
  stage.line('M38 -18 Q86 -14 86 -58', 9, role);
  stage.oval(86, -64, 12, 16, 'fur-2');
  drawBody(stage, role);
  stage.fill(puff(stage, 0, -132, 72, 64, 11), 'fur-2', WHOLE);
  drawRoundEars(stage, role);
  drawHead(stage, role);
  stage.oval(0, -106, 25, 19, 'cream', { bare: true });
  drawEyes(stage, -134, 23);
  drawSnout(stage);
}

function drawTiger(stage: Stage, role: string): void {
  const tail = stage.line('M36 -18 C98 -14 66 -64 90 -88', 16, role);
  for (const y of [-34, -56, -78]) stage.line(`M58 ${y - 4} L104 ${y + 6}`, 7, 'ink', { within: tail });
  drawBody(stage, role, 'white');
  drawRoundEars(stage, role, 'white');
  const head = drawHead(stage, role);
  stage.oval(0, -102, 29, 21, 'white', { within: head, bare: true });
  for (const y of [-166, -153]) stage.line(`M-18 ${y} Q0 ${y + 5} 18 ${y}`, [2, 8, 2], 'ink', { within: head });
  drawEyes(stage, -133, 22);
  drawMirrored(stage, () => {
    for (const y of [-142, -126, -110]) stage.line(`M60 ${y} L39 ${y + 2}`, [10, 2], 'ink', { within: head });
    for (const y of [-66, -52]) stage.line(`M48 ${y} L32 ${y + 2}`, [7, 2], 'ink');
  });
  drawSnout(stage);
}

function drawFox(stage: Stage, role: string): void {
  const tail = stage.fill('M30 -8 C110 4 118 -70 92 -110 C62 -86 58 -50 30 -40 Z', role, WHOLE);
  stage.dot(96, -108, 36, 'white', { within: tail });
  drawBody(stage, role, 'white', `${role}-3`);
  drawPointedEars(stage, role, 'slate');
  const head = stage.fill('M-68 -116 C-56 -192 56 -192 68 -116 Q34 -84 0 -84 Q-34 -84 -68 -116 Z', role, WHOLE);
  stage.fill('M-72 -124 Q-24 -132 0 -110 Q24 -132 72 -124 L40 -76 -40 -76 Z', 'white', { within: head, bare: true });
  drawEyes(stage, -135, 24);
  drawSnout(stage);
}

function drawMonkey(stage: Stage, role: string): void {
  stage.line('M38 -20 C104 -10 108 -92 78 -86 C62 -82 68 -62 80 -66', 10, role);
  drawBody(stage, role, 'skin');
  drawMirrored(stage, () => {
    stage.dot(62, -128, 20, role);
    stage.dot(64, -128, 12, 'skin', { bare: true });
  });
  drawHead(stage, role);
  stage.fill('M0 -148 C28 -176 56 -140 36 -120 C52 -72 -52 -72 -36 -120 C-56 -140 -28 -176 0 -148 Z', 'skin', WHOLE);
  drawEyes(stage, -135, 19, 6.5);
  drawMirrored(stage, () => stage.dot(4, -118, 2.4, 'ink'));
  drawSmile(stage, 0, -108, 17);
}

function drawPig(stage: Stage, role: string): void {
  stage.line('M44 -30 C84 -26 76 -62 64 -50 C58 -36 84 -36 88 -52', 6, `${role}-1`);
  drawBody(stage, role, `${role}+1`);
  drawPointedEars(stage, `${role}-1`);
  drawHead(stage, role);
  stage.oval(0, -115, 22, 15, `${role}-1.5`);
  drawMirrored(stage, () => stage.oval(8, -115, 3.4, 5.5, 'ink'));
  drawEyes(stage, -139, 25, 6.5);
  drawSmile(stage, 0, -95, 10);
}

function drawCow(stage: Stage, role: string): void {
  drawBody(stage, role, role, 'slate-1');
  stage.oval(-6, -44, 14, 18, 'slate-1');
  drawMirrored(stage, () => {
    stage.line('M26 -166 Q44 -174 42 -194', [15, 5], 'gold+1');
    stage.oval(68, -146, 23, 12, 'slate-1');
  });
  const head = drawHead(stage, role);
  stage.dot(36, -154, 31, 'slate-1', { within: head });
  stage.oval(0, -101, 40, 24, 'pink+1', WHOLE);
  drawMirrored(stage, () => {
    drawWideEye(stage, 23, -139, 10);
    stage.oval(14, -108, 3.5, 5, 'ink');
  });
  drawSmile(stage, 0, -95, 12);
}

function drawSheep(stage: Stage, role: string): void {
  for (const x of [-40, -18, 22, 44]) stage.line(`M${x} -40 L${x} -6`, 13, 'slate');
  stage.fill(puff(stage, 0, -78, 70, 46, 11), role, WHOLE);
  stage.at(58, -104, {}, () => {
    drawMirrored(stage, () => stage.oval(36, -8, 18, 9, 'slate+1'));
    stage.oval(0, 0, 29, 35, 'slate+2', WHOLE);
    stage.fill(puff(stage, 0, -33, 24, 12, 6), role, WHOLE);
    drawMirrored(stage, () => drawWideEye(stage, 12, -3, 8));
    drawSmile(stage, 0, 16, 9);
  });
}

function drawElephant(stage: Stage, role: string): void {
  drawBody(stage, role, `${role}+1`);
  drawMirrored(stage, () => {
    stage.fill('M34 -156 C110 -210 130 -84 66 -80 Q44 -84 34 -104 Z', `${role}-0.6`, WHOLE);
    stage.oval(74, -128, 19, 29, 'pink+1', { bare: true });
  });
  stage.oval(0, -128, 52, 48, role, WHOLE);
  stage.line('M0 -118 C-6 -66 22 -50 46 -76', [30, 20, 16], `${role}+0.6`);
  drawEyes(stage, -138, 25);
}

export const SEATED_ANIMAL_MOTIFS = {
  cat: defineFigure('ground', drawCat, ['fur+1', 'steel', 'cream'], SIZE),
  dog: defineFigure('ground', drawDog, ['tan+1', 'cream', 'steel'], SIZE),
  bunny: defineFigure('ground', drawBunny, ['white', 'tan+2', 'steel+1'], SIZE),
  bear: defineFigure('ground', drawBear, ['wood+1', 'tan'], SIZE),
  polarBear: defineFigure('ground', drawBear, ['white'], SIZE),
  panda: defineFigure('ground', drawPanda, ['white'], SIZE),
  koala: defineFigure('ground', drawKoala, ['steel'], SIZE),
  wolf: defineFigure('ground', drawFox, ['steel-1.5'], SIZE),
  lion: defineFigure('ground', drawLion, ['gold'], SIZE),
  tiger: defineFigure('ground', drawTiger, ['fur+0.5'], SIZE),
  fox: defineFigure('ground', drawFox, ['fur'], SIZE),
  monkey: defineFigure('ground', drawMonkey, ['wood'], SIZE),
  pig: defineFigure('ground', drawPig, ['pink+1'], SIZE),
  cow: defineFigure('ground', drawCow, ['white'], SIZE),
  sheep: defineFigure('ground', drawSheep, ['white'], 175),
  elephant: defineFigure('ground', drawElephant, ['steel']),
};
