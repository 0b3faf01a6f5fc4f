module.exports = api => {
  if (api.env('production') && !process.env.BROLGA_SERVER_URL?.startsWith('https://')) {
    throw new Error('A release build needs BROLGA_SERVER_URL, and it must start with https://');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['BROLGA_SERVER_URL'] }],
      // zod is written with `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
