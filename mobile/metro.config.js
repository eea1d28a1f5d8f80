const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { join } = require('node:path');

const repository = join(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [repository],
  // Debug builds ask for dev/phone/index, so entry files count from the repository's root.
  server: { unstable_serverRoot: repository },
});
