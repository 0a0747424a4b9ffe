const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android gives AsyncStorage 6 MB unless told, which years of archived classes would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', '200');
    return gradle;
  });
