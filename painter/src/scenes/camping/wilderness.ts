import type { Stage } from '../../stage';
import { FINE, flower, frond, land, tuft } from '../props';

function drawPeak(stage: Stage, x: number, y: number, size: number, role: string, flip = false): void {
  stage.at(x, y, { size, flip }, () => {
    const rock = stage.fill(
      'M-300 320 L-170 160 -136 146 -60 50 -12 4 Q0 -6 12 6 L76 84 104 92 190 200 310 320 Z',
      [role, `${role}+2`],
      { land: true, brush: 1.1 },
    );
    stage.fill('M-130 -20 L130 -20 120 112 76 136 52 108 22 152 -8 112 -44 140 -62 106 -130 128 Z', 'white', {
      within: rock,
    });
    stage.shade('M0 -10 L-18 70 10 120 -40 200 -10 330 -320 330 -320 -10 Z', rock, 0.34);
  });
}

function drawFir(stage: Stage, x: number, y: number, height: number, role: string): void {
  stage.at(x, y, { size: height / 100 }, () => {
    stage.rect(-3, -12, 6, 14, 'wood-1');
    const boughs = stage.fill(
      'M0 -100 Q7 -80 17 -68 L9 -67 Q15 -50 25 -40 L15 -39 Q21 -22 33 -12 Q0 -2 -33 -12 Q-21 -22 -15 -39 L-25 -40 Q-15 -50 -9 -67 L-17 -68 Q-7 -80 0 -100 Z',
      [`${role}+1`, role],
      { brush: 1.4 },
    );
    if (height > 120) stage.shade('M0 -104 L-4 -66 2 -60 -6 -38 0 -32 -8 0 -40 0 -40 -104 Z', boughs, 0.3);
  });
}

export function drawMountains(stage: Stage): void {
  land(stage, 'M-20 400 L130 372 220 396 330 366 480 400 760 380 870 330 1000 390', ['far+2', 'far+3'], { to: 480 });
  drawPeak(stage, 1110, 180, 0.98, 'far+0.3', true);
  drawPeak(stage, 620, 160, 1.05, 'far');
}

export function drawRipple(stage: Stage, x: number, y: number, width: number): void {
  stage.at(x, y, { size: width / 100 }, () => {
    stage.line('M-50 0 Q-36 3 -24 0 Q-12 4 0 1 Q12 4 24 0 Q36 3 50 -1', [0.6, 3, 3, 0.6], 'foam');
  });
}

export function drawLake(stage: Stage): void {
  const { random } = stage;
  land(stage, 'M-20 420 C160 400 320 440 520 452 C760 466 1000 462 1300 436', ['hill+1', 'hill'], { to: 520 });
  for (const x of [120, 164, 214, 270, 316, 668, 712, 760, 802, 850, 892, 1216, 1256]) {
    drawFir(stage, x, random(474, 482), random(64, 104), random.pick(['hill-1', 'hill-2']));
  }
  stage.fill('M-20 486 Q640 476 1300 486 L1300 720 -20 720 Z', ['shallow', 'sea', 'sea-0.6'], { land: true, brush: 0 });
  for (let count = 0; count < 30; count++) {
    stage.at(random(80, 1260), random(498, 650), {}, () => {
      stage.line(`M0 0 Q20 4 ${random(40, 80)} 0`, [1, 4, 1], random.pick(['foam', 'skyLow', 'sea-1']), FINE);
    });
  }
}

function drawBulrushes(stage: Stage, x: number, y: number): void {
  for (const [lean, height] of [
    [-16, 70],
    [6, 88],
  ]) {
    stage.line(`M${x} ${y} L${x + lean} ${y - height - 12}`, 2.5, 'deep');
    stage.line(`M${x + lean * 0.7} ${y - height + 18} L${x + lean * 0.9} ${y - height}`, 10, 'wood');
  }
  tuft(stage, x, y, 62, 'leaf', 5);
}

export function drawClearing(stage: Stage): void {
  const { random } = stage;
  const turf = land(
    stage,
    'M-20 560 C200 540 480 580 700 628 C900 672 1100 690 1300 664',
    ['field', 'grass', 'grass-1.5'],
    {
      to: 980,
      brush: 0.1,
    },
  );
  stage.fill(
    'M400 790 C440 720 700 720 900 750 C1100 760 1230 810 1220 870 C1200 930 960 940 760 918 C560 904 370 870 400 790 Z',
    ['sand-0.4', 'sand-1.2'],
    { within: turf, land: true, brush: 0 },
  );
  drawFir(stage, 156, 576, 160, 'deep+1');
  drawFir(stage, 236, 580, 200, 'leaf');
  drawBulrushes(stage, 1226, 716);
  for (let count = 0; count < 16; count++) {
    tuft(stage, random(100, 380), random(610, 800), 16, 'leaf');
    tuft(stage, random(900, 1260), random(700, 750), 15, 'leaf');
  }
}

function drawPineBough(stage: Stage, x: number, y: number, size: number, role: string): void {
  stage.at(x, y, { size }, () => {
    stage.fill(
      'M-120 -90 L20 -90 C80 -30 170 0 250 4 Q226 26 184 22 Q176 46 128 36 Q112 62 68 46 Q44 72 6 52 Q-30 74 -60 52 L-120 60 Z',
      [`${role}+0.6`, role],
      { brush: 0.7 },
    );
    for (const offsetX of [0, 50, 100, 150]) {
      stage.line(
        `M${offsetX - 10} ${offsetX / 9 - 14} Q${offsetX} 10 ${offsetX + 20} ${28 - offsetX / 10}`,
        [1, 4, 1],
        `${role}+2`,
        FINE,
      );
    }
  });
}

export function drawOldPine(stage: Stage): void {
  stage.line('M60 366 C140 326 260 328 372 322', [34, 22, 9], 'wood-0.6');
  const trunk = stage.fill(
    'M-20 -20 L82 -20 C84 240 84 520 98 660 Q106 706 136 724 Q60 744 -20 730 Z',
    ['wood', 'wood-1'],
    {
      brush: 1.57,
    },
  );
  stage.shade('M-20 -20 L40 -20 Q34 400 50 750 L-20 750 Z', trunk, 0.3);
  for (let y = 220; y < 680; y += 56) {
    const x = stage.random(44, 72);
    stage.line(`M${x} ${y} Q${x - 5} ${y + 24} ${x} ${y + 50}`, [1, 4, 1], 'wood-2.5', FINE);
  }
  for (const turn of [1, 1.6, 2.2]) stage.at(364, 322, { turn }, () => tuft(stage, 0, 0, 60, 'leaf', 5));
  const pineCone = stage.fill('M322 328 C346 332 338 364 322 374 C306 364 298 332 322 328 Z', 'wood+0.6');
  for (const y of [338, 349, 360])
    stage.line(`M304 ${y} Q313 ${y + 8} 322 ${y} Q331 ${y + 8} 340 ${y}`, 2.4, 'wood-3', { within: pineCone });
  drawPineBough(stage, 10, 168, 0.62, 'deep');
  drawPineBough(stage, 40, 84, 0.84, 'leaf-0.6');
  drawPineBough(stage, 90, 14, 1.2, 'leaf+0.4');
}

function drawToadstool(stage: Stage, x: number, y: number, size: number, turn: number): void {
  stage.at(x, y, { size, turn }, () => {
    stage.line('M0 -4 L0 -28', [16, 11], 'white');
    const cap = stage.fill('M-30 -24 C-28 -62 28 -62 30 -24 Q0 -16 -30 -24 Z', 'hero');
    for (const spot of [-16, 0, 16])
      stage.dot(spot, Math.abs(spot) * 0.6 - 42, 4.6, 'white', { within: cap, bare: true });
  });
}

export function drawUndergrowth(stage: Stage): void {
  frond(stage, 30, 970, 170, 0.1, 'deep');
  frond(stage, 1270, 995, 130, -0.1, 'deep');
  tuft(stage, 1180, 975, 70, 'leaf', 6);
  tuft(stage, 640, 970, 64, 'leaf', 6);
  drawToadstool(stage, 400, 928, 0.85, -0.1);
  drawToadstool(stage, 440, 930, 0.58, 0.2);
  for (const x of [300, 690, 760, 850]) flower(stage, x, stage.random(904, 914), 13, x % 20 ? 'white' : 'plum+2', 40);
}
