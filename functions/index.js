/** Declares PostDue's Cloud Functions: triggers, region, authentication and input validation. */
const { HttpsError, onCall } = require('firebase-functions/https');
const { setGlobalOptions } = require('firebase-functions/options');
const { onSchedule } = require('firebase-functions/scheduler');
const { purgeDeletedAccounts, requestAccountDeletion } = require('./accounts/accountDeletion');
const { createGeocoder } = require('./geocoding/createGeocoder');
const { DEFAULT_INDEX_DIRECTORY } = require('./geocoding/indexFormat');

const MAX_ADDRESS_LENGTH = 200;

setGlobalOptions({ region: 'asia-northeast3' });

/** Created by the first lookup, so that the other functions do not depend on the index. */
let geocoder;

function assertSignedIn(request) {
  if (!request.auth) {
    throw new HttpsError('unauthenticated', 'This function requires a signed-in user.');
  }
}

exports.requestAccountDeletion = onCall(async (request) => {
  assertSignedIn(request);
  await requestAccountDeletion(request.auth.uid);
});

exports.purgeDeletedAccounts = onSchedule(
  { schedule: 'every day 04:00', timeZone: 'Asia/Seoul', timeoutSeconds: 540, retryCount: 3 },
  purgeDeletedAccounts,
);

exports.geocodeAddress = onCall({ memory: '256MiB' }, (request) => {
  assertSignedIn(request);
  const address = request.data?.address;
  if (typeof address !== 'string' || address.length > MAX_ADDRESS_LENGTH) {
    throw new HttpsError(
      'invalid-argument',
      `address must be a string of at most ${MAX_ADDRESS_LENGTH} characters.`,
    );
  }
  geocoder ??= createGeocoder(DEFAULT_INDEX_DIRECTORY);
  return geocoder.geocodeAddress(address);
});
