module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  setupFiles: ['@shopify/flash-list/jestSetup'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
    ],
  },
  // These packages ship only ES modules or untranspiled React Native code.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|standard-navigation|@shopify/flash-list|kysely|lucide-react-native|uuid))',
    '/node_modules/@react-native/babel-preset/',
  ],
  testTimeout: 120_000,
};
