import type { Recipe } from '../recipe';

export type Settings = Partial<Pick<Recipe, 'medium' | 'mood' | 'light' | 'season' | 'weather'>>;
export type Theme = Settings & Partial<Pick<Recipe, 'colours' | 'tints' | 'motifs'>>;

/** Recipe values implied by each comma-separated list of phrases. */
export const THEMES: Record<string, Theme> = {
  'princess, royal, fairytale, fairy tale': { colours: ['pink', 'lilac'], motifs: ['princess', 'castle', 'sparkles'] },
  'magic, magical, enchanted, fantasy, mystical, wonderland': {
    colours: ['violet', 'pink', 'turquoise'],
    motifs: ['sparkles', 'stars'],
  },
  'spooky, halloween, haunted, scary, creepy, trick or treat': {
    light: 'night',
    season: 'autumn',
    tints: { sky: ['dark purple', 'orange'] },
    motifs: ['ghost', 'pumpkins', 'bats'],
  },
  'christmas, xmas, christmassy, festive, north pole': {
    season: 'winter',
    weather: 'snow',
    motifs: ['christmasTree', 'santa', 'presents'],
  },
  birthday: { mood: 'bright', motifs: ['cake', 'presents', 'balloons', 'confetti'] },
  'party, celebration, celebrate, carnival, circus, festival': { mood: 'bright', motifs: ['balloons', 'confetti'] },
  'diwali, new year, bonfire night, fourth of july, 4th of july': { light: 'night', motifs: ['fireworks', 'lanterns'] },
  'eid, ramadan': { light: 'night', motifs: ['moon', 'lanterns', 'stars'] },
  'hanukkah, chanukah': { light: 'night', colours: ['blue'], motifs: ['lanterns', 'coins', 'stars'] },
  easter: { season: 'spring', mood: 'pastel', motifs: ['bunny', 'eggs'] },
  'valentine, romantic, wedding, full of love': { colours: ['pink'], motifs: ['hearts'] },
  'jungle, rainforest, rain forest': { colours: ['green', 'emerald'], motifs: ['monkey', 'palms', 'tiger', 'birds'] },
  'safari, savanna, savannah, africa, african': { mood: 'warm', motifs: ['lion', 'giraffe', 'elephant'] },
  'zoo, animal, wildlife': { motifs: ['elephant', 'lion', 'monkey'] },
  'farm, farmyard, farm animal': { motifs: ['cow', 'pig', 'sheep', 'tractor'] },
  pet: { motifs: ['dog', 'cat', 'bunny'] },
  'forest, woods, woodland': { motifs: ['pines', 'toadstools'] },
  'woodland animal, forest animal, woodland creature': { motifs: ['fox', 'owl', 'bunny', 'toadstools'] },
  'garden, meadow, nature': { motifs: ['flowers', 'butterflies'] },
  'tropical, beach, island, hawaii, hawaiian, seaside, paradise': {
    light: 'sunny',
    mood: 'bright',
    tints: { ground: ['sandy'] },
    motifs: ['palms', 'shells'],
  },
  'desert, wild west, cowboy': {
    light: 'sunny',
    mood: 'warm',
    tints: { ground: ['sandy'], hills: ['light orange'] },
    motifs: ['cactus'],
  },
  'planet, astronaut': { light: 'space' },
  'star wars': { light: 'space', motifs: ['rocket', 'robot'] },
  'fruit, fruity': { motifs: ['strawberries', 'watermelons', 'apples'] },
  'bug, insect, minibeast': { motifs: ['ladybirds', 'bees', 'butterflies'] },
  'rose gold': { colours: ['blush', 'pale gold'] },
  'candy, candyland, candy land, sweet shop, sugar, sugary': {
    colours: ['light pink', 'mint', 'lilac'],
    motifs: ['sweets'],
  },
  'cotton candy, candy floss, candyfloss': {
    colours: ['baby blue', 'light pink'],
    tints: { clouds: ['pink'] },
    weather: 'cloudy',
  },
  'ocean, mermaid, shark, octopus, jellyfish, seaweed': { light: 'underwater' },
  'sea creature, sea animal, sea life, ocean animal': { light: 'underwater', motifs: ['octopus', 'turtle', 'fish'] },
  'frozen, ice, icy, arctic, antarctic, antarctica, polar, winter wonderland': {
    season: 'winter',
    colours: ['light blue'],
    motifs: ['snowflakes'],
  },
  'elsa, ice queen, snow queen': {
    season: 'winter',
    tints: { princess: ['sky blue'] },
    motifs: ['princess', 'snowflakes'],
  },
  'prehistoric, jurassic': { motifs: ['dinosaur', 'volcano', 'palms'] },
  'medieval, knight': { motifs: ['knight', 'castle'] },
  pirate: { motifs: ['treasure'] },
  'disco, dance party, rock star, pop star': { medium: 'chalk', motifs: ['notes', 'sparkles'] },
  'futuristic, future, sci fi': { light: 'space', motifs: ['robot', 'rocket'] },
  'dream, dreamy, dreamland, dreamlike': { mood: 'pastel', colours: ['lilac', 'pink', 'baby blue'] },
  'cute, kawaii, adorable': { mood: 'pastel' },
  'girly, barbie': { colours: ['hot pink', 'light pink'], motifs: ['hearts', 'sparkles'] },
  'fire, fiery, flame': { colours: ['red', 'orange', 'yellow'] },
  'colourful, multicoloured, multicolour, rainbow colour, rainbow coloured, all the colours, every colour, lots of colours, tie dye':
    {
      mood: 'bright',
      colours: ['turquoise', 'pink', 'violet'],
      tints: { sky: ['violet', 'sky blue', 'mint', 'yellow', 'pink'] },
    },
  'starry, stars, shooting star, moon, fireworks, fireflies, aurora, northern lights, lantern, glow, glowing': {
    light: 'night',
  },
  'snowman, snow, snowy, snowing, santa, polar bear': { season: 'winter' },
  'winter, wintry, wintery, wintertime': { weather: 'snow' },
  'spring, springtime': { motifs: ['flowers', 'blossom'] },
  'summer, summery, summertime, sun, cloudless, clear sky': { light: 'sunny' },
  'autumn, autumnal, fall': { motifs: ['leaves'] },
  'harvest, thanksgiving': { season: 'autumn', motifs: ['pumpkins', 'leaves'] },
  cloud: { weather: 'cloudy' },
  tree: { motifs: ['pines'] },
};
