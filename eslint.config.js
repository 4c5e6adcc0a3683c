/** Expo's rules, Jest's rules for tests, and the import direction of docs/architecture.md. */
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'context', 'workflows', 'sync', 'domain'];
const FEATURES = ['auth', 'calendar', 'campaigns', 'stats', 'settings'];
const NON_RELEASE_DIRECTORIES = ['dev', 'test', 'bench'];

const PARENT_PATHS = { regex: '^\\.\\./', message: 'Import other directories through "@/".' };
const REACT_AND_SDKS = {
  regex: '^(react($|-)|@react-|expo($|-)|firebase($|/))',
  message: 'This layer must not import React or an SDK.',
};

function restrictImports(directory, forbiddenDirectories, extraPatterns = []) {
  const directories = [...forbiddenDirectories, ...NON_RELEASE_DIRECTORIES, 'functions'];
  const forbiddenPaths = {
    regex: `^@/(${directories.join('|')})/`,
    message: `${directory}/ must not import ${directories.join(', ')}.`,
  };
  const patterns = [forbiddenPaths, PARENT_PATHS, ...extraPatterns];
  return {
    files: [`${directory}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function getLayersAbove(layer) {
  return [...LAYERS.slice(0, LAYERS.indexOf(layer)), 'services'];
}

function getOtherFeatures(feature) {
  return FEATURES.filter((name) => name !== feature).map((name) => `app/${name}`);
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'screenshots/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  ...['app', 'components', 'hooks', 'context'].map((layer) =>
    restrictImports(layer, getLayersAbove(layer)),
  ),
  ...['workflows', 'sync', 'domain'].map((layer) =>
    restrictImports(layer, getLayersAbove(layer), [REACT_AND_SDKS]),
  ),
  ...FEATURES.map((feature) =>
    restrictImports(`app/${feature}`, [...getOtherFeatures(feature), 'services']),
  ),
  restrictImports('locales', getLayersAbove('domain')),
  restrictImports('constants', [...LAYERS, 'services']),
  restrictImports('services', [...LAYERS.filter((layer) => layer !== 'domain'), 'locales']),
  {
    files: ['index.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: `^[@.]/(${NON_RELEASE_DIRECTORIES.join('|')})/` }] },
      ],
    },
  },
  {
    files: ['*.config.js', '{.ci,bench,dev,functions,plugins,test}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ...jestPlugin.configs['flat/recommended'] },
]);
