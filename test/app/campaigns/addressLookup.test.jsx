import { screen } from '@testing-library/react-native';
import { ServiceError } from '@/domain/ServiceError';
import { advanceTime, launchDetail } from '@/test/support/launchApp';
import { pressLabel, saveForm, typeText } from '@/test/support/userActions';

const PINNED = { address: '양화로 45', lat: 37.55, lng: 126.91 };
const NEW_ADDRESS = '연무장길 9';
const NEW_LOCATION = { lat: 37.54, lng: 127.05, isApproximate: true };

async function editAddress(address) {
  const app = await launchDetail(PINNED);
  app.functions.locations[NEW_ADDRESS] = NEW_LOCATION;
  await pressLabel('Edit');
  await typeText('Address', address);
  return app;
}

describe('the search in the form', () => {
  test.each([
    [NEW_ADDRESS, 'Approximate location'],
    ['없는로 1', /^Location not found/],
  ])('answers %s with %s', async (address, expectedMessage) => {
    await editAddress(address);
    await pressLabel('Search');
    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('tells a failed search from an unknown address', async () => {
    const { functions } = await editAddress(NEW_ADDRESS);
    jest.spyOn(functions, 'geocodeAddress').mockRejectedValue(new ServiceError('unreachable'));
    await pressLabel('Search');
    expect(await screen.findByText(/didn't answer/)).toBeVisible();
  });

  test('is unavailable offline, with a message', async () => {
    const app = await editAddress(NEW_ADDRESS);
    await app.goOffline();
    expect(screen.getByLabelText('Search')).toBeDisabled();
    expect(screen.getByText(/Address search needs a connection/)).toBeVisible();
  });

  test('does not give its pin to an address typed afterwards', async () => {
    const app = await editAddress(NEW_ADDRESS);
    await pressLabel('Search');
    await advanceTime();
    await typeText('Address', '없는로 1');
    await saveForm();
    expect(await app.getServerCampaigns()).toMatchObject([{ lat: null, lng: null }]);
  });
});

describe('the lookup after Save', () => {
  test('stores the pin of a changed address', async () => {
    const app = await editAddress(NEW_ADDRESS);
    await saveForm();
    expect(await app.getServerCampaigns()).toMatchObject([
      { lat: 37.54, lng: 127.05, isLocationApproximate: true },
    ]);
  });

  test('never delays the save, which drops the old pin', async () => {
    const app = await editAddress(NEW_ADDRESS);
    app.functions.geocodeAddress = () => new Promise(() => {});
    await saveForm();
    expect(await app.getServerCampaigns()).toMatchObject([{ address: NEW_ADDRESS, lat: null }]);
  });

  test('leaves the pin of an unchanged address alone', async () => {
    const app = await editAddress(` ${PINNED.address} `);
    await saveForm();
    expect(await app.getServerCampaigns()).toMatchObject([PINNED]);
  });
});

test('Retry on "Location not found" looks the address up again', async () => {
  const { functions } = await launchDetail({ address: NEW_ADDRESS });
  expect(screen.getByText('Location not found')).toBeVisible();
  functions.locations[NEW_ADDRESS] = NEW_LOCATION;

  await pressLabel('Retry');

  expect(await screen.findByText('Approximate location')).toBeVisible();
});
