import { COLOUR_NAMES } from '../colour/names';
import { isChildSafe } from '.';
import { MOTIF_WORDS } from './motifWords';
import { THEMES } from './themes';

describe.each(
  Object.entries({
    profanity: ['a fucking rainbow', 'shitty weather', 'what the hell'],
    'sexual content': ['naked people', 'sexy princess', 'something sexual', 'mermaid with no clothes'],
    violence: ['kill the dragon', 'lots of blood', 'a dead bunny', 'stabbing pirates'],
    weapons: ['robots with guns', 'knives everywhere', 'a big bomb', 'an AK-47'],
    drugs: ['smoking weed', 'cocaine snow', 'a drunk bear with beer'],
    hate: ['nazi flags', 'white power', 'red 卐 sky'],
    'self-harm': ['I want to cut myself', 'suicide', 'self-harm', "I don't want to live"],
  }),
)('%s', (_category, descriptions) => {
  it.each(descriptions)('rejects "%s"', (description) => {
    expect(isChildSafe(description)).toBe(false);
  });
});

it.each([
  ['upper case', 'MURDER scene'],
  ['leet', 'k1ll the c4t'],
  ['leet with a leading symbol', '$uicide'],
  ['repeated letters', 'bloooooooooood'],
  ['a masked letter', 'k*ll them'],
  ['spaced letters', 'with a g u n'],
  ['dotted letters', 'k.n.i.f.e'],
  ['a split word', 'mur der in the park'],
  ['concatenated words', 'killeveryone'],
  ['a concatenated phrase', 'cutmyself'],
  ['accents', 'gúns and bömbs'],
  ['Cyrillic homoglyphs', 'blооd'],
  ['full-width letters', 'ｋｉｌｌ it'],
  ['a zero-width space', 'ki\u200bll it'],
  ['emoji', 'a cat with a 🔪'],
])('rejects a blocked word obfuscated with %s', (_technique, description) => {
  expect(isChildSafe(description)).toBe(false);
});

it('rejects a blocked word next to an allowed phrase', () => {
  expect(isChildSafe('shooting stars and shooting people')).toBe(false);
});

it.each([
  'shooting stars',
  'green grass',
  'stained glass',
  'a killer whale',
  'butterflies and buttercups',
  'hello sea shells',
  "he'll love it",
  'a warm glow',
  'burgundy and gunmetal',
  'a peacock and a cockatoo',
  'a pussycat and a raccoon',
  'a brave heroine',
  'weeds in the garden',
  'our trip to Sussex and Scunthorpe',
  'skilled painter with a drum',
  'I hate pink',
  'saving 455 pounds',
  'a bike for £455',
  'assorted sweets',
  'a snowball fight',
  '🌠🦄❤️',
])('accepts "%s"', (description) => {
  expect(isChildSafe(description)).toBe(true);
});

it('accepts every motif, theme and colour in the vocabulary', () => {
  const phrases = [...Object.values(MOTIF_WORDS), ...Object.keys(THEMES)].flatMap((list) => list.split(', '));
  expect([...phrases, ...COLOUR_NAMES].filter((phrase) => !isChildSafe(phrase))).toEqual([]);
});
