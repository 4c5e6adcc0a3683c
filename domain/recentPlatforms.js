/** Suggestions for the form's platform field. */
import { foldText } from './campaignList';

const MAX_SUGGESTION_COUNT = 6;

/** Each platform once, from the most recently added campaign to the oldest. */
export function getRecentPlatforms(campaigns) {
  const platforms = campaigns
    .filter(({ platform }) => platform !== '')
    .sort((first, second) => second.createdAt - first.createdAt)
    .map(({ platform }) => platform);
  return [...new Set(platforms)];
}

export function suggestPlatforms(recentPlatforms, typedText) {
  return recentPlatforms
    .filter((name) => name !== typedText && foldText(name).includes(foldText(typedText)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
