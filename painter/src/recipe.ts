import type { PresetStyleId } from '@paintjar/core';
import type { Motif } from './atmosphere/motifs';
import type { Weather } from './atmosphere/weather';
import type { Light, Palette, Season } from './colour/palettes';

export type MediumId = PresetStyleId | 'pencil';

/** How to paint a scene. Plain data, so it can be stored and sent to a worker. */
export interface Recipe {
  medium: MediumId;
  palette: Palette;
  light: Light;
  season: Season;
  weather: Weather;
  motifs: Motif[];
  /** Varies the brushwork and where motifs fall, never the scene. */
  seed: number;
}

export function presetRecipe(medium: MediumId): Recipe {
  return { medium, palette: 'natural', light: 'day', season: 'summer', weather: 'clear', motifs: [], seed: 1 };
}
