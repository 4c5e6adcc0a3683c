/** Sorting, filtering and searching a list of campaigns. */
import { groupByStatus } from './status';

export const FILTERS = ['active', 'completed', 'overdue', 'all'];

function compareDeadlines(first, second) {
  if (first.deadline === second.deadline) return first.createdAt - second.createdAt;
  return first.deadline < second.deadline ? -1 : 1;
}

export function sortByDeadline(campaigns) {
  return [...campaigns].sort(compareDeadlines);
}

/** Completed campaigns are history, so the latest comes first. */
export function sortForFilter(campaigns, filter) {
  const sorted = sortByDeadline(campaigns);
  return filter === 'completed' ? sorted.reverse() : sorted;
}

/** The campaigns of each entry of FILTERS. */
export function groupByFilter(campaigns, today) {
  const { urgent, active, completed, overdue } = groupByStatus(campaigns, today);
  return { active: [...urgent, ...active], completed, overdue, all: campaigns };
}

/** Korean spacing varies from writer to writer, so comparisons ignore spaces as well as case. */
export function foldText(text) {
  return text.toLowerCase().replace(/\s+/g, '');
}

/** The campaigns whose title, store, platform and notes contain every word of `query`. */
export function searchCampaigns(campaigns, query) {
  const words = query.normalize('NFC').toLowerCase().match(/\S+/g);
  if (words === null) return campaigns;
  return campaigns.filter(({ title, storeName, platform, notes }) => {
    const text = foldText(`${title}|${storeName}|${platform}|${notes}`);
    return words.every((word) => text.includes(word));
  });
}
