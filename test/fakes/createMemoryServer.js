/**
 * Firestore in memory, with the two rules that sync depends on: `updatedAt` must increase, and the
 * deletion marker blocks access. It checks neither the caller nor field values. A `path` is relative
 * to the user, such as `campaigns/abc` or `settings/default`.
 */
import { CAMPAIGN_DEFAULTS } from '@/domain/campaign';
import { ServiceError } from '@/domain/ServiceError';
import { SETTINGS_DEFAULTS } from '@/domain/settings';
import { getCampaignPath, SETTINGS_PATH } from '@/sync/recordPaths';
import { createMemoryDatabase } from './createMemoryDatabase';

function createAccount() {
  const documents = new Map();
  const observers = new Set();
  let isDeleted = false;
  let latestSyncedAt = 0;

  function assertAccessible() {
    if (isDeleted) throw new ServiceError('permissionDenied');
  }

  function storeDocument(path, fields) {
    latestSyncedAt += 1;
    documents.set(path, { path, fields, syncedAt: latestSyncedAt });
    observers.forEach((observer) => observer([path]));
  }

  function commitWrite(path, fields) {
    assertAccessible();
    const storedFields = documents.get(path)?.fields;
    if (storedFields && fields.updatedAt <= storedFields.updatedAt) {
      throw new ServiceError('permissionDenied');
    }
    const isTombstone = Number.isInteger(fields.deletedAt);
    storeDocument(path, isTombstone ? fields : { ...storedFields, ...fields });
  }

  function markDeleted() {
    isDeleted = true;
    documents.clear();
    observers.forEach((observer) => observer([]));
  }

  return {
    documents,
    /** Functions that receive the paths of changed documents. */
    observers,
    isDeleted: () => isDeleted,
    assertAccessible,
    storeDocument,
    commitWrite,
    markDeleted,
  };
}

export function createMemoryServer() {
  const accounts = new Map();

  function getAccount(uid) {
    if (!accounts.has(uid)) accounts.set(uid, createAccount());
    return accounts.get(uid);
  }

  function seedDocument(uid, path, fields) {
    const { pendingSync, ...serverFields } = { updatedAt: Date.now(), ...fields, userId: uid };
    getAccount(uid).storeDocument(path, serverFields);
  }

  return {
    /** One device's adapter, with the interface of services/createDatabase.js. */
    createDatabase: () => createMemoryDatabase(getAccount),

    /** Each campaign needs `id`, `title` and `deadline`. Bypasses the rules. */
    seedCampaigns(uid, campaigns) {
      const defaults = { ...CAMPAIGN_DEFAULTS, createdAt: Date.now(), deletedAt: null };
      for (const campaign of campaigns) {
        seedDocument(uid, getCampaignPath(campaign.id), { ...defaults, ...campaign });
      }
    },
    seedSettings: (uid, settings) =>
      seedDocument(uid, SETTINGS_PATH, { ...SETTINGS_DEFAULTS, ...settings }),

    /** Returns the document's fields, or null. */
    getDocument: (uid, path) => getAccount(uid).documents.get(path)?.fields ?? null,
    /** Returns every `{ path, fields, syncedAt }` of the user. */
    getDocuments: (uid) => [...getAccount(uid).documents.values()],
    markAccountDeleted: (uid) => getAccount(uid).markDeleted(),
  };
}
