import { TAU, arc, star } from '../../geometry';
import type { Stage } from '../../stage';
import { eye, flower, frond, land, mouse, puff, tuft } from '../props';
import { drawMirrored } from '../props/expressions';
import { WHOLE } from '../props/figures';

const ARCH_BULB_COUNT = 19;

export function drawSkyline(stage: Stage): void {
  for (const [x, top, width, role] of [
    [10, 470, 70, 'far+1'],
    [190, 440, 70, 'far'],
    [1010, 420, 74, 'far+1'],
    [1150, 400, 64, 'far'],
    [1084, 462, 70, 'far+1.6'],
    [1214, 450, 70, 'far+1'],
  ] as const) {
    stage.fill(`M${x} 640 L${x} ${top} ${x + width / 2} ${top - 30} ${x + width} ${top} ${x + width} 640 Z`, role, {
      brush: 1.57,
    });
    for (let y = top + 14; y < 560; y += 36) {
      for (const offsetX of [14, width - 26]) stage.rect(x + offsetX, y, 12, 18, 'lamp+1', { lit: true, fine: true });
    }
  }
}

export function drawPark(stage: Stage): void {
  for (const x of [30, 190, 1090, 1240]) stage.fill(puff(stage, x, 610, 96, 60, 11), ['leaf+2', 'leaf']);
  land(stage, 'M-20 640 C300 620 900 650 1300 630', ['field', 'grass', 'grass-0.8'], { to: 980, brush: -0.9 });
  for (let index = 0; index < 30; index++)
    tuft(stage, stage.random(30, 1250), stage.random(860, 940), stage.random(14, 24), 'leaf');
}

/** The origin is the centre of the arch, at floor level. */
export function drawBandstand(stage: Stage): void {
  const backdrop = stage.fill(arc(0, 0, 400, 570, Math.PI, TAU), ['backdrop-0.6', 'backdrop+0.8'], { brush: 1.57 });
  for (const rotation of [-0.96, -0.48, 0, 0.48, 0.96]) {
    stage.at(0, 0, { turn: rotation }, () =>
      stage.fill('M-8 0 L-72 -600 72 -600 8 0 Z', 'backdrop+1.6', { within: backdrop, brush: rotation + 1.57 }),
    );
  }
  drawMirrored(stage, () => {
    for (const [x, y, radius] of [
      [70, -500, 17],
      [190, -400, 20],
      [250, -290, 13],
    ])
      stage.fill(star(x, y, radius, 5, 0.48, 0.2), 'lamp', { lit: true });
  });
  stage.line(arc(0, 0, 404, 574, Math.PI, TAU), 46, 'hero', { brush: 0 });
  for (let index = 0; index < ARCH_BULB_COUNT; index++) {
    const angle = Math.PI * (1 + (index + 0.5) / ARCH_BULB_COUNT);
    const [x, y] = [Math.cos(angle) * 404, Math.sin(angle) * 574];
    stage.dot(x, y, 12, 'lamp', { lit: true, whole: true });
    stage.glow(x, y, 50, 0.4, { onlyAfterDark: true });
  }
}

export function drawPlatform(stage: Stage): void {
  stage.fill('M50 760 Q640 830 1230 760 L1230 806 Q640 886 50 806 Z', 'blue', { brush: 0 });
  for (let index = 0; index < 20; index++) {
    const fraction = (index + 0.5) / 20;
    stage.oval(
      50 + fraction * 1180,
      760 + 140 * fraction * (1 - fraction),
      29,
      28,
      index % 2 ? 'white' : 'hero',
      WHOLE,
    );
  }
  const floor = stage.fill('M90 664 L1190 664 1240 760 Q640 830 40 760 Z', ['timber-0.4', 'timber+0.8'], {
    land: true,
    brush: 0,
  });
  for (let x = 140; x < 1180; x += 72)
    stage.line(`M${x} 664 L${640 + (x - 640) * 1.16} 810`, 2.5, 'timber-2', { within: floor, fine: true });
}

export function drawLoudspeaker(stage: Stage): void {
  stage.rect(-70, -250, 140, 250, ['teal+0.5', 'teal-0.8'], WHOLE);
  for (const [y, radius] of [
    [-190, 36],
    [-80, 52],
  ]) {
    stage.dot(0, y, radius, 'cream', WHOLE);
    stage.dot(0, y, radius - 8, 'ink+1.5', WHOLE);
    stage.dot(0, y, radius * 0.3, 'gold');
  }
}

export function drawNote(stage: Stage, role: string): void {
  stage.fill(
    'M8 -4 L8 -62 15 -62 C18 -46 44 -44 32 -16 Q32 -36 15 -40 L15 2 C14 22 -22 22 -18 4 Q-12 -12 8 -4 Z',
    role,
    { lit: true, whole: true },
  );
}

export function drawBeamedNotes(stage: Stage, role: string): void {
  stage.fill(
    'M-14 -4 L-14 -56 38 -68 38 -8 C37 12 1 12 5 -6 Q11 -22 31 -14 L31 -50 -7 -41 -7 2 C-8 22 -44 22 -40 4 Q-34 -12 -14 -4 Z',
    role,
    { lit: true, whole: true },
  );
}

export function drawChick(stage: Stage): void {
  for (const leg of ['M-6 -16 L-8 0 2 0', 'M8 -18 L22 -8 28 -16']) stage.line(leg, 4, 'fur');
  for (const x of [-8, 2, 11]) stage.line(`M2 -72 L${x} -84`, [4, 6], 'gold');
  stage.fill('M18 -66 L34 -64 20 -54 Z', 'fur');
  stage.fill(
    'M-14 -52 C-20 -86 28 -86 21 -52 C40 -8 -30 0 -32 -42 Q-22 -40 -14 -52 Z',
    ['gold+1.4', 'gold+0.5'],
    WHOLE,
  );
  stage.fill('M6 -40 C6 -18 -18 -22 -18 -42 Z', 'gold-0.4');
  eye(stage, 9, -63, 4);
}

export function drawConductor(stage: Stage): void {
  stage.line('M-14 -4 C-40 0 -36 -24 -54 -22', [4, 2], 'pink');
  stage.line('M-28 -49 L-48 -84', 3.5, 'white');
  mouse(stage, 'plum');
}

export function drawFlowerBorder(stage: Stage): void {
  drawMirrored(stage, () => {
    frond(stage, 616, 25, 150, -0.2, 'deep');
    for (const [x, y, radius, role] of [
      [560, -84, 22, 'pink'],
      [506, -58, 20, 'white'],
    ] as const)
      flower(stage, x, y, radius, role, 80);
  });
}
