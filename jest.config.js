// Prefixes of the packages that publish ES modules, TypeScript or Flow.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'iconv-lite',
  'immer',
  'p-timeout',
  'uuid',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
  modulePathIgnorePatterns: ['<rootDir>/server/(node_modules|dist)/', '<rootDir>/.cache/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  moduleNameMapper: {
    // Metro resolves these entry points, so the tests run the code that ships.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^joi$': '<rootDir>/node_modules/joi/dist/joi-browser.min.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  // React Native loads its components lazily, so a file's first render includes their transform.
  testTimeout: 60_000,
};
