export const SCENE_IDS = [
  'seaside',
  'bike',
  'pet',
  'camping',
  'funfair',
  'rocket',
  'games',
  'treehouse',
  'journey',
  'sport',
  'music',
  'garden',
] as const;
export type SceneId = (typeof SCENE_IDS)[number];

export const PRESET_STYLE_IDS = ['watercolour', 'oil', 'crayon', 'papercut', 'glass', 'chalk'] as const;
export type PresetStyleId = (typeof PRESET_STYLE_IDS)[number];

export function isPresetStyle(styleId: string): styleId is PresetStyleId {
  return (PRESET_STYLE_IDS as readonly string[]).includes(styleId);
}
