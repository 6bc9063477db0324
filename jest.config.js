module.exports = {
  testTimeout: 60_000,
  projects: [
    '<rootDir>/jest.unit.config.js',
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/support/nativeMocks.ts'],
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@maplibre|@scure|i18n-js|make-plural|standard-navigation))',
      ],
    },
  ],
};
