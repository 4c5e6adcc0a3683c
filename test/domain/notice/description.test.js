import { parseLines } from './parseLines';

describe('title', () => {
  test.each([
    '캠페인명: [서울 성동] 달빛제과',
    '[업체명] 달빛제과',
    '업체명 달빛제과',
    '달빛제과🍞 체험단에 선정되셨습니다',
    '하늘님! 신청하신 달빛제과 블로그 체험단에 당첨되었어요',
    '[달빛제과] 캠페인에 선정되셨습니다',
    '성수동 빵집 ‘달빛제과’ 캠페인에 선정되셨습니다',
    '[레뷰] 달빛제과 체험단 선정 안내',
    '[서울 성동][클립] 달빛제과',
  ])('is read from %s', (text) => {
    expect(parseLines(text).title).toBe('달빛제과');
  });

  test.each([
    '레뷰 캠페인에 선정되셨습니다',
    '축하합니다! 블로그 체험단에 선정되셨습니다',
    '저희 매장 체험단에 선정되셨습니다',
    '3월 체험단에 선정되셨습니다',
    '우수 리뷰어로 선정되면 선물을 드립니다',
    '강남맛집 체험단에 선정되셨습니다',
    '[공지] 설 연휴 휴무',
    '업체명 꼭 넣기',
    '캠페인 신청하기',
  ])('stays empty for %s', (text) => {
    expect(parseLines(text).title).toBeUndefined();
  });

  test('differs from the store name when both have a label', () => {
    expect(parseLines('캠페인명: 봄 신메뉴\n업체명: 달빛제과')).toMatchObject({
      title: '봄 신메뉴',
      storeName: '달빛제과',
    });
  });
});

describe('category', () => {
  test.each([
    ['라온헤어', 'beauty'],
    ['크림파스타 하우스', 'food'],
    ['바다 펜션', 'travel'],
    ['주방 세제', 'living'],
    ['통통 키즈카페', 'kids'],
    ['무선 이어폰', 'digital'],
  ])('of %s is %s', (title, expected) => {
    expect(parseLines(`캠페인명: ${title}`).category).toBe(expected);
  });

  test('comes from the benefit when the title fits two categories', () => {
    expect(parseLines('캠페인명: 호텔 뷔페\n제공: 2인 식사권').category).toBe('food');
  });

  test("is not taken from a page's menu", () => {
    expect(parseLines('맛집\n캠페인명: 은하공방').category).toBeUndefined();
  });
});

describe('campaignType', () => {
  test.each([
    ['방문형', 'visit'],
    ['배송형', 'delivery'],
    ['사전 예약 필수', 'visit'],
    ['택배로 보내 드립니다', 'delivery'],
    ['주소: 서울 중구 을지로 30', 'visit'],
  ])('of a notice with %j is %s', (text, expected) => {
    expect(parseLines(`캠페인명: 은하공방\n${text}`).campaignType).toBe(expected);
  });

  test('stays empty when a menu names both types', () => {
    expect(parseLines('방문형 배송형\n캠페인명: 은하공방').campaignType).toBeUndefined();
  });
});

describe('notes', () => {
  test.each([
    '필수 키워드: 성수빵집, 성수 카페',
    '키워드: #성수빵집 #성수 카페',
    '키워드: 성수빵집 / 성수 카페 중 1개를 제목에 넣어 주세요',
    '제목 키워드: 성수빵집\n본문 키워드: 성수빵집, 성수 카페',
    '키워드\n성수빵집 (3회 이상)\n성수 카페\n사진도 넣어 주세요\n지도 첨부',
  ])('lists the keywords of %j', (text) => {
    expect(parseLines(text).notes).toBe('키워드: 성수빵집, 성수 카페');
  });

  test('stays empty for an instruction about keywords', () => {
    expect(parseLines('키워드는 제목 맨 앞에 넣어 주세요').notes).toBeUndefined();
  });
});
