/** What the release checks share: placeholder settings, a temporary directory and an offline CLI. */
const { execFileSync } = require('node:child_process');
const { mkdtempSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const REPOSITORY_ROOT = path.join(__dirname, '..');

/** The directory is removed when the process exits. */
function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'postdue-check-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Every setting of .env.example. Writes the two Firebase configuration files to `directory`. */
function createPlaceholderSettings(directory) {
  const jsonPath = path.join(directory, 'google-services.json');
  const plistPath = path.join(directory, 'GoogleService-Info.plist');
  writeFileSync(jsonPath, '{}');
  writeFileSync(plistPath, '<plist version="1.0"><dict></dict></plist>');
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder-api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'placeholder-project-id',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'placeholder-app-id',
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'placeholder-web.apps.googleusercontent.com',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'placeholder-ios.apps.googleusercontent.com',
    EXPO_PUBLIC_OPERATOR_NAME: 'Placeholder Operator',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'placeholder@example.com',
    GOOGLE_SERVICES_JSON: jsonPath,
    GOOGLE_SERVICES_PLIST: plistPath,
    GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder-maps-key',
  };
}

/** Runs `expo/bin/<toolName>` with `settings` in place of any .env file and returns its output. */
function runExpoTool([toolName, ...toolArguments], projectRoot, settings) {
  const env = {
    ...process.env,
    APP_VARIANT: 'release',
    CI: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    ...settings,
  };
  const toolPath = require.resolve(`expo/bin/${toolName}`);
  const options = { cwd: projectRoot, env, encoding: 'utf8' };
  return execFileSync(process.execPath, [toolPath, ...toolArguments], options);
}

module.exports = {
  REPOSITORY_ROOT,
  createPlaceholderSettings,
  createTemporaryDirectory,
  runExpoTool,
};
