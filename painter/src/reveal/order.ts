import { CELL_COUNT } from '@paintjar/core';
import {
  between,
  clamp,
  crop,
  distance,
  grow,
  noise,
  signedArea,
  type Box,
  type Point,
  type Random,
} from '../geometry';
import type { Subject } from '../stage';
import { outlineOf, toBrushSpace, type Cell } from './mesh';

/** Outlines and shadows reach a little past a subject's box. */
const SUBJECT_MARGIN = 8;

interface Target extends Subject {
  cells: Set<Cell>;
}

/** One milestone's share of the page, while it is being planned. */
interface Quarter {
  target: Target;
  quota: number;
  /** The target's cells that are still unpainted. */
  needed: Set<Cell>;
  /** Every cell painted so far, in order. */
  painted: Set<Cell>;
  /** Distance, roughened so that patches are not round. */
  reach: (cell: Cell, point: Point) => number;
}

function cheapest(cells: Iterable<Cell>, costOf: (cell: Cell) => number): Cell {
  return [...cells].map((cell) => ({ cell, cost: costOf(cell) })).reduce((a, b) => (b.cost < a.cost ? b : a)).cell;
}

function pointIn({ x, y, width, height }: Box, across: number, down: number): Point {
  return [x + width * across, y + height * down];
}

/** What it costs to give away part of a later subject. The hero is too big to avoid, so only its middle is dear. */
function spoilerCost(cell: Cell, { percent, box, cells }: Target): number {
  if (percent < 100) return cells.has(cell) ? 3000 : 0;
  const [x, y] = pointIn(box, 0.5, 0.5);
  const offCentre = Math.hypot(
    (cell.centre[0] - x) / (box.width / 2 + 50),
    (cell.centre[1] - y) / (box.height / 2 + 30),
  );
  return 2500 * clamp(1.1 - offCentre);
}

/** Grows the subject's cells into a connected patch of the quarter's size. */
function choosePatch({ target, quota, needed, painted, reach }: Quarter, cells: Cell[], later: Target[]): Set<Cell> {
  const patch = new Set(needed);
  const free = new Set(cells.filter((cell) => !painted.has(cell) && !patch.has(cell)));
  const heart = pointIn(target.box, 0.5, 0.5);
  const costs = cells.map((cell) => later.reduce((sum, other) => sum + spoilerCost(cell, other), reach(cell, heart)));
  while (patch.size < quota) {
    const next = cheapest(free, (cell) => {
      const contact = cell.neighbours.filter((other) => painted.has(other) || patch.has(other)).length;
      return costs[cell.id] + (contact ? -45 * contact : 10_000);
    });
    patch.add(next);
    free.delete(next);
  }
  return patch;
}

/** The subject fills slowly at first and is completed by the quarter's last dab: for the hero, its face. */
function paintPatch({ target, quota, needed, painted, reach }: Quarter, patch: Set<Cell>, random: Random): void {
  const isFirst = painted.size === 0;
  const isHero = target.percent === 100;
  const last = cheapest(needed, (cell) => distance(cell.centre, pointIn(target.box, 0.5, isHero ? 0.24 : 0.6)));
  patch.delete(last);
  let brush = pointIn(target.box, random(0.1, 0.9), random(0.2, 0.5));
  let shown = 0;
  for (let turn = 1; turn < quota; turn++) {
    // The very first savings should already put colour on something.
    const pace = isFirst ? 0.2 + (0.7 * turn) / quota : (turn / quota) ** 1.8;
    const isAhead = shown >= needed.size * pace;
    const next = cheapest(patch, (cell) => {
      const contact = cell.neighbours.filter((other) => painted.has(other)).length;
      const closingIn = isHero ? 2 * reach(cell, last.centre) : 0;
      return (
        reach(cell, brush) - closingIn + (contact ? -30 * contact : 2500) + (isAhead && needed.has(cell) ? 2000 : 0)
      );
    });
    if (needed.has(next)) shown++;
    brush = between(brush, next.centre, 0.3);
    patch.delete(next);
    painted.add(next);
  }
  painted.add(last);
}

function paintingOrder(cells: Cell[], targets: Target[], random: Random): Cell[] {
  const painted = new Set<Cell>();
  targets.forEach((target, index) => {
    const quota = (target.percent * CELL_COUNT) / 100 - painted.size;
    const needed = new Set([...target.cells].filter((cell) => !painted.has(cell)));
    if (needed.size > quota) throw new Error(`"${target.key}" is too large to uncover within its quarter`);
    if (needed.size === 0) throw new Error(`"${target.key}" is uncovered early; move it away from earlier discoveries`);
    const offset = random(0, 99);
    const roughness = cells
      .map(({ centre }) => toBrushSpace(centre))
      .map(([x, y]) => 45 * noise(x / 130 + offset, y / 100));
    const reach = (cell: Cell, point: Point): number => distance(cell.centre, point) + roughness[cell.id];
    const quarter = { target, quota, needed, painted, reach };
    paintPatch(quarter, choosePatch(quarter, cells, targets.slice(index + 1)), random);
  });
  return [...painted];
}

/** Different orders in which to paint the cells, each finishing every subject exactly at its milestone. */
export function paintingOrders(cells: Cell[], subjects: readonly Subject[], count: number, random: Random): Cell[][] {
  const outlines = cells.map(outlineOf);
  const targets = subjects.map((subject) => {
    const box = grow(subject.box, SUBJECT_MARGIN);
    return { ...subject, cells: new Set(cells.filter((cell) => signedArea(crop(outlines[cell.id], box)) > 0.01)) };
  });
  return Array.from({ length: count }, () => paintingOrder(cells, targets, random));
}
