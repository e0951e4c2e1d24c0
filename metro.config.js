const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const filesIn = (folder) =>
  readdirSync(join(__dirname, folder), { recursive: true }).map((file) =>
    join(__dirname, folder, file),
  );

// A module is evaluated when first used, which keeps most of them out of start-up. These folders are
// the exception: prefetching an everyday screen must evaluate its parts, or its first tap would.
const PREFETCHED = [
  'app/quickEntry',
  'app/entryList',
  'components/fields',
  'components/review',

  'node_modules/@shopify/flash-list/dist',
];

config.transformer.getTransformOptions = async () => {
  const eager = PREFETCHED.flatMap(filesIn).map((file) => [file, true]);
  return {
    transform: {
      experimentalImportSupport: true,
      inlineRequires: { blockList: Object.fromEntries(eager) },
    },
  };
};

module.exports = config;
