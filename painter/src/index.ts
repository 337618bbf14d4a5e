export { paintScene } from './paint';
export { presetRecipe, type Recipe } from './recipe';
