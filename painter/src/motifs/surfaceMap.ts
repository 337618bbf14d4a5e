import { getSceneryPart, type SceneryPart } from '../colour/parts';
import { HEIGHT, WIDTH, clamp, grow, type Box, type Point } from '../geometry';
import { Mask } from '../media/raster/mask';
import type { Scene, Shape } from '../stage';

/** `occupied` is a subject of the scene or a motif that is already placed. */
export type Surface = 'sky' | 'wall' | 'water' | 'ground' | 'hills' | 'mountains' | 'prop' | 'sun' | 'occupied';

export const CELL_SIZE = 8;
export const COLUMN_COUNT = WIDTH / CELL_SIZE;
export const ROW_COUNT = HEIGHT / CELL_SIZE;

const SUN_RADIUS = 84;
const SURFACE_BY_PART: Partial<Record<SceneryPart, Surface>> = {
  clouds: 'sky',
  walls: 'wall',
  water: 'water',
  ground: 'ground',
  hills: 'hills',
};

function classifyShape(shape: Shape, scene: Scene): Surface {
  const isFloorCovering = shape.box.width > WIDTH / 2 && shape.box.bottom > scene.ground.y;
  const part = getSceneryPart(shape);
  if (part === 'hills' && [shape.paint].flat()[0].startsWith('far')) return 'mountains';
  return (part && SURFACE_BY_PART[part]) ?? (isFloorCovering ? 'ground' : 'prop');
}

function convertToCells(points: readonly Point[]): Point[] {
  return points.map(([x, y]) => [x / CELL_SIZE, y / CELL_SIZE]);
}

/** A low-resolution grid of what is visible at each position of a scene. */
export class SurfaceMap {
  /** `cells` is row-major. */
  private constructor(readonly cells: Surface[]) {}

  static fromScene(scene: Scene, shapes: readonly Shape[], [sunX, sunY]: Point): SurfaceMap {
    const surfaceMap = new SurfaceMap(new Array<Surface>(COLUMN_COUNT * ROW_COUNT).fill('sky'));
    surfaceMap.fillBox(grow({ x: sunX, y: sunY, width: 0, height: 0 }, SUN_RADIUS), 'sun');
    const outerShapes = shapes.filter((shape) => !shape.within);
    for (const shape of outerShapes.filter(({ subject, veil, fine }) => !subject && !veil && !fine)) {
      surfaceMap.fillShape(shape, classifyShape(shape, scene), 0.4);
    }
    for (const shape of outerShapes.filter(({ subject }) => subject)) surfaceMap.fillShape(shape, 'occupied', 0);
    return surfaceMap;
  }

  clone(): SurfaceMap {
    return new SurfaceMap([...this.cells]);
  }

  getSurface(x: number, y: number): Surface {
    const column = clamp(Math.floor(x / CELL_SIZE), 0, COLUMN_COUNT - 1);
    const row = clamp(Math.floor(y / CELL_SIZE), 0, ROW_COUNT - 1);
    return this.cells[row * COLUMN_COUNT + column];
  }

  fillBox({ x, y, width, height }: Box, surface: Surface): void {
    for (let row = Math.floor(y / CELL_SIZE); row * CELL_SIZE < y + height; row++) {
      for (let column = Math.floor(x / CELL_SIZE); column * CELL_SIZE < x + width; column++) {
        this.setCell(column, row, surface);
      }
    }
  }

  private fillShape(shape: Shape, surface: Surface, minCoverage: number): void {
    const mask = new Mask({ points: convertToCells(shape.points), holes: shape.holes?.map(convertToCells) });
    mask.eachCovered((coverage, _pixel, _texel, column, row) => {
      if (coverage > minCoverage) this.setCell(column, row, surface);
    });
  }

  private setCell(column: number, row: number, surface: Surface): void {
    const isInsideGrid = column >= 0 && column < COLUMN_COUNT && row >= 0 && row < ROW_COUNT;
    if (isInsideGrid) this.cells[row * COLUMN_COUNT + column] = surface;
  }
}
