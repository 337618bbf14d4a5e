export * from './curves';
export * from './maths';
export * from './polygon';
export * from './random';
