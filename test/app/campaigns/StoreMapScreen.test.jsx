import { screen } from '@testing-library/react-native';
import { launchDetail, simulateEvent } from '@/test/support/launchApp';
import { pressButton, pressElement, pressLabel } from '@/test/support/userActions';

const STORE = { address: 'Yanghwa 45', lat: 37.55, lng: 126.91, isLocationApproximate: true };

async function openMap(options) {
  const app = await launchDetail(STORE, options);
  await pressElement(screen.getByTestId('store-card'));
  return app;
}

function tapMap() {
  return simulateEvent(() =>
    screen.getByTestId('store-map').props.onPinChange({ lat: 37.6, lng: 127 }),
  );
}

test('stores a corrected pin as exact', async () => {
  const app = await openMap();
  await tapMap();
  await pressLabel('Save pin');
  expect(await app.getServerCampaigns()).toMatchObject([
    { lat: 37.6, lng: 127, isLocationApproximate: false },
  ]);
});

test('puts the pin back when the correction is cancelled', async () => {
  await openMap();
  await tapMap();
  await pressLabel('Cancel');
  expect(screen.getByTestId('store-map').props.pin).toEqual({ lat: 37.55, lng: 126.91 });
});

test('asks before Back discards a moved pin', async () => {
  await openMap();
  await tapMap();
  await pressLabel('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test("opens the provider's app when it is installed", async () => {
  const { linking } = await openMap();
  linking.schemes.push('kakaomap');
  await pressButton('Kakao Map');
  expect(linking.openedUrls).toEqual(['kakaomap://look?p=37.55,126.91']);
});

test("opens the provider's web map when its app is not installed", async () => {
  const { linking } = await openMap();
  await pressButton('Kakao Map');
  expect(linking.openedUrls).toEqual(['https://map.kakao.com/link/map/Pasta,37.55,126.91']);
});

test('copies the address', async () => {
  const { clipboard } = await openMap();
  await pressLabel('Copy address');
  expect(clipboard.text).toBe(STORE.address);
});

test('explains why there is no map offline', async () => {
  const app = await openMap();
  await app.goOffline();
  expect(screen.getByText('The map needs a connection.')).toBeVisible();
  expect(screen.queryByTestId('store-map')).toBeNull();
});

test('offers the handoff in a build without a Maps key', async () => {
  await openMap({
    changeServices: (services) => (services.map = { ...services.map, StoreMap: null }),
  });
  expect(screen.getByText('Open a map app to see this store.')).toBeVisible();
  expect(screen.getByText('Naver Map')).toBeVisible();
});
