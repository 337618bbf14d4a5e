import { lerp } from '../geometry/maths';
import type { Recipe } from '../recipe';
import type { Shape } from '../stage';
import { parseColourName } from './names';
import { isDarkLight, type Light } from './palettes';
import { getSceneryPart, type SceneryPart } from './parts';
import { appearance, convertOklchToRgb, mix, shift, tone, type Rgb } from './rgb';

export type TargetColours = Partial<Record<SceneryPart, Rgb[]>>;

/** The order in which `recipe.colours` is distributed after the sky and walls. */
const LAND_PARTS = ['ground', 'water', 'hills', 'trees'] as const;
/** OKLCH lightness offsets that keep adjacent parts distinct when they get the same colour. */
const LIGHTNESS_OFFSETS = { ground: 0.1, water: 0.03, hills: -0.05, trees: 0 };
/** Above this lightness the sRGB gamut has too little chroma to show a hue. */
const MAX_LIGHTNESS = 0.89;
/** Where a tint is applied in a scene that lacks its part. */
const FALLBACK_PARTS: Record<SceneryPart, SceneryPart> = {
  water: 'ground',
  hills: 'ground',
  trees: 'ground',
  ground: 'ground',
  walls: 'sky',
  clouds: 'sky',
  sky: 'sky',
  sun: 'sun',
};
const MIN_PART_AREA = 8000;
const MAX_CHROMA = 0.18;
const TYPICAL_SCENERY_LIGHTNESS = 0.76;
const LIGHTNESS_PER_TONE_STEP = 0.06;

function limitLightnessOffset(colour: Rgb, offset: number): number {
  return Math.min(offset, Math.max(0, MAX_LIGHTNESS - appearance(colour).lightness));
}

function findPresentParts(shapes: readonly Shape[]): Set<SceneryPart> {
  const areaByPart = new Map<SceneryPart, number>();
  for (const shape of shapes) {
    const part = getSceneryPart(shape);
    if (part) areaByPart.set(part, (areaByPart.get(part) ?? 0) + shape.area);
  }
  return new Set([...areaByPart].filter(([, area]) => area >= MIN_PART_AREA).map(([part]) => part));
}

/** Maps `recipe.colours` and `recipe.tints` to the scenery parts that `shapes` contains. */
export function assignTargetColours(shapes: readonly Shape[], recipe: Recipe): TargetColours {
  const presentParts = findPresentParts(shapes);
  const colours = recipe.colours.map(parseColourName);
  const targets: TargetColours = {};
  if (colours.length > 0) {
    targets.sky = colours.length > 2 ? colours : [colours[0]];
    LAND_PARTS.filter((part) => presentParts.has(part)).forEach((part, index) => {
      const colour = colours[(index + 1) % colours.length];
      targets[part] = [shift(colour, limitLightnessOffset(colour, LIGHTNESS_OFFSETS[part]))];
    });
  }
  for (const part of Object.keys(FALLBACK_PARTS) as SceneryPart[]) {
    const tint = part === 'sun' ? (recipe.tints.sun ?? recipe.tints.moon) : recipe.tints[part];
    if (tint) targets[presentParts.has(part) ? part : FALLBACK_PARTS[part]] = tint.map(parseColourName);
  }
  return { walls: targets.sky, ...targets };
}

/** Gives `colour` the hue of `target`. Part of its own lightness remains, so adjacent layers stay distinct. */
export function recolourScenery(colour: Rgb, target: Rgb): Rgb {
  const { lightness } = appearance(colour);
  const targetOklch = appearance(target);
  const baseLightness = lerp(targetOklch.lightness, TYPICAL_SCENERY_LIGHTNESS, 0.3);
  const base = convertOklchToRgb(baseLightness, Math.min(targetOklch.chroma * 0.85, MAX_CHROMA), targetOklch.hue);
  const lightnessOffset = limitLightnessOffset(base, (lightness - TYPICAL_SCENERY_LIGHTNESS) * 0.66);
  return tone(base, lightnessOffset / LIGHTNESS_PER_TONE_STEP);
}

/** `position` is the gradient stop's position, from 0 at the top of the sky to 1 at the horizon. */
export function recolourSky(colour: Rgb, targets: readonly Rgb[], position: number, light: Light): Rgb {
  const { lightness, chroma, hue } = appearance(targets[Math.round(position * (targets.length - 1))]);
  const skyChroma = Math.min(chroma, MAX_CHROMA);
  if (isDarkLight(light)) {
    // Dark yellow and orange are brown, so those hues only light the horizon.
    const isYellowOrOrange = hue > 45 && hue < 120 && chroma > 0.04;
    if (isYellowOrOrange) return mix(colour, convertOklchToRgb(lightness, skyChroma, hue), position ** 2);
    return convertOklchToRgb(lerp(appearance(colour).lightness, lightness, 0.25), skyChroma, hue);
  }
  const recoloured = convertOklchToRgb(lerp(lightness, 0.9, 0.18 + position * 0.5), skyChroma, hue);
  return light === 'sunset' || light === 'sunrise' ? mix(recoloured, colour, position ** 2) : recoloured;
}
