/**
 * The native configuration, from which `expo prebuild` generates android/ and ios/. It describes the
 * store app, or with APP_VARIANT=development the build that loads dev/ and needs no settings.
 */
const { COLORS } = require('./constants/colors');
const { version } = require('./package.json');
const { APP_SLUG, APP_VARIANTS, getVariantName } = require('./plugins/appVariants');
const { assertReleaseSettings } = require('./plugins/assertReleaseSettings');

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

module.exports = ({ projectRoot }) => {
  const settings = process.env;
  const variantName = getVariantName(settings);
  const isRelease = variantName === 'release';
  if (isRelease) assertReleaseSettings(settings, projectRoot);
  const { name, koreanName, appId } = APP_VARIANTS[variantName];

  return {
    name,
    slug: APP_SLUG,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: COLORS.light.primary,
    icon: './assets/icon.png',
    locales: { en: createNameStrings(name), ko: createNameStrings(koreanName) },
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(BUILD_NUMBER),
      googleServicesFile: isRelease ? settings.GOOGLE_SERVICES_PLIST : undefined,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'ko' },
    },
    android: {
      package: appId,
      versionCode: BUILD_NUMBER,
      googleServicesFile: isRelease ? settings.GOOGLE_SERVICES_JSON : undefined,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: COLORS.light.brandYellow,
      },
      // A backup would hold the refresh token and restore outdated pending edits.
      allowBackup: false,
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    extra: { hasGoogleMapsKey: Boolean(settings.GOOGLE_MAPS_ANDROID_API_KEY) },
    plugins: [
      ...getCommonPlugins(settings),
      ...(isRelease ? getReleasePlugins(settings) : ['expo-dev-client']),
    ],
  };
};

function createNameStrings(displayName) {
  return { ios: { CFBundleDisplayName: displayName }, android: { app_name: displayName } };
}

function getCommonPlugins(settings) {
  return [
    'expo-apple-authentication',
    [
      'expo-build-properties',
      {
        ios: {
          // An app built with Xcode 27 fails at launch without the scene life cycle.
          enableSceneSupport: true,
          // Firebase's pods need frameworks, and react-native-maps does not link as a dynamic one.
          useFrameworks: 'static',
          forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
        },
      },
    ],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.light.primary }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 192,
        backgroundColor: COLORS.light.brandYellow,
        dark: { backgroundColor: COLORS.dark.background },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_API_KEY }],
    [
      './plugins/withAndroidAccentColor',
      { light: COLORS.light.primary, dark: COLORS.dark.primary },
    ],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 100 }],
    './plugins/withoutPushRegistration',
  ];
}

function getReleasePlugins(settings) {
  const iosUrlScheme = settings.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  return [
    // Swift Package Manager, the package's default, fails `pod install` with static frameworks.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    ['@react-native-google-signin/google-signin', { iosUrlScheme }],
    // The development server's link must open the development build.
    ['expo-dev-client', { addGeneratedScheme: false }],
  ];
}
