import { clamp } from '../geometry/maths';
import type { Recipe } from '../recipe';
import type { Scene, Shape } from '../stage';
import { LIGHTS, PALETTES, SEASONS, SPACE_COLOURS } from './palettes';
import { mapChannels, mix, parseColour, tone, type Rgb } from './rgb';
import { SHARED_ROLES, type RoleColours } from './roles';

const BLEND_STEPS = 255;

/** Turns roles into colours for one scene under one recipe. */
export class Colourist {
  private readonly roles: RoleColours;
  private readonly cast: Rgb;

  constructor(scene: Scene, recipe: Recipe) {
    const light = LIGHTS[recipe.light];
    this.cast = light.cast;
    this.roles = {
      ...SHARED_ROLES,
      ...(scene.setting === 'space' && SPACE_COLOURS),
      ...scene.colours,
      ...SEASONS[recipe.season],
      ...light.colours,
      ...PALETTES[recipe.palette],
    };
  }

  colour(role: string): Rgb {
    const [name, ...steps] = role.split(/(?=[+-])/);
    if (!(name in this.roles)) throw new Error(`No colour has the role "${name}"`);
    const base = parseColour(this.roles[name]);
    const total = steps.reduce((sum, step) => sum + Number(step), 0);
    if (Number.isNaN(total)) throw new Error(`Cannot read the steps in "${role}"`);
    return total ? tone(base, total) : base;
  }

  /** The shape's colour at each height of the page. */
  blendFor(shape: Shape): (y: number) => Rgb {
    const stops = [shape.paint].flat().map((role) => this.inLight(role, shape));
    if (stops.length === 1) return () => stops[0];
    const [top, bottom] = shape.span ?? [shape.box.y, shape.box.bottom];
    const rows = Array.from({ length: BLEND_STEPS + 1 }, (_, row) => {
      const stop = (row / BLEND_STEPS) * (stops.length - 1);
      return mix(stops[Math.floor(stop)], stops[Math.ceil(stop)], stop % 1);
    });
    return (y) => rows[(clamp((y - top) / (bottom - top)) * BLEND_STEPS) | 0];
  }

  private inLight(role: string, shape: Shape): Rgb {
    const colour = this.colour(role);
    if (shape.lit || shape.kind === 'shade' || shape.depth === 'sky' || role === 'window') return colour;
    const underCast = mapChannels(colour, (value, channel) => value * this.cast[channel]);
    // Subjects take only part of the cast, so they still stand out at night.
    if (shape.subject) return mix(colour, underCast, 0.3);
    return shape.depth === 'far' ? mix(underCast, this.colour('skyMid'), 0.12) : underCast;
  }
}
