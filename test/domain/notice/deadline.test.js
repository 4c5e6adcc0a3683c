import { parseLines } from './parseLines';

test.each([
  '리뷰 등록기간',
  '콘텐츠 등록기간',
  '리뷰 기간',
  '리뷰 마감',
  '포스팅 마감',
  '마감일',
  '체험&리뷰',
  '체험 & 리뷰',
  '방문 및 리뷰 마감',
  '리 뷰 마 감',
  '블로그 리뷰 마감',
  '리뷰 마감(필수)',
])('reads the date after the label %s', (label) => {
  expect(parseLines(`${label} : 3/21`).deadline).toBe('2027-03-21');
});

test.each([
  ['04.12 ~ 05.02', '2027-05-02'],
  ['1.5~20', '2027-01-20'],
  ['~11.27(금)', '2026-11-27'],
  ['26.08.05 – 26.08.19', '2026-08-19'],
  ['26-11-25', '2026-11-25'],
  ['2026. 11. 5.', '2026-11-05'],
  ['26년 11월 27일', '2026-11-27'],
  ['8/14', '2027-08-14'],
  ['03.10-03.24', '2027-03-24'],
  ['2027-03-10-2027-03-24', '2027-03-24'],
  ['2027. 3. 3. (수) ~ 2027. 3. 21. (일)', '2027-03-21'],
  ['3월 3일부터 21일까지', '2027-03-21'],
  ['3/3 00:00 ~ 3/21 23:59', '2027-03-21'],
  ['3/3 수 ~ 3/21 일', '2027-03-21'],
  ['3/3수~3/21일', '2027-03-21'],
  ['3.3 [수] ~ 3.21 [일]', '2027-03-21'],
  ['3월 3일 ㅡ 3월 21일', '2027-03-21'],
  ['03.10. 11:00', '2027-03-10'],
  ['3/3(선정일) ~ 3/21', '2027-03-21'],
  ['선정일 ~ 3/21', '2027-03-21'],
  ['3/14 ➡️ 3/21', '2027-03-21'],
  ['2027.12.20 ~ 01.10', '2028-01-10'],
])('reads the period %s as ending on %s', (period, expected) => {
  expect(parseLines(`리뷰 기간: ${period}`).deadline).toBe(expected);
});

test.each([
  ['1/8', '2026-12-24', '2027-01-08'],
  ['12/30', '2027-01-03', '2026-12-30'],
  ['2/29', '2028-02-01', '2028-02-29'],
])('gives %s the year nearest to %s', (date, today, expected) => {
  expect(parseLines(`리뷰 마감: ${date}`, today).deadline).toBe(expected);
});

test.each([
  '후기는 3월 21일까지 올려 주세요.',
  '3/21(일)까지 리뷰 등록 부탁드립니다.',
  '방문은 3/14까지 후기는 3/21까지',
  '후기는 3/21까지 방문은 3/14까지',
  '3/14까지 방문하시고 3/21까지 포스팅해 주세요.',
  '후기는 방문 후 3/21까지 올려 주세요.',
  '방문 ~3/14 리뷰 ~3/21',
  '3/21 리뷰 마감\n3/25 포인트 지급',
])('reads the deadline from the sentence %j', (text) => {
  expect(parseLines(text).deadline).toBe('2027-03-21');
});

test.each([
  '신청 기간: 3/1 ~ 3/8',
  '모집 마감일: 3/8',
  '리뷰어 발표: 3/9',
  '방문 기간: 3/3 ~ 3/14',
  '배송 예정일: 3/5',
  '쿠폰 마감일: 3/31',
  '리뷰어 신청은 3/8까지',
  '3/14까지 방문 후 3일 이내 리뷰 등록',
  '방문은 3/14까지 하시고 리뷰 남겨 주세요.',
  '방문 기간: 3/14까지 (리뷰 필수)',
  '리뷰 작성을 위해 3/15까지 매장에 와 주세요.',
  '포스팅 전에 3/15까지 쿠폰을 받아 가세요.',
  '영수증 리뷰는 3/10까지',
  '리뷰 제품은 3/5까지 도착합니다.',
  '리뷰는 8/21까지 유지해 주세요.',
  '리뷰 등록 시 4/5까지 포인트가 지급됩니다.',
  '리뷰 마감\n결과 발표\n3/25',
])('does not take the date of another activity from %j', (text) => {
  expect(parseLines(text).deadline).toBeUndefined();
});

test.each([
  '3/3 ~',
  '3/3 (14일간)',
  '3/3 - 별도 안내',
  '3/3부터 2주',
  '3/3부터 14일 이내',
  '3/3부터 14일',
  '선정일(3/2)로부터 14일',
  '방문 후 3일',
  '1.5주',
])('does not compute an end for the period %s', (period) => {
  expect(parseLines(`리뷰 기간: ${period}`).deadline).toBeUndefined();
});

test.each(['2/29', '4/31', '13/1', '3.25~5', '03.10.27'])('rejects the invalid date %s', (date) => {
  expect(parseLines(`리뷰 마감: ${date}`).deadline).toBeUndefined();
});

test('prefers a stated deadline to the end of the review period', () => {
  expect(parseLines('체험&리뷰: 3/3 ~ 3/20\n리뷰 마감: 3/21').deadline).toBe('2027-03-21');
});

test('prefers the review period to a due date that names no activity', () => {
  expect(parseLines('마감일: 3/8\n리뷰 기간: 3/10 ~ 3/21').deadline).toBe('2027-03-21');
});

test('reads a range that is split across lines', () => {
  expect(parseLines('리뷰 기간\n03.03(수)\n~\n03.21(일)').deadline).toBe('2027-03-21');
});

test('leaves the deadline empty when two labels disagree', () => {
  expect(parseLines('리뷰 마감: 3/20\n포스팅 마감: 3/21').deadline).toBeUndefined();
});

test('leaves the deadline empty when a table has more values than known labels', () => {
  expect(parseLines('응모\n리뷰 기간\n3/1 ~ 3/8\n3/10 ~ 3/24').deadline).toBeUndefined();
});
