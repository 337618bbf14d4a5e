import { headingAt, lerp, pointsOf, star, type Point } from '../../geometry';
import type { Stage } from '../../stage';
import { drawCheek, drawGrin, drawMirrored, drawWideEye } from '../props/expressions';
import { WHOLE } from '../props/figures';
import { drawCardFan, drawController, drawDie, drawPawn, drawTrophy } from './pieces';

const BOARD_COLUMN_COUNT = 7;
const BOARD_ROW_COUNT = 3;
const SQUARE_ROLES = ['hero+1.5', 'gold', 'teal+2', 'mint', 'pink'];

/** Projects a grid corner of the board onto the table, in the octopus's coordinates. */
function projectBoardPoint(column: number, row: number): Point {
  const depth = row / BOARD_ROW_COUNT;
  return [(column / BOARD_COLUMN_COUNT - 0.5) * lerp(360, 460, depth), lerp(300, 424, depth)];
}

function createBoardArea(left: number, top: number, right: number, bottom: number): string {
  const corners = [
    projectBoardPoint(left, top),
    projectBoardPoint(right, top),
    projectBoardPoint(right, bottom),
    projectBoardPoint(left, bottom),
  ];
  return `M${corners.join(' L')} Z`;
}

function drawBoard(stage: Stage): void {
  stage.fill(createBoardArea(-0.2, -0.22, BOARD_COLUMN_COUNT + 0.2, BOARD_ROW_COUNT + 0.25), 'blue', WHOLE);
  for (let index = 0; index < BOARD_COLUMN_COUNT * BOARD_ROW_COUNT; index++) {
    const [column, row] = [index % BOARD_COLUMN_COUNT, Math.floor(index / BOARD_COLUMN_COUNT)];
    const role = index % 2 ? 'white' : SQUARE_ROLES[(index / 2) % SQUARE_ROLES.length];
    stage.fill(createBoardArea(column, row, column + 1, row + 1), role, WHOLE);
  }
  drawPawn(stage, ...projectBoardPoint(1.5, 2.6), 'blue');
  drawPawn(stage, ...projectBoardPoint(3.5, 2.6), 'teal-0.5');
  drawPawn(stage, ...projectBoardPoint(5.5, 2.6), 'hero');
}

function drawArm(stage: Stage, path: string, role: string): void {
  const spine = pointsOf(path);
  const arm = stage.line(spine, [60, 48, 36, 18], role, WHOLE);
  for (let index = 16; index < spine.length - 6; index += 11) {
    const fraction = index / spine.length;
    const normal = headingAt(spine, index, 2) + Math.PI / 2;
    const offset = lerp(17, 3, fraction);
    const [x, y] = spine[index];
    stage.dot(x + Math.cos(normal) * offset, y + Math.sin(normal) * offset, lerp(9, 4.5, fraction), 'white', {
      within: arm,
      bare: true,
    });
  }
}

function drawHead(stage: Stage): void {
  const head = stage.fill(
    'M-98 108 C-162 50 -160 -144 0 -144 C160 -144 162 50 98 108 C66 156 -66 156 -98 108 Z',
    ['octopus+1', 'octopus'],
    WHOLE,
  );
  for (const [x, y, radius] of [
    [-84, -70, 15],
    [-54, -98, 10],
    [-104, -36, 8],
    [98, -50, 10],
  ])
    stage.dot(x, y, radius, 'octopus+2.6', { within: head, bare: true });
  for (const x of [-46, 46]) {
    drawWideEye(stage, x, 6, 30, -Math.sign(x) * 0.4);
    stage.line(`M${x - 16} -40 Q${x} -52 ${x + 16} -40`, [3, 6, 3], 'octopus-3');
    drawCheek(stage, x * 1.8, 56, 19);
  }
  drawGrin(stage, 0, 56, 36);
  stage.at(34, -128, { turn: 0.26 }, () => {
    stage.fill('M-52 4 L-62 -56 -28 -32 0 -70 28 -32 62 -56 52 4 Q0 -8 -52 4 Z', ['gold+1', 'gold-0.3'], WHOLE);
    stage.fill(star(0, -24, 13, 4, 0.6), 'hero');
  });
}

/** The origin is the centre of the head. The board is part of the subject. */
export function drawOctopus(stage: Stage): void {
  drawBoard(stage);
  stage.at(-206, -76, { turn: -0.2, size: 0.95 }, () => drawCardFan(stage));
  drawMirrored(stage, () => {
    drawArm(stage, 'M70 96 C170 130 206 60 186 0 C174 -40 186 -72 208 -96', 'octopus-0.5');
    drawArm(stage, 'M60 120 C130 196 226 204 262 136 Q272 116 270 96', 'octopus-0.2');
    drawArm(stage, 'M44 124 C70 220 150 286 208 270 C246 256 228 218 204 232', 'octopus-0.5');
  });
  stage.at(0, 0, { flip: true }, () =>
    drawArm(stage, 'M22 120 C24 200 30 300 84 310 C124 314 120 274 96 278', 'octopus'),
  );
  drawArm(stage, 'M22 120 C26 200 34 280 80 300 Q126 316 127 346', 'octopus');
  stage.at(228, -142, { turn: 0.3 }, () => drawDie(stage));
  stage.at(-274, 72, { turn: -0.2, size: 0.92 }, () => drawController(stage));
  stage.at(272, 92, { turn: 0.12 }, () => drawTrophy(stage));
  stage.at(0, 0, { turn: -0.05 }, () => drawHead(stage));
}
