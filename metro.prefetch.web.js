// The modules that the browser evaluates as it prefetches a screen, and not at that screen's first tap.
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const FOLDERS = [
  'app/quickEntry',
  'app/entryList',
  'components/fields',
  'components/review',
  'node_modules/@shopify/flash-list/dist',
].map((folder) => join(__dirname, folder));

exports.prefetchedFiles = () =>
  Object.fromEntries(
    FOLDERS.flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => [join(folder, file), true]),
    ),
  );
