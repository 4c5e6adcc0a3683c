/** Web links. Only http and https are stored, so opening a link never starts another scheme. */

const WEB_SCHEME = /^https?:\/\//i;
const BARE_HOST = /^[a-z0-9가-힣-]+(\.[a-z0-9가-힣-]+)+([/?#]|$)/i;
const WEB_URL = /^https?:\/\/[^\s/?#.]+\.\S+$/;

/** Trims `text`, lowercases its scheme, and adds `https://` to a link such as `naver.me/abc`. */
export function normalizeUrl(text) {
  const url = text.trim();
  if (BARE_HOST.test(url)) return `https://${url}`;
  return url.replace(WEB_SCHEME, (scheme) => scheme.toLowerCase());
}

export function isWebUrl(url) {
  return WEB_URL.test(url);
}

/** `url` must pass `isWebUrl`. */
export function getHost(url) {
  return url.split(/[/?#]/)[2];
}
