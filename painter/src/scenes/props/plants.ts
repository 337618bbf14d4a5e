import { TAU, pointsOf, type Point } from '../../geometry';
import type { Stage } from '../../stage';
import { FINE, puff } from './outlines';

export function leaf(
  stage: Stage,
  x: number,
  y: number,
  length: number,
  turn: number,
  role: string,
  { fine = false } = {},
): void {
  stage.at(x, y, { size: length / 40, turn }, () => {
    stage.fill('M0 0 C-13 -10 -11 -28 0 -40 C11 -28 13 -10 0 0 Z', role, { brush: turn + 1.57, fine });
  });
}

export function frond(stage: Stage, x: number, y: number, length: number, turn: number, role: string): void {
  stage.at(x, y, { size: length / 160, turn, flip: turn < 0 }, () => {
    const stem = pointsOf('M0 0 Q-8 -80 16 -140');
    stage.line(stem, [5, 2.5], role);
    for (let i = 1; i <= 5; i++) {
      for (const side of [-1, 1]) {
        leaf(stage, ...stem[Math.floor((stem.length * i) / 5.6)], 52 - i * 4, side * 0.95 + i * 0.06, role);
      }
    }
    leaf(stage, 15, -136, 36, 0.4, role);
  });
}

export function tuft(stage: Stage, x: number, y: number, length: number, role: string, blades = 3): void {
  for (let i = 0; i < blades; i++) {
    const lean = (i / (blades - 1) - 0.45) * length * stage.random(0.8, 1.3);
    const height = length * stage.random(0.7, 1.1);
    const rootX = x + lean * 0.2;
    stage.line(
      `M${rootX} ${y} Q${rootX + lean * 0.15} ${y - height * 0.65} ${rootX + lean} ${y - height}`,
      [2 + length / 18, 1.6 + length / 24, 0.6],
      role,
      { fine: length < 60 },
    );
  }
}

export function flower(stage: Stage, x: number, y: number, radius: number, role: string, stalk = 0): void {
  if (stalk) {
    stage.line(`M${x} ${y} Q${x - 7} ${y + stalk / 2} ${x + 2} ${y + stalk}`, 3, 'deep+1');
    leaf(stage, x - 1, y + stalk * 0.8, stalk * 0.45, 0.8, 'leaf');
  }
  const turn = stage.random(0, TAU);
  const petals = role === 'white' ? 4 : 2.5;
  const head = Array.from({ length: 80 }, (_, i): Point => {
    const angle = (i / 80) * TAU;
    const reach = radius * (0.45 + 0.55 * Math.abs(Math.sin(angle * petals)) ** 0.6);
    return [x + reach * Math.cos(angle + turn), y + reach * 0.9 * Math.sin(angle + turn)];
  });
  stage.fill(head, role, { fine: radius < 10 });
  stage.dot(x, y, radius * 0.28, role === 'gold' ? 'wood' : 'gold', { fine: radius < 10 });
}

export function tree(stage: Stage, x: number, y: number, size: number, role: string, tall = false): void {
  stage.at(x, y, { size }, () => {
    const crown = stage.fill(
      tall ? 'M0 -112 C20 -90 30 -16 0 -14 C-30 -16 -18 -90 0 -112 Z' : puff(stage, 0, -50, 27, 27, 7),
      [`${role}+1`, `${role}-0.5`],
    );
    stage.shade('M-4 -120 Q-16 -40 36 -28 L30 0 -50 0 -50 -120 Z', crown, 0.3);
    stage.line('M0 2 L0 -48', [6, 2], 'wood-1');
    stage.line('M0 -24 L10 -40', [3, 1.5], 'wood-1', FINE);
  });
}
