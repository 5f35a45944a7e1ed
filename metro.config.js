const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's watcher crashes when a directory vanishes under it, as those of a running test do.
const UNWATCHED_DIRECTORIES = [
  '.dev',
  'build',
  'screenshots',
  'server',
  'test-results',
];

function createDirectoryPattern(name) {
  const escapedPath = path.join(__dirname, name).replace(/[^\w]/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines this variable, and Metro's transform cache would otherwise keep the previous value.
  cacheVersion: `api:${process.env.PICKBAY_API_URL ?? ''}`,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
