import { clamp } from '../geometry/maths';
import { getCelestialBody, type Recipe } from '../recipe';
import { MOTIF_SUBJECT_KEY, type Depth, type Scene, type Shape } from '../stage';
import { MOODS } from './moods';
import { parseColourName } from './names';
import { LIGHTS, SEASONS, SPACE_COLOURS } from './palettes';
import { getSceneryPart } from './parts';
import { assignTargetColours, recolourScenery, recolourSky, type TargetColours } from './recolour';
import { appearance, mix, multiplyColours, parseColour, shift, tone, type Rgb } from './rgb';
import { MOTIF_ROLES, NAMED_COLOUR_PREFIX, SHARED_ROLES, type RoleColours } from './roles';
import { WEATHER_GRADES } from './weatherGrades';

const BLEND_STEPS = 255;
const SKY_ROLES = ['skyTop', 'skyMid', 'skyPale', 'skyLow'];
const WEATHER_STRENGTH_BY_DEPTH: Record<Depth, number> = { sky: 1, far: 0.8, middle: 0.4, near: 0.2 };
/** Less than the sky's strength, so that clouds contrast with it. */
const CLOUD_WEATHER_STRENGTH = 0.6;
/** Ink details such as eyes are invisible on a motif darker than this OKLCH lightness. */
const MIN_MOTIF_LIGHTNESS = 0.42;

function parseRoleName(name: string, roles: RoleColours): Rgb {
  if (name.startsWith(NAMED_COLOUR_PREFIX)) {
    const colour = parseColourName(name.slice(NAMED_COLOUR_PREFIX.length));
    return shift(colour, Math.max(0, MIN_MOTIF_LIGHTNESS - appearance(colour).lightness));
  }
  if (!(name in roles)) throw new Error(`Unknown colour role "${name}"`);
  return parseColour(roles[name]);
}

function resolveRole(role: string, roles: RoleColours): Rgb {
  const [name, ...steps] = role.split(/(?=[+-])/);
  const base = parseRoleName(name, roles);
  const stepTotal = steps.reduce((sum, step) => sum + Number(step), 0);
  if (Number.isNaN(stepTotal)) throw new Error(`Invalid tone steps in colour role "${role}"`);
  return stepTotal ? tone(base, stepTotal) : base;
}

/** Turns roles into colours for one scene under one recipe. */
export class Colourist {
  private readonly roles: RoleColours;
  /** Excludes the season, so that a green subject does not turn white in winter. */
  private readonly subjectRoles: RoleColours;
  private readonly targetsByPart: TargetColours;
  private readonly targetByShape = new Map<Shape, Rgb>();

  constructor(
    scene: Scene,
    private readonly recipe: Recipe,
    shapes: readonly Shape[],
  ) {
    const spaceRoles = scene.setting === 'space' ? SPACE_COLOURS : {};
    const sceneRoles = { ...SHARED_ROLES, ...spaceRoles, ...scene.colours };
    // A season does not change the sky of a space scene.
    const seasonRoles = recipe.season === 'summer' ? {} : { ...SEASONS[recipe.season], ...spaceRoles };
    const { colours: lightRoles, sceneryColours } = LIGHTS[recipe.light];
    this.roles = { ...sceneRoles, ...sceneryColours, ...seasonRoles, ...lightRoles };
    this.subjectRoles = { ...sceneRoles, ...lightRoles };
    this.targetsByPart = assignTargetColours(shapes, recipe);
    for (const [part, targets] of Object.entries(this.targetsByPart)) {
      if (!targets || part === 'sky' || part === 'sun') continue;
      const partShapes = shapes.filter((shape) => getSceneryPart(shape) === part);
      partShapes.forEach((shape, index) => this.targetByShape.set(shape, targets[index % targets.length]));
    }
  }

  colour(role: string): Rgb {
    return MOODS[this.recipe.mood].gradeColour(this.resolveSceneRole(role));
  }

  /** The shape's colour at each height of the page. */
  blendFor(shape: Shape): (y: number) => Rgb {
    const stops = [shape.paint]
      .flat()
      .map((role) => (shape.subject ? this.getSubjectColour(role, shape) : this.getSceneryColour(role, shape)));
    if (stops.length === 1) return () => stops[0];
    const [top, bottom] = shape.span ?? [shape.box.y, shape.box.bottom];
    const rows = Array.from({ length: BLEND_STEPS + 1 }, (_, row) => {
      const stop = (row / BLEND_STEPS) * (stops.length - 1);
      return mix(stops[Math.floor(stop)], stops[Math.ceil(stop)], stop % 1);
    });
    return (y) => rows[(clamp((y - top) / (bottom - top)) * BLEND_STEPS) | 0];
  }

  /** Sky and sun are recoloured by role, not by shape, because some media draw their own sky from these roles. */
  private resolveSceneRole(role: string): Rgb {
    const colour = resolveRole(role, this.roles);
    const { sky, sun } = this.targetsByPart;
    if (sky && SKY_ROLES.includes(role)) {
      return recolourSky(colour, sky, SKY_ROLES.indexOf(role) / (SKY_ROLES.length - 1), this.recipe.light);
    }
    if (!/^(sun|halo)\b/.test(role)) return colour;
    if (!getCelestialBody(this.recipe))
      return this.applyWeather(this.resolveSceneRole('skyMid'), WEATHER_STRENGTH_BY_DEPTH.sky);
    return sun ? recolourScenery(colour, sun[0]) : colour;
  }

  private getSubjectColour(role: string, shape: Shape): Rgb {
    const base = resolveRole(role, shape.subject === MOTIF_SUBJECT_KEY ? MOTIF_ROLES : this.subjectRoles);
    // Subjects take only part of the cast, so they still stand out at night.
    const castStrength = shape.lit || shape.kind === 'shade' || role === 'window' ? 0 : 0.3;
    const colour = mix(base, multiplyColours(base, LIGHTS[this.recipe.light].cast), castStrength);
    return role.startsWith(NAMED_COLOUR_PREFIX) ? colour : this.applySubjectMood(colour);
  }

  private getSceneryColour(role: string, shape: Shape): Rgb {
    const base = this.resolveSceneRole(role);
    const target = this.targetByShape.get(shape);
    const recoloured = target ? recolourScenery(base, target) : base;
    const ignoresLight = shape.lit || shape.kind === 'shade' || role === 'window';
    const weatherStrength = shape.kind === 'cloud' ? CLOUD_WEATHER_STRENGTH : WEATHER_STRENGTH_BY_DEPTH[shape.depth];
    const colour = ignoresLight ? recoloured : this.applyWeather(this.applyLight(recoloured, shape), weatherStrength);
    return shape.lit ? this.applySubjectMood(colour) : MOODS[this.recipe.mood].gradeColour(colour);
  }

  private applySubjectMood(colour: Rgb): Rgb {
    const { gradeColour, subjectStrength } = MOODS[this.recipe.mood];
    return mix(colour, gradeColour(colour), subjectStrength);
  }

  private applyLight(colour: Rgb, shape: Shape): Rgb {
    if (shape.depth === 'sky') return colour;
    const { cast, ambientStrength, wallAmbientStrength } = LIGHTS[this.recipe.light];
    const strength = getSceneryPart(shape) === 'walls' ? wallAmbientStrength : ambientStrength;
    const distanceFade = shape.depth === 'far' ? 0.12 : 0;
    return mix(multiplyColours(colour, cast), this.resolveSceneRole('skyMid'), strength + distanceFade);
  }

  private applyWeather(colour: Rgb, strength: number): Rgb {
    const gradeColour = WEATHER_GRADES[this.recipe.weather];
    return gradeColour ? mix(colour, gradeColour(colour), strength) : colour;
  }
}
