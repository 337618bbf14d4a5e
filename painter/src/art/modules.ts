import { PRESET_STYLE_IDS, type SceneId } from '@paintjar/core';

const HEADER = '// Written by `npm run art`. Do not edit.';

function requires(suffix: string): string {
  return PRESET_STYLE_IDS.map((styleId) => `    ${styleId}: require('./${styleId}${suffix}.webp'),`).join('\n');
}

/** The source of a scene folder's index.ts. Metro finds assets only through literal requires. */
export function sceneModule(sceneId: SceneId): string {
  return `${HEADER}
/* eslint-disable */
import type { SceneArt } from '..';

export const ${sceneId}: SceneArt = {
  styles: {
${requires('')}
  },
  thumbnails: {
${requires('-thumbnail')}
  },
  sketch: require('./sketch.webp'),
  subjects: require('./subjects.json'),
  layout: () => require('./layout.json'),
};
`;
}

/** The source of the index.ts that lists every scene folder. */
export function catalogueModule(sceneIds: readonly SceneId[]): string {
  return `${HEADER}
import type { PresetStyleId, RevealLayout, SceneId } from '@paintjar/core';
${sceneIds.map((sceneId) => `import { ${sceneId} } from './${sceneId}';`).join('\n')}

export interface SceneSubject {
  key: string;
  percent: 25 | 50 | 75 | 100;
  box: { x: number; y: number; width: number; height: number };
}

export interface SceneArt {
  styles: Record<PresetStyleId, number>;
  thumbnails: Record<PresetStyleId, number>;
  sketch: number;
  /** Three discoveries and then the hero, in the order in which they are finished. */
  subjects: SceneSubject[];
  layout: () => RevealLayout;
}

export const SCENE_ART = { ${sceneIds.join(', ')} } satisfies Record<SceneId, SceneArt>;
`;
}
