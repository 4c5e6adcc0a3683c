/** The URLs that hand a store over to a map provider. */
import { getPin, getStoreName } from './storeLocation';

/** Kakao's web link separates its parameters with commas and slashes. */
const KAKAO_SEPARATORS = /[,/]/g;

/** Apple's and Google's https links open the installed app themselves. Values arrive encoded. */
const PROVIDERS = {
  naver: {
    getPinUrls: ({ lat, lng, name, query, appId }) => [
      `nmap://place?lat=${lat}&lng=${lng}&name=${name}&appname=${appId}`,
      `https://map.naver.com/p/search/${query}`,
    ],
    getSearchUrls: ({ query, appId }) => [
      `nmap://search?query=${query}&appname=${appId}`,
      `https://map.naver.com/p/search/${query}`,
    ],
  },
  kakao: {
    getPinUrls: ({ lat, lng, name }) => [
      `kakaomap://look?p=${lat},${lng}`,
      `https://map.kakao.com/link/map/${name},${lat},${lng}`,
    ],
    getSearchUrls: ({ query }) => [
      `kakaomap://search?q=${query}`,
      `https://map.kakao.com/link/search/${query}`,
    ],
  },
  apple: {
    getPinUrls: ({ lat, lng, name }) => [`https://maps.apple.com/?ll=${lat},${lng}&q=${name}`],
    getSearchUrls: ({ query }) => [`https://maps.apple.com/?q=${query}`],
  },
  google: {
    getPinUrls: ({ lat, lng }) => [
      `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`,
    ],
    getSearchUrls: ({ query }) => [`https://www.google.com/maps/search/?api=1&query=${query}`],
  },
};

/** The URLs to try in order: the provider's app, then its web map. Without a pin they search. */
export function getMapUrls(providerId, campaign, appId) {
  const storeName = getStoreName(campaign);
  const name = encodeURIComponent(storeName.replace(KAKAO_SEPARATORS, ' '));
  const query = encodeURIComponent(campaign.address ?? storeName);
  const pin = getPin(campaign);
  const provider = PROVIDERS[providerId];
  return pin
    ? provider.getPinUrls({ ...pin, name, query, appId })
    : provider.getSearchUrls({ query, appId });
}
