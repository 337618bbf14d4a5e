export type RoleColours = Readonly<Record<string, string>>;

/** The roles that every scene can use, as they look on a summer's day. */
export const SHARED_ROLES: RoleColours = {
  skyTop: '#5fb0e6',
  skyMid: '#8fd3f2',
  skyPale: '#c4edef',
  skyLow: '#ffe2b0',
  sun: '#ffd04d',
  halo: '#fff3bd',
  cloud: '#fffdf8',
  cloudShade: '#d3dcf3',
  far: '#9db4dd',
  hill: '#8ccbb0',
  field: '#c9dc6e',
  grass: '#8cc455',
  leaf: '#3f9b63',
  deep: '#1f6b62',
  sea: '#2f9fcb',
  seaDeep: '#2a74b8',
  shallow: '#84dcd2',
  foam: '#fbfffb',
  sand: '#f9dfa3',
  wetSand: '#efb275',
  rock: '#b49aa6',
  wood: '#96603f',
  hero: '#e8443a',
  gold: '#ffc233',
  teal: '#1fa5a8',
  blue: '#3663b4',
  pink: '#f78fa7',
  plum: '#9a6ccb',
  mint: '#7fd67a',
  white: '#fffaf0',
  cream: '#f7e4c6',
  ink: '#33284a',
  fur: '#f27d2b',
  whale: '#5468b5',
  lamp: '#ffe680',
  window: '#44598f',
  shadow: '#8378bd',
};

/** The roles of motifs. Scenes, seasons and lights do not override them. */
export const MOTIF_ROLES: RoleColours = {
  ...SHARED_ROLES,
  ice: '#b5e6fa',
  slate: '#4d4a7d',
  steel: '#a5b1d2',
  tan: '#d6975a',
  skin: '#ffd9b8',
  skinTan: '#e8b084',
  skinBrown: '#b97d56',
};

export const NAMED_COLOUR_PREFIX = 'named:';

/** Returns a role that resolves to `colourName`, such as "hot pink", instead of to a palette entry. */
export function getNamedColourRole(colourName: string): string {
  return NAMED_COLOUR_PREFIX + colourName;
}
