/**
 * Reminders are local, but expo-notifications links Firebase Messaging on Android, which would
 * register the device with Google at the first launch.
 */
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function withoutPushRegistration(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });
}

module.exports = withoutPushRegistration;
