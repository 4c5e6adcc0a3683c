/** What checkPrebuild.js expects in the generated projects. Space between XML tags is ignored. */

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';

/** Gradle later merges in the libraries' own permissions, such as POST_NOTIFICATIONS. */
const PERMISSIONS = {
  requested: ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'],
  blocked: ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'],
};

const RELEASE_EXPECTATIONS = {
  permissions: PERMISSIONS,
  firebasePackages: ['@react-native-firebase/app', '@react-native-firebase/crashlytics'],
  files: [
    {
      file: MANIFEST,
      present: [
        'android:allowBackup="false"',
        '"firebase_messaging_auto_init_enabled" android:value="false"',
        '"com.google.android.geo.API_KEY" android:value="placeholder-maps-key"',
        '"expo.modules.notifications.default_notification_icon"',
      ],
      absent: ['exp+postdue'],
    },
    {
      file: 'android/gradle.properties',
      present: ['AsyncStorage_db_size_in_MB=100', 'hermesEnabled=true'],
    },
    {
      file: 'android/app/build.gradle',
      present: [
        "applicationId 'com.postdue.app'",
        "apply plugin: 'com.google.gms.google-services'",
        "apply plugin: 'com.google.firebase.crashlytics'",
      ],
    },
    { file: `${RESOURCES}/values-b+ko/strings.xml`, present: ['name="app_name">"포스트듀"'] },
    {
      file: `${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`,
      present: ['<foreground', '<monochrome'],
    },
    {
      file: `${RESOURCES}/values/styles.xml`,
      present: ['@color/colorAccent', '@drawable/splashscreen_logo'],
    },
    { file: `${RESOURCES}/values/colors.xml`, present: ['name="colorAccent"'] },
    { file: `${RESOURCES}/values-night/colors.xml`, present: ['name="colorAccent"'] },
    { file: 'ios/Podfile', present: ['$RNFirebaseDisableSPM = true'] },
    {
      file: 'ios/Podfile.properties.json',
      present: [
        '"expo.jsEngine": "hermes"',
        '"ios.useFrameworks": "static"',
        String.raw`"ios.forceStaticLinking": "[\"RNFBApp\",\"RNFBCrashlytics\"]"`,
      ],
    },
    {
      file: 'ios/PostDue.xcodeproj/project.pbxproj',
      present: ['PRODUCT_BUNDLE_IDENTIFIER = "com.postdue.app"', 'GoogleService-Info.plist'],
    },
    { file: 'ios/PostDue/AppDelegate.swift', present: ['FirebaseApp.configure()'] },
    {
      file: 'ios/PostDue/Info.plist',
      present: [
        '<key>UIApplicationSceneManifest</key>',
        '<key>CFBundleDevelopmentRegion</key><string>ko</string>',
        '<key>CFBundleLocalizations</key><array><string>ko</string><string>en</string></array>',
        '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
        '<string>com.googleusercontent.apps.placeholder-ios</string>',
      ],
      absent: ['exp+postdue'],
    },
    {
      file: 'ios/PostDue/PostDue.entitlements',
      present: ['com.apple.developer.applesignin', 'aps-environment'],
    },
    { file: 'ios/PostDue/SplashScreen.storyboard', present: ['image="SplashScreenLogo"'] },
    {
      file: 'ios/PostDue/Supporting/ko.lproj/InfoPlist.strings',
      present: ['CFBundleDisplayName = "포스트듀"'],
    },
  ],
};

const DEVELOPMENT_EXPECTATIONS = {
  permissions: PERMISSIONS,
  firebasePackages: [],
  files: [
    { file: MANIFEST, present: ['exp+postdue'], absent: ['com.google.android.geo.API_KEY'] },
    {
      file: 'android/app/build.gradle',
      present: ["applicationId 'com.postdue.app.dev'"],
      absent: ['google-services', 'crashlytics'],
    },
    {
      file: 'ios/PostDueDev.xcodeproj/project.pbxproj',
      present: ['PRODUCT_BUNDLE_IDENTIFIER = "com.postdue.app.dev"'],
      absent: ['GoogleService-Info.plist'],
    },
    { file: 'ios/PostDueDev/AppDelegate.swift', absent: ['Firebase'] },
    {
      file: 'ios/PostDueDev/Info.plist',
      present: ['<key>UIApplicationSceneManifest</key>', 'exp+postdue'],
    },
  ],
};

module.exports = { DEVELOPMENT_EXPECTATIONS, RELEASE_EXPECTATIONS };
