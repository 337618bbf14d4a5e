import { appearance, type Rgb } from '../colour/rgb';
import { closed } from '../geometry/polygon';
import { wobble, type Random } from '../geometry/random';
import type { ColouredShape, Composition } from '../stage/compose';
import { DryPaper, hairlineOf } from './dryPaper';
import { Mask } from './raster/mask';
import type { Sheet } from './raster/sheet';

const PAPER: Rgb = [0.95, 0.915, 0.85];
const LEAD: Rgb = [0.33, 0.29, 0.28];

function hatch(paper: DryPaper, mask: Mask, angle: number, gap: number): void {
  paper.scribble(mask, { angle, gap, reach: 46 }, (path) => {
    paper.rub(path, { radius: 1, colour: LEAD, pressure: paper.random(0.6, 0.85), within: mask, opacity: 0.4 });
  });
}

function sketchShape(paper: DryPaper, shape: ColouredShape): void {
  const hand = paper.random(0, 99);
  const opacity = shape.subject ? 0.85 : shape.fine ? 0.36 : 0.52;
  const line = { colour: LEAD, pressure: 0.88, opacity, within: paper.parentMask(shape) };
  const hairline = hairlineOf(shape);
  if (hairline) return paper.rub(wobble(hairline, 0.6, hand), { ...line, radius: 1.2 });

  const mask = new Mask(shape);
  if (shape.paint === 'ink') return paper.press(mask, LEAD);
  if (shape.kind === 'shade') return hatch(paper, mask, -1.1, 6);

  paper.erase(mask);
  const darkness = 1 - appearance(shape.colourAt(shape.box.centreY)).lightness;
  if (shape.subject && darkness > 0.3) hatch(paper, mask, -0.8, darkness > 0.55 ? 3 : 6);
  paper.rub(closed(wobble(shape.points, 0.7, hand, 0.15)), { ...line, radius: shape.subject ? 1.5 : 1.25 });
  if (shape.within) {
    // Erasing took part of the parent's outline with it.
    paper.rub(closed(shape.within.points), { ...line, radius: 1.5, within: mask });
  } else if (shape.girth > 16) {
    const secondTry = closed(wobble(shape.points, 2.6, hand + 7, 0.05));
    paper.rub(secondTry, { radius: 1, colour: LEAD, pressure: 0.65, opacity: opacity * 0.55 });
  }
}

/** The sketch that a painting starts as. */
export function pencil({ shapes }: Composition, random: Random): Sheet {
  const paper = new DryPaper(PAPER, random);
  for (const shape of shapes) {
    if (shape.kind === 'shade' || (shape.kind !== 'sky' && !shape.veil)) sketchShape(paper, shape);
  }
  return paper.finish();
}
