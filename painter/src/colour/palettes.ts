import type { Rgb } from './rgb';
import type { RoleColours } from './roles';

export const SPACE_COLOURS: RoleColours = {
  skyTop: '#171a58',
  skyMid: '#28287e',
  skyPale: '#43359b',
  skyLow: '#7449b0',
  halo: '#c5b5f0',
};

export const SEASONS = {
  spring: { far: '#c3b0ec', hill: '#9fe0b4', field: '#d4f08c', grass: '#9bdd6a', leaf: '#5fc46c', skyLow: '#ffdbe8' },
  summer: {},
  autumn: {
    far: '#b083b4',
    hill: '#d9906c',
    field: '#f7cb55',
    grass: '#a9a83c',
    leaf: '#e0612b',
    deep: '#9a3434',
    sand: '#fbe6bd',
    wood: '#70402f',
    skyMid: '#b5d8e6',
    skyPale: '#ffe2b0',
    skyLow: '#ffc98a',
  },
  winter: {
    far: '#b7c5ee',
    hill: '#d3e2f7',
    field: '#f4f9ff',
    grass: '#e4effc',
    leaf: '#7fb5b8',
    deep: '#47808f',
    sand: '#edf0fb',
    wetSand: '#c2d3f0',
    shallow: '#c0ecf5',
    skyLow: '#e6e6fb',
  },
} satisfies Record<string, RoleColours>;
export type Season = keyof typeof SEASONS;

interface LightDefinition {
  /** Multiplied into every colour that does not emit light. */
  cast: Rgb;
  /** How far scenery is mixed toward the sky colour, from 0 to 1. */
  ambientStrength: number;
  /** The same for walls, which show the light indoors, where little sky is visible. */
  wallAmbientStrength: number;
  colours: RoleColours;
  /** Overrides for scenery only. Yellows turn grey under a blue cast, so dark lights replace them. */
  sceneryColours?: RoleColours;
}

export type Light = 'day' | 'sunny' | 'sunrise' | 'sunset' | 'night' | 'space' | 'underwater';

export const LIGHTS: Record<Light, LightDefinition> = {
  day: { cast: [1, 1, 1], ambientStrength: 0, wallAmbientStrength: 0, colours: {} },
  sunny: {
    cast: [1, 1, 0.9],
    ambientStrength: 0,
    wallAmbientStrength: 0,
    colours: { skyTop: '#35a5f2', skyMid: '#6cccfa', skyPale: '#b8eef7', skyLow: '#fff2a8', sun: '#ffc61f' },
  },
  sunrise: {
    cast: [1, 0.94, 0.92],
    ambientStrength: 0.1,
    wallAmbientStrength: 0.55,
    colours: {
      skyTop: '#a4b4f2',
      skyMid: '#fbb8cf',
      skyPale: '#ffcf9e',
      skyLow: '#ffe985',
      sun: '#ffb52e',
      cloudShade: '#fbc2cc',
    },
  },
  sunset: {
    cast: [1, 0.87, 0.84],
    ambientStrength: 0.14,
    wallAmbientStrength: 0.5,
    colours: {
      skyTop: '#8a66b8',
      skyMid: '#ea74a0',
      skyPale: '#ff9468',
      skyLow: '#ffbd55',
      sun: '#ffdf45',
      halo: '#ffe08a',
      cloud: '#ffe0c0',
      cloudShade: '#f09aa0',
      window: '#ffd766',
    },
  },
  night: {
    cast: [0.74, 0.72, 0.94],
    ambientStrength: 0.14,
    wallAmbientStrength: 0.82,
    colours: {
      skyTop: '#121a4d',
      skyMid: '#203276',
      skyPale: '#37509b',
      skyLow: '#5a6fb5',
      sun: '#fff0b3',
      halo: '#c5b5f0',
      cloud: '#7482c2',
      cloudShade: '#4c579e',
      window: '#ffd766',
    },
    sceneryColours: { field: '#9fe0ae', grass: '#5fc08c', sand: '#f3d9e6', wetSand: '#e3aec4', floor: '#dd94a0' },
  },
  space: {
    cast: [0.86, 0.78, 1],
    ambientStrength: 0.14,
    wallAmbientStrength: 0.88,
    colours: { ...SPACE_COLOURS, skyMid: '#3a2492', skyPale: '#6a35b0', skyLow: '#c45cc0', window: '#ffd766' },
    sceneryColours: {
      hill: '#8a79cf',
      field: '#b79af0',
      grass: '#8a7be0',
      leaf: '#3f9fb0',
      sand: '#ffcfe8',
      wetSand: '#eb9fd6',
      floor: '#c48ad8',
    },
  },
  underwater: {
    cast: [0.72, 0.96, 1],
    ambientStrength: 0.3,
    wallAmbientStrength: 0.85,
    colours: { skyTop: '#3fd0e0', skyMid: '#1fa9d6', skyPale: '#1a8bc9', skyLow: '#1d73ba' },
  },
};

export function isDarkLight(light: Light): boolean {
  return light === 'night' || light === 'space';
}
