module.exports = {
  testEnvironment: 'node',
  testEnvironmentOptions: { customExportConditions: ['paintjar-source', 'node'] },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: {
    '\\.ts$': 'ts-jest',
    // d3-delaunay and what it imports ship only as ES modules, which Node can require but Jest cannot.
    '\\.js$': ['ts-jest', { tsconfig: { allowJs: true, module: 'commonjs', isolatedModules: true } }],
  },
  transformIgnorePatterns: ['/node_modules/(?!(d3-delaunay|delaunator|robust-predicates)/)'],
  // Looking up a global is slow in Jest's sandbox, and painting calls Math for every pixel.
  sandboxInjectedGlobals: ['Math'],
  testTimeout: 60_000,
};
