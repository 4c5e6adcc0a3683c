/** The geocodeAddress callable. These tests pass with the sample index and with a full one. */
import { callFunction, createDeviceWithNewUser, createSignedOutDevice } from './emulatorDevices';

const ADDRESS = '서울 마포구 양화로 45, 2층';

async function callAsUser(data) {
  return callFunction(await createDeviceWithNewUser(), 'geocodeAddress', data);
}

test('returns the location of an indexed address', async () => {
  expect(await callAsUser({ address: ADDRESS })).toEqual({
    lat: expect.closeTo(37.551),
    lng: expect.closeTo(126.914),
    isApproximate: false,
  });
});

test('returns null for an unknown address of the maximum length', async () => {
  expect(await callAsUser({ address: '가'.repeat(200) })).toBeNull();
});

test.each([
  ['no data', undefined],
  ['an address that is not a string', { address: 45 }],
  ['an address of 201 characters', { address: '가'.repeat(201) }],
])('refuses %s', async (description, data) => {
  await expect(callAsUser(data)).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});

test('refuses a signed-out caller', async () => {
  const call = callFunction(createSignedOutDevice(), 'geocodeAddress', { address: ADDRESS });
  await expect(call).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});
