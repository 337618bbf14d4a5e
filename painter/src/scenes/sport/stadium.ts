import { star } from '../../geometry';
import type { Stage } from '../../stage';
import { flower, land, mouse, tree, tuft } from '../props';
import { drawMirrored } from '../props/expressions';
import { WHOLE } from '../props/figures';

const TEAM_COLOURS = ['hero', 'gold', 'blue+1', 'plum', 'teal'];
const FUR_COLOURS = ['wood+1.5', 'white', 'fur+1', 'rock+2'];
const EAR_PATHS = [
  'M4 -44 C2 -62 24 -58 14 -38 Z',
  'M2 -44 C0 -78 20 -76 12 -42 Z',
  'M2 -46 L15 -60 15 -38 Z',
  'M4 -44 C6 -68 36 -50 14 -34 Z',
];

function drawSpectator(stage: Stage, index: number): void {
  const furRole = FUR_COLOURS[index % FUR_COLOURS.length];
  const shirtRole = TEAM_COLOURS[index % TEAM_COLOURS.length];
  drawMirrored(stage, () => {
    stage.fill(EAR_PATHS[index % EAR_PATHS.length], furRole);
    if (index % 3 === 0) stage.line('M10 -12 L26 -34', 8, shirtRole);
  });
  stage.fill('M-17 4 C-20 -30 20 -30 17 4 Z', shirtRole, WHOLE);
  stage.oval(0, -34, 17, 15, furRole, WHOLE);
  for (const x of [-6, 6]) stage.dot(x, -37, 2.2, 'ink', { kind: 'eye' });
  stage.line('M-5 -29 Q0 -24 5 -29', 2, 'ink');
}

/** Draws two rows of spectators under an awning. The origin is the bottom left corner. */
export function drawGrandstand(stage: Stage): void {
  stage.rect(0, -170, 420, 170, 'blue+4', { brush: 0, whole: true });
  for (const [rowIndex, y] of [-78, -22].entries()) {
    for (let seatIndex = 0; seatIndex < 7; seatIndex++) {
      stage.at(36 + seatIndex * 56 + rowIndex * 26, y, {}, () => drawSpectator(stage, seatIndex + rowIndex * 7));
    }
    stage.rect(0, y, 420, 10 + rowIndex * 16, 'white', { brush: 0 });
  }
  stage.line('M0 8 L0 -180', 9, 'blue');
  for (let index = 0; index < 12; index++) {
    stage.at(24 + index * 34, -20, {}, () =>
      stage.fill('M-14 0 L14 0 0 24 Z', TEAM_COLOURS[index % TEAM_COLOURS.length]),
    );
  }
  ['hero', 'gold', 'plum'].forEach((role, index) => {
    stage.at(40 + index * 120, -210, {}, () => {
      stage.line('M0 0 L0 -70', 4, 'wood');
      stage.fill('M2 -70 Q26 -76 56 -52 Q26 -50 2 -38 Z', role, WHOLE);
    });
  });
  for (let index = 0; index < 11; index++) {
    stage.at(index * 40 - 20, -176, {}, () => {
      stage.fill('M22 -40 L62 -40 40 0 C40 26 0 26 0 0 Z', index % 2 ? 'white' : 'blue+1', WHOLE);
    });
  }
}

export function drawParkland(stage: Stage): void {
  land(stage, 'M-20 420 C120 370 260 400 380 420 C520 380 700 390 860 420 L1300 420', ['far+1', 'far+2.5'], {
    to: 540,
  });
  land(stage, 'M-20 460 C200 430 420 470 640 450 C860 430 1100 450 1300 440', ['hill', 'hill+1'], { to: 560 });
  tree(stage, 36, 494, 1.3, 'deep+1', true);
  tree(stage, 384, 488, 0.7, 'leaf+1', true);
  tree(stage, 770, 484, 0.95, 'deep+1', true);
  tree(stage, 826, 492, 1.1, 'leaf');
}

export function drawPitch(stage: Stage): void {
  const { random } = stage;
  land(stage, 'M-20 496 Q640 476 1300 484', ['track+1', 'track'], { to: 640, brush: 0 });
  for (const y of [518, 546, 576]) stage.line(`M-20 ${y} Q640 ${y - 24} 1300 ${y - 18}`, 3.5, 'white', { bare: true });
  const turf = land(stage, 'M-20 606 Q640 574 1300 582', ['grass+1', 'grass', 'grass-1'], { to: 980, brush: 0 });
  for (let x = -80; x < 1300; x += 260) {
    const [nearLeft, nearRight] = [x, x + 130].map((farX) => 640 + (farX - 640) * 1.7);
    stage.fill(`M${x} 570 L${x + 130} 570 ${nearRight} 980 ${nearLeft} 980 Z`, ['grass', 'grass-1.8'], {
      within: turf,
      bare: true,
      land: true,
      brush: 0.15,
    });
  }
  stage.line('M-20 692 L1300 692', 6, 'white', { bare: true });
  for (let count = 0; count < 34; count++)
    tuft(stage, random(30, 1250), random(720, 940), random(14, 24), random.pick(['leaf', 'field']));
  for (const [x, y] of [
    [380, 896],
    [424, 912],
    [690, 912],
    [1190, 900],
    [1222, 872],
  ])
    flower(stage, x, y, 13, 'white', 30);
}

/** Draws a football goal whose goal line is centred on the origin. */
export function drawGoal(stage: Stage): void {
  const net = stage.rect(-170, -220, 340, 220, 'deep', { veil: 0.6, bare: true });
  for (let x = -142; x < 170; x += 28)
    stage.line(`M${x} -220 Q${x * 0.92} -120 ${x * 0.94} -16`, 2.4, 'white', { within: net, bare: true });
  for (let y = -192; y < 0; y += 29)
    stage.line(`M-170 ${y} Q0 ${y + 10} 170 ${y}`, 2.4, 'white', { within: net, bare: true });
  stage.fill('M-178 2 L-178 -228 178 -228 178 2 163 2 163 -213 -163 -213 -163 2 Z', 'white', WHOLE);
}

export function drawTrophy(stage: Stage): void {
  stage.at(0, -96, { size: 1.15, flip: true }, () => mouse(stage, 'teal'));
  drawMirrored(stage, () => stage.line('M40 -104 C84 -116 76 -62 28 -62', 9, 'gold-0.8'));
  stage.fill('M-8 -48 L8 -48 Q8 -28 26 -22 L-26 -22 Q-8 -28 -8 -48 Z', 'gold-0.8');
  stage.fill('M-48 -114 L48 -114 C50 -20 -50 -20 -48 -114 Z', ['gold+1.2', 'gold-0.2'], WHOLE);
  stage.line('M-48 -114 L48 -114', 9, 'gold+2');
  stage.fill(star(0, -80, 20, 5, 0.5), 'white');
  stage.rect(-40, -24, 80, 24, 'wood-0.6', WHOLE);
  stage.rect(-18, -17, 36, 10, 'gold+1');
}

/** Draws a propeller plane that flies left and tows a banner. */
export function drawBannerPlane(stage: Stage): void {
  for (const y of [-20, 28]) stage.line(`M74 -2 L130 ${y}`, 2, 'ink+1');
  const banner = stage.fill('M130 -22 C200 -46 250 4 340 -20 L322 8 344 30 C250 56 200 6 130 30 Z', 'white', WHOLE);
  [
    [164, -3],
    [226, 3],
    [288, 11],
  ].forEach(([x, y], index) => stage.fill(star(x, y, 18, 5, 0.5), TEAM_COLOURS[index], { within: banner }));
  stage.line('M-34 14 L-38 40', 5, 'ink+2');
  stage.dot(-38, 42, 10, 'ink+1');
  stage.fill('M44 -8 L62 -42 Q78 -46 76 -4 Z', 'gold', WHOLE);
  stage.fill('M-42 -18 C-36 -50 4 -48 12 -14 Z', 'skyPale', WHOLE);
  stage.fill('M-72 0 C-72 -34 0 -22 76 -8 Q82 0 72 4 C0 28 -72 32 -72 0 Z', 'hero', WHOLE);
  stage.fill('M-34 2 L4 0 30 40 Q16 52 2 44 Z', 'gold', WHOLE);
  for (const y of [-18, 18]) stage.oval(-77, y, 5.5, 18, 'wood');
  stage.dot(-76, 0, 7, 'gold');
}
