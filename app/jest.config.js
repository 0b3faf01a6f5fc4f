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

const babel = [
  'babel-jest',
  { configFile: require.resolve('./babel.config.js'), plugins: ['@babel/plugin-transform-dynamic-import'] },
];

const swc = (parser, imports) => [
  '@swc/jest',
  {
    swcrc: false,
    inputSourceMap: false,
    sourceMaps: true,
    jsc: { parser, transform: { react: { runtime: 'automatic' } } },
    module: { strictMode: false, ...imports },
  },
];

const JSX = { syntax: 'ecmascript', jsx: true };
const FLOW = { syntax: 'flow', jsx: true, all: true, enums: true, components: true };
// As in Metro's bundles, a module loads when it is first used.
const LAZY = { lazy: { patterns: ['.'] } };

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '..',
  roots: ['<rootDir>/test/app'],
  resolver: 'react-native-reanimated/jest/resolver',
  // The first match counts. SWC is many times faster than Babel, but cannot make worklets.
  transform: {
    '/useViewport\\.js$': babel,
    '/node_modules/@?react-native/.*\\.js$': swc(FLOW),
    '/node_modules/.*\\.js$': swc({ syntax: 'flow', jsx: true }, LAZY),
    '/(app|core)/src/.*\\.jsx?$': swc(JSX, LAZY),
    '\\.jsx?$': swc(JSX),
    '\\.ts$': swc({ syntax: 'typescript' }, LAZY),
    '\\.tsx$': swc({ syntax: 'typescript', tsx: true }, LAZY),
  },
  transformIgnorePatterns: [`node_modules/(?!(${PUBLISHED_AS_MODULES.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/app/support/nativeModules.js',
  ],
  // Jest's sandbox is slow to look a global up, and React does so many times for each element.
  sandboxInjectedGlobals: ['Object', 'Array', 'Error', 'Math', 'Number', 'String', 'Map', 'Set', 'JSON'],
  fakeTimers: { enableGlobally: true },
  // On a fresh clone, a file's first test also waits for the compiler.
  testTimeout: 400_000,
};
