const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // All checkouts share Metro's cache, and a cached import() holds an absolute path.
  cacheVersion: __dirname,
});

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  inlineRem: 16,
});
