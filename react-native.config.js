/** Leaves native Firebase out of a development build, which has no Firebase project to start it with. */
const { getVariantName } = require('./plugins/appVariants');

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies:
    getVariantName(process.env) === 'development'
      ? { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED }
      : {},
};
