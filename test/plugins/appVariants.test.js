import createAppConfig from '@/app.config';
import { getVariantName } from '@/plugins/appVariants';

function createConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createAppConfig({ projectRoot: process.cwd() });
}

afterEach(() => jest.restoreAllMocks());

test('an unknown APP_VARIANT is refused', () => {
  expect(() => getVariantName({ APP_VARIANT: 'dev' })).toThrow('but is "dev"');
});

test('a build without APP_VARIANT is a release, which fails without its settings', () => {
  expect(() => createConfig({})).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY is not set.');
});

test.each([
  ['maps-key', true],
  ['', false],
])('the Maps key "%s" gives the map adapter hasGoogleMapsKey %s', (key, expected) => {
  const { extra } = createConfig({ APP_VARIANT: 'development', GOOGLE_MAPS_ANDROID_API_KEY: key });

  expect(extra).toEqual({ hasGoogleMapsKey: expected });
});
