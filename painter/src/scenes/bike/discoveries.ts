import { pointsOf } from '../../geometry';
import type { Stage } from '../../stage';
import { eye, house } from '../props';

export function kite(stage: Stage): void {
  const tail = pointsOf('M196 236 C190 290 140 300 120 270 C104 246 66 256 62 306');
  stage.line(tail, 2.8, 'ink+1');
  [0.2, 0.42, 0.68, 0.96].forEach((t, i) =>
    stage.at(...tail[Math.floor(t * tail.length)], { turn: [0.7, 1.9, 1.4, 0.2][i] }, () =>
      stage.fill('M0 -2 L16 -10 16 10 0 2 -16 10 -16 -10 Z', ['hero', 'gold', 'plum', 'pink-1'][i]),
    ),
  );
  stage.at(226, 128, { turn: 0.27 }, () => {
    [
      ['0 -70', '-64 0', 'hero'],
      ['0 -70', '64 0', 'gold'],
      ['0 112', '-64 0', 'white'],
      ['0 112', '64 0', 'plum'],
    ].forEach(([a, b, role]) => stage.fill(`M0 0 L${a} ${b} Z`, role));
    stage.line('M0 -73 L0 114', 3, 'wood-1');
    stage.line('M-67 0 L67 0', 3, 'wood-1');
  });
}

export function village(stage: Stage): void {
  stage.at(186, 528, {}, () => {
    stage.shade('M6 -110 L30 -110 30 0 6 0 Z', stage.rect(-20, -104, 40, 104, 'cream'), 0.3);
    stage.fill('M-27 -102 Q-8 -128 0 -166 Q8 -128 27 -102 Z', 'blue');
    stage.dot(0, -80, 11, 'white');
    stage.line('M0 -88 L0 -80 6 -77', 2, 'ink');
  });
  house(stage, 118, 536, 0.72, 'gold+1.5', 'hero');
  house(stage, 254, 542, 0.72, 'pink+1.5', 'plum-1');
  house(stage, 92, 588, 0.8, 'white', 'teal-1');
  house(stage, 196, 592, 0.88, 'white', 'hero');
}

export function fox(stage: Stage): void {
  const tail = stage.fill(
    'M20 -4 C90 12 138 -30 128 -96 C124 -126 104 -150 80 -162 C86 -130 62 -112 58 -84 C56 -62 50 -48 24 -44 Z',
    ['fur+0.6', 'fur-0.8'],
    { brush: 1.8 },
  );
  stage.fill('M56 -108 L78 -92 84 -110 100 -88 108 -108 134 -88 150 -180 60 -180 Z', 'white', { within: tail });
  const body = stage.fill(
    'M-36 -140 C-56 -100 -50 -50 -40 0 L42 0 C76 -20 64 -70 38 -94 C28 -108 24 -124 20 -142 Z',
    ['fur+0.4', 'fur-0.5'],
    { brush: 1.4 },
  );
  stage.fill('M-52 -140 L10 -140 C12 -110 -2 -80 -22 -58 C-44 -76 -56 -104 -52 -140 Z', 'white', { within: body });
  stage.line('M46 -62 C22 -66 10 -40 18 -14', [1, 3, 2], 'fur-3');
  stage.fill('M8 1 C6 -14 28 -16 46 -8 Q50 0 42 1 Z', 'wood-2.5');
  for (const x of [-36, -8]) {
    stage.at(x, 0, {}, () =>
      stage.fill(
        'M-11 -66 C-9 -44 -7 -26 -7 -13 C-20 -12 -20 2 -10 2 L4 2 C9 -2 8 -30 13 -62 Q0 -52 -11 -66 Z',
        ['fur', 'wood-1.5', 'wood-3'],
        { bare: true },
      ),
    );
  }
  stage.at(-14, -164, { turn: 0.14 }, () => {
    for (const flip of [false, true]) {
      stage.at(0, 0, { flip }, () => {
        const ear = stage.fill('M8 -34 C18 -58 34 -76 50 -84 C60 -60 58 -34 48 -12 Z', 'fur-0.4');
        stage.dot(52, -88, 22, 'ink+1', { within: ear });
        stage.fill('M22 -32 Q30 -52 43 -61 Q49 -42 43 -22 Z', 'cream', { bare: true });
      });
    }
    const head = stage.fill(
      'M0 -44 C28 -44 48 -28 54 -8 C58 2 64 8 72 12 C52 34 16 42 -12 46 C-34 40 -58 30 -72 10 C-62 6 -57 0 -54 -8 C-48 -28 -28 -44 0 -44 Z',
      ['fur+1', 'fur'],
      { whole: true },
    );
    stage.fill('M-80 8 C-50 -6 -26 2 -19 28 L-6 28 C6 0 44 -6 80 10 L60 60 -60 60 Z', 'white', {
      within: head,
      whole: true,
    });
    for (const x of [-31, 17]) eye(stage, x, -6, 6.4);
    for (const x of [-44, 34]) stage.oval(x, 16, 9, 6, 'pink', { veil: 0.7, wet: true });
    stage.oval(-13, 26, 9, 6.5, 'ink');
    stage.line('M-12 33 Q2 39 11 27', [2, 2.6, 1.6], 'ink');
  });
}
