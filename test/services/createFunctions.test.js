import { httpsCallable } from 'firebase/functions';
import { createFunctions } from '@/services/createFunctions';
import { createSdkError } from './createSdkError';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

const sdkFunctions = { region: 'asia-northeast3' };
const functions = createFunctions(sdkFunctions);
const callable = jest.fn();

beforeEach(() => {
  callable.mockReset().mockResolvedValue({ data: null });
  httpsCallable.mockReturnValue(callable);
});

test('geocodeAddress sends the address with a 12 second timeout', async () => {
  await functions.geocodeAddress('서울 중구 세종대로 110');

  expect(httpsCallable).toHaveBeenLastCalledWith(sdkFunctions, 'geocodeAddress', {
    timeout: 12_000,
  });
  expect(callable).toHaveBeenCalledWith({ address: '서울 중구 세종대로 110' });
});

test.each([[{ lat: 37.5665, lng: 126.978, isApproximate: false }], [null]])(
  'geocodeAddress resolves the result %j',
  async (data) => {
    callable.mockResolvedValue({ data });

    expect(await functions.geocodeAddress('세종대로 110')).toEqual(data);
  },
);

test('geocodeAddress rejects on a failed connection, unlike an address that is not found', async () => {
  callable.mockRejectedValue(createSdkError('functions/internal'));

  await expect(functions.geocodeAddress('세종대로 110')).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test('requestAccountDeletion sends no data with a 30 second timeout', async () => {
  await functions.requestAccountDeletion();

  expect(httpsCallable).toHaveBeenLastCalledWith(sdkFunctions, 'requestAccountDeletion', {
    timeout: 30_000,
  });
  expect(callable).toHaveBeenCalledWith(null);
});
