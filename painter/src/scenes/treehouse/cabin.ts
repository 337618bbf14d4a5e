import { pointsOf } from '../../geometry';
import type { Stage } from '../../stage';
import { flower, mouse } from '../props';
import { drawHeart, drawMirrored } from '../props/expressions';
import { WHOLE } from '../props/figures';

const FLAG_ROLES = ['hero', 'gold', 'teal+1', 'pink', 'white'];

function drawTower(stage: Stage): void {
  const wall = stage.fill('M70 0 L76 -250 178 -246 172 0 Z', ['gold+1.2', 'gold'], { brush: 0 });
  for (let y = -222; y < 0; y += 28) stage.line(`M70 ${y} L180 ${y + 2}`, 2.5, 'gold-2', { within: wall, fine: true });
  stage.line('M130 -340 L131 -404', 5, 'white');
  stage.fill('M133 -404 Q160 -406 192 -388 Q160 -372 133 -368 Z', 'hero', WHOLE);
  stage.fill('M54 -244 Q106 -286 130 -352 Q150 -284 200 -238 Q128 -228 54 -244 Z', ['plum+1', 'plum-0.5'], {
    brush: 1.2,
  });
  stage.dot(128, -186, 31, 'white', WHOLE);
  stage.dot(128, -186, 23, 'window', WHOLE);
  for (const bar of ['M105 -186 L151 -186', 'M128 -209 L128 -163']) stage.line(bar, 4, 'white');
  stage.fill('M100 0 L100 -76 C100 -120 158 -120 158 -76 L158 0 Z', 'window', WHOLE);
  stage.glow(128, -186, 70, 0.5, { onlyAfterDark: true });
}

function drawShutteredWindow(stage: Stage): void {
  drawMirrored(stage, () => stage.fill('M26 -28 L44 -33 44 33 26 28 Z', 'teal'));
  stage.rect(-28, -30, 56, 60, 'white', WHOLE);
  stage.rect(-22, -24, 44, 48, 'window', WHOLE);
  for (const bar of ['M-22 0 L22 0', 'M0 -24 L0 24']) stage.line(bar, 4, 'white');
  ['pink', 'white', 'hero+1'].forEach((role, index) => flower(stage, (index - 1) * 22, 27, 12, role));
  stage.fill('M-36 34 L36 34 30 52 -30 52 Z', 'fur');
  stage.glow(0, 0, 80, 0.5, { onlyAfterDark: true });
}

function drawCabin(stage: Stage): void {
  const wall = stage.fill('M-142 0 L-150 -170 -34 -284 90 -170 84 0 Z', 'white', { brush: 0, whole: true });
  for (let y = -252; y < 0; y += 28)
    stage.line(`M-152 ${y} L92 ${y - 2}`, 2.5, 'timber-1', { within: wall, fine: true });
  stage.shade('M-160 -140 L-34 -250 100 -136 -34 -320 Z', wall, 0.3);
  stage.fill(
    'M-188 -166 Q-100 -228 -34 -320 Q34 -228 120 -168 L102 -140 Q24 -196 -34 -266 Q-92 -196 -170 -138 Z',
    ['hero+1', 'hero-0.3'],
    WHOLE,
  );
  drawHeart(stage, -34, -192, 24, 'pink-1');
  stage.fill('M-128 0 L-128 -94 C-128 -152 -42 -152 -42 -94 L-42 0 Z', 'blue', WHOLE);
  stage.fill('M-120 0 L-120 -94 C-120 -141 -50 -141 -50 -94 L-50 0 Z', ['blue+2.5', 'blue+1.2'], WHOLE);
  stage.dot(-85, -96, 14, 'lamp', { lit: true });
  stage.dot(-62, -56, 5.5, 'gold');
  stage.at(22, -114, {}, () => drawShutteredWindow(stage));
}

function drawDeck(stage: Stage): void {
  for (let x = -20; x <= 84; x += 26) stage.line(`M${x} 0 L${x} -42`, 8, 'timber-1');
  stage.line('M-26 -44 L90 -44', 10, 'timber-1');
  stage.fill('M-232 -2 L190 -2 190 26 -232 26 Z', ['timber+0.5', 'timber-0.8'], { brush: 0 });
  for (const path of ['M-230 24 Q-180 46 -126 24', 'M-40 24 Q16 46 66 24']) {
    const cord = pointsOf(path);
    stage.line(cord, 2.5, 'white');
    [0.17, 0.5, 0.83].forEach((fraction, index) => {
      const [x, y] = cord[Math.floor(fraction * cord.length)];
      stage.at(x, y, { turn: 0.25 - index * 0.25 }, () =>
        stage.fill('M-15 0 L15 0 0 36 Z', FLAG_ROLES[index + (x > -60 ? 2 : 0)]),
      );
    });
  }
}

function drawLadder(stage: Stage): void {
  const rail = pointsOf('M-114 4 Q-118 200 -92 356');
  for (let index = 9; index < rail.length - 3; index += 10) {
    const [x, y] = rail[index];
    stage.line(`M${x} ${y} L${x + 62} ${y}`, 11, 'timber+0.6');
  }
  for (const offsetX of [0, 62]) stage.at(offsetX, 0, {}, () => stage.line(rail, 11, 'timber'));
}

function drawSlide(stage: Stage): void {
  for (const leg of ['M236 250 L232 336', 'M330 330 L330 356']) stage.line(leg, 10, 'blue');
  stage.fill('M98 0 C160 40 150 320 300 346 L362 322 C222 300 226 40 162 0 Z', ['gold+1.5', 'gold'], { brush: 1.2 });
  for (const rail of ['M162 -6 C226 34 222 294 362 318', 'M98 -4 C160 40 150 320 300 346'])
    stage.line(rail, 13, 'hero');
}

function drawMouseWithApple(stage: Stage): void {
  mouse(stage, 'plum');
  stage.line('M38 -34 L41 -46', 3, 'wood-1');
  stage.fill('M38 -35 C60 -46 58 -6 38 -10 C18 -6 16 -46 38 -35 Z', 'hero', WHOLE);
}

/** The origin is the top of the deck, on the trunk's axis. */
export function drawTreehouse(stage: Stage): void {
  for (const strut of ['M-190 22 L-66 130', 'M150 22 L66 120']) stage.line(strut, 16, 'timber-1.2');
  drawTower(stage);
  drawCabin(stage);
  drawDeck(stage);
  drawLadder(stage);
  drawSlide(stage);
  stage.at(-188, -3, { flip: true, size: 1.05 }, () => drawMouseWithApple(stage));
}
