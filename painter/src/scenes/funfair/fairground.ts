import { TAU, arc, headingAt, pointsOf, star, type Point } from '../../geometry';
import type { Stage } from '../../stage';
import { FINE, flower, land, puff, tuft } from '../props';
import { drawMirrored } from '../props/expressions';
import { WHOLE } from '../props/figures';

const FAIR_COLOURS = ['candy', 'gold', 'teal', 'plum', 'fur'];
const BUNTING_COLOURS = ['candy', 'gold', 'white', 'plum', 'fur'];
const WHEEL = { radius: 178, carCount: 10 };

function drawCoasterCar(stage: Stage, role: string): void {
  for (const x of [-9, 9]) stage.dot(x, -6, 5, 'ink+1');
  stage.fill('M-18 -34 L-10 -34 -8 -24 10 -24 Q20 -22 19 -8 L-18 -8 Z', role, WHOLE);
}

export function drawRollerCoaster(stage: Stage): void {
  const track = pointsOf('M860 610 C930 610 940 530 1000 530 C1060 530 1070 590 1130 590 C1200 590 1200 440 1300 430');
  for (let index = 6; index < track.length; index += 11) {
    const [x, y] = track[index];
    stage.line(`M${x} ${y} L${x} 640`, 4, 'plum+2');
  }
  stage.line(track, 9, 'plum');
  [1186, 1208, 1230].forEach((carX, carIndex) => {
    const index = track.findIndex(([x]) => x >= carX);
    stage.at(...track[index], { turn: headingAt(track, index, 3) }, () =>
      drawCoasterCar(stage, FAIR_COLOURS[carIndex]),
    );
  });
  land(stage, 'M-20 570 C160 540 360 590 620 590 C860 590 1060 620 1300 590', ['hill+1', 'hill'], { to: 700 });
}

export function drawStripedTent(stage: Stage, role: string): void {
  stage.line('M0 -110 L0 -142', 3, 'wood');
  stage.fill('M1 -143 L27 -134 1 -125 Z', 'gold');
  const wall = stage.fill('M-50 -58 L50 -58 56 0 -56 0 Z', 'white', WHOLE);
  for (const x of [-42, -14, 14, 42]) stage.line(`M${x} -60 L${x * 1.12} 4`, 14, role, { within: wall });
  stage.fill('M0 -50 Q6 -18 22 0 L-22 0 Q-6 -18 0 -50 Z', 'window');
  const roof = stage.fill('M0 -116 Q22 -76 62 -58 Q0 -44 -62 -58 Q-22 -76 0 -116 Z', 'white', WHOLE);
  for (const x of [-56, 0, 56]) stage.fill(`M0 -118 L${x - 15} -44 ${x + 15} -44 Z`, role, { within: roof });
  stage.glow(0, -16, 60, 0.4, { onlyAfterDark: true });
}

export function drawBunting(stage: Stage, path: string, flagCount: number): void {
  const cord = pointsOf(path);
  stage.line(cord, 2.6, 'blue-1');
  for (let flagIndex = 0; flagIndex < flagCount; flagIndex++) {
    const index = Math.floor(((flagIndex + 0.5) / flagCount) * cord.length);
    stage.at(...cord[index], { turn: headingAt(cord, index, 3) }, () => {
      stage.fill('M-17 0 L17 0 0 38 Z', BUNTING_COLOURS[flagIndex % BUNTING_COLOURS.length], WHOLE);
    });
  }
}

export function drawLawn(stage: Stage): void {
  for (const x of [20, 70, 410, 960, 1040, 1190, 1270]) {
    const role = stage.random.pick(['leaf+1', 'leaf+2']);
    stage.fill(puff(stage, x, 632, 46, stage.random(24, 38), 8), [`${role}+1`, role]);
  }
  land(stage, 'M-20 640 Q640 616 1300 650', ['grass+1.4', 'grass', 'grass-1'], { to: 980, brush: 0 });
  stage.fill(
    'M-20 800 C200 720 420 690 700 690 C960 690 1140 740 1300 800 L1300 980 -20 980 Z',
    ['sand+0.4', 'sand-0.8'],
    {
      land: true,
      brush: 0,
    },
  );
  for (let count = 0; count < 20; count++) tuft(stage, stage.random(20, 1260), stage.random(660, 690), 14, 'leaf');
  for (const [x, y] of [
    [44, 740],
    [84, 712],
    [110, 690],
    [1000, 708],
    [1196, 716],
    [1240, 700],
    [414, 690],
  ]) {
    flower(stage, x, y, 11, stage.random.pick(['white', 'gold', 'pink']));
  }
}

export function drawConfetti(stage: Stage): void {
  const { random } = stage;
  for (let count = 0; count < 70; count++) {
    stage.at(random(30, 1250), random(800, 940), { turn: random(0, TAU) }, () => {
      const role = `${random.pick(FAIR_COLOURS)}+1`;
      if (count % 9) stage.rect(-5, -3, 10, 6, role, FINE);
      else stage.line('M-20 0 Q-12 -14 -6 0 Q0 14 7 0 Q13 -14 20 0', 3.5, role, FINE);
    });
  }
}

function drawWheelCar(stage: Stage, role: string): void {
  drawMirrored(stage, () => stage.line('M20 10 L22 36', 3, 'blue'));
  stage.fill('M-27 14 Q0 -16 27 14 Z', `${role}+1`);
  stage.fill('M-28 32 L28 32 C28 66 -28 66 -28 32 Z', role, WHOLE);
  stage.dot(0, 43, 4.5, 'white', { bare: true });
  stage.glow(0, 24, 50, 0.4, { onlyAfterDark: true });
}

export function drawBigWheel(stage: Stage): void {
  const { radius, carCount } = WHEEL;
  const pivots = Array.from({ length: carCount }, (_, car): Point => {
    const angle = (car * TAU) / carCount;
    return [radius * Math.sin(angle), -radius * Math.cos(angle)];
  });
  for (const [x, y] of pivots) stage.line(`M0 0 L${x.toFixed(1)} ${y.toFixed(1)}`, 5, 'blue+1');
  stage.line(arc(0, 0, radius * 0.52), 6, 'candy+1');
  stage.line(arc(0, 0, radius), 11, 'blue+0.6');
  for (let index = 0; index < carCount; index++) {
    stage.at(0, 0, { turn: ((index + 0.5) * TAU) / carCount }, () => {
      for (const y of [radius, radius * 0.52]) stage.dot(0, y, 6.5, 'lamp', { lit: true });
    });
  }
  pivots.forEach(([x, y], car) =>
    stage.at(x, y, {}, () => drawWheelCar(stage, FAIR_COLOURS[car % FAIR_COLOURS.length])),
  );
  drawMirrored(stage, () => stage.line('M0 0 L84 296', [11, 17], 'gold+1'));
  stage.line('M-104 298 L104 298', 16, 'blue+0.6');
  stage.dot(0, 0, 32, 'candy', WHOLE);
  stage.fill(star(0, 0, 23, 5, 0.5), 'lamp', { lit: true });
}
