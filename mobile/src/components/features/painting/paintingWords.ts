import type { PresetStyleId, SceneId } from '@paintjar/core';
import type { SceneSubject } from '../../../../assets/paintings';
import { i18n } from '../../../i18n';

export function sceneName(sceneId: SceneId): string {
  return i18n.t(`scenes.names.${sceneId}`);
}

export function presetName(styleId: PresetStyleId): string {
  return i18n.t(`scenes.styles.${styleId}`);
}

/** As it stands in a sentence after "the". */
export function subjectName(sceneId: SceneId, { key }: SceneSubject): string {
  const names: Record<string, string> = i18n.t(`scenes.subjects.${sceneId}`, { returnObjects: true });
  return names[key];
}
