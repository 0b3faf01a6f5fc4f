const { BUILD_SETTINGS } = require('./buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: BUILD_SETTINGS }],
    // zod is written with `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
