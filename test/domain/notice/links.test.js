import { parseLines } from './parseLines';

describe.each([
  ['레뷰', 'revu.net'],
  ['강남맛집', 'xn--939au0g4vj8sq.net'],
  ['디너의여왕', 'dinnerqueen.net'],
  ['리뷰노트', 'reviewnote.co.kr'],
  ['미블', 'mrblog.net'],
  ['서울오빠', 'seoulouba.co.kr'],
  ['리뷰플레이스', 'reviewplace.co.kr'],
  ['놀러와체험단', 'cometoplay.kr'],
  ['포블로그', '4blog.net'],
  ['링블', 'ringble.co.kr'],
  ['모블', 'modublog.co.kr'],
  ['아싸뷰', 'assaview.co.kr'],
  ['클라우드리뷰', 'cloudreview.co.kr'],
  ['체험뷰', 'chvu.co.kr'],
  ['티블', 'tble.kr'],
  ['슈퍼멤버스', 'supermembers.co.kr'],
])('platform %s', (platform, domain) => {
  test('is recognised by its name', () => {
    expect(parseLines(`안녕하세요, ${platform}입니다.`)).toEqual({ platform });
  });

  test('is recognised by its campaign link', () => {
    const campaignUrl = `https://www.${domain}/campaign/9000001`;
    expect(parseLines(campaignUrl)).toEqual({ platform, campaignUrl });
  });
});

test.each([
  '티블렌드 찻집',
  '#레뷰',
  '제목에 강남맛집 넣어 주세요',
  'https://notrevu.net/campaign/9000001',
  'https://revu.net.example.com/campaign/9000001',
])('does not read a platform from %s', (text) => {
  expect(parseLines(text).platform).toBeUndefined();
});

test.each([
  'revu.net/campaign/9000001',
  '(https://revu.net/campaign/9000001)',
  'https://revu.net/campaign/9000001.',
  'https://revu.net/campaign/9000001에서 확인',
  'https://revu.net/notice/123 https://revu.net/campaign/9000001',
])('reads the campaign link from %s', (text) => {
  expect(parseLines(text).campaignUrl).toBe('https://revu.net/campaign/9000001');
});

test('reads a labelled campaign link on an unknown host', () => {
  expect(parseLines('캠페인 링크: https://example.com/a').campaignUrl).toBe(
    'https://example.com/a',
  );
});

test("does not take a platform's home page as the campaign link", () => {
  expect(parseLines('https://www.revu.net/').campaignUrl).toBeUndefined();
});

test.each([
  ['https://app.catchtable.co.kr/ct/shop/abc', 'https://app.catchtable.co.kr/ct/shop/abc'],
  ['예약 링크\nnaver.me/abc', 'https://naver.me/abc'],
])('reads the booking link from %j', (text, expected) => {
  expect(parseLines(text).bookingUrl).toBe(expected);
});

test('does not take a map link as the booking link', () => {
  expect(parseLines('지도: https://naver.me/abc').bookingUrl).toBeUndefined();
});
