/** Stops a release build that lacks a setting, which would otherwise fail only on a user's phone. */
const { existsSync } = require('node:fs');
const path = require('node:path');

const FILE_SETTINGS = ['GOOGLE_SERVICES_JSON', 'GOOGLE_SERVICES_PLIST'];
const CLIENT_ID_SETTINGS = ['EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID', 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID'];
const CLIENT_ID_SUFFIX = '.apps.googleusercontent.com';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  ...CLIENT_ID_SETTINGS,
  'EXPO_PUBLIC_OPERATOR_NAME',
  'EXPO_PUBLIC_SUPPORT_EMAIL',
  ...FILE_SETTINGS,
];

function assertReleaseSettings(environment, projectRoot) {
  const problems = REQUIRED_SETTINGS.map((name) =>
    findProblem(name, environment[name], projectRoot),
  ).filter(Boolean);
  if (problems.length === 0) return;
  throw new Error(
    [
      'The release settings are incomplete:',
      ...problems.map((problem) => `- ${problem}`),
      'Set them in .env (see .env.example), or set APP_VARIANT=development, which needs none.',
    ].join('\n'),
  );
}

function findProblem(name, value, projectRoot) {
  if (!value?.trim()) return `${name} is not set.`;
  if (FILE_SETTINGS.includes(name) && !existsSync(path.resolve(projectRoot, value))) {
    return `${name} is "${value}", but that file does not exist.`;
  }
  if (CLIENT_ID_SETTINGS.includes(name) && !value.endsWith(CLIENT_ID_SUFFIX)) {
    return `${name} is "${value}", but must end in ${CLIENT_ID_SUFFIX}.`;
  }
  return null;
}

module.exports = { assertReleaseSettings };
