import { pointsOf } from '../../geometry';
import type { Stage } from '../../stage';
import { FINE, flower, frond, land, leaf, puff, sheep, tree, tuft } from '../props';

export function farHills(stage: Stage): void {
  const { random } = stage;
  land(
    stage,
    'M-20 450 C60 390 130 392 220 440 C300 470 360 420 440 432 C560 450 640 500 760 470 C860 440 920 400 1010 420 C1100 440 1200 470 1300 430',
    ['far', 'far+2'],
    { to: 640, brush: -0.3 },
  );
  const hill = land(
    stage,
    'M-20 540 C200 500 400 520 600 550 C780 560 900 484 1060 490 C1160 494 1240 520 1300 530',
    ['hill', 'hill+1.5'],
    { to: 780, brush: -0.2 },
  );
  stage.fill('M800 520 C880 540 960 590 1000 670 L1300 670 C1220 580 1100 520 1000 470 Z', 'grass+2', {
    within: hill,
    brush: 0.4,
  });
  stage.fill('M1000 470 C1100 520 1220 580 1300 670 L1300 470 Z', 'gold+1', { within: hill, brush: 0.4 });
  pointsOf('M1040 494 C1120 530 1220 584 1290 656').forEach(([x, y], i) => {
    if (i % 8 === 0) stage.fill(puff(stage, x, y, 11 + i / 14, 8 + i / 18, 6), random.pick(['leaf+1', 'leaf+2']), FINE);
  });
  tree(stage, 930, 516, 0.55, 'leaf');
  tree(stage, 975, 504, 0.6, 'deep', true);
  tree(stage, 1004, 504, 0.48, 'deep', true);
  sheep(stage, 984, 556, 0.8);
  sheep(stage, 1046, 548, 0.65, true);
  sheep(stage, 1100, 584, 0.85, true);
}

export function appleTree(stage: Stage): void {
  const { random } = stage;
  stage.fill(puff(stage, 1210, 130, 175, 165, 15), ['leaf-1', 'deep']);
  const trunk = stage.fill(
    'M1176 790 C1206 700 1204 520 1190 420 C1180 370 1120 310 1084 226 L1098 220 C1130 286 1180 324 1202 350 C1208 310 1204 260 1198 220 L1240 220 C1244 270 1246 310 1248 340 L1290 280 1300 310 1262 400 C1256 520 1266 700 1300 800 Z',
    ['wood-0.5', 'wood+0.7'],
    { brush: 1.57 },
  );
  stage.shade('M1230 200 C1226 400 1232 640 1250 810 L1320 810 1320 200 Z', trunk, 0.4);
  for (let i = 0; i < 9; i++) {
    const x = random(1208, 1250);
    const y = 400 + i * 36;
    stage.line(`M${x} ${y} Q${x + 4} ${y + 20} ${x} ${y + 46}`, [1, 3, 1], 'wood-2.5', { within: trunk, fine: true });
  }
  for (const [x, y, radiusX, radiusY, tone] of [
    [1210, 50, 130, 85, 0],
    [1060, 50, 74, 60, 0.6],
    [1096, 186, 84, 62, 1],
    [1240, 196, 88, 64, 0.4],
  ]) {
    stage.fill(puff(stage, x, y, radiusX, radiusY, 11), [`leaf+${tone + 1.5}`, `leaf+${tone * 0.3}`], { bare: true });
    for (let i = 0; i < 34; i++) {
      const angle = i * 2.4;
      const reach = Math.sqrt((i + 0.5) / 34) * 1.04;
      leaf(
        stage,
        x + Math.cos(angle) * radiusX * reach,
        y + Math.sin(angle) * radiusY * reach,
        random(22, 33),
        Math.atan2(Math.sin(angle) + 0.6, Math.cos(angle)) + 1.57 + random(-0.4, 0.4),
        random.pick(['leaf-0.7', 'grass', 'leaf+1', 'grass+1']),
        FINE,
      );
    }
  }
  for (const [x, y] of [
    [1052, 200],
    [1122, 160],
    [1136, 228],
    [1226, 216],
    [1196, 92],
    [1070, 70],
    [1240, 140],
  ]) {
    stage.dot(x, y, 13, ['fur+1', 'fur-2']);
    stage.line(`M${x} ${y - 9} L${x + 3} ${y - 19}`, 2.5, 'wood-2');
  }
}

export function lane(stage: Stage): void {
  const { random } = stage;
  land(stage, 'M-20 790 C200 750 420 742 640 722 C860 704 1080 716 1300 756', ['grass-0.2', 'grass-0.5', 'leaf'], {
    to: 980,
    brush: -0.9,
  });
  const path = stage.fill(
    'M-20 850 C200 812 420 796 640 768 C800 748 900 732 950 714 L1020 718 C1020 790 880 836 690 866 C460 900 220 910 -20 970 Z',
    ['sand+0.6', 'sand-0.5'],
    { brush: -0.15, land: true },
  );
  for (let i = 0; i < 50; i++) {
    stage.oval(random(0, 1000), random(740, 940), random(3, 7), random(2, 3.4), random.pick(['sand-2', 'sand-3']), {
      within: path,
      fine: true,
    });
  }
  for (let i = 0; i < 56; i++) {
    const x = random(300, 1270);
    const y = random(Math.max(770, 972 - x * 0.15), 960);
    if (i % 3) tuft(stage, x, y, random(16, 28), random.pick(['leaf-1', 'field']));
    else flower(stage, x, y, 8, random.pick(['white', 'gold']));
  }
  for (const rail of [0, 22]) {
    stage.line(`M96 ${756 + rail} Q210 ${742 + rail} 326 ${728 + rail * 0.85}`, 7, 'wood+2.5');
  }
  for (let x = 110; x < 330; x += 50) {
    stage.line(`M${x} ${812 - x * 0.13} L${x + random(-4, 4)} ${752 - x * 0.11}`, 9, 'wood+2');
  }
  for (let x = 20; x < 350; x += random(14, 36)) {
    if (random() < 0.65) tuft(stage, x, random(814, 836) - x * 0.13, random(16, 30), random.pick(['leaf', 'leaf+1']));
    else flower(stage, x, random(800, 824) - x * 0.13, 7, 'pink');
  }
}

export function verge(stage: Stage): void {
  for (const [x, length, turn, role] of [
    [20, 240, 0.12, 'deep'],
    [90, 170, 0.45, 'leaf'],
    [1270, 170, -0.3, 'deep'],
    [1200, 115, -0.6, 'deep+1'],
  ] as const) {
    frond(stage, x, 985, length, turn, role);
  }
  for (const [x, y, size, role] of [
    [128, 858, 24, 'hero+1'],
    [196, 900, 21, 'white'],
    [56, 896, 22, 'gold'],
    [850, 886, 21, 'white'],
    [916, 858, 19, 'pink'],
    [968, 902, 23, 'hero+1'],
    [776, 912, 16, 'gold'],
  ] as const) {
    flower(stage, x, y, size, role, 90);
  }
}
