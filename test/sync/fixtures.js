/** Valid records for the sync and rules tests. */
import { CAMPAIGN_DEFAULTS } from '@/domain/campaign';
import { SETTINGS_DEFAULTS } from '@/domain/settings';

export const UID = 'user-1';

export const USER_FIELDS = { authSubject: UID, createdAt: 1000, deleteRequestedAt: null };

export const REQUIRED_FIELDS = { title: '달빛제과', deadline: '2027-03-12' };

export function createCampaignFields(overrides) {
  const metadata = { id: 'a', userId: UID, createdAt: 1000, updatedAt: 1000, deletedAt: null };
  return { ...CAMPAIGN_DEFAULTS, ...REQUIRED_FIELDS, ...metadata, ...overrides };
}

export function createSettingsFields(overrides) {
  return { ...SETTINGS_DEFAULTS, userId: UID, updatedAt: 1000, ...overrides };
}

export async function corruptStoredValue(storage, keySuffix, text = '{"title":') {
  const keys = await storage.getAllKeys();
  const storageKey = keys.find((key) => key.endsWith(keySuffix));
  if (!storageKey) throw new Error(`No stored key ends with "${keySuffix}"`);
  await storage.setItem(storageKey, text);
}

export const getCampaignIds = (store) =>
  store
    .getCampaigns()
    .map((campaign) => campaign.id)
    .sort();
