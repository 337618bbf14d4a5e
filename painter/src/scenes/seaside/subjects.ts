import type { Stage } from '../../stage';
import { FINE, eye, mouse } from '../props';

export function lighthouse(stage: Stage): void {
  const tower = stage.fill('M-76 0 C-62 -100 -52 -200 -46 -300 L46 -300 C52 -200 62 -100 76 0 Q0 18 -76 0 Z', 'white', {
    brush: 0.1,
  });
  for (const y of [-62, -172, -278]) {
    stage.fill(
      `M-90 ${y - 6} Q0 ${y + 18} 90 ${y - 16} L90 ${y + (y > -70 ? 90 : 40)} Q0 ${y + 74} -90 ${y + (y > -70 ? 90 : 50)} Z`,
      ['hero+0.5', 'hero-0.3'],
      { within: tower, brush: -0.1 },
    );
  }
  stage.shade('M-60 -304 L-60 -282 Q-10 -272 18 -274 C22 -180 28 -90 36 20 L100 20 100 -304 Z', tower, 0.42);
  stage.fill('M-28 9 L-28 -30 C-28 -60 16 -60 16 -30 L16 9 Z', 'white');
  stage.fill('M-22 9 L-22 -29 C-22 -52 10 -52 10 -29 L10 9 Z', 'blue-1');
  stage.dot(3, -16, 2.6, 'gold');
  for (const y of [-128, -232]) {
    stage.at(-5, y, {}, () => {
      stage.fill('M-15 12 L-15 -14 C-15 -34 15 -34 15 -14 L15 12 Z', 'white');
      stage.fill('M-10 7 L-10 -13 C-10 -27 10 -27 10 -13 L10 7 Z', 'window');
    });
  }
  stage.fill('M-37 -312 L-39 -388 39 -388 37 -312 Z', ['lamp', 'gold'], { lit: true });
  stage.oval(0, -358, 14, 18, 'white', { lit: true, bare: true });
  for (const x of [-38, -19, 19, 38]) stage.line(`M${x} -314 L${x} -388`, 3.5, 'blue-2');
  stage.fill('M-70 -316 L70 -316 68 -305 48 -291 Q0 -286 -48 -291 L-68 -305 Z', 'blue-1.5');
  for (let x = -66; x <= 66; x += 22) stage.line(`M${x} -316 L${x * 1.03} -340`, 3, 'blue-2');
  stage.line('M-70 -341 Q0 -337 70 -341', 4, 'blue-2');
  stage.line('M0 -430 L0 -462', 3.5, 'blue-2');
  const roof = stage.fill('M-55 -384 C-40 -396 -36 -428 0 -436 C36 -428 40 -396 55 -384 Q0 -378 -55 -384 Z', 'hero');
  stage.shade('M2 -440 Q20 -410 18 -370 L70 -370 70 -440 Z', roof);
  stage.dot(0, -442, 8, 'gold');
  stage.glow(0, -356, 740, 1, { beam: true, onlyAfterDark: true });
  stage.glow(0, -356, 170, 0.6, { onlyAfterDark: true });
  stage.glow(0, -356, 80, 0.25);
}

export function sailboat(stage: Stage): void {
  const main = stage.fill('M-4 -196 C-44 -166 -72 -130 -82 -90 Q-40 -82 -4 -70 Z', 'white', { brush: 1.9 });
  for (const y of [-108, -148]) stage.line(`M-90 ${y} Q-40 ${y + 8} 4 ${y}`, 19, 'hero', { within: main });
  stage.fill('M6 -184 C54 -146 76 -84 78 -38 Q40 -48 10 -38 C20 -80 18 -124 6 -164 Z', ['gold+1', 'gold-0.5'], {
    brush: 1.2,
  });
  stage.line('M0 -20 L0 -218', [6, 4], 'wood-1');
  stage.fill('M2 -220 Q18 -220 38 -208 Q18 -206 2 -199 Z', 'hero');
  stage.at(-56, -18, { size: 0.8 }, () => mouse(stage, 'gold'));
  const hull = stage.fill('M-88 -28 Q0 -16 98 -34 C88 -6 72 10 54 16 L-62 16 C-78 6 -86 -10 -88 -28 Z', 'hero-0.5');
  stage.line('M-92 -25 Q0 -13 100 -31', 9, 'white', { within: hull });
  for (const x of [-36, 0, 36]) stage.dot(x, -4, 5, 'lamp');
}

export function whale(stage: Stage): void {
  stage.fill(
    'M48 -104 C46 -140 34 -166 14 -164 C4 -163 0 -156 -2 -150 C-18 -172 6 -194 30 -182 C40 -177 46 -168 49 -158 C46 -190 50 -208 62 -206 C76 -202 64 -180 60 -156 C72 -184 104 -188 114 -168 C118 -160 114 -150 108 -146 C100 -170 64 -160 58 -104 Z',
    ['foam', 'shallow+1'],
    { brush: 1.57 },
  );
  for (const [x, y, turn] of [
    [-16, -134, 0.4],
    [122, -130, -0.4],
    [14, -204, 2.6],
    [100, -202, 3.8],
  ]) {
    stage.at(x, y, { turn }, () => stage.fill('M0 -10 C10 4 5 8 0 8 C-5 8 -10 4 0 -10 Z', 'foam'));
  }
  const body = stage.fill(
    'M136 -10 C142 -66 100 -108 36 -108 C-36 -108 -66 -56 -106 -40 C-132 -31 -148 -48 -150 -78 C-126 -80 -106 -100 -106 -128 C-132 -128 -153 -118 -162 -100 C-175 -118 -200 -123 -222 -116 C-216 -92 -197 -78 -175 -77 C-182 -30 -160 8 -122 22 L128 22 Z',
    ['whale+1', 'whale-0.7'],
    { brush: -0.2 },
  );
  const belly = stage.fill('M150 -46 C116 -24 80 -20 54 -34 C30 -20 0 14 -70 30 L-40 80 150 80 Z', 'whale+6', {
    within: body,
    whole: true,
  });
  for (const offset of [0, 1, 2]) {
    stage.line(
      `M134 ${-22 + offset * 13} Q${86 - offset * 4} ${2 + offset * 17} ${30 - offset * 24} ${-8 + offset * 15}`,
      [1, 2.4, 1],
      'whale+3.5',
      { within: belly },
    );
  }
  stage.line('M135 -37 C110 -23 78 -20 53 -35', [2.5, 4, 3], 'ink');
  stage.line('M49 -30 Q50 -37 57 -40', 3, 'ink');
  stage.line('M62 -94 Q96 -86 112 -64', [2, 7, 2], 'whale+3.5', { bare: true });
  for (const [x, y, radius] of [
    [-4, -84, 5],
    [-24, -70, 4],
    [-6, -66, 3],
    [-42, -56, 3.5],
    [12, -92, 3],
  ]) {
    stage.dot(x, y, radius, 'whale+3', FINE);
  }
  stage.oval(32, -38, 12, 8, 'pink', { veil: 0.85, wet: true });
  stage.dot(52, -60, 12, 'white');
  eye(stage, 54, -60, 8);
  stage.fill('M6 -18 C0 8 -26 22 -54 16 C-46 0 -36 -16 -24 -26 Q-6 -30 6 -18 Z', 'whale-1.6');
}

export function crab(stage: Stage): void {
  for (const flip of [false, true]) {
    stage.at(0, 0, { flip }, () => {
      for (const path of ['M46 2 Q84 -8 96 26', 'M44 12 Q74 12 78 42', 'M34 22 Q56 28 56 50']) {
        stage.line(path, [11, 9, 3], 'hero-0.8');
      }
      stage.at(44, -14, { turn: flip ? 0.25 : -0.12 }, () => {
        stage.line('M0 0 Q34 -6 38 -36', [12, 11], 'hero-0.5');
        stage.fill('M38 -28 C10 -32 8 -70 28 -84 C28 -70 32 -60 39 -54 C48 -62 50 -74 48 -90 C76 -74 70 -30 38 -28 Z', [
          'hero+1.4',
          'hero',
        ]);
      });
      stage.line('M16 -30 L20 -54', 8, 'hero');
    });
  }
  const shell = stage.fill('M-62 -4 C-56 -48 56 -48 62 -4 C58 44 -58 44 -62 -4 Z', ['hero+1.6', 'hero'], {
    whole: true,
  });
  stage.shade('M-70 0 C-40 32 40 30 66 -14 L70 50 -70 50 Z', shell, 0.25);
  for (const x of [-20, 20]) {
    stage.dot(x, -60, 13.5, 'white');
    eye(stage, x - 2, -59, 7);
    stage.oval(x * 1.75, -3, 9, 6, 'pink+1', { veil: 0.9, wet: true });
  }
  const mouth = stage.fill('M-18 -9 Q0 -3 18 -9 C14 16 -14 16 -18 -9 Z', 'ink');
  stage.oval(0, 10, 10, 7, 'pink', { within: mouth });
}
