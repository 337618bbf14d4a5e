import { PRESET_STYLE_IDS, type Painting, type PresetStyleId, type SceneId } from '@paintjar/core';
import { SCENE_ART } from '../../../../assets/paintings';
import { i18n } from '../../../i18n';

const SCENE_IDS = Object.keys(SCENE_ART) as SceneId[];

/** On a tie, returns the earliest of `candidates`. */
function findLeastUsed<Id extends string>(candidates: readonly Id[], usedIds: readonly string[]): Id {
  const useCounts = candidates.map((candidate) => usedIds.filter((id) => id === candidate).length);
  return candidates[useCounts.indexOf(Math.min(...useCounts))];
}

export function getDefaultScene(paintings: readonly Pick<Painting, 'sceneId'>[]): SceneId {
  const usedIds = paintings.map(({ sceneId }) => sceneId);
  return findLeastUsed(SCENE_IDS, usedIds);
}

export function getDefaultStyle(paintings: readonly Pick<Painting, 'styleId'>[]): PresetStyleId {
  const usedIds = paintings.map(({ styleId }) => styleId);
  return findLeastUsed(PRESET_STYLE_IDS, usedIds);
}

/** Returns the scene that has a keyword, singular or plural, among the words of `title`. */
export function suggestScene(title: string): SceneId | undefined {
  const words = new Set(title.toLowerCase().split(/\W+/));
  const matches = SCENE_IDS.filter((sceneId) => {
    const keywords = i18n.t(`questlines.sceneKeywords.${sceneId}`).split(' ');
    return keywords.some((keyword) => words.has(keyword) || words.has(`${keyword}s`) || words.has(`${keyword}es`));
  });
  // The keywords of `journey` are generic, so "Football trip" resolves to `sport`.
  return matches.find((sceneId) => sceneId !== 'journey') ?? matches.at(0);
}
