/** When the geocoder approximates, and when it returns no pin rather than a wrong one. */
import { createGeocoder } from '@/functions/geocoding/createGeocoder';
import { STORE_ROW, buildTestIndex, createDirectory, getExactResult } from './indexFixtures';

const NEIGHBOUR_ROW = { roadAddress: '서울특별시 마포구 양화로 61', lat: 37.552, lng: 126.915 };
const BUCHEON_ROW = { roadAddress: '경기도 부천시 원미구 신흥로 500', lat: 37.53, lng: 126.78 };
const ROWS = [
  STORE_ROW,
  NEIGHBOUR_ROW,
  BUCHEON_ROW,
  { roadAddress: '서울특별시 마포구 양화로 49-150', lat: 37.565, lng: 126.914 },
  { roadAddress: '서울특별시 종로구 대학로 10', lat: 37.57, lng: 127 },
  { roadAddress: '경기도 부천시 원미구 신흥로 223', lat: 37.5, lng: 126.78 },
  { roadAddress: '경기도 부천시 원미구 신흥로 230', lat: 37.501, lng: 126.78 },
  { roadAddress: '경기도 의정부시 신흥로 223', lat: 37.74, lng: 127.04 },
  { roadAddress: '전남광주통합특별시 목포시 평화로 65', lat: 34.8, lng: 126.43 },
  { roadAddress: '전남광주통합특별시 동구 문화전당로 38', lat: 35.15, lng: 126.92 },
  { lotAddress: '대구광역시 달성군 화원읍 본리리 10', lat: 35.78, lng: 128.53 },
  { lotAddress: '대구광역시 달성군 논공읍 본리리 10', lat: 35.72, lng: 128.46 },
];

let geocodeAddress;
beforeAll(async () => {
  ({ geocodeAddress } = createGeocoder(await buildTestIndex(ROWS)));
});

test.each([
  ['the nearer lower number', '마포구 양화로 47', STORE_ROW],
  ['the nearer higher number', '마포구 양화로 57', NEIGHBOUR_ROW],
  ['the main number of an unknown sub-number', '마포구 양화로 45-3', STORE_ROW],
  ['a building 20 numbers away', '마포구 양화로 81', NEIGHBOUR_ROW],
  ['the roadside rather than the far end of a lane', '마포구 양화로 49', STORE_ROW],
])('approximates with %s', (description, address, { lat, lng }) => {
  expect(geocodeAddress(address)).toEqual({ lat, lng, isApproximate: true });
});

test('prefers an exact lot to an approximate road number in the same text', () => {
  expect(geocodeAddress('마포구 양화로 57 (서교동 490)')).toEqual(getExactResult(STORE_ROW));
});

test('locates a road of several cities when only one of them has the number', () => {
  expect(geocodeAddress('신흥로 500')).toEqual(getExactResult(BUCHEON_ROW));
});

test.each([
  ['empty text', ''],
  ['text without an address', '추후 안내'],
  ['a district alone', '서울 마포구'],
  ['a road without a number', '서울 마포구 양화로'],
  ['a floor in the position of the number', '서울 마포구 양화로 45층'],
  ['a range of floors in the position of the number', '서울 마포구 양화로 45~46층'],
  ['opening hours in the position of the number', '종로구 대학로 10:00~21:00'],
  ['a walking time in the position of the number', '종로구 대학로 10 분 거리'],
  ['a subway exit in the position of the number', '종로구 대학로 10번 출구'],
  ['a unit number after a 동', '마포구 없는로 1 (서교동, 490 상가)'],
  ['a building 21 numbers away', '마포구 양화로 82'],
  ['a number far down an unindexed lane', '마포구 양화로 61-200'],
  ['an unindexed branch of an indexed road', '마포구 양화로 45길 3'],
  ['an unindexed branch typed with spaces', '마포구 양화로 45 번 길 3'],
  ['an unindexed road that starts with an area name', '서울대학로 10'],
  ['an unknown lot beside an indexed one', '마포구 서교동 490-1'],
  ['a mountain lot with the number of an ordinary one', '마포구 서교동 산 490'],
  ['a road in another province', '부산 양화로 45'],
  ['a road in another district', '서울 종로구 양화로 45'],
  ['a road in an unknown district', '서울 없는구 양화로 45'],
  ['광주 for a road in the former 전라남도', '광주 평화로 65'],
  ['an address that exists in two cities', '경기 신흥로 223'],
  ['an address whose neighbours exist in a second city', '신흥로 230'],
  ['an unknown number on a road of several cities', '신흥로 502'],
  ['a lot that exists in two 읍', '대구 달성군 본리리 10'],
  ['two distant addresses', '서울 마포구 양화로 45 / 서울 종로구 대학로 10'],
])('returns null for %s', (description, address) => {
  expect(geocodeAddress(address)).toBeNull();
});

test('names the directory that has no index', () => {
  const directory = createDirectory();
  expect(() => createGeocoder(directory)).toThrow(`No address index in ${directory}`);
});
