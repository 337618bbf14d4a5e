import type { Shape } from '../stage';

export type SceneryPart = 'sky' | 'sun' | 'clouds' | 'water' | 'ground' | 'hills' | 'trees' | 'walls';

const PART_BY_ROLE: Partial<Record<string, SceneryPart>> = {
  sun: 'sun',
  halo: 'sun',
  cloud: 'clouds',
  cloudShade: 'clouds',
  sea: 'water',
  seaDeep: 'water',
  shallow: 'water',
  far: 'hills',
  hill: 'hills',
  field: 'ground',
  grass: 'ground',
  sand: 'ground',
  leaf: 'trees',
  deep: 'trees',
  wall: 'walls',
  panel: 'walls',
};

/** Returns undefined for subjects, motifs, shadows and props. */
export function getSceneryPart(shape: Shape): SceneryPart | undefined {
  if (shape.subject || shape.kind === 'shade') return undefined;
  if (shape.kind === 'sky') return 'sky';
  if (shape.land && shape.holes) return 'walls';
  const [roleName] = [shape.paint].flat()[0].split(/[+-]/);
  if (PART_BY_ROLE[roleName]) return PART_BY_ROLE[roleName];
  if (shape.within) return getSceneryPart(shape.within);
  return shape.land ? 'ground' : undefined;
}
