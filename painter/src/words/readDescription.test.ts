import { parseColourName } from '../colour/names';
import { readDescription } from '.';
import { MOTIF_WORDS } from './motifWords';
import { THEMES } from './themes';

function parseRecipe(description: string) {
  return readDescription(description)?.recipe;
}

function getUnderstoodWords(description: string) {
  return readDescription(description)?.understoodWords;
}

describe('settings', () => {
  it.each([
    ['like van gogh', { medium: 'oil' }],
    ['calm and gentle', { mood: 'pastel' }],
    ['the sun going down', { light: 'sunset' }],
    ['in the fall', { season: 'autumn' }],
    ['thunder and lightning', { weather: 'storm' }],
  ])('parses "%s" as %j', (description, expected) => {
    expect(parseRecipe(description)).toMatchObject(expected);
  });

  it('applies the setting that a motif implies', () => {
    expect(parseRecipe('fireworks')).toMatchObject({ light: 'night' });
  });

  it('prefers an explicit setting to an implied one', () => {
    expect(parseRecipe('fireworks at sunset')).toMatchObject({ light: 'sunset' });
  });
});

describe('motifs', () => {
  it.each(Object.entries(MOTIF_WORDS))('maps every phrase for %s to that motif', (motif, phrases) => {
    for (const phrase of phrases.split(', ')) expect(parseRecipe(phrase)?.motifs[0]).toBe(motif);
  });

  it.each([
    ['a dragon', {}],
    ['dragons', { dragon: 'many' }],
    ['three big red dragons', { dragon: 3 }],
    ['2 cats and a dog', { cat: 2 }],
  ])('parses the counts of "%s" as %j', (description, expected) => {
    expect(parseRecipe(description)?.motifCounts).toEqual(expected);
  });

  it('expands a theme into its motifs', () => {
    expect(parseRecipe('halloween')?.motifs).toEqual(['ghost', 'pumpkins', 'bats']);
  });

  it('does not match the adjective "sweet" to sweets', () => {
    expect(parseRecipe('a sweet bunny')?.motifs).toEqual(['bunny']);
  });
});

describe('colours', () => {
  it.each([
    ['teal, coral and mustard', ['teal', 'coral', 'mustard']],
    ['pink purple', ['pink', 'purple']],
    ['soft coral', ['pastel coral']],
    ['gray everything', ['grey']],
    ['purple starry night', ['purple']],
    ['red, black and white', ['red', 'black', 'white']],
  ])('applies "%s" to all the scenery', (description, expected) => {
    expect(parseRecipe(description)?.colours).toEqual(expected);
  });

  it.each([
    ['a pink sparkly unicorn', { unicorn: ['pink'] }],
    ['make the sky orange', { sky: ['orange'] }],
    ['a dragon that is red', { dragon: ['red'] }],
    ['green sky and blue grass', { sky: ['green'], ground: ['blue'] }],
  ])('parses the tints of "%s" as %j', (description, expected) => {
    expect(parseRecipe(description)?.tints).toEqual(expected);
  });
});

it('combines the colours of one theme with the tints of another', () => {
  expect(parseRecipe('frozen with elsa')).toMatchObject({ colours: ['light blue'], tints: { princess: ['sky blue'] } });
});

describe('input variants', () => {
  it.each([
    ['  PINK   Unicorn!!! ', 'pink unicorn'],
    ['purpel dinasaur at nite', 'purple dinosaur at night'],
    ['buterflys and a rianbow', 'butterflies and a rainbow'],
    ['🦄🌈✨', 'unicorn rainbow sparkles'],
    ['watercolor kittens', 'watercolour cats'],
    ['ｄｒａｇｏｎ', 'dragon'],
  ])('parses "%s" like "%s"', (variant, canonical) => {
    expect(parseRecipe(canonical)).toBeDefined();
    expect(parseRecipe(variant)).toEqual(parseRecipe(canonical));
  });

  it('does not correct a word to an anagram', () => {
    expect(readDescription('Oscar chose it')).toBeNull();
  });

  it('does not correct a dictionary word', () => {
    expect(readDescription('stairs and a drain')).toBeNull();
  });
});

describe('negation', () => {
  it.each([
    ['halloween but no bats', ['ghost', 'pumpkins']],
    ["halloween, I don't want any ghosts or bats", ['pumpkins']],
    ['cats instead of dogs', ['cat']],
    ['a castle with no scary monsters', ['castle']],
    ['no dogs, just cats', ['cat']],
  ])('parses the motifs of "%s" as %j', (description, expected) => {
    expect(parseRecipe(description)?.motifs).toEqual(expected);
  });

  it('removes an implied setting', () => {
    expect(parseRecipe('winter without snow')).toMatchObject({ season: 'winter', weather: 'fair' });
  });

  it('removes a colour from a theme', () => {
    expect(parseRecipe('princess but not pink')?.colours).toEqual(['lilac']);
  });

  it('hides a sky element', () => {
    expect(parseRecipe('night with no moon')?.hiddenSkyElements).toEqual(['moon']);
  });
});

describe('understoodWords', () => {
  it('quotes the words as they were typed', () => {
    expect(getUnderstoodWords('A Purpel DRAGON at nite for Mia 🌈')).toEqual(['Purpel', 'DRAGON', 'nite', '🌈']);
  });

  it('omits a setting that an earlier one overrides', () => {
    expect(getUnderstoodWords('crayon or stained glass')).toEqual(['crayon']);
  });

  it('omits a scenery part that has no colour', () => {
    expect(getUnderstoodWords('a robot on the grass')).toEqual(['robot']);
  });

  it('omits a negation that changes nothing', () => {
    expect(getUnderstoodWords('a robot and no dragons')).toEqual(['robot']);
  });

  it('includes a negation that changes the recipe', () => {
    expect(getUnderstoodWords('halloween with no bats')).toEqual(['halloween', 'no bats']);
  });

  it('omits motifs beyond the limit of 8', () => {
    expect(getUnderstoodWords('cat dog pig cow fox owl duck frog lion')).not.toContain('lion');
  });

  it('omits colours beyond the limit of 4', () => {
    expect(getUnderstoodWords('red, blue, green, pink, orange')).toEqual(['red', 'blue', 'green', 'pink']);
  });
});

it.each([
  ['a pink unicorn and stars for Mia', 'Pink unicorn and stars at night'],
  ['rainy crayon', 'Rainy crayon'],
  ['lots of dinos', 'Dinosaurs in watercolour'],
])('names the style of "%s" "%s"', (description, expected) => {
  expect(readDescription(description)?.styleName).toBe(expected);
});

it.each(['qwerty asdf', 'something nice please', '12345', '     ', 'no dragons'])(
  'returns null for "%s"',
  (description) => {
    expect(readDescription(description)).toBeNull();
  },
);

it('uses only valid colour names in themes', () => {
  const names = Object.values(THEMES).flatMap(({ colours = [], tints = {} }) =>
    [colours, ...Object.values(tints)].flat(),
  );
  expect(() => names.map(parseColourName)).not.toThrow();
});
