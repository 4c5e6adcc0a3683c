/**
 * One user's campaigns and settings on this device. Screens use only this store, so they never
 * wait for the network. Every write resolves once it is in storage, or rejects and changes nothing.
 */
import { CAMPAIGN_DEFAULTS } from '@/domain/campaign';
import { SETTINGS_DEFAULTS } from '@/domain/settings';
import { CampaignDeletedError } from './CampaignDeletedError';
import { createRecordCache } from './createRecordCache';
import { createRecordStorage } from './createRecordStorage';
import { getCampaignPath, SETTINGS_PATH } from './recordPaths';
import {
  applyChanges,
  createPendingVersion,
  hasDifferences,
  mergeVersions,
  omitUndefined,
} from './recordVersions';

export function createLocalStore({ storage, uid, getNow = Date.now }) {
  const { writeRecords, ...cache } = createRecordCache(createRecordStorage(storage, uid));

  /** `computeRecord` receives the current record and returns the next, or null for no write. */
  function writeRecord(path, computeRecord) {
    return writeRecords(() => {
      const record = computeRecord(cache.getRecord(path));
      return new Map(record ? [[path, record]] : []);
    });
  }

  /** Returns null if the campaign is deleted or absent. */
  function getCampaign(id) {
    const record = cache.getRecord(getCampaignPath(id));
    return record?.deletedAt === null ? record : null;
  }

  function createCampaign(id, fields) {
    return writeRecord(getCampaignPath(id), (previous) => {
      const now = getNow();
      const metadata = { id, userId: uid, createdAt: now, deletedAt: null };
      const campaign = { ...CAMPAIGN_DEFAULTS, ...omitUndefined(fields), ...metadata };
      return createPendingVersion(previous, campaign, now);
    });
  }

  /** `changes` is an object, or a function of the current campaign that returns one or null. */
  function updateCampaign(id, changes) {
    return writeRecord(getCampaignPath(id), (campaign) => {
      if (!getCampaign(id)) throw new CampaignDeletedError(id);
      const fields = typeof changes === 'function' ? changes(campaign) : changes;
      // A new version without a difference would still beat another device's offline edit.
      if (!fields || !hasDifferences(campaign, fields)) return null;
      return applyChanges(campaign, fields, getNow());
    });
  }

  /** Replaces the campaign with a tombstone, which has no content. */
  function deleteCampaign(id) {
    return writeRecord(getCampaignPath(id), (campaign) => {
      if (!getCampaign(id)) return null;
      const now = getNow();
      return createPendingVersion(campaign, { deletedAt: now }, now);
    });
  }

  function updateSettings(changes) {
    return writeRecord(SETTINGS_PATH, (settings) => {
      if (settings && !settings.unmergedChanges) {
        return hasDifferences(settings, changes) ? applyChanges(settings, changes, getNow()) : null;
      }
      // The server may hold settings that this device has not seen; see mergeVersions.
      const unmergedChanges = { ...settings?.unmergedChanges, ...omitUndefined(changes) };
      const defaults = { ...SETTINGS_DEFAULTS, userId: uid, unmergedChanges };
      return applyChanges(defaults, unmergedChanges, getNow());
    });
  }

  /** For the sync engine: merges `{ path, fields }` documents in one write and one notification. */
  function mergeDocuments(documents) {
    return writeRecords(() => {
      const changedRecords = new Map();
      for (const { path, fields } of documents) {
        const local = changedRecords.get(path) ?? cache.getRecord(path);
        const merged = mergeVersions(local, fields, getNow());
        if (merged !== local) changedRecords.set(path, merged);
      }
      return changedRecords;
    });
  }

  return {
    ...cache,
    getCampaign,
    getSettings: () => cache.getRecord(SETTINGS_PATH) ?? SETTINGS_DEFAULTS,
    getPendingCount: () => cache.getPendingPaths().length,
    createCampaign,
    updateCampaign,
    deleteCampaign,
    updateSettings,
    mergeDocuments,
  };
}
