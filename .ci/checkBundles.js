/**
 * Exports the Android and iOS release bundles with placeholder settings and asserts what they contain.
 * Needs no network: `node .ci/checkBundles.js`.
 */
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');
const {
  REPOSITORY_ROOT,
  createPlaceholderSettings,
  createTemporaryDirectory,
  runExpoTool,
} = require('./checkSupport');

const PLATFORMS = ['android', 'ios'];
const EXPECTED_DATE_LOCALES = ['en-US', 'ko'];
const EXPECTED_FONTS = [
  'Inter_400Regular',
  'Inter_600SemiBold',
  'Ionicons',
  'Poppins_700Bold',
  'Pretendard-Bold',
  'Pretendard-Regular',
  'Pretendard-SemiBold',
];

const temporaryDirectory = createTemporaryDirectory();
const outputDirectory = path.join(temporaryDirectory, 'export');
const settings = createPlaceholderSettings(temporaryDirectory);

function exportBundles() {
  const command = ['cli', 'export', '--source-maps', '--dump-assetmap'];
  command.push(
    '--output-dir',
    outputDirectory,
    ...PLATFORMS.flatMap((name) => ['--platform', name]),
  );
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') command.push('--no-bytecode');
  // Metro caches under TMPDIR. A separate cache keeps the placeholders out of a later real build.
  runExpoTool(command, REPOSITORY_ROOT, { ...settings, TMPDIR: temporaryDirectory });
}

function readOutput(fileName) {
  return readFileSync(path.join(outputDirectory, fileName));
}

/** The distinct values of the first capture group of `pattern`, sorted. */
function collectMatches(paths, pattern) {
  return [...new Set(paths.flatMap((filePath) => pattern.exec(filePath)?.[1] ?? []))].sort();
}

exportBundles();
const { fileMetadata } = JSON.parse(readOutput('metadata.json'));

for (const platform of PLATFORMS) {
  describe(`${platform} bundle`, () => {
    const bundlePath = fileMetadata[platform].bundle;
    const { sources } = JSON.parse(readOutput(`${bundlePath}.map`));

    test('has the app and nothing from dev/, test/, bench/ or functions/', () => {
      assert.ok(sources.includes('/app/App.jsx'));
      assert.deepEqual(collectMatches(sources, /^(\/(?:dev|test|bench|functions)\/.*)/), []);
    });

    test('has no browser renderer', () => {
      assert.deepEqual(collectMatches(sources, /node_modules\/(react-dom|react-native-web)\//), []);
    });

    test('has the React Native build of Firebase Auth, which can persist the session', () => {
      assert.deepEqual(collectMatches(sources, /@firebase\/auth\/dist\/([^/]+)\//), ['rn']);
    });

    test('has only the Ionicons icon set', () => {
      assert.deepEqual(collectMatches(sources, /vector-icons\/build\/([A-Z]\w+)\.js/), [
        'Ionicons',
      ]);
    });

    test('has only the date-fns locales in use', () => {
      const locales = collectMatches(sources, /date-fns\/locale\/([a-z][\w-]*)\.c?js$/);
      assert.deepEqual(locales, EXPECTED_DATE_LOCALES);
    });

    test('has the value of every EXPO_PUBLIC_ setting', () => {
      const bundle = readOutput(bundlePath);
      const missingNames = Object.keys(settings).filter(
        (name) => name.startsWith('EXPO_PUBLIC_') && !bundle.includes(settings[name]),
      );
      assert.deepEqual(missingNames, []);
    });
  });
}

test('the assets have only the fonts in use', () => {
  const assets = Object.values(JSON.parse(readOutput('assetmap.json')));
  const assetPaths = assets.flatMap((asset) => asset.files);
  assert.deepEqual(collectMatches(assetPaths, /([\w-]+)\.[ot]tf$/), EXPECTED_FONTS);
});
