const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // The app imports server/src/domain, which uses no package.
    blockList: [/[/\\]server[/\\](node_modules|dist)[/\\]/],
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
