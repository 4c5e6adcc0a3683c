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

const SPECIAL_CHARACTERS = /[.*+?^${}()|[\]\\]/g;

/** Matches `word` in any case and with any spacing. This is faster than folding every text. */
function createWordPattern(word) {
  const characters = [...word].map((character) => character.replace(SPECIAL_CHARACTERS, '\\$&'));
  return new RegExp(characters.join('\\s*'), 'i');
}

/** The campaigns whose title, store, platform and notes contain every word of `query`. */
export function searchCampaigns(campaigns, query) {
  let matches = campaigns;
  for (const word of query.normalize('NFC').match(/\S+/g) ?? []) {
    const pattern = createWordPattern(word);
    matches = matches.filter(({ title, storeName, platform, notes }) =>
      pattern.test(`${title}\0${storeName}\0${platform}\0${notes}`),
    );
  }
  return matches;
}
