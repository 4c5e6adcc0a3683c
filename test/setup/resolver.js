/** React Native's Jest resolver, with the exceptions that let the real SDKs run under Node. */
const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

const FIREBASE_REQUEST = /^(firebase($|\/)|@firebase\/)/;
const FIREBASE_DIRECTORY = /node_modules[\\/](firebase|@firebase|@grpc)[\\/]/;

module.exports = function resolveModule(request, options) {
  if (FIREBASE_REQUEST.test(request) || FIREBASE_DIRECTORY.test(options.basedir)) {
    const conditions = ['node', 'require', 'default'];
    return options.defaultResolver(request, { ...options, conditions });
  }
  if (`${options.basedir}/${request}`.includes('react-native-worklets')) {
    const extensions = options.extensions.filter((extension) => !extension.includes('native'));
    return resolveReactNative(request, { ...options, extensions });
  }
  if (request.startsWith('react-native-gesture-handler')) {
    return options.defaultResolver(request, {
      ...options,
      packageFilter: (manifest) => ({
        ...manifest,
        main: manifest['react-native'] ?? manifest.main,
      }),
    });
  }
  return resolveReactNative(request, options);
};
