import { PRESET_STYLE_IDS, SCENE_IDS, type Painting, type PresetStyleId, type SceneId } from '@paintjar/core';
import { i18n } from '../../../i18n';

/** The garden suits any goal, so it comes first. */
const DEFAULT_SCENE_ORDER: SceneId[] = ['garden', ...SCENE_IDS.filter((sceneId) => sceneId !== 'garden')];

/** On a tie, returns the earliest of `candidates`. */
function findLeastUsed<Id extends string>(candidates: readonly Id[], usedIds: readonly string[]): Id {
  const useCounts = candidates.map((candidate) => usedIds.filter((id) => id === candidate).length);
  return candidates[useCounts.indexOf(Math.min(...useCounts))];
}

export function getDefaultScene(paintings: readonly Pick<Painting, 'sceneId'>[]): SceneId {
  const usedIds = paintings.map(({ sceneId }) => sceneId);
  return findLeastUsed(DEFAULT_SCENE_ORDER, usedIds);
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
