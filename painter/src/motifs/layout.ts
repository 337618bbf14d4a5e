import type { Surroundings } from '../atmosphere/effect';
import { getNamedColourRole } from '../colour/roles';
import { WIDTH, boundsOf, clamp, seededRandom, type Bounds, type Box } from '../geometry';
import type { Recipe } from '../recipe';
import { Stage } from '../stage';
import { PLACED_MOTIFS, isPlacedMotif } from '.';
import type { MotifDefinition } from './definition';
import { findPlacement, getBaseSurface } from './placement';
import { selectSupport } from './supports';

export interface MotifRequest {
  definition: MotifDefinition;
  /** Instances that are drawn wherever there is free space, however unsuitable. */
  minCount: number;
  maxCount: number;
}

const MAX_OPTIONAL_COST = 0.85;
/** Below the cost of a base in the sky, so optional ground instances never stand on clouds. */
const MAX_OPTIONAL_GROUND_COST = 0.6;
const MAX_PATTERN_ROTATION = 0.35;
/** Total area in square pixels above which all motifs of a recipe are scaled down. */
const AREA_BUDGET = 300_000;
const MIN_BUDGET_SCALE = 0.7;
const SINGLE_PATTERN_SIZE = 150;

/** Returns the bounds of what `draw` produces when its random generator is seeded with `seed`. */
function measureDrawing(draw: (stage: Stage) => void, seed: number): Bounds {
  const stage = new Stage(seededRandom(seed), 'near');
  draw(stage);
  return boundsOf(stage.shapes.flatMap((shape) => (shape.within ? [] : shape.points)));
}

/** Scales the drawing to fit `box`, aligns it to the bottom centre, and appends it to `target`. */
function drawInBox(target: Stage, draw: (stage: Stage) => void, seed: number, box: Box): void {
  const bounds = measureDrawing(draw, seed);
  const scale = Math.min(box.width / bounds.width, box.height / bounds.height);
  const x = box.x + box.width / 2 - bounds.centreX * scale;
  const y = box.y + box.height - bounds.bottom * scale;
  const stage = target.createChild(seededRandom(seed));
  stage.at(x, y, { size: scale }, () => draw(stage));
  target.shapes.push(...stage.shapes);
  target.glows.push(...stage.glows);
}

/** Draws one instance and returns its box, or undefined if no position costs `maxCost` or less. */
function drawInstance(
  target: Stage,
  { scene, recipe, surfaceMap }: Surroundings,
  definition: MotifDefinition,
  siblingBoxes: readonly Box[],
  maxCost: number,
): Box | undefined {
  const { random } = target;
  const { type, roles, size } = definition;
  const habitat = definition.habitat === 'water' && recipe.light === 'underwater' ? 'air' : definition.habitat;
  const role = roles[siblingBoxes.length % roles.length];
  const seed = random();
  const canRotate = type === 'pattern' && habitat !== 'ground' && habitat !== 'sky';
  const turn = canRotate ? random(-MAX_PATTERN_ROTATION, MAX_PATTERN_ROTATION) : 0;
  const drawMotif = (stage: Stage): void => stage.at(0, 0, { turn }, () => definition.draw(stage, role));

  const bounds = measureDrawing(drawMotif, seed);
  // A water motif may be enclosed in a bubble, which needs a square box.
  const aspectRatio = habitat === 'water' ? 1 : bounds.width / bounds.height;
  const width = size * Math.sqrt(aspectRatio) * (habitat === 'water' ? 1.25 : 1);
  const placement = findPlacement(surfaceMap, { habitat, width, height: width / aspectRatio, siblingBoxes }, random);
  if (!placement || placement.cost > maxCost) return undefined;

  const { box } = placement;
  const drawSupport = selectSupport(definition, getBaseSurface(surfaceMap, box), scene.setting, recipe.light);
  const flip = !definition.hasFixedOrientation && box.x + box.width / 2 > WIDTH / 2;
  const drawWithSupport = (stage: Stage): void =>
    stage.at(0, 0, { flip }, () => {
      drawSupport?.(stage, bounds);
      drawMotif(stage);
    });
  drawInBox(target, drawWithSupport, seed, box);
  surfaceMap.fillBox(box, 'occupied');
  return box;
}

/** Places instances round-robin, largest motif first, so that no motif takes all the free space. */
export function drawMotifs(stage: Stage, surroundings: Surroundings, requests: readonly MotifRequest[]): void {
  const sortedRequests = [...requests].sort((a, b) => b.definition.size - a.definition.size);
  const placedBoxes = sortedRequests.map((): Box[] => []);
  const roundCount = Math.max(0, ...requests.map(({ maxCount }) => maxCount));
  for (let round = 0; round < roundCount; round++) {
    sortedRequests.forEach(({ definition, minCount, maxCount }, index) => {
      if (round >= maxCount) return;
      const maxOptionalCost = definition.habitat === 'ground' ? MAX_OPTIONAL_GROUND_COST : MAX_OPTIONAL_COST;
      const maxCost = round < minCount ? Infinity : maxOptionalCost;
      const box = drawInstance(stage, surroundings, definition, placedBoxes[index], maxCost);
      if (box) placedBoxes[index].push(box);
    });
  }
}

function createRequest(definition: MotifDefinition, count: number | 'many', tintCount: number): MotifRequest {
  if (count === 'many') {
    const minCount = Math.max(definition.type === 'figure' ? 2 : 3, tintCount);
    return { definition, minCount, maxCount: Math.max(minCount, definition.pluralCount) };
  }
  const size = Math.max(definition.size, SINGLE_PATTERN_SIZE / Math.sqrt(count));
  return { definition: { ...definition, size }, minCount: count, maxCount: count };
}

export function createMotifRequests({ motifs, motifCounts, tints }: Recipe): MotifRequest[] {
  const requests = motifs.filter(isPlacedMotif).map((motif) => {
    const definition = PLACED_MOTIFS[motif];
    const tintRoles = tints[motif]?.map(getNamedColourRole);
    const count = motifCounts[motif] ?? (definition.type === 'figure' ? 1 : 'many');
    return createRequest({ ...definition, roles: tintRoles ?? definition.roles }, count, tintRoles?.length ?? 0);
  });
  const totalArea = requests.reduce((sum, { definition, maxCount }) => sum + definition.size ** 2 * maxCount, 0);
  const scale = clamp(Math.sqrt(AREA_BUDGET / totalArea), MIN_BUDGET_SCALE, 1);
  return requests.map((request) => ({
    ...request,
    definition: { ...request.definition, size: request.definition.size * scale },
  }));
}
