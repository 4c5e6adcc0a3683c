import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { createPlaceholderSettings, REPOSITORY_ROOT } from '@/.ci/checkSupport';
import { assertReleaseSettings } from '@/plugins/assertReleaseSettings';

const OPTIONAL_SETTING = 'GOOGLE_MAPS_ANDROID_API_KEY';
const exampleSettings = parseEnv(readFileSync(path.join(REPOSITORY_ROOT, '.env.example'), 'utf8'));
const requiredNames = Object.keys(exampleSettings).filter((name) => name !== OPTIONAL_SETTING);

const projectRoot = mkdtempSync(path.join(tmpdir(), 'postdue-settings-'));
const completeSettings = createPlaceholderSettings(projectRoot);

afterAll(() => rmSync(projectRoot, { recursive: true }));

function assertSettings(overrides) {
  assertReleaseSettings({ ...completeSettings, ...overrides }, projectRoot);
}

test.each(requiredNames)('names %s when it is missing', (name) => {
  expect(() => assertSettings({ [name]: undefined })).toThrow(`${name} is not set.`);
});

test('treats a blank value as missing', () => {
  expect(() => assertSettings({ EXPO_PUBLIC_OPERATOR_NAME: ' ' })).toThrow(
    'EXPO_PUBLIC_OPERATOR_NAME is not set.',
  );
});

test('names several missing settings in one error', () => {
  const overrides = { EXPO_PUBLIC_FIREBASE_APP_ID: '', EXPO_PUBLIC_SUPPORT_EMAIL: '' };

  expect(() => assertSettings(overrides)).toThrow(/FIREBASE_APP_ID.*SUPPORT_EMAIL/s);
});

test('accepts a build without a Maps key', () => {
  expect(() => assertSettings({ [OPTIONAL_SETTING]: undefined })).not.toThrow();
});

test('resolves a relative file path against the project root', () => {
  expect(() => assertSettings({ GOOGLE_SERVICES_JSON: './google-services.json' })).not.toThrow();
});

test('names a file that does not exist', () => {
  expect(() => assertSettings({ GOOGLE_SERVICES_PLIST: './missing.plist' })).toThrow(
    'GOOGLE_SERVICES_PLIST is "./missing.plist", but that file does not exist.',
  );
});

test('refuses the reversed form of a client id', () => {
  const overrides = { EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'com.googleusercontent.apps.123' };

  expect(() => assertSettings(overrides)).toThrow('must end in .apps.googleusercontent.com');
});
