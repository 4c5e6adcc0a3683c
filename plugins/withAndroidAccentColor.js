/** Colours Android's date, time and option dialogs and its text cursor, which default to teal. */
const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, (modConfig) => addColorResource(modConfig, light)],
    [withAndroidColorsNight, (modConfig) => addColorResource(modConfig, dark)],
    [withAndroidStyles, addThemeItem],
  ]);
}

function addColorResource(modConfig, value) {
  modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
    name: 'colorAccent',
    value,
  });
  return modConfig;
}

function addThemeItem(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return modConfig;
}

module.exports = withAndroidAccentColor;
