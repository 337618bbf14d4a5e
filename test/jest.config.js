module.exports = {
  testEnvironment: 'node',
  testEnvironmentOptions: { customExportConditions: ['paintjar-source', 'node'] },
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/e2e/'],
  testTimeout: 120000,
  transform: { '\\.ts$': ['ts-jest', { tsconfig: '<rootDir>/tsconfig.json' }] },
};
