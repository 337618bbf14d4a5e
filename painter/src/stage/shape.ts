import type { Bounds, Box, Point } from '../geometry';

/** A colour role such as "leaf", "leaf-1" (darker) or "leaf+1" (lighter). A list blends from top to bottom. */
export type Paint = string | readonly string[];

export type Depth = 'sky' | 'far' | 'middle' | 'near';

export interface ShapeOptions {
  /** Trims the shape to one drawn earlier. */
  within?: Shape;
  /** Openings through which what lies behind shows. They get no outline. */
  holes?: readonly (readonly Point[])[];
  /** Opacity of a see-through shape. */
  veil?: number;
  /** Gives light, so that dusk does not dim it. */
  lit?: boolean;
  /** Small texture that a medium may leave out. */
  fine?: boolean;
  /** Direction of the brush, in radians. */
  brush?: number;
  /** Has no outline. */
  bare?: boolean;
  /** Has a soft edge. */
  wet?: boolean;
  /** Painted calmly and never cut into panes: use it for faces. */
  whole?: boolean;
  /** A broad stretch of ground, water or wall. */
  land?: boolean;
  /** The top edge of land or water, which the brush follows. */
  contour?: readonly Point[];
  /** The heights between which a blend runs; by default the shape's own. */
  span?: readonly [top: number, bottom: number];
  /** Things that media and weather treat in their own way. */
  kind?: 'sky' | 'sun' | 'halo' | 'cloud' | 'ground' | 'shade' | 'eye' | 'glint';
}

export interface Shape extends ShapeOptions {
  points: readonly Point[];
  paint: Paint;
  depth: Depth;
  /** The key of the subject that it is part of. */
  subject?: string;
  /** The centre line, if it was drawn as a line. */
  spine?: readonly Point[];
  box: Bounds;
  area: number;
  /** Roughly how thick it is, in pixels. */
  girth: number;
}

export type Milestone = 25 | 50 | 75 | 100;

export interface Subject {
  key: string;
  percent: Milestone;
  box: Box;
}

export interface Glow {
  centre: Point;
  radius: number;
  power: number;
  /** Shines to either side, like a lighthouse. */
  beam?: boolean;
  onlyAfterDark?: boolean;
}
