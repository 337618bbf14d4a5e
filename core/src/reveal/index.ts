export * from './brushEdge';
export * from './layout';
export * from './paths';
export * from './progress';
