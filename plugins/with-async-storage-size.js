const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** An import holds the old and the new records at once, and a backup file may have 100 MB. */
const DATABASE_SIZE_MB = 300;

/** Raises AsyncStorage's 6 MB total on Android. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
