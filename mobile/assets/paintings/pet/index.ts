// Written by `npm run art`. Do not edit.
/* eslint-disable */
import type { SceneArt } from '..';

export const pet: SceneArt = {
  styles: {
    watercolour: require('./watercolour.webp'),
    oil: require('./oil.webp'),
    crayon: require('./crayon.webp'),
    papercut: require('./papercut.webp'),
    glass: require('./glass.webp'),
    chalk: require('./chalk.webp'),
  },
  thumbnails: {
    watercolour: require('./watercolour-thumbnail.webp'),
    oil: require('./oil-thumbnail.webp'),
    crayon: require('./crayon-thumbnail.webp'),
    papercut: require('./papercut-thumbnail.webp'),
    glass: require('./glass-thumbnail.webp'),
    chalk: require('./chalk-thumbnail.webp'),
  },
  sketch: require('./sketch.webp'),
  subjects: require('./subjects.json'),
  layout: () => require('./layout.json'),
};
