const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const repository = join(__dirname, '..');

/**
 * By default Metro loads a module only when it is first used. The app's own must all load at the
 * start, or a stored store would miss `loadStoredStores` and then write over the rider's data.
 */
async function getTransformOptions() {
  const sources = readdirSync(join(__dirname, 'src'), { recursive: true });
  const ownFiles = ['App.tsx', ...sources.map(file => join('src', file))];
  const blockList = Object.fromEntries(ownFiles.map(file => [join(__dirname, file), true]));

  return { transform: { inlineRequires: { blockList } } };
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [repository],
  transformer: { getTransformOptions },
  // Debug builds ask for dev/phone/index, so entry files count from the repository's root.
  server: { unstable_serverRoot: repository },
});
