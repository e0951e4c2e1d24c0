// Raises Android's 6 MB limit on AsyncStorage, which a long ledger and its snapshot would pass.
const { AndroidConfig } = require('expo/config-plugins');

const SIZE_IN_MB = 512;

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => String(SIZE_IN_MB) }],
  'withAsyncStorageSize',
);
