import { arc, star } from '../../geometry';
import type { Stage } from '../../stage';
import { FINE, flower, land, leaf, puff, tuft } from '../props';
import { BONE_PATH } from './discoveries';

export function drawNeighbourhood(stage: Stage): void {
  land(stage, 'M-20 440 C120 400 260 396 420 440 C700 500 1000 450 1300 460', ['far+1.5', 'hill+1.5'], { to: 580 });
  for (const [x, top, wall, roof] of [
    [170, 400, 'lamp+1', 'teal+1'],
    [300, 404, 'pink+2', 'plum+1'],
    [236, 378, 'white', 'hero+2'],
  ] as const) {
    stage.at(x, top, { size: 0.62 }, () => {
      stage.rect(20, -58, 16, 40, 'rock');
      stage.rect(-52, 0, 104, 190, wall);
      stage.fill('M-64 4 L0 -60 64 4 Z', roof);
      for (const offsetX of [-32, 10]) {
        stage.rect(offsetX, 20, 22, 28, 'window');
        stage.glow(offsetX + 11, 34, 44, 0.4, { onlyAfterDark: true });
      }
    });
  }
  for (let x = 0; x < 1340; x += 160) {
    stage.fill(puff(stage, x, 530 + stage.random(-12, 12), 104, 66, 11), ['hill', 'leaf']);
  }
}

export function drawFence(stage: Stage): void {
  stage.rect(-20, 520, 1320, 130, ['leaf', 'leaf-1'], { land: true });
  for (const y of [530, 590]) stage.rect(-20, y, 1320, 14, 'cream-1');
  for (let x = 6; x < 1300; x += 58) {
    stage.at(x, 640, { turn: stage.random(-0.02, 0.02) }, () => {
      stage.fill('M-19 0 L-19 -128 0 -152 19 -128 19 0 Z', ['white', 'cream'], { brush: 1.57, whole: true });
    });
  }
}

export function drawCherryTree(stage: Stage): void {
  const { random } = stage;
  stage.fill(puff(stage, 110, 120, 230, 140, 17), ['blossom-0.5', 'blossom-1.5']);
  stage.line('M140 256 Q130 190 110 140', [16, 8], 'wood-1');
  stage.fill(
    'M10 650 C44 520 40 380 10 200 L50 190 Q66 280 78 320 Q120 260 190 176 L208 190 Q120 310 96 400 C90 500 96 580 116 650 Q60 664 10 650 Z',
    ['wood-1', 'wood'],
    { brush: 1.5 },
  );
  for (const [x, y, radius] of [
    [326, 56, 70],
    [60, 40, 100],
    [200, 50, 90],
    [280, 156, 62],
    [20, 170, 70],
    [120, 122, 58],
    [204, 176, 44],
  ]) {
    stage.fill(puff(stage, x, y, radius, radius * 0.7, 9), ['blossom+1.3', 'blossom-0.2']);
    for (let i = 0; i < 4; i++) {
      const angle = i * 1.57 + x;
      flower(
        stage,
        x + Math.cos(angle) * radius * 0.6,
        y + Math.sin(angle) * radius * 0.42,
        random(10, 15),
        i % 2 ? 'pink-1' : 'foam',
      );
    }
  }
  for (const [x, y] of [
    [410, 130],
    [370, 220],
    [452, 76],
    [250, 280],
    [170, 310],
  ])
    leaf(stage, x, y, 20, random(0.6, 2.4), 'blossom-0.5');
}

export function drawLawn(stage: Stage): void {
  const { random } = stage;
  land(stage, 'M-20 634 C300 610 800 640 1300 620', ['field', 'grass+0.6'], { to: 980 });
  land(stage, 'M-20 800 C240 850 520 770 820 760 C1000 754 1160 770 1300 750', ['grass+0.5', 'grass-1'], { to: 980 });
  for (let i = 0; i < 34; i++) tuft(stage, random(30, 1250), random(670, 940), random(14, 24), 'leaf');
  for (let i = 0; i < 18; i++)
    flower(stage, random(30, 1250), random(670, 930), random(6, 9), random.pick(['white', 'blossom']));
  stage.fill(
    'M990 672 C990 730 900 770 890 840 Q880 910 800 980 L1260 980 C1250 860 1200 800 1140 760 Q1086 720 1080 676 Z',
    ['sand+0.5', 'sand-0.3'],
    { land: true, brush: 0 },
  );
}

export function drawKennel(stage: Stage): void {
  stage.shade(arc(0, 2, 150, 14), undefined, 0.3);
  const side = stage.fill('M20 4 L20 -130 150 -136 150 -12 Z', 'teal-1', { brush: 0 });
  const front = stage.fill('M-140 0 L-140 -130 -56 -222 28 -130 28 6 Z', ['teal+2', 'teal+0.6'], { brush: 0 });
  for (let y = -130; y < 0; y += 33) {
    stage.line(`M-140 ${y} L28 ${y + 3}`, 2.5, 'teal-1', { within: front, fine: true });
    stage.line(`M28 ${y + 3} L150 ${y - 9}`, 2.5, 'teal-2.5', { within: side, fine: true });
  }
  stage.fill('M-108 1 L-108 -62 C-108 -132 -4 -132 -4 -62 L-4 5 Z', 'white', { whole: true });
  stage.fill('M-98 1 L-98 -62 C-98 -119 -14 -119 -14 -62 L-14 4 Z', 'deep-2', { whole: true });
  stage.fill('M-56 -232 L96 -232 176 -124 42 -114 Z', ['hero+1', 'hero-0.4'], { brush: 0.9 });
  stage.line('M-154 -118 L-56 -228', 17, 'hero-1');
  stage.line('M-56 -228 L40 -118', 17, 'hero-1');
  stage.at(-56, -150, { size: 0.7 }, () => stage.fill(BONE_PATH, 'white', { whole: true }));
}

export function drawBubble(stage: Stage, x: number, y: number, radius: number): void {
  stage.dot(x, y, radius, ['bubble+1', 'bubble', 'plum+4'], { whole: true });
  stage.line(arc(x, y, radius * 0.64, radius * 0.64, 3.4, 4.7), [2, radius / 4.5, 2], 'white', {
    lit: true,
    bare: true,
  });
}

export function drawBall(stage: Stage): void {
  const rubber = stage.dot(0, 0, 44, ['hero+1', 'hero-0.5'], { whole: true });
  stage.line('M-50 0 L50 0', 40, 'blue', { within: rubber });
  stage.fill(star(0, 0, 19, 5, 0.48), 'lamp', { within: rubber });
}

export function drawFoodBowl(stage: Stage): void {
  for (const [x, y] of [
    [-22, -34],
    [22, -34],
    [-8, -42],
    [9, -43],
    [0, -33],
  ])
    stage.dot(x, y, 10, 'wood');
  stage.fill('M-36 -32 L36 -32 48 0 Q0 10 -48 0 Z', ['gold+0.5', 'gold-0.5'], { whole: true });
  stage.at(0, -13, { size: 0.4 }, () => stage.fill(BONE_PATH, 'white'));
}

export function drawPawPrints(stage: Stage): void {
  for (const [x, y] of [
    [250, 836],
    [322, 868],
    [380, 830],
    [452, 862],
  ]) {
    stage.oval(x, y, 13, 12, 'wood+0.5');
    for (const [offsetX, offsetY] of [
      [14, -17],
      [24, -6],
      [24, 7],
      [14, 17],
    ]) {
      stage.oval(x + offsetX, y + offsetY, 6, 4.5, 'wood+0.5', { bare: true });
    }
  }
}

export function drawTulips(stage: Stage): void {
  for (const [x, y, role] of [
    [52, 840, 'hero'],
    [108, 872, 'gold'],
    [166, 896, 'plum+1'],
    [1232, 850, 'pink-1'],
    [640, 908, 'gold'],
    [696, 894, 'pink-1'],
  ] as const) {
    stage.line(`M${x} ${y} Q${x - 6} ${y + 60} ${x} 980`, 6, 'deep+1');
    for (const turn of [-0.5, 0.45]) leaf(stage, x, 976, (976 - y) * 0.8, turn, turn < 0 ? 'leaf' : 'deep+1');
    stage.at(x, y, { turn: stage.random(-0.2, 0.2) }, () => {
      stage.fill('M-21 -36 L-9 -24 0 -40 9 -24 21 -36 C32 16 -32 16 -21 -36 Z', [`${role}+1`, role], { whole: true });
      stage.line('M-9 -24 Q-2 -12 0 0', 2, `${role}-2`, FINE);
    });
  }
}
