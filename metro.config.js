const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines this variable, and Metro's cache key does not include the environment.
  cacheVersion: `SOUND_HOST=${process.env.SOUND_HOST ?? ''}`,
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
