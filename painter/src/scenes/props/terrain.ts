import { WIDTH, cornersOf, pointsOf, type Box } from '../../geometry';
import type { Paint, Shape, ShapeOptions, Stage } from '../../stage';

/** Ground from a left-to-right skyline down to the height `to`. Snow settles along the skyline. */
export function land(
  stage: Stage,
  skyline: string,
  paint: Paint,
  { to, ...options }: ShapeOptions & { to: number },
): Shape {
  const contour = pointsOf(skyline);
  const outline = `${skyline} L${contour[contour.length - 1][0]} ${to} ${contour[0][0]} ${to} Z`;
  return stage.fill(outline, paint, { kind: 'ground', land: true, contour, ...options });
}

/** A room's back wall down to the height `to`, with a framed window through which the sky shows. */
export function wallWithWindow(stage: Stage, paint: Paint, to: number, window: Box, frame = 'white'): Shape {
  const wall = stage.rect(-20, -20, WIDTH + 40, to + 20, paint, { holes: [cornersOf(window)], land: true, brush: 1.5 });
  const { x, y, width, height } = window;
  stage.rect(x + width / 2 - 5, y, 10, height, frame);
  stage.rect(x, y + height / 2 - 5, width, 10, frame);
  for (const side of [x, x + width]) stage.rect(side - 10, y, 20, height, frame);
  stage.rect(x - 10, y - 10, width + 20, 20, frame);
  stage.rect(x - 26, y + height - 10, width + 52, 24, frame);
  return wall;
}
