import type { Rgb } from './rgb';
import type { RoleColours } from './roles';

export const SPACE_COLOURS: RoleColours = {
  skyTop: '#171a58',
  skyMid: '#28287e',
  skyPale: '#43359b',
  skyLow: '#7449b0',
  halo: '#c5b5f0',
};

export const PALETTES = {
  natural: {},
  purple: {
    skyTop: '#23145c',
    skyMid: '#452a94',
    skyPale: '#8445b8',
    skyLow: '#de86c8',
    sea: '#6a55cf',
    seaDeep: '#4530a0',
    shallow: '#b398f0',
    grass: '#7fcfc0',
    field: '#b5f0d8',
    leaf: '#54699f',
    deep: '#3b3a80',
    sand: '#ffe3e6',
    wetSand: '#ffb9a8',
    rock: '#c592c8',
    far: '#8c66c9',
    hill: '#8a79cf',
    whale: '#79a5ec',
    cloud: '#a680dc',
    cloudShade: '#7a55bd',
  },
  candy: {
    skyTop: '#8fd6ee',
    skyMid: '#c5d3fa',
    skyPale: '#ecd3f7',
    skyLow: '#ffdbe8',
    far: '#c3a8ee',
    hill: '#9fe3d2',
    field: '#ffd3e2',
    grass: '#f9a3c6',
    leaf: '#ef74ab',
    deep: '#b04f9e',
    sand: '#fff0c9',
    wood: '#9a5a48',
    rock: '#c99adf',
    hero: '#e82c5c',
    sea: '#6fd5d6',
    seaDeep: '#7aa9ea',
    shallow: '#c6f5e4',
    cloudShade: '#f9c4de',
    shadow: '#b07fc9',
  },
  rainbow: {
    far: '#6f8fe0',
    hill: '#62c4d6',
    field: '#ffb3c8',
    grass: '#f57fae',
    leaf: '#27b586',
    deep: '#147f86',
    rock: '#9a7ad8',
    sand: '#ffe6a6',
    whale: '#6257c4',
  },
} satisfies Record<string, RoleColours>;
export type Palette = keyof typeof PALETTES;

export const SEASONS = {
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
  },
} satisfies Record<string, RoleColours>;
export type Season = keyof typeof SEASONS;

export const LIGHTS = {
  day: { cast: [1, 1, 1], colours: {} },
  sunset: {
    cast: [1, 0.87, 0.84],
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
    cast: [0.7, 0.66, 0.88],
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
  },
} satisfies Record<string, { cast: Rgb; colours: RoleColours }>;
export type Light = keyof typeof LIGHTS;
