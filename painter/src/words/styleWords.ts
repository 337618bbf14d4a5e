import type { PresetStyleId } from '@paintjar/core';
import type { ColourModifier } from '../colour/names';
import type { Light, Mood, SceneryPart, Season, Weather } from '../recipe';

// Each value is a comma-separated list of phrases. Style names use the first phrase.

export const MEDIUM_WORDS: Record<PresetStyleId, string> = {
  watercolour: 'watercolour, water colour, water paint, aquarelle, ink wash, storybook, picture book',
  oil: 'oil paint, oil, oil painting, acrylic, impasto, thick paint, finger paint, brush stroke, brushstroke, impressionist, van gogh, monet, swirly, swirl, swirling',
  crayon:
    'crayon, wax crayon, oil pastel, scribble, scribbly, doodle, pencil, coloured pencil, sketch, felt tip, marker, hand drawn',
  papercut:
    'paper cut, papercut, paper, cut out, cutout, collage, origami, cardboard, craft, felt, cartoon, comic, construction paper',
  glass: 'stained glass, glass, mosaic, church window, tile, geometric',
  chalk: 'neon chalk, chalk, chalky, chalkboard, blackboard, neon, glow in the dark, fluorescent, laser',
};

export const MOOD_WORDS: Record<Mood, string> = {
  natural: 'natural, realistic',
  bright: 'bright, brighter, vivid, vibrant, bold, happy, cheerful, joyful, fun, playful, exciting, pop art',
  pastel: 'pastel, soft, gentle, calm, calming, peaceful, relaxing, quiet, pale, delicate, soothing, muted',
  moody: 'moody, dark, darker, gloomy, mysterious, dramatic, sad, shadowy',
  warm: 'warm, cosy, cozy, snug, hot',
  cool: 'cool colours, cool tone, cold, chilly',
  vintage: 'vintage, sepia, retro, antique, old fashioned, old photo, old photograph, olden, faded',
  monochrome: 'black and white, monochrome, greyscale, no colour, without colour',
};

export const LIGHT_WORDS: Record<Light, string> = {
  day: 'daytime, daylight, midday, noon',
  sunny: 'sunny, sunshine, sunlight, sunlit, sunbeam',
  sunrise: 'sunrise, sun rise, dawn, morning, daybreak, sun coming up',
  sunset:
    'sunset, sun set, sun setting, setting sun, dusk, evening, twilight, sundown, golden hour, sun going down, sun goes down',
  night: 'night, nighttime, night time, midnight, bedtime, tonight, moonlight, moonlit, in the dark, after dark',
  space: 'space, outer space, galaxy, galactic, cosmic, cosmos, universe, milky way, solar system, nebula',
  underwater:
    'underwater, under water, under the sea, under the ocean, undersea, deep sea, bottom of the sea, aquarium, coral reef, reef',
};

export const SEASON_WORDS: Record<Season, string> = {
  spring: 'spring, springtime',
  summer: 'summer, summery, summertime',
  autumn: 'autumn, autumnal, fall',
  winter: 'winter, wintry, wintery, wintertime, frost, frosty',
};

export const WEATHER_WORDS: Record<Weather, string> = {
  fair: 'fair weather',
  cloudy: 'cloudy, overcast',
  rain: 'rainy, rain, raining, raindrop, drizzle, shower, puddle, umbrella',
  storm: 'stormy, storm, thunder, thunderstorm, lightning, lightening, high voltage',
  snow: 'snowy, snow, snowing, snowfall, snowstorm, snow storm, blizzard',
  fog: 'misty, mist, fog, foggy, hazy, haze',
  wind: 'windy, wind, breeze, breezy, blustery, gale, tornado',
};

export const PART_WORDS: Record<SceneryPart, string> = {
  sky: 'sky, background',
  sun: 'sun',
  clouds: 'clouds',
  water: 'sea, water, wave, lake, river, pond',
  ground: 'ground, grass, land, field, lawn, sand, floor, carpet',
  hills: 'hills',
  trees: 'trees, bush, plant',
  walls: 'walls, room, wallpaper, bedroom',
};

export const MODIFIER_WORDS: Record<ColourModifier, string> = {
  light: 'light, pale',
  pastel: 'pastel, soft, baby',
  dark: 'dark, deep',
  bright: 'bright, vivid, hot',
};

export const BASIC_COLOURS =
  'red, orange, yellow, green, blue, purple, pink, brown, black, white, grey, gold, golden, silver, turquoise, violet, lilac, lavender, indigo, magenta, maroon, burgundy'.split(
    ', ',
  );
