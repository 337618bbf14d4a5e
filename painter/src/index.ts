export { paintScene } from './paint';
export { presetRecipe } from './recipe';
export * from './words';
