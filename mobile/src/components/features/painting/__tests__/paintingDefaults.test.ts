import { SCENE_IDS } from '@paintjar/core';
import { getDefaultScene, getDefaultStyle, suggestScene } from '../paintingDefaults';

describe('suggestScene', () => {
  it.each([
    ['Puppy fund', 'pet'],
    ['NEW BIKES!', 'bike'],
    ["Maya's guitar", 'music'],
    ['Trip to Japan', 'journey'],
    ['Football trip', 'sport'],
  ])('maps "%s" to %s', (title, expectedSceneId) => {
    expect(suggestScene(title)).toBe(expectedSceneId);
  });

  it('ignores a keyword inside a longer word', () => {
    expect(suggestScene('New carpet')).toBeUndefined();
  });
});

describe('getDefaultScene', () => {
  it('starts with the garden, which suits any goal', () => {
    expect(getDefaultScene([])).toBe('garden');
  });

  it('skips the scenes that the family has', () => {
    expect(getDefaultScene([{ sceneId: 'garden' }, { sceneId: 'seaside' }])).toBe('bike');
  });

  it('returns the least used scene once the family has them all', () => {
    const sceneIds = [...SCENE_IDS, ...SCENE_IDS.filter((sceneId) => sceneId !== 'rocket')];
    expect(getDefaultScene(sceneIds.map((sceneId) => ({ sceneId })))).toBe('rocket');
  });
});

describe('getDefaultStyle', () => {
  it('skips the styles that the family has', () => {
    expect(getDefaultStyle([{ styleId: 'watercolour' }, { styleId: 'oil' }])).toBe('crayon');
  });
});
