const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

// AsyncStorage on Android holds 6 MB in all unless told otherwise. The cap reserves no space.
const CAP_IN_MB = '512';

module.exports = config =>
  withGradleProperties(config, mod => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      CAP_IN_MB,
    );
    return mod;
  });
