const PUBLISHED_AS_MODULES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'standard-navigation',
  'trading-signals',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '..',
  roots: ['<rootDir>/test/app'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '\\.(jsx?|tsx?)$': [
      'babel-jest',
      { configFile: require.resolve('./babel.config.js'), plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${PUBLISHED_AS_MODULES.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/app/support/nativeModules.js',
  ],
  fakeTimers: { enableGlobally: true },
  // On a fresh clone, a file's first test also waits for Babel.
  testTimeout: 400_000,
};
