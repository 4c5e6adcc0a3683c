/**
 * What `expo start dev` serves as `Constants.expoConfig`, to the development build and to the browser
 * preview. No native project is generated from it: the root app.config.js does that.
 */
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { version } = require('../package.json');
const { APP_SLUG, APP_VARIANTS } = require('../plugins/appVariants');

const MANIFEST_PATH = path.join(__dirname, '../android/app/src/main/AndroidManifest.xml');

/**
 * Reads the generated project and not .env, because a key that was set after the build is not in the
 * installed app, where mounting the map would crash.
 */
function hasGoogleMapsKey() {
  return (
    existsSync(MANIFEST_PATH) &&
    readFileSync(MANIFEST_PATH, 'utf8').includes('com.google.android.geo.API_KEY')
  );
}

const { name, appId } = APP_VARIANTS.development;

module.exports = {
  name,
  slug: APP_SLUG,
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId },
  android: { package: appId },
  web: { bundler: 'metro', output: 'single' },
  extra: { hasGoogleMapsKey: hasGoogleMapsKey() },
};
