import type { Stage } from '../../stage';
import { FINE, flower, frond, land, leaf, puff, tree, tuft } from '../props';
import { drawGroundShadow } from '../props/figures';

export function drawDistantHills(stage: Stage): void {
  land(
    stage,
    'M-20 590 C120 530 260 560 420 610 C700 660 900 620 1060 580 C1160 556 1240 570 1300 590',
    ['far+0.4', 'far+2'],
    { to: 760 },
  );
  land(stage, 'M-20 660 C200 620 420 690 640 680 C860 670 1080 630 1300 660', ['hill', 'hill+1.5'], { to: 800 });
  for (const [x, y, size] of [
    [52, 664, 0.8],
    [350, 684, 0.8],
    [392, 690, 0.7],
    [470, 694, 0.6],
  ])
    tree(stage, x, y, size, 'leaf', size > 0.75);
}

export function drawClearing(stage: Stage): void {
  const { random } = stage;
  land(stage, 'M-20 716 C300 740 600 700 860 716 C1040 726 1180 720 1300 706', ['field+0.8', 'field'], { to: 860 });
  land(stage, 'M-20 810 C240 790 440 756 660 760 C900 764 1100 800 1300 800', ['grass+0.6', 'grass-0.8'], {
    to: 980,
    brush: -0.9,
  });
  stage.fill('M540 866 C520 900 440 910 400 980 L700 980 C660 930 680 900 660 866 Z', ['sand+0.4', 'sand-0.4'], {
    land: true,
    brush: 0,
  });
  drawGroundShadow(stage, 650, 856, 200);
  for (let index = 0; index < 54; index++) {
    const [x, y] = [index % 2 ? random(30, 440) : random(720, 1250), random(820, 940)];
    if (index % 3) tuft(stage, x, y, random(15, 26), 'leaf');
    else flower(stage, x, y, 8, random.pick(['white', 'gold']));
  }
}

function drawFoliage(stage: Stage, x: number, y: number, radius: number, role: string): void {
  const { random } = stage;
  stage.fill(puff(stage, x, y, radius, radius * 0.66, 12), [`${role}+1.4`, role]);
  const leafCount = Math.round(radius / 5);
  for (let index = 0; index < leafCount; index++) {
    const angle = index * 2.4;
    const offset = Math.sqrt((index + 0.5) / leafCount) * radius;
    const rotation = Math.atan2(Math.sin(angle) + 0.5, Math.cos(angle)) + random(1.2, 2);
    leaf(
      stage,
      x + Math.cos(angle) * offset,
      y + Math.sin(angle) * offset * 0.66,
      random(24, 34),
      rotation,
      random.pick(['leaf-0.6', 'grass', 'grass+1']),
      FINE,
    );
  }
}

export function drawOak(stage: Stage): void {
  stage.fill(puff(stage, 660, 230, 290, 180, 19), ['leaf-0.5', 'deep']);
  const trunk = stage.fill(
    [
      'M500 862 C580 830 584 700 576 540 C560 400 480 250 380 216 C280 190 160 200 56 176 L60 156 C170 170 290 158 394 180',
      'C500 210 570 300 620 360 L630 150 680 150 700 400 C800 370 880 340 980 340 C1080 340 1160 346 1240 326 L1246 346',
      'C1160 378 1080 376 984 382 C880 392 760 460 730 560 C720 700 730 820 812 858 Q750 872 706 850 Q660 880 610 854 Q560 874 500 862 Z',
    ].join(' '),
    ['wood-0.4', 'wood+0.5'],
    { brush: 1.57 },
  );
  stage.shade('M560 520 L760 520 830 880 724 880 C690 780 690 700 686 620 Q620 600 560 620 Z', trunk, 0.35);
  for (let index = 0; index < 8; index++) {
    const [x, y] = [662 + (index % 3) * 22, 610 + index * 25];
    stage.line(`M${x} ${y} Q${x + 5} ${y + 22} ${x + 1} ${y + 48}`, [1, 3.5, 1], 'wood-2.5', {
      within: trunk,
      fine: true,
    });
  }
  for (const [x, y, radius, role] of [
    [660, 64, 140, 'leaf'],
    [480, 96, 116, 'leaf+0.5'],
    [850, 104, 112, 'leaf+0.5'],
    [326, 92, 84, 'leaf'],
    [950, 236, 76, 'leaf+1'],
    [70, 118, 66, 'leaf+0.5'],
    [1226, 310, 62, 'leaf+0.5'],
  ] as const) {
    drawFoliage(stage, x, y, radius, role);
  }
}

export function drawUndergrowth(stage: Stage): void {
  for (const [x, length, rotation, role] of [
    [24, 190, 0.1, 'deep'],
    [1262, 180, -0.2, 'deep'],
    [1206, 120, -0.6, 'leaf'],
  ] as const)
    frond(stage, x, 985, length, rotation, role);
  for (const [x, y, radius, role] of [
    [340, 896, 21, 'white'],
    [394, 866, 18, 'hero+1'],
    [760, 910, 19, 'gold'],
    [816, 896, 22, 'plum+1'],
    [1110, 904, 21, 'white'],
    [1166, 878, 19, 'pink'],
  ] as const)
    flower(stage, x, y, radius, role, 70);
}
