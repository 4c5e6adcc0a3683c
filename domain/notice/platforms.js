/** The known campaign platforms, and how a notice names or links to one. */

const PLATFORM_DOMAINS = {
  레뷰: ['revu.net'],
  강남맛집: ['xn--939au0g4vj8sq.net', '강남맛집.net'],
  디너의여왕: ['dinnerqueen.net'],
  리뷰노트: ['reviewnote.co.kr'],
  미블: ['mrblog.net'],
  서울오빠: ['seoulouba.co.kr'],
  리뷰플레이스: ['reviewplace.co.kr'],
  놀러와체험단: ['cometoplay.kr'],
  포블로그: ['4blog.net'],
  링블: ['ringble.co.kr'],
  모블: ['modublog.co.kr'],
  아싸뷰: ['assaview.co.kr'],
  클라우드리뷰: ['cloudreview.co.kr'],
  체험뷰: ['chvu.co.kr'],
  티블: ['tble.kr'],
  슈퍼멤버스: ['supermembers.co.kr'],
};
const PLATFORMS = Object.keys(PLATFORM_DOMAINS);

const SPACED_NAMES = PLATFORMS.map((name) => [...name].join(' ?')).join('|');
/** A whole word, so that the store `티블렌드` and the hashtag `#레뷰` do not match. */
const PLATFORM_NAME = new RegExp(
  `(?<![가-힣#])(?:${SPACED_NAMES})(?=체험단|캠페인|입니다|에서|[^가-힣]|$)`,
);
/** `강남맛집` is also a common search keyword. It names the platform only as a sender. */
const GANGNAM_KEYWORD = /강남 ?맛집(?!\]| ?(?:체험단|입니다|선정|당첨))/g;

export function isHostInDomains(host, domains) {
  return domains.some((domain) => host === domain || host.endsWith(`.${domain}`));
}

export function findPlatformByHost(host) {
  return PLATFORMS.find((name) => isHostInDomains(host, PLATFORM_DOMAINS[name]));
}

export function findPlatformByName(text) {
  return text.replace(GANGNAM_KEYWORD, '').match(PLATFORM_NAME)?.[0].replaceAll(' ', '');
}
