// Android's default of 6 MB could fill with several users' caches, and then refuse unsent work.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_SIZE_MB = '100';

module.exports = config =>
  withGradleProperties(config, mod => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      STORAGE_SIZE_MB
    );
    return mod;
  });
