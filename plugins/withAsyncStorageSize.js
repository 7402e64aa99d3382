const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The 6 MB default is shared by all keys, so a large feed cache would block donation writes.
const DATABASE_SIZE_MB = 256;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAsyncStorageSize = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });

module.exports = withAsyncStorageSize;
