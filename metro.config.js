const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    blockList: [
      // The app imports server/src/domain, which uses no package.
      /[/\\]server[/\\](node_modules|dist)([/\\]|$)/,
      // Metro's watcher crashes when Vite or Playwright removes a directory that it has just seen.
      /[/\\](\.cache|test-results)([/\\]|$)/,
    ],
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
