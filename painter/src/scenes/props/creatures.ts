import type { Stage } from '../../stage';
import { puff } from './outlines';

export function eye(stage: Stage, x: number, y: number, radius: number): void {
  stage.oval(x, y, radius * 0.86, radius * 1.08, 'ink', { kind: 'eye' });
  stage.dot(x + radius * 0.25, y - radius * 0.38, radius * 0.32, 'white', { lit: true, kind: 'glint' });
}

export function bird(stage: Stage, x: number, y: number, size: number, turn: number, role = 'white'): void {
  stage.at(x, y, { size, turn }, () => {
    stage.fill('M2 0 C6 -18 20 -30 42 -34 C30 -22 24 -10 18 4 Z', `${role}-1.5`);
    stage.fill('M32 -2 L45 3 32 6 Z', 'fur');
    stage.fill('M-40 0 C-20 2 0 -2 16 -4 C24 -12 36 -6 34 4 C26 18 -10 22 -26 10 L-42 10 Z', role);
    const wing = stage.fill('M12 4 C10 -22 -14 -36 -48 -36 C-28 -24 -18 -10 -12 6 Z', role);
    stage.dot(-48, -36, 18, 'blue-1', { within: wing });
    stage.dot(27, -1, 1.8, 'ink');
  });
}

// The same small mouse travels in every scene, one paw in the air.
export function mouse(stage: Stage, coat: string): void {
  stage.dot(13, -66, 11, 'rock+0.5');
  stage.line('M-4 -28 Q-20 -32 -27 -46', 8, `${coat}-1`);
  stage.dot(-28, -49, 4.5, 'pink+1');
  stage.fill('M-17 0 C-19 -20 -10 -38 2 -38 C14 -38 19 -18 17 0 Z', coat);
  stage.fill('M-12 -48 C-10 -66 14 -66 22 -54 L34 -48 C26 -32 -10 -28 -12 -48 Z', 'rock+2');
  stage.dot(-10, -66, 13, 'rock+2');
  stage.dot(-9, -65, 8, 'pink', { bare: true });
  stage.dot(34, -48, 3, 'pink-2');
  eye(stage, 14, -51, 3.2);
  stage.line('M14 -42 Q19 -39 24 -42', 1.4, 'ink');
  stage.line('M4 -25 Q12 -15 22 -16', 7, `${coat}-1`);
  stage.dot(25, -16, 4, 'pink+1');
  stage.oval(18, -2, 11, 4.5, 'pink+0.5');
}

export function sheep(stage: Stage, x: number, y: number, size: number, flip = false): void {
  stage.at(x, y, { size, flip }, () => {
    for (const offset of [-9, 8]) stage.line(`M${offset} -8 L${offset} 3`, 3, 'ink+1');
    stage.fill(puff(stage, 0, -16, 17, 11, 8), 'white');
    stage.oval(19, -19, 7.5, 5.5, 'ink+1');
  });
}
