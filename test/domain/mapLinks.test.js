import { getMapUrls } from '@/domain/mapLinks';
import { buildCampaign } from '@/test/support/buildCampaign';

const STORE = buildCampaign({ storeName: 'A&B,#1', address: 'Road 4/5?' });
const NAME = 'A%26B%20%231';
const QUERY = 'Road%204%2F5%3F';

test.each([
  [
    'naver',
    [
      `nmap://place?lat=37.5&lng=127&name=${NAME}&appname=app.id`,
      `https://map.naver.com/p/search/${QUERY}`,
    ],
  ],
  ['kakao', ['kakaomap://look?p=37.5,127', `https://map.kakao.com/link/map/${NAME},37.5,127`]],
  ['apple', [`https://maps.apple.com/?ll=37.5,127&q=${NAME}`]],
  ['google', ['https://www.google.com/maps/search/?api=1&query=37.5%2C127']],
])('%s opens at the pin', (providerId, expected) => {
  expect(getMapUrls(providerId, { ...STORE, lat: 37.5, lng: 127 }, 'app.id')).toEqual(expected);
});

test.each([
  [
    'naver',
    [`nmap://search?query=${QUERY}&appname=app.id`, `https://map.naver.com/p/search/${QUERY}`],
  ],
  ['kakao', [`kakaomap://search?q=${QUERY}`, `https://map.kakao.com/link/search/${QUERY}`]],
  ['apple', [`https://maps.apple.com/?q=${QUERY}`]],
  ['google', [`https://www.google.com/maps/search/?api=1&query=${QUERY}`]],
])('%s searches for the address when there is no pin', (providerId, expected) => {
  expect(getMapUrls(providerId, STORE, 'app.id')).toEqual(expected);
});

test('searches for the title when there is no address and no store name', () => {
  expect(getMapUrls('apple', buildCampaign({ title: 'Pasta' }), 'app.id')).toEqual([
    'https://maps.apple.com/?q=Pasta',
  ]);
});
