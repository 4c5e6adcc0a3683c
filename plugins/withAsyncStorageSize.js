/** Raises AsyncStorage's 6 MB limit on Android, for which expo-build-properties has no option. */
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });
}

module.exports = withAsyncStorageSize;
