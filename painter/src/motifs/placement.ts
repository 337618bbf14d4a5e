import { HEIGHT, WIDTH, clamp, distance, grow, type Box, type Random } from '../geometry';
import type { Habitat } from './definition';
import { CELL_SIZE, COLUMN_COUNT, ROW_COUNT, type Surface, type SurfaceMap } from './surfaceMap';

export interface PlacementRequest {
  habitat: Habitat;
  /** Preferred dimensions in pixels. The result may be scaled down to MIN_SCALE. */
  width: number;
  height: number;
  /** Boxes of earlier instances of the same motif, which the result should be far from. */
  siblingBoxes: readonly Box[];
}

export interface PlacementResult {
  box: Box;
  /** 0 for a full-size box in free space of the requested habitat. */
  cost: number;
}

type SurfaceCosts = Partial<Record<Surface, number>>;

const PAGE_MARGIN = 42;
const PADDING = 4;
const MIN_SCALE = 0.35;
const SCALE_COST = 1.7;
const SIBLING_DISTANCE = 360;
const SIBLING_COST = 0.45;
const OBSTACLE_COSTS: SurfaceCosts = { prop: 1.1, sun: 5 };
/** Cost of a box that is entirely over one surface. */
const AREA_COSTS: Record<Habitat, SurfaceCosts> = {
  sky: { sun: 2, prop: 3, wall: 3, water: 3, ground: 3, hills: 3, mountains: 3 },
  air: { ...OBSTACLE_COSTS, mountains: 0.2, hills: 0.4, water: 0.9, ground: 1 },
  ground: OBSTACLE_COSTS,
  water: OBSTACLE_COSTS,
  waterSurface: OBSTACLE_COSTS,
  anywhere: OBSTACLE_COSTS,
};
/** Cost of the surface under the bottom edge of a box. */
const BASE_COSTS: Record<Habitat, SurfaceCosts> = {
  sky: {},
  air: {},
  ground: { hills: 0.25, mountains: 0.6, sky: 0.6, sun: 0.6, wall: 0.6, water: 0.6, prop: 0.8 },
  water: { ground: 0.35, sky: 0.45, sun: 0.45, wall: 0.45, hills: 0.45, mountains: 0.45, prop: 0.6 },
  waterSurface: { ground: 0.35, hills: 0.5, mountains: 0.8, sky: 0.8, sun: 0.8, wall: 0.8, prop: 0.9 },
  anywhere: {},
};

/** Builds a summed-area table of `costs` and returns a constant-time query for the mean cost under a box. */
function createMeanCostQuery(surfaceMap: SurfaceMap, costs: SurfaceCosts): (box: Box) => number {
  const costBySurface = new Map(Object.entries(costs));
  const stride = COLUMN_COUNT + 1;
  const sums = new Float64Array(stride * (ROW_COUNT + 1));
  for (let row = 0; row < ROW_COUNT; row++) {
    let rowSum = 0;
    for (let column = 0; column < COLUMN_COUNT; column++) {
      rowSum += costBySurface.get(surfaceMap.cells[row * COLUMN_COUNT + column]) ?? 0;
      sums[(row + 1) * stride + column + 1] = sums[row * stride + column + 1] + rowSum;
    }
  }
  return ({ x, y, width, height }) => {
    const left = Math.floor(x / CELL_SIZE);
    const top = Math.floor(y / CELL_SIZE);
    const right = Math.ceil((x + width) / CELL_SIZE);
    const bottom = Math.ceil((y + height) / CELL_SIZE);
    const sum =
      sums[bottom * stride + right] -
      sums[bottom * stride + left] -
      sums[top * stride + right] +
      sums[top * stride + left];
    return sum / ((right - left) * (bottom - top));
  };
}

/** `position` runs along the bottom edge of `box`, from 0 at the left to 1 at the right. */
export function getBaseSurface(surfaceMap: SurfaceMap, box: Box, position = 0.5): Surface {
  return surfaceMap.getSurface(box.x + box.width * position, box.y + box.height * 0.93);
}

function getSiblingCost(box: Box, siblingBoxes: readonly Box[]): number {
  const distances = siblingBoxes.map((sibling) => distance([box.x, box.y], [sibling.x, sibling.y]));
  return SIBLING_COST * (1 - Math.min(SIBLING_DISTANCE, ...distances) / SIBLING_DISTANCE);
}

/** Samples random boxes and returns the cheapest that touches no occupied cell, or undefined if all do. */
export function findPlacement(
  surfaceMap: SurfaceMap,
  request: PlacementRequest,
  random: Random,
): PlacementResult | undefined {
  const getOccupiedFraction = createMeanCostQuery(surfaceMap, { occupied: 1 });
  const getAreaCost = createMeanCostQuery(surfaceMap, AREA_COSTS[request.habitat]);
  const getBaseCost = (box: Box, position: number): number =>
    BASE_COSTS[request.habitat][getBaseSurface(surfaceMap, box, position)] ?? 0;

  // Large boxes fit in few positions, so they need more samples.
  const sampleCount = clamp((request.width * request.height) / 6, 200, 9000);
  let best: PlacementResult | undefined;
  for (let sample = 0; sample < sampleCount; sample++) {
    const scale = random(MIN_SCALE, 1);
    const width = request.width * scale;
    const height = request.height * scale;
    const x = random(PAGE_MARGIN, WIDTH - PAGE_MARGIN - width);
    const y = random(PAGE_MARGIN, HEIGHT - PAGE_MARGIN - height);
    const box = { x, y, width, height };
    if (getOccupiedFraction(grow(box, PADDING)) > 0) continue;
    const baseCost = getBaseCost(box, 0.5) / 2 + (getBaseCost(box, 0.25) + getBaseCost(box, 0.75)) / 4;
    const cost = (1 - scale) * SCALE_COST + getAreaCost(box) + baseCost + getSiblingCost(box, request.siblingBoxes);
    if (!best || cost < best.cost) best = { box, cost };
  }
  return best;
}
