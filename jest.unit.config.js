/** Plain TypeScript tests: no React Native, so they are quick enough for Stryker. */
module.exports = {
  displayName: 'unit',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/test/**/*.test.ts'],
  setupFiles: ['<rootDir>/test/support/seed.ts'],
  transform: { '\\.[jt]s$': '@swc/jest' },
  transformIgnorePatterns: ['/node_modules/(?!@scure/)'],
};
