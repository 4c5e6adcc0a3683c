import { parseLines } from './parseLines';

test.each([
  ['3만원', 30_000],
  ['3만 원', 30_000],
  ['38,700원', 38_700],
  ['15000원', 15_000],
  ['3만5천원', 35_000],
  ['3만2천5백원', 32_500],
  ['2.5만원', 25_000],
  ['45.000원', 45_000],
  ['3만 5,000원', 35_000],
  ['5만 상당', 50_000],
  ['₩45,000', 45_000],
  ['세트 2 30,000원', 30_000],
])('reads the benefit %s as %d', (amount, expected) => {
  expect(parseLines(`제공내역: ${amount}`).benefitValue).toBe(expected);
});

test.each([
  '제공: 4만원 식사권 초과 비용 본인 부담',
  '제공: 커트 4만원, 기장 추가 1만원',
  '제공: 커트 4만원 (예약금 1만원)',
  '제공내역\n커트 4만원\n노쇼 시 2만원',
  '제공내역\n커트 4만원\n예약금\n2만원',
])('reads the benefit beside an expense in %j', (text) => {
  expect(parseLines(text).benefitValue).toBe(40_000);
});

test.each([
  '예약금(2만원)',
  '보증금 50,000원',
  '네일 / 선입금 2만원',
  '네일 (당일 취소 시, 2만원)',
  '숙박 1박 (바베큐 이용료 2만원)',
  '수업 1회 (현장 결제 1만원)',
  '펌 50% 할인 (정가 12만원)',
  '크림 15,000원 x 2개',
  '2만원 식사권 2매',
  '미작성 시 5만원 상당의 비용 청구',
  '5만원 이상 주문 시 음료',
  '원고료 3만원',
  '수세미 1박스(8P)',
  '유산균 100억 30포',
  '1+1 원피스',
  '3~5만원',
  '3만원 ~ 5만원',
  '식사 3만원 + 음료 5천원',
  '999,999,999원',
])('does not read a benefit from %s', (value) => {
  expect(parseLines(`제공내역: ${value}`).benefitValue).toBeUndefined();
});

test('ignores a promotion that the post has to mention', () => {
  expect(parseLines('1만원 상당의 사은품을 언급해 주세요.').benefitValue).toBeUndefined();
});

test('ignores a price with neither a label nor a benefit word', () => {
  expect(parseLines('대표 메뉴는 12,000원입니다.').benefitValue).toBeUndefined();
});

test.each([
  '페이백: 1만원',
  '환급 금액\n10,000원',
  '29,000원 결제 후 10,000원 페이백',
  '리뷰 확인 후 캐시백 1만원 지급',
])('reads the payback from %j', (text) => {
  expect(parseLines(text)).toEqual({ paybackAmount: 10_000 });
});

test.each([
  '예약금 2만원 환급',
  '페이백: 없음',
  '페이백: 없음 (제품가 2만원)',
  '페이백: 구매가 2만원 중 50%',
  '페이백은 5만원 이상 결제하면 받습니다.',
])('does not read a payback from %s', (text) => {
  expect(parseLines(text).paybackAmount).toBeUndefined();
});
