import { arc, noise, pointsOf, star, type Point } from '../../geometry';
import type { Stage } from '../../stage';
import { FINE, flower, frond, house, land, puff, tree, tuft } from '../props';

function boulder(stage: Stage, x: number, y: number, size: number): void {
  const left = stage.random(-30, -14);
  const right = stage.random(10, 28);
  const top = stage.random(-54, -42);
  const tone = stage.random.pick(['rock+0.5', 'rock+1.2', 'rock+2']);
  stage.at(x, y, { size }, () => {
    const stone = stage.fill(
      `M-46 12 Q-48 -14 ${left - 8} ${top + 12} Q${left} ${top} ${left + 12} ${top} L${right} ${top + 5} Q44 -28 48 12 Q0 18 -46 12 Z`,
      [tone, `${tone}-1.5`],
      { whole: true },
    );
    stage.shade(`M${right - 8} -60 L${right - 12} -26 ${right - 4} -4 -50 6 -50 24 60 24 60 -60 Z`, stone, 0.34);
  });
}

function crests(y: number, size: number): string {
  let path = `M-120 ${y}`;
  for (let x = -120; x < 1320;) {
    const width = size * (1 + 0.3 * noise(x / 90, y));
    const peak = y + 9 * noise((x + width) / 330, y);
    const trough = peak + size * 0.2;
    path += ` C${x + width * 0.25} ${trough} ${x + width * 0.72} ${trough} ${x + width} ${peak}`;
    x += width;
  }
  return path;
}

/** One row of waves, from its crests at `y` down to the height `to`. */
export function swell(stage: Stage, y: number, size: number, roles: string[], to: number): void {
  const { random } = stage;
  const path = crests(y, size);
  const contour = pointsOf(path);
  stage.fill(`${path} L1400 ${to} -120 ${to} Z`, roles, { brush: 0, land: true, contour });
  for (let i = 10; i < contour.length - 40; i += Math.floor(random(38, 70))) {
    stage.line(contour.slice(i, i + Math.floor(random(18, 34))), [1, size / 17, 1], 'foam', FINE);
  }
  for (let i = 0; i < 14; i++) {
    stage.at(random(0, 1000), y + random(28, 60), {}, () => {
      stage.line(`M0 0 Q18 7 ${random(34, 54)} 0`, [1, 3.5, 1], random.pick(['shallow+1', 'sea-1']), FINE);
    });
  }
}

export function surf(stage: Stage): void {
  boulder(stage, 684, 710, 0.9);
  boulder(stage, 622, 716, 0.5);
  for (const x of [660, 810, 960]) stage.fill(puff(stage, x, 715, 68, 9, 15), 'foam', { brush: 0 });
}

export function headland(stage: Stage): void {
  stage.fill('M742 560 C716 600 700 650 690 692 C800 716 1100 730 1300 730 L1300 520 Z', ['rock-2.5', 'rock-1'], {
    brush: 1.8,
    land: true,
  });
  for (let y = 668; y < 750; y += 52) {
    for (let x = 760 - (y - 668) * 0.2; x < 1330; x += stage.random(84, 140)) {
      boulder(stage, x, y + stage.random(-8, 8), y < 670 ? stage.random(1.3, 1.7) : stage.random(0.8, 1.25));
    }
  }
  const turf = stage.fill(
    'M722 576 C740 530 830 508 940 504 C1080 496 1180 470 1300 484 L1300 622 C1260 640 1220 630 1196 614 C1150 636 1090 630 1062 610 C1020 628 960 624 934 604 C890 618 846 610 826 592 C790 602 764 594 756 580 Q736 588 722 576 Z',
    ['field', 'grass', 'grass-1'],
    { brush: -0.15, land: true },
  );
  stage.shade('M900 562 L990 546 1300 566 1300 600 Z', turf, 0.3);
  tree(stage, 1236, 530, 1.5, 'leaf');
  house(stage, 1110, 556, 1.45, 'white', 'blue');
  stage.fill(puff(stage, 1206, 552, 30, 16, 8), ['leaf+1', 'leaf-1']);
  for (let i = 0; i < 22; i++) {
    const x = stage.random(780, 1270);
    const y = stage.random(574, 596);
    if (i % 2) tuft(stage, x, y, 13, 'leaf');
    else flower(stage, x, y, 6, stage.random.pick(['white', 'pink']));
  }
}

export function bunting(stage: Stage): void {
  const cord = pointsOf('M972 226 Q1040 400 1146 436');
  stage.line(cord, 2, 'ink');
  for (let i = 0; i < 7; i++) {
    stage.at(...cord[8 + i * 12], { turn: 0.85 - i * 0.09 }, () =>
      stage.fill('M-11 0 L11 0 0 27 Z', ['gold', 'teal', 'pink-1'][i % 3]),
    );
  }
}

export function beach(stage: Stage): void {
  const { random } = stage;
  const shore = 'M-20 812 C140 770 300 812 480 806 C700 798 860 770 1000 742 C1100 722 1200 700 1300 696';
  stage.fill(
    [
      ...pointsOf(shore).map(([x, y]): Point => [x, y - 12 - 15 * Math.abs(Math.sin(x / 31 + noise(x / 140, 3)))]),
      [1300, 860],
      [-20, 860],
    ],
    'foam',
    { brush: 0 },
  );
  const sand = land(stage, shore, ['sand+0.4', 'sand', 'sand-0.7'], { to: 980, brush: -0.1 });
  stage.line(shore, [30, 50, 26, 44, 20], 'sand-1.5', { within: sand, veil: 0.55 });
  for (let i = 0; i < 90; i++) {
    stage.dot(random(0, 1280), random(770, 950), random(1.2, 2.8), random.pick(['sand-3', 'sand-2', 'white']), {
      within: sand,
      fine: true,
    });
  }
}

export function sandcastle(stage: Stage): void {
  const turret = (x: number, width: number, height: number): void => {
    const battlements = [1, 2, 3, 4].map((step) => {
      const edge = x - width / 2 + (step * width) / 5;
      return step % 2 ? `${edge} ${-height} ${edge} ${11 - height}` : `${edge} ${11 - height} ${edge} ${-height}`;
    });
    const outline = `M${x - width * 0.62} 0 L${x - width / 2} ${-height} ${battlements.join(' ')} ${x + width / 2} ${-height} ${x + width * 0.62} 0 Z`;
    const body = stage.fill(outline, ['wetSand+0.3', 'wetSand-0.6'], { brush: 1.5 });
    stage.shade(
      `M${x + width * 0.14} ${-height} L${x + width * 0.2} 0 ${x + width} 0 ${x + width} ${-height} Z`,
      body,
      0.25,
    );
    stage.line(`M${x - 2} ${-height + 26} L${x - 2} ${-height + 36}`, 8, 'wood');
  };
  stage.shade(arc(24, 4, 116, 13), undefined, 0.3);
  stage.line('M0 -110 L0 -166', 3, 'wood');
  stage.fill('M1 -167 Q20 -166 40 -152 Q20 -150 1 -141 Z', 'pink-1');
  turret(0, 56, 122);
  stage.rect(-50, -50, 100, 52, 'wetSand+0.8');
  turret(-60, 44, 80);
  turret(60, 44, 74);
  stage.fill('M-15 2 L-15 -20 C-15 -42 15 -42 15 -20 L15 2 Z', 'wood');
  stage.at(128, 14, { turn: 0.12 }, () => {
    stage.line(arc(0, -48, 27, 28, 3.14, 6.28), 3.5, 'hero');
    const pail = stage.fill('M-28 -48 L28 -48 21 0 Q0 6 -21 0 Z', 'teal');
    stage.fill(star(0, -21, 12, 5, 0.5), 'white', { within: pail });
    stage.line('M-29 -48 L29 -48', 8, 'gold');
  });
}

export function shells(stage: Stage): void {
  stage.fill(star(556, 880, 35, 5, 0.46, 0.3), ['fur+1.5', 'fur']);
  for (let offset = 0; offset < 5; offset++) {
    stage.dot(556 + 15 * Math.sin(0.3 + offset * 1.257), 880 - 15 * Math.cos(0.3 + offset * 1.257), 2.4, 'white', FINE);
  }
  for (const [x, y, turn, role] of [
    [968, 884, 0.4, 'pink'],
    [1040, 812, -0.4, 'plum+3'],
  ] as const) {
    stage.at(x, y, { turn }, () => {
      stage.fill('M-8 16 L-6 10 C-34 -4 -24 -20 -14 -19 C-10 -28 10 -28 14 -19 C24 -20 34 -4 6 10 L8 16 Z', role);
      for (const offset of [-14, 0, 14]) stage.line(`M${offset / 6} 8 L${offset} -17`, 1.8, 'pink-2', FINE);
    });
  }
}

export function duneGrass(stage: Stage): void {
  frond(stage, 1262, 970, 230, -0.15, 'deep');
  tuft(stage, 1190, 975, 170, 'leaf', 8);
  tuft(stage, 1120, 975, 100, 'grass-1', 6);
  tuft(stage, 50, 975, 150, 'leaf', 8);
  tuft(stage, 110, 975, 80, 'deep', 5);
  for (const [x, y] of [
    [1150, 846],
    [1212, 872],
    [1096, 896],
    [66, 868],
  ]) {
    flower(stage, x, y, 19, 'pink', 100);
  }
}
