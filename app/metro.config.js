const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../core', '../node_modules'].map(folder => path.resolve(__dirname, folder)),
  // Otherwise a cached module would keep the previous build's server address.
  cacheVersion: process.env.BROLGA_SERVER_URL ?? 'local',
});
