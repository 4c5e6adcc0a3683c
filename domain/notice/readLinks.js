/** Reads the campaign page, the booking page and the platform, which a link identifies best. */
import { normalizeUrl } from '@/domain/url';
import { getUniqueValue } from './candidates';
import { findPlatformByHost, findPlatformByName, isHostInDomains } from './platforms';
import { getBookingLines, getLines } from './sections';

/** A host after a scheme, or a bare host before a path, as in `naver.me/abc`. */
const HOST =
  /https?:\/\/([\w가-힣.-]{1,80}\.[a-z]{2,10})|(?<![\w@./-])([\w.-]{1,80}\.[a-z]{2,10})(?=\/)/;
/** Hangul belongs to a path only at the start of a segment or value; elsewhere it is a particle. */
const PATH = /(?:[/=][가-힣]+|[\w/?#=&%+~.:@-]){0,2000}/;
const LINK = new RegExp(`(?:${HOST.source})(${PATH.source})`, 'gi');
const TRAILING_PUNCTUATION = /[.?~:]{1,5}$/;

const CAMPAIGN_ID = /[/=]\d{3,}/;
const OTHER_PLATFORM_PAGE = /\/(?:users?|my|mypage|member|login|notice|faq|board|bbs|event)\b/i;
const BOOKING_DOMAINS = [
  'booking.naver.com',
  'talk.naver.com',
  'catchtable.co.kr',
  'tabling.co.kr',
];

function findLinks(lines) {
  return [...lines.join('\n').matchAll(LINK)].map(([text, hostAfterScheme, bareHost, path]) => {
    const host = (hostAfterScheme ?? bareHost).toLowerCase();
    const url = normalizeUrl(text.replace(TRAILING_PUNCTUATION, ''));
    return { url, host, path, platform: findPlatformByHost(host) };
  });
}

function isCampaignPage({ platform, path }) {
  return platform !== undefined && CAMPAIGN_ID.test(path) && !OTHER_PLATFORM_PAGE.test(path);
}

export function readLinks({ lines, sections }) {
  const links = findLinks(lines);
  const textLines = getLines(sections, 'text', 'title');
  const bookingLink =
    links.find(({ host }) => isHostInDomains(host, BOOKING_DOMAINS)) ??
    findLinks(getBookingLines(sections)).find(({ platform }) => !platform);
  return {
    platform:
      links.find(({ platform }) => platform)?.platform ?? findPlatformByName(textLines.join('\n')),
    campaignUrl: getUniqueValue(
      findLinks(getLines(sections, 'campaignLink')).map(({ url }) => url),
      links.filter(isCampaignPage).map(({ url }) => url),
    ),
    bookingUrl: bookingLink?.url,
  };
}
