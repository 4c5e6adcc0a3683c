/**
 * Generates the native projects in a temporary copy and asserts the settings whose absence would show
 * only in a native build or on a phone. Needs no network: `node .ci/checkPrebuild.js`.
 */
const assert = require('node:assert/strict');
const { cpSync, readFileSync, symlinkSync } = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');
const {
  REPOSITORY_ROOT,
  createPlaceholderSettings,
  createTemporaryDirectory,
  runExpoTool,
} = require('./checkSupport');
const { DEVELOPMENT_EXPECTATIONS, RELEASE_EXPECTATIONS } = require('./checkPrebuildExpectations');

const CONFIG_PATHS = [
  'app.config.js',
  'assets',
  'constants',
  'package.json',
  'plugins',
  'react-native.config.js',
];
const PERMISSION_ELEMENT = /<uses-permission android:name="android\.permission\.(\w+)"(.*?)>/g;

function generateProject(settings) {
  const projectRoot = createTemporaryDirectory();
  for (const name of CONFIG_PATHS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  const modulesDirectory = path.join(REPOSITORY_ROOT, 'node_modules');
  symlinkSync(modulesDirectory, path.join(projectRoot, 'node_modules'), 'junction');
  const templatePath = path.join(modulesDirectory, 'expo/template.tgz');
  runExpoTool(
    ['cli', 'prebuild', '--no-install', '--template', templatePath],
    projectRoot,
    settings,
  );
  return projectRoot;
}

function readPermissions(projectRoot) {
  const manifestPath = path.join(projectRoot, 'android/app/src/main/AndroidManifest.xml');
  const permissions = { requested: [], blocked: [] };
  for (const [, name, attributes] of readFileSync(manifestPath, 'utf8').matchAll(
    PERMISSION_ELEMENT,
  )) {
    permissions[attributes.includes('tools:node="remove"') ? 'blocked' : 'requested'].push(name);
  }
  return permissions;
}

function listLinkedFirebasePackages(projectRoot, settings, platform) {
  const command = ['autolinking', 'react-native-config', '--json', '--platform', platform];
  const { dependencies } = JSON.parse(runExpoTool(command, projectRoot, settings));
  return Object.keys(dependencies).filter((name) => name.startsWith('@react-native-firebase/'));
}

function defineTests(settings, expected) {
  const projectRoot = generateProject(settings);
  const hasText = (file, text) =>
    readFileSync(path.join(projectRoot, file), 'utf8').replace(/>\s+</g, '><').includes(text);

  for (const { file, present = [], absent = [] } of expected.files) {
    for (const text of present) test(`${file} has ${text}`, () => assert.ok(hasText(file, text)));
    for (const text of absent) test(`${file} lacks ${text}`, () => assert.ok(!hasText(file, text)));
  }

  test('Android requests and blocks exactly the expected permissions', () => {
    assert.deepEqual(readPermissions(projectRoot), expected.permissions);
  });

  for (const platform of ['android', 'ios']) {
    test(`${platform} links the Firebase packages [${expected.firebasePackages}]`, () => {
      const packageNames = listLinkedFirebasePackages(projectRoot, settings, platform);
      assert.deepEqual(packageNames, expected.firebasePackages);
    });
  }
}

describe('release build with every setting', () => {
  defineTests(createPlaceholderSettings(createTemporaryDirectory()), RELEASE_EXPECTATIONS);
});

describe('development build without settings', () => {
  const settings = { APP_VARIANT: 'development', GOOGLE_MAPS_ANDROID_API_KEY: '' };
  defineTests(settings, DEVELOPMENT_EXPECTATIONS);
});
