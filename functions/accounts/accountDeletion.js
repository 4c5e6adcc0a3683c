/**
 * Deletes an account in idempotent steps. The first step sets the marker, `deleteRequestedAt` on
 * `users/{uid}`, and the last removes it, so the purge can resume after any interruption. While
 * the marker exists, the Firestore rules refuse all access to the account's data.
 */
const { auth, firestore } = require('../admin');

/** An ID token stays valid for one hour after its user is deleted; the marker must outlast it. */
const MARKER_RETENTION_MS = 2 * 60 * 60 * 1000;

const usersCollection = firestore.collection('users');

async function setDeletionMarker(userReference) {
  await firestore.runTransaction(async (transaction) => {
    const userSnapshot = await transaction.get(userReference);
    if (!userSnapshot.get('deleteRequestedAt')) {
      transaction.set(userReference, { deleteRequestedAt: Date.now() }, { merge: true });
    }
  });
}

/** `recursiveDelete(userReference)` would also remove the marker, even if a child failed. */
async function deleteSubcollections(userReference) {
  for (const subcollection of await userReference.listCollections()) {
    await firestore.recursiveDelete(subcollection);
  }
}

async function deleteAuthUser(uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

async function purgeAccount(userSnapshot) {
  await deleteAuthUser(userSnapshot.id);
  await deleteSubcollections(userSnapshot.ref);

  const authDeletedAt = userSnapshot.get('authDeletedAt');
  if (authDeletedAt === undefined) {
    await userSnapshot.ref.update({ authDeletedAt: Date.now() });
  } else if (Date.now() - authDeletedAt >= MARKER_RETENTION_MS) {
    await userSnapshot.ref.delete();
  }
}

/** Hides and deletes the data of `uid`. The app, or else the purge, deletes the Auth user. */
async function requestAccountDeletion(uid) {
  const userReference = usersCollection.doc(uid);
  await setDeletionMarker(userReference);
  await deleteSubcollections(userReference);
}

/** Advances every requested deletion, then throws an AggregateError if any account failed. */
async function purgeDeletedAccounts() {
  const markedUsers = await usersCollection.where('deleteRequestedAt', '!=', null).get();
  const errors = [];
  for (const userSnapshot of markedUsers.docs) {
    try {
      await purgeAccount(userSnapshot);
    } catch (cause) {
      errors.push(new Error(`uid ${userSnapshot.id}: ${cause.message}`, { cause }));
    }
  }
  if (errors.length > 0) {
    const details = errors.map((error) => error.message).join('; ');
    throw new AggregateError(errors, `The purge failed for ${details}`);
  }
}

module.exports = { purgeDeletedAccounts, requestAccountDeletion };
