import { TAU, arc, pointsOf } from '../../geometry';
import type { Stage } from '../../stage';
import { FINE, eye, flower, frond, land, leaf, puff, tree, tuft } from '../props';
import { drawMirrored, drawHeart } from '../props/expressions';

function drawGreenhouse(stage: Stage): void {
  stage.fill('M-70 0 L-70 -54 Q-60 -100 0 -116 Q60 -100 70 -54 L70 0 Z', ['wing', 'shallow']);
  for (const x of [-46, 46]) stage.fill(puff(stage, x, -18, 15, 18, 6), 'leaf+1');
  for (const bar of [
    'M-70 0 L-70 -54 Q-60 -100 0 -116 Q60 -100 70 -54 L70 0',
    'M-24 0 L-24 -54 Q-20 -96 0 -116 Q20 -96 24 -54 L24 0',
    'M-70 -54 L70 -54',
  ]) {
    stage.line(bar, 5, 'teal');
  }
  stage.rect(-16, -46, 32, 46, 'teal');
  stage.dot(0, -122, 6, 'gold');
  stage.glow(0, -50, 110, 0.5, { onlyAfterDark: true });
}

export function drawFlowerFields(stage: Stage): void {
  land(stage, 'M-20 500 C160 440 320 470 520 500 C700 520 800 450 1300 470', ['far+0.5', 'far+1.5'], { to: 640 });
  const hill = land(stage, 'M-20 520 C200 500 400 540 640 536 C860 526 1040 420 1300 440', ['field+0.6', 'hill+1'], {
    to: 700,
  });
  ['lavender+1', 'gold+1.5', 'pink+1', 'lavender+1', 'gold+1.5', 'pink+1'].forEach((role, index) => {
    const [topX, bottomX] = [900 + index * 72, 560 + index * 130];
    stage.fill(
      `M${topX} 420 Q${bottomX + 70} 500 ${bottomX} 600 L${bottomX + 96} 600 Q${bottomX + 140} 500 ${topX + 50} 420 Z`,
      role,
      { within: hill, brush: -0.8 },
    );
  });
  for (const [x, y, size] of [
    [70, 548, 1.1],
    [300, 550, 0.7],
  ])
    tree(stage, x, y, size, 'leaf', true);
}

export function drawMeadow(stage: Stage): void {
  for (let x = 350; x < 1320; x += 74)
    stage.fill(puff(stage, x, 562, 44, stage.random(16, 24), 9), ['leaf+2', 'leaf+0.6']);
  land(stage, 'M-20 556 C300 540 800 580 1300 550', ['field+0.6', 'field'], { to: 800 });
  stage.line('M190 554 C190 590 340 586 330 630 C320 670 260 670 240 720', [20, 26, 44, 70], 'sand', { brush: 0 });
  stage.at(190, 560, { size: 1.1 }, () => drawGreenhouse(stage));
  stage.at(140, 636, { size: 0.8 }, () => drawBeehive(stage));
  for (let i = 0; i < 20; i++) tuft(stage, stage.random(380, 1260), stage.random(600, 690), 13, 'grass-1');
}

function drawBeehive(stage: Stage): void {
  for (const x of [-28, 28]) stage.line(`M${x} 0 L${x * 1.2} 22`, 7, 'wood');
  for (const [y, halfWidth] of [
    [-58, 10],
    [-44, 24],
    [-28, 31],
    [-11, 33],
  ]) {
    stage.line(`M${-halfWidth} ${y} L${halfWidth} ${y}`, 19, ['gold+0.6', 'gold-1']);
  }
  stage.fill('M-10 -2 C-12 -28 12 -28 10 -2 Z', 'wood-2');
  stage.line('M-46 0 L46 0', 8, 'wood+0.6');
}

export function drawLawn(stage: Stage): void {
  const { random } = stage;
  land(stage, 'M-20 700 C240 670 460 720 700 716 C900 712 1100 680 1300 690', ['grass+1.4', 'grass', 'grass-1'], {
    to: 980,
  });
  stage.fill(
    'M-20 806 C200 790 400 810 520 880 C620 920 700 850 860 846 C1000 846 1060 900 1080 980 L-20 980 Z',
    ['sand+0.4', 'sand-0.5'],
    { land: true, brush: 0.1 },
  );
  for (let i = 0; i < 22; i++) tuft(stage, random(30, 1250), random(730, 810), random(14, 22), 'leaf');
  for (let i = 0; i < 16; i++)
    flower(stage, random(480, 1250), random(730, 830), random(7, 10), random.pick(['white', 'gold']));
  for (let i = 0; i < 14; i++) stage.oval(random(140, 1000), random(905, 940), random(4, 9), 4, 'sand-2', FINE);
}

export function drawToadstool(stage: Stage): void {
  stage.fill('M-26 -120 C-24 -70 -46 -30 -38 -4 Q0 12 38 -4 C44 -30 24 -70 26 -120 Z', ['cream-1', 'white'], {
    brush: 1.5,
  });
  stage.oval(0, -112, 112, 18, 'cream-1.5');
  const cap = stage.fill('M-130 -122 C-124 -226 124 -226 130 -122 C90 -106 -90 -106 -130 -122 Z', [
    'hero+0.8',
    'hero-0.5',
  ]);
  for (const [x, y, radius] of [
    [-84, -142, 16],
    [-34, -168, 15],
    [8, -134, 17],
    [56, -164, 14],
    [98, -138, 13],
  ]) {
    stage.oval(x, y, radius, radius * 0.72, 'white', { within: cap });
  }
}

export function drawSeedling(stage: Stage, x: number, height: number, role: string): void {
  stage.at(x, 894, {}, () => {
    stage.shade(arc(-6, 4, 38, 7), undefined, 0.3);
    stage.line(`M0 -40 Q-6 ${-height / 2} 0 ${-height}`, 6, 'stalk-1');
    for (const turn of [-1, 1]) leaf(stage, -2, -52, 34, turn, 'stalk-0.5');
    stage.fill('M-27 -40 L27 -40 20 4 -20 4 Z', ['fur+0.6', 'fur-0.6'], { whole: true });
    stage.line('M-27 -42 L27 -42', 13, 'fur+1');
    stage.at(0, -height, { turn: -0.15 }, () => {
      for (let petal = 0; petal < 7; petal++) {
        stage.at(0, 0, { turn: (petal / 7) * TAU }, () => stage.oval(0, -26, 12, 15, role));
      }
      stage.dot(0, 0, 21, 'lamp', { whole: true });
      for (const offsetX of [-8, 8]) eye(stage, offsetX, -4, 3.4);
      stage.line('M-8 6 Q0 15 8 6', 2.6, 'ink');
    });
  });
}

export function drawWaterDrops(stage: Stage): void {
  for (const [x, y] of [
    [930, 684],
    [956, 676],
    [912, 712],
    [944, 716],
    [976, 704],
  ]) {
    stage.at(x, y, { size: 1.2, turn: (935 - x) / 90 }, () =>
      stage.fill('M0 -11 C11 4 5 8 0 8 C-5 8 -11 4 0 -11 Z', 'sea+0.6'),
    );
  }
}

export function drawHollyhock(stage: Stage, x: number, top: number, role: string): void {
  const stem = pointsOf(`M${x - 10} 980 Q${x - 14} ${top + 160} ${x + 6} ${top}`);
  stage.line(stem, [9, 4], 'deep+1');
  for (let index = 0; index < 7; index++) {
    const [stemX, stemY] = stem[stem.length - 1 - Math.round(index * (7 + index * 0.7))];
    const side = index % 2 ? 1 : -1;
    leaf(stage, stemX, stemY + 12, 26 + index * 6, -side, 'leaf');
    flower(stage, stemX + side * index * 2, stemY, 11 + index * 3, role);
  }
}

export function drawBeeTrail(stage: Stage): void {
  const loop = arc(96, 170, 50, 110, 1.7, 4.4);
  for (let i = 0; i < loop.length - 4; i += 9) stage.line(loop.slice(i, i + 5), 4, 'white');
  drawHeart(stage, 100, 72, 17, 'pink-0.5', 0.3);
}

export function drawButterfly(stage: Stage, role: string): void {
  drawMirrored(stage, () => {
    stage.fill('M0 0 C34 -4 40 34 16 32 Q4 28 0 0 Z', `${role}-1`);
    stage.fill('M0 2 C8 -50 58 -44 44 -10 Q34 6 0 2 Z', role);
    stage.dot(28, -17, 7, 'lamp', { bare: true });
    stage.line('M0 -14 Q2 -28 10 -34', 2, 'ink');
  });
  stage.line('M0 -14 L0 20', [9, 4], 'ink');
}

export function drawFlowerBed(stage: Stage): void {
  for (const turn of [-1.25, 1.25, -0.7, 0.7, 0])
    leaf(stage, 610, 892, 74 - 20 * Math.cos(turn), turn, turn ? 'leaf' : 'leaf+1');
  frond(stage, 1256, 990, 130, -0.2, 'deep');
  for (const x of [70, 1130]) {
    for (const turn of [-1, 1, -0.5, 0.5, 0])
      leaf(stage, x, 990, 130, turn, Math.abs(turn) === 0.5 ? 'leaf' : 'deep+0.5');
  }
  for (const [x, y, radius, role] of [
    [62, 876, 28, 'gold'],
    [128, 912, 24, 'white'],
    [1076, 906, 25, 'blue+2.5'],
    [1136, 888, 29, 'white'],
    [1196, 914, 23, 'gold'],
  ] as const) {
    flower(stage, x, y, radius, role);
  }
}
