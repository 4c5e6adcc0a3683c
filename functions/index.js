/** Declares PostDue's Cloud Functions: triggers, region, authentication and input validation. */
const { HttpsError, onCall } = require('firebase-functions/https');
const { setGlobalOptions } = require('firebase-functions/options');
const { onSchedule } = require('firebase-functions/scheduler');
const { purgeDeletedAccounts, requestAccountDeletion } = require('./accounts/accountDeletion');

setGlobalOptions({ region: 'asia-northeast3' });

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
