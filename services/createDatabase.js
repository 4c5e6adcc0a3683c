/**
 * The Firestore adapter. A `path` is relative to `users/{uid}`, and `syncedAt` and `cursor` are
 * server time in epoch microseconds. Every failure is a ServiceError.
 */
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot as subscribeToQuery,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import { ServiceError } from '@/domain/ServiceError';

const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1000;

/** With the `u` flag this matches half of a surrogate pair, never a whole one. */
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

const REASONS_BY_CODE = {
  'permission-denied': 'permissionDenied',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
};

function convertError(error) {
  return new ServiceError(REASONS_BY_CODE[error.code] ?? 'unknown', error);
}

/** Also converts a synchronous throw, which is how the SDK reports invalid data. */
async function callFirestore(operation) {
  try {
    return await operation();
  } catch (error) {
    throw convertError(error);
  }
}

/** Text cut inside an emoji is not valid UTF-8, and writing it stalls every later write. */
function replaceLoneSurrogates(fields) {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    typeof value === 'string' ? value.replace(LONE_SURROGATE, '\ufffd') : value,
  ]);
  return Object.fromEntries(entries);
}

function convertToMicroseconds({ seconds, nanoseconds }) {
  return seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / NANOSECONDS_PER_MICROSECOND);
}

function convertToTimestamp(microseconds) {
  return new Timestamp(
    Math.floor(microseconds / MICROSECONDS_PER_SECOND),
    (microseconds % MICROSECONDS_PER_SECOND) * NANOSECONDS_PER_MICROSECOND,
  );
}

/** Leaves out documents that show a write which the server has not confirmed. */
function convertConfirmedDocuments(snapshots) {
  return snapshots
    .filter((snapshot) => !snapshot.metadata.hasPendingWrites)
    .map((snapshot) => {
      const { syncedAt, ...fields } = snapshot.data();
      const path = `${snapshot.ref.parent.id}/${snapshot.id}`;
      return { path, fields, syncedAt: convertToMicroseconds(syncedAt) };
    });
}

function convertQuerySnapshot(snapshot) {
  // Deletions arrive as tombstones. 'removed' means only that a local write is replacing `syncedAt`.
  const changedSnapshots = snapshot
    .docChanges({ includeMetadataChanges: true })
    .filter((change) => change.type !== 'removed')
    .map((change) => change.doc);
  return {
    documents: convertConfirmedDocuments(changedSnapshots),
    isCurrent: !snapshot.metadata.fromCache,
  };
}

export function createDatabase(firestore) {
  let latestRestart = null;

  const getUserReference = (uid) => doc(firestore, 'users', uid);
  const createQuery = (uid, collectionName, filter) =>
    query(collection(getUserReference(uid), collectionName), filter);

  /** restartConnection fails every read in progress, so such a read is repeated. */
  async function readFromServer(read) {
    const precedingRestart = latestRestart;
    await precedingRestart;
    try {
      return await callFirestore(read);
    } catch (error) {
      if (latestRestart === precedingRestart) throw error;
      return readFromServer(read);
    }
  }

  const readUser = (uid) => readFromServer(() => getDocFromServer(getUserReference(uid)));

  return {
    /** Stays unsettled while offline. A tombstone replaces the document, to erase its content. */
    writeDocument(uid, path, fields) {
      const data = { ...replaceLoneSurrogates(fields), syncedAt: serverTimestamp() };
      const isTombstone = Number.isInteger(fields.deletedAt);
      return callFirestore(() =>
        setDoc(doc(getUserReference(uid), path), data, { merge: !isTombstone }),
      );
    },

    /** Resolves to the document's fields on the server, or to null if it does not exist. */
    async readDocument(uid, path) {
      const snapshot = await readFromServer(() =>
        getDocFromServer(doc(getUserReference(uid), path)),
      );
      if (!snapshot.exists()) return null;
      const [document] = convertConfirmedDocuments([snapshot]);
      if (!document) throw new ServiceError('unreachable');
      return document.fields;
    },

    async readCampaignsDueFrom(uid, firstDeadline) {
      const campaignsQuery = createQuery(uid, 'campaigns', where('deadline', '>=', firstDeadline));
      const snapshot = await readFromServer(() => getDocsFromServer(campaignsQuery));
      return convertConfirmedDocuments(snapshot.docs);
    },

    /**
     * Calls `onSnapshot({ documents, isCurrent })` with each document written after `cursor`.
     * `isCurrent` means that the server has no more to send. Returns a function that unsubscribes.
     */
    subscribeToCollection(uid, collectionName, { cursor, onSnapshot, onError }) {
      return subscribeToQuery(
        createQuery(uid, collectionName, where('syncedAt', '>', convertToTimestamp(cursor))),
        { includeMetadataChanges: true },
        (snapshot) => onSnapshot(convertQuerySnapshot(snapshot)),
        (error) => onError(convertError(error)),
      );
    },

    /** On React Native the SDK does not observe connectivity, and backs off for up to a minute. */
    restartConnection() {
      latestRestart = callFirestore(async () => {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      });
      return latestRestart;
    },

    async registerUser(uid) {
      if ((await readUser(uid)).exists()) return;
      const user = { authSubject: uid, createdAt: Date.now(), deleteRequestedAt: null };
      try {
        await callFirestore(() => setDoc(getUserReference(uid), user));
      } catch (error) {
        // Rules deny this write if another device created the document after the read.
        if (error.reason !== 'permissionDenied') throw error;
      }
    },

    async isDeletionRequested(uid) {
      const snapshot = await readUser(uid);
      return (snapshot.get('deleteRequestedAt') ?? null) !== null;
    },
  };
}
