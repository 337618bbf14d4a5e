import { once } from 'node:events';
import sharp from 'sharp';
import type { Painter, Recipe } from '../../backend/src/paint-styles/painter.interface';

/** A description that contains one of these words selects that behaviour. */
export const STUB_WORDS = { refused: 'forbidden', notUnderstood: 'gibberish', delayed: 'slowly', failing: 'broken' };
export const STUB_STYLE_NAME = 'Stub style';
export const DELAY_STARTED_LOG = 'stubPainter: delay started';
export const DELAY_ENDED_LOG = 'stubPainter: delay ended';

type StubRecipe = Recipe & { description: string };

export function createStubPreview() {
  return sharp({ create: { width: 64, height: 48, channels: 3, background: '#7b4fd8' } })
    .webp()
    .toBuffer();
}

export const stubPainter: Painter = {
  async parseDescription(description) {
    if (description.includes(STUB_WORDS.refused)) return 'descriptionRefused';
    if (description.includes(STUB_WORDS.notUnderstood)) return 'descriptionNotUnderstood';
    return {
      recipe: { description } as StubRecipe,
      styleName: STUB_STYLE_NAME,
      understoodWords: description.split(' '),
    };
  },

  getPresetRecipe: async (styleId) => ({ description: styleId }) as StubRecipe,

  async paintScene(_sceneId, recipe, signal) {
    const { description } = recipe as StubRecipe;
    if (description.includes(STUB_WORDS.failing)) throw new Error('Simulated painter failure');
    if (description.includes(STUB_WORDS.delayed)) {
      // The preview arrives only after the request has timed out or its client has disconnected.
      console.log(DELAY_STARTED_LOG);
      await once(signal, 'abort');
      console.log(DELAY_ENDED_LOG);
    }
    return createStubPreview();
  },
};
