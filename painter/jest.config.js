module.exports = {
  testEnvironment: 'node',
  // "umd" picks the one build of d3-delaunay that is not an ES module, which Jest cannot require.
  testEnvironmentOptions: { customExportConditions: ['paintjar-source', 'node', 'umd'] },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: { '\\.ts$': 'ts-jest' },
  // Looking up a global is slow in Jest's sandbox, and painting calls Math for every pixel.
  sandboxInjectedGlobals: ['Math'],
  testTimeout: 60_000,
};
