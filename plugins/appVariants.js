/** The two native apps. Their ids differ so that both can be installed on one phone. */

/** The link that opens the development build has the scheme `exp+<slug>`. */
const APP_SLUG = 'postdue';

const APP_VARIANTS = {
  release: { name: 'PostDue', koreanName: '포스트듀', appId: 'com.postdue.app' },
  development: { name: 'PostDue Dev', koreanName: '포스트듀 Dev', appId: 'com.postdue.app.dev' },
};

/** Defaults to `release`, so that a store build cannot lose its settings by omission. */
function getVariantName(environment) {
  const variantName = environment.APP_VARIANT || 'release';
  if (!Object.hasOwn(APP_VARIANTS, variantName)) {
    throw new Error(`APP_VARIANT must be "release" or "development", but is "${variantName}".`);
  }
  return variantName;
}

module.exports = { APP_SLUG, APP_VARIANTS, getVariantName };
