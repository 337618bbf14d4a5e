export type * from './scene';
export type * from './shape';
export * from './stage';
