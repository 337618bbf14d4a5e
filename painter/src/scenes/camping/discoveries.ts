import type { Stage } from '../../stage';
import { eye } from '../props';
import { drawMirrored, drawWideEye } from '../props/expressions';
import { WHOLE } from '../props/figures';
import { drawMarshmallow } from './camp';

export function drawOwl(stage: Stage): void {
  stage.fill(
    'M40 -86 C66 -92 82 -116 102 -136 Q116 -120 104 -104 Q120 -94 102 -80 Q110 -64 88 -58 Q84 -40 46 -40 Z',
    ['owl-0.6', 'owl-1.6'],
    { brush: -0.8 },
  );
  const body = stage.fill(
    'M0 0 C-62 0 -66 -60 -58 -104 Q-62 -134 -54 -162 Q-40 -146 -26 -144 Q0 -150 26 -144 Q40 -146 54 -162 Q62 -134 58 -104 C66 -60 62 0 0 0 Z',
    ['owl+0.4', 'owl-0.5'],
    WHOLE,
  );
  stage.oval(2, -30, 38, 40, 'muzzle', { within: body, whole: true });
  for (const [x, y] of [
    [-10, -50],
    [14, -50],
    [-18, -34],
    [2, -32],
    [22, -34],
    [-8, -17],
    [13, -17],
  ]) {
    stage.line(`M${x - 6} ${y} Q${x} ${y + 9} ${x + 6} ${y}`, 2.4, 'owl-1.5');
  }
  stage.fill(
    'M0 -120 C-20 -146 -54 -132 -52 -102 C-50 -72 -16 -68 0 -80 C16 -68 50 -72 52 -102 C54 -132 20 -146 0 -120 Z',
    'white',
    WHOLE,
  );
  for (const x of [-25, 25]) {
    stage.dot(x, -103, 18, 'gold', { whole: true, bare: true });
    eye(stage, x + 2, -102, 12);
  }
  stage.fill('M-9 -90 Q0 -98 9 -90 L0 -70 Z', 'fur');
  stage.fill('M-54 -78 C-80 -60 -74 -20 -50 -2 C-34 -26 -32 -62 -54 -78 Z', 'owl-1.4');
  drawMirrored(stage, () => {
    for (const x of [11, 19, 27]) stage.line(`M${x} -3 L${x + 1} 9`, 6, 'gold');
  });
}

function drawMooseHead(stage: Stage): void {
  drawMirrored(stage, () => {
    stage.fill(
      'M14 -30 Q30 -44 34 -54 Q24 -84 36 -86 Q44 -84 48 -66 Q48 -100 60 -98 Q68 -96 68 -72 Q76 -102 86 -96 Q92 -90 86 -68 Q102 -88 108 -78 C108 -44 70 -34 46 -40 L22 -20 Z',
      ['muzzle+0.5', 'muzzle-1'],
      WHOLE,
    );
    stage.fill('M26 -20 Q50 -34 66 -20 Q52 0 28 -6 Z', 'moose');
  });
  stage.fill('M-32 10 C-40 -50 40 -50 34 10 L26 44 -30 40 Z', 'moose+0.6', WHOLE);
  stage.fill('M-54 40 C-56 4 24 0 32 34 C40 78 -52 84 -54 40 Z', 'snout', WHOLE);
  for (const x of [-34, -8]) stage.oval(x, 31, 3.6, 5.5, 'ink');
  stage.line('M-32 55 Q0 66 19 42', [2, 3.6, 2.4], 'ink');
  for (const x of [-15, 12]) drawWideEye(stage, x, -8, 9.5, -1);
}

export function drawMoose(stage: Stage): void {
  stage.line('M-14 -92 Q-40 -78 -58 -88', 19, 'moose-0.6');
  const vest = stage.fill(
    'M-30 -20 C-36 -70 -24 -112 10 -112 C46 -112 58 -66 54 -20 Z',
    ['gold+0.6', 'gold-0.6'],
    WHOLE,
  );
  stage.line('M-36 -48 Q10 -38 60 -48', 6, 'blue', { within: vest });
  stage.line('M76 -38 L100 -38', 34, 'teal');
  stage.line('M88 -54 L88 -24', 5, 'white');
  const hull = stage.fill(
    'M-148 -54 Q-120 -26 0 -26 Q120 -26 148 -54 C164 -10 130 22 90 22 L-90 22 C-130 22 -164 -10 -148 -54 Z',
    ['hero+0.5', 'hero-0.8'],
    {
      brush: 0,
    },
  );
  stage.line('M-152 -48 Q-120 -20 0 -21 Q120 -20 152 -48', 10, 'cream', { within: hull });
  stage.at(8, -164, { turn: 0.06 }, () => drawMooseHead(stage));
  stage.line('M-66 -96 L24 -6', 7, 'muzzle-2');
  stage.line('M22 -8 L52 22', [12, 26, 26], 'muzzle-1');
  stage.line('M36 -84 Q26 -46 -14 -48', [22, 18], 'moose+0.4');
  stage.dot(-18, -48, 10, 'moose-2');
  stage.dot(-60, -90, 10, 'moose-2');
}

function drawRaccoonHead(stage: Stage): void {
  drawMirrored(stage, () => {
    stage.fill('M16 -38 Q30 -70 50 -66 Q60 -44 48 -20 Z', 'raccoon');
    stage.fill('M28 -38 Q34 -56 45 -56 Q49 -44 44 -30 Z', 'bandit', { bare: true });
  });
  const head = stage.fill(
    'M-70 14 Q-56 0 -52 -16 C-40 -56 40 -56 52 -16 Q56 0 70 14 C40 54 -40 54 -70 14 Z',
    'raccoon+0.8',
    WHOLE,
  );
  drawMirrored(stage, () => {
    stage.fill('M2 -14 C20 -42 50 -28 76 14 L50 50 0 50 Z', 'white', { within: head, bare: true, whole: true });
  });
  stage.fill(
    'M0 -8 C20 -30 46 -16 60 14 C40 28 16 18 0 6 C-16 18 -40 28 -60 14 C-46 -16 -20 -30 0 -8 Z',
    'bandit',
    WHOLE,
  );
  for (const x of [-26, 26]) drawWideEye(stage, x, -1, 11, 1);
  stage.line('M-13 27 Q4 38 20 23', [2, 3.6, 2], 'ink');
  stage.oval(0, 15, 9, 6.5, 'ink');
}

function drawMarshmallowBag(stage: Stage): void {
  drawMarshmallow(stage, -4, -58, 0.9, 0.2);
  drawMarshmallow(stage, -18, -40, 0.9, -0.5);
  drawMarshmallow(stage, 14, -40, 0.9, 0.6, 'pink+2');
  const bag = stage.fill('M-32 -34 L32 -34 Q38 4 28 38 L-28 38 Q-38 4 -32 -34 Z', 'white', WHOLE);
  for (const x of [-22, 0, 22]) stage.line(`M${x} -40 L${x} 44`, 11, 'pink-1.5', { within: bag });
}

export function drawRaccoon(stage: Stage): void {
  const tail = stage.fill(
    'M24 -64 C70 -62 70 -100 84 -132 Q98 -162 122 -164 C150 -110 122 -26 26 -38 Z',
    'raccoon+1',
    WHOLE,
  );
  for (const ring of ['M54 -84 L76 -30', 'M66 -104 L124 -66', 'M76 -132 L142 -112', 'M96 -164 L140 -152']) {
    stage.line(ring, 16, 'bandit', { within: tail });
  }
  stage.line('M12 -48 Q20 -20 44 -16', [32, 17], 'raccoon-1');
  stage.line('M48 -16 L36 2', [16, 13], 'bandit');
  const body = stage.fill('M-40 -130 C-56 -90 -44 -34 0 -32 C54 -32 46 -100 14 -136 Z', 'raccoon', WHOLE);
  stage.oval(-22, -76, 24, 36, 'white', { within: body, bare: true });
  stage.line('M-4 -48 Q-42 -52 -48 -14', [32, 22, 16], 'raccoon');
  stage.line('M-46 -8 L-70 -14', [16, 13], 'bandit');
  stage.at(-76, -88, { turn: -0.42 }, () => drawMarshmallowBag(stage));
  stage.line('M6 -108 Q-14 -74 -52 -78', [22, 16], 'raccoon-0.6');
  stage.dot(-58, -79, 10, 'bandit');
  stage.at(-10, -164, { turn: 0.1 }, () => drawRaccoonHead(stage));
}

export function drawDroppedMarshmallows(stage: Stage): void {
  [
    [318, 868],
    [378, 852],
    [436, 826],
  ].forEach(([x, y], index) => drawMarshmallow(stage, x, y, 1, index * 0.9 - 0.4, index % 2 ? 'pink+1.5' : 'white'));
}
