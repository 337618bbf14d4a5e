import { colorsNamed } from 'culori';
import { lerp } from '../geometry/maths';
import { appearance, convertOklchToRgb, parseColour, type Rgb } from './rgb';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- the package ships no types
const { lists } = require('color-name-lists') as { lists: { xkcd: { name: string; hex: string }[] } };

// The xkcd list comes from a public survey: it has offensive names, and nouns that rarely mean a colour.
const OFFENSIVE_NAME =
  /\b(barf|bile|blood|booger|bruise|diarrhea|dirty|nasty|piss|poison|poop?|puke|shit|sick|sickly|snot|toxic|ugly|vomit|wine)\b/;
const AMBIGUOUS_NAME =
  /^(adobe|asparagus|banana|bland|brick|butter|camel|celery|cement|clay|dark|dirt|drab|dust|leather|pale|pea|pear|peru|petrol|putty|squash|green apple|stone|straw|tea|tomato|velvet)$/;

// The xkcd values of these names are too dark or too green for large areas.
const COLOUR_OVERRIDES = {
  red: '#ee2b2b',
  yellow: '#ffd23a',
  green: '#2fb54a',
  blue: '#2472f0',
  purple: '#8a3fd1',
  gold: '#f5b91e',
};

const CSS_COLOUR_BY_NAME = new Map([
  ...Object.keys(colorsNamed).map((name) => [name, name] as const),
  ...lists.xkcd.map(({ name, hex }) => [name, hex] as const),
  ...Object.entries(COLOUR_OVERRIDES),
]);

export const COLOUR_NAMES = [...CSS_COLOUR_BY_NAME.keys()].filter(
  (name) => /^[a-z ]+$/.test(name) && !OFFENSIVE_NAME.test(name) && !AMBIGUOUS_NAME.test(name),
);

const MODIFIERS = {
  light: { targetLightness: 0.9, chromaFactor: 0.6 },
  pastel: { targetLightness: 0.93, chromaFactor: 0.5 },
  dark: { targetLightness: 0.3, chromaFactor: 0.9 },
  bright: { targetLightness: 0.72, chromaFactor: 1.5 },
};
export type ColourModifier = keyof typeof MODIFIERS;

/** `name` is an entry of COLOUR_NAMES, optionally prefixed with a ColourModifier and a space. */
export function parseColourName(name: string): Rgb {
  const cssColour = CSS_COLOUR_BY_NAME.get(name);
  if (cssColour) return parseColour(cssColour);
  const [modifier, ...baseWords] = name.split(' ');
  if (!Object.hasOwn(MODIFIERS, modifier)) throw new Error(`Unknown colour name "${name}"`);
  const { targetLightness, chromaFactor } = MODIFIERS[modifier as ColourModifier];
  const { lightness, chroma, hue } = appearance(parseColourName(baseWords.join(' ')));
  return convertOklchToRgb(lerp(lightness, targetLightness, 0.75), chroma * chromaFactor, hue);
}
