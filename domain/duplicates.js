/** Detects a campaign that is being entered a second time. */
import { foldText } from './campaignList';
import { normalizeUrl } from './url';

/** The scheme, a `www.` or `m.` host prefix, and a trailing slash do not change the page. */
const OPTIONAL_URL_PARTS = /^https?:\/\/(www\.|m\.)?|\/$/g;

function getPageKey(url) {
  return normalizeUrl(url).replace(OPTIONAL_URL_PARTS, '');
}

/** Another campaign with the same link, or the same title and deadline, or undefined. */
export function findDuplicate(campaigns, { id, title, deadline, campaignUrl }) {
  const pageKey = getPageKey(campaignUrl);
  const titleKey = foldText(title.normalize('NFC'));
  const hasSameLink = (other) =>
    other.campaignUrl?.includes(pageKey) && getPageKey(other.campaignUrl) === pageKey;
  const hasSameTitleAndDeadline = (other) =>
    other.deadline === deadline && foldText(other.title) === titleKey;

  return campaigns.find(
    (other) =>
      other.id !== id && (hasSameTitleAndDeadline(other) || (pageKey !== '' && hasSameLink(other))),
  );
}
