import {
  HEIGHT,
  WIDTH,
  arc,
  boundsOf,
  clamp,
  pointsOf,
  ribbon,
  signedArea,
  type Path,
  type Point,
  type Random,
} from '../geometry';
import type { Depth, Glow, Milestone, Paint, Shape, ShapeOptions, Subject } from './shape';

export interface Placement {
  size?: number;
  /** Clockwise, in radians. */
  turn?: number;
  flip?: boolean;
}

/** The `subject` of motif shapes, which media paint with the same emphasis as a scene's subjects. */
export const MOTIF_SUBJECT_KEY = 'motif';

/** Collects outlines back to front on a 1280×960 page. A medium paints them later. */
export class Stage {
  readonly shapes: Shape[] = [];
  readonly subjects: Subject[] = [];
  readonly glows: Glow[] = [];
  private place = (point: Point): Point => point;
  private scale = 1;
  private currentSubject?: string;

  constructor(
    readonly random: Random,
    private currentDepth: Depth,
  ) {}

  /** Creates an empty stage at the current depth that uses `random`. */
  createChild(random: Random): Stage {
    return new Stage(random, this.currentDepth);
  }

  /** Sets how far away the next shapes are. Far ones fade a little toward the sky. */
  depth(depth: Depth): void {
    this.currentDepth = depth;
  }

  fill(path: Path, paint: Paint, options?: ShapeOptions): Shape {
    const points = pointsOf(path).map(this.place);
    const box = boundsOf(points);
    const area = Math.abs(signedArea(points));
    const shape: Shape = {
      ...options,
      holes: options?.holes?.map((hole) => hole.map(this.place)),
      contour: options?.contour?.map(this.place),
      points,
      paint,
      box,
      area,
      girth: area / Math.max(1, box.width, box.height),
      depth: this.currentDepth,
      subject: this.currentSubject,
    };
    this.shapes.push(shape);
    return shape;
  }

  oval(x: number, y: number, radiusX: number, radiusY: number, paint: Paint, options?: ShapeOptions): Shape {
    return this.fill(arc(x, y, radiusX, radiusY), paint, options);
  }

  dot(x: number, y: number, radius: number, paint: Paint, options?: ShapeOptions): Shape {
    return this.fill(arc(x, y, radius), paint, options);
  }

  rect(x: number, y: number, width: number, height: number, paint: Paint, options?: ShapeOptions): Shape {
    return this.fill(`M${x} ${y} L${x + width} ${y} ${x + width} ${y + height} ${x} ${y + height} Z`, paint, options);
  }

  /** A list of widths swells and tapers along the line. */
  line(path: Path, width: number | readonly number[], paint: Paint, options?: ShapeOptions): Shape {
    const spine = pointsOf(path);
    const widths = [width].flat();
    return Object.assign(this.fill(ribbon(spine, widths), paint, options), {
      spine: spine.map(this.place),
      girth: Math.max(...widths) * this.scale,
    });
  }

  /** Darkens what lies below: the turned side of a shape or, without `within`, a cast shadow. */
  shade(path: Path, within?: Shape, veil = 0.4): Shape {
    return this.fill(path, 'shadow', { within, veil, kind: 'shade' });
  }

  glow(x: number, y: number, radius: number, power: number, options?: Pick<Glow, 'beam' | 'onlyAfterDark'>): void {
    this.glows.push({ centre: this.place([x, y]), radius: radius * this.scale, power, ...options });
  }

  /** Draws with the origin moved to x, y. */
  at(x: number, y: number, { size = 1, turn = 0, flip = false }: Placement, draw: () => void): void {
    const { place, scale } = this;
    const cos = Math.cos(turn) * size;
    const sin = Math.sin(turn) * size;
    const facing = flip ? -1 : 1;
    this.place = ([u, v]) => place([x + u * facing * cos - v * sin, y + u * facing * sin + v * cos]);
    this.scale = scale * size;
    draw();
    this.place = place;
    this.scale = scale;
  }

  /** Marks what `draw` draws as the discovery, or at 100 the hero, that is finished at `percent`. */
  subject(key: string, percent: Milestone, draw: () => void): void {
    const first = this.shapes.length;
    this.currentSubject = key;
    draw();
    this.currentSubject = undefined;

    const bounds = boundsOf(this.shapes.slice(first).flatMap((shape) => (shape.within ? [] : shape.points)));
    const x = clamp(Math.floor(bounds.x), 0, WIDTH);
    const y = clamp(Math.floor(bounds.y), 0, HEIGHT);
    const width = clamp(Math.ceil(bounds.right), 0, WIDTH) - x;
    const height = clamp(Math.ceil(bounds.bottom), 0, HEIGHT) - y;
    this.subjects.push({ key, percent, box: { x, y, width, height } });
    this.subjects.sort((a, b) => a.percent - b.percent);
  }
}
