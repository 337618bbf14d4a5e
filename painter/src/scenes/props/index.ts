export * from './buildings';
export * from './creatures';
export * from './outlines';
export * from './plants';
export * from './terrain';
