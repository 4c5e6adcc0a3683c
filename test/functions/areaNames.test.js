/** Area names that collide with a street name or with another area. */
import { createGeocoder } from '@/functions/geocoding/createGeocoder';
import { buildTestIndex, getExactResult } from './indexFixtures';

const ROWS = {
  jongno: { roadAddress: '서울특별시 종로구 대학로 101', lat: 37.58, lng: 127 },
  siheung: { roadAddress: '경기도 시흥시 서울대학로 101', lat: 37.37, lng: 126.72 },
  bundang: { roadAddress: '경기도 성남시 분당구 판교역로 166', lat: 37.39, lng: 127.11 },
  seocheon: { roadAddress: '충청남도 서천군 판교면 종판로 1', lat: 36.15, lng: 126.68 },
  busanjin: { roadAddress: '부산광역시 부산진구 중앙대로 672', lat: 35.15, lng: 129.06 },
  ilsan: { roadAddress: '경기도 고양시 일산동구 중앙로 1275', lat: 37.66, lng: 126.77 },
};

let geocodeAddress;
beforeAll(async () => {
  ({ geocodeAddress } = createGeocoder(await buildTestIndex(Object.values(ROWS))));
});

test.each([
  ['서울 대학로 101', 'jongno'],
  ['서울대학로 101', 'siheung'],
  ['시흥시 서울 대학로 101', 'siheung'],
  ['판교 판교역로 166', 'bundang'],
  ['부산시 진구 중앙대로 672', 'busanjin'],
  ['경기도 일산 동구 중앙로 1275', 'ilsan'],
])('locates %s in %s', (address, rowName) => {
  expect(geocodeAddress(address)).toEqual(getExactResult(ROWS[rowName]));
});
