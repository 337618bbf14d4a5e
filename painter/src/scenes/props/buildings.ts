import type { Stage } from '../../stage';

export function house(stage: Stage, x: number, y: number, size: number, wall: string, roof: string): void {
  stage.at(x, y, { size }, () => {
    stage.rect(22, -84, 11, 26, 'rock-1');
    stage.fill('M-2 3 L-2 -44 52 -42 51 1 Z', `${wall}-1`);
    stage.fill('M-46 1 L-47 -42 -24 -72 0 -42 0 3 Z', wall, { brush: 1.5 });
    stage.fill('M-25 -75 L38 -72 60 -37 1 -37 Z', roof, { brush: 1 });
    stage.line('M-52 -37 L-25 -73', 5, `${roof}-1`);
    stage.fill('M-31 2 L-31 -20 C-31 -31 -15 -31 -15 -20 L-15 2 Z', `${roof}-2`);
    stage.dot(-23, -45, 5, 'window');
    for (const windowX of [10, 31]) {
      stage.rect(windowX, -28, 11, 15, 'window');
      stage.glow(windowX + 5, -20, 30, 0.4, { onlyAfterDark: true });
    }
  });
}
