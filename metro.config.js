const { getDefaultConfig } = require('expo/metro-config');

const { prefetchedFiles } = require('./metro.prefetch.web');

const config = getDefaultConfig(__dirname);

// A module is evaluated when first used, which keeps most of them out of start-up.
config.transformer.getTransformOptions = async (entryFiles, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === 'web' ? { blockList: prefetchedFiles() } : true,
  },
});

module.exports = config;
