import type { PresetStyleId } from '@paintjar/core';
import type { Mood } from './colour/moods';
import { isDarkLight, type Light, type Season } from './colour/palettes';
import type { SceneryPart } from './colour/parts';
import type { Motif } from './motifs';

export type MediumId = PresetStyleId | 'pencil';
export type Weather = 'fair' | 'cloudy' | 'rain' | 'storm' | 'snow' | 'fog' | 'wind';
export type SkyElement = 'sun' | 'moon' | 'clouds' | 'stars';
export type { Light, Mood, Motif, SceneryPart, Season };

/** How to paint a scene. Plain data, so it can be stored and sent to a worker. */
export interface Recipe {
  medium: MediumId;
  mood: Mood;
  light: Light;
  season: Season;
  weather: Weather;
  /** Colour names, such as "pastel pink", that are distributed over all the scenery. */
  colours: string[];
  /** Colour names for one scenery part or one motif. */
  tints: Partial<Record<SceneryPart | Motif, string[]>>;
  motifs: Motif[];
  /** Instance counts. The default is 1 for a figure and "many" for a pattern. */
  motifCounts: Partial<Record<Motif, number | 'many'>>;
  hiddenSkyElements: SkyElement[];
  /** Varies the brushwork and where motifs fall, never the scene. */
  seed: number;
}

export function presetRecipe(medium: MediumId): Recipe {
  return {
    medium,
    mood: 'natural',
    light: 'day',
    season: 'summer',
    weather: 'fair',
    colours: [],
    tints: {},
    motifs: [],
    motifCounts: {},
    hiddenSkyElements: [],
    seed: 1,
  };
}

/** Returns the body that is drawn at the scene's sun position, or undefined if there is none. */
export function getCelestialBody({
  light,
  weather,
  motifs,
  tints,
  hiddenSkyElements,
}: Recipe): 'sun' | 'moon' | undefined {
  if (motifs.includes('moon')) return 'moon';
  if (tints.sun) return 'sun';
  const isOvercast = light === 'day' && (weather === 'rain' || weather === 'storm');
  if (isOvercast || light === 'underwater') return undefined;
  const body = isDarkLight(light) ? 'moon' : 'sun';
  return hiddenSkyElements.includes(body) ? undefined : body;
}
