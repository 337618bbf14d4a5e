export type { Recipe } from '../recipe';
export { readDescription, type ParsedDescription } from './readDescription';
export { isChildSafe } from './safety';
