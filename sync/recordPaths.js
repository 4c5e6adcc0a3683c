/** A record has one path, relative to its user, in memory, in storage and on the server. */

export const CAMPAIGNS_COLLECTION = 'campaigns';
export const SETTINGS_COLLECTION = 'settings';

export const SETTINGS_PATH = `${SETTINGS_COLLECTION}/default`;

export function getCampaignPath(id) {
  return `${CAMPAIGNS_COLLECTION}/${id}`;
}

export function getCollectionName(path) {
  return path === SETTINGS_PATH ? SETTINGS_COLLECTION : CAMPAIGNS_COLLECTION;
}
