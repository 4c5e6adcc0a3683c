import { parseLines } from './parseLines';

describe('address', () => {
  test.each([
    '서울 성동구 연무장길 9 1층',
    '서울특별시 종로구 종로3가 12-3',
    '서울 중구 을지로 30',
    '경기 성남시 분당구 판교역로 192번길 14-2 골드타워 201호',
    '충청남도 태안군 안면읍 승언리 산 12',
    '세종특별자치시 한누리대로 2150',
    '마포구 양화로 45, 2층 (서교동, 솔빛빌딩)',
    '충북 청주시 청원구 1순환로7번길 9, 상가동 지상1층 일부호',
    '전남광주통합특별시 동구 동명로 14',
    '연무장길 9',
  ])('reads %s whole', (address) => {
    expect(parseLines(`주소: ${address}`).address).toBe(address);
  });

  test.each([
    ' 지도보기',
    ' (합정역 2번 출구)',
    '입니다.',
    ' / 주차 가능',
    '로 오시면 됩니다',
    ' 02-555-0100',
    ' https://naver.me/abc',
  ])('leaves out the trailing %j', (suffix) => {
    expect(parseLines(`주소: 서울 마포구 양화로 45${suffix}`).address).toBe(
      '서울 마포구 양화로 45',
    );
  });

  test.each([
    '위치: 역삼동 2번 출구 앞',
    '위치: 도보로 5분',
    '주소: 선정 후 안내',
    '배송 주소: 서울 노원구 동일로 1400',
    '서울 마포구 양화로 45\n서울 중구 을지로 30',
    '리뷰 마감: 3/21\n사업자등록번호 000-00-00000\n주소: 서울 강남구 테헤란로 152',
  ])('stays empty for %j', (text) => {
    expect(parseLines(text).address).toBeUndefined();
  });
});

describe('phone', () => {
  test.each([
    '010-5550-0101',
    '01055500101',
    '010.5550.0101',
    '010 - 5550 - 0101',
    '+82 10-5550-0101',
  ])('stores %s in one spelling', (phone) => {
    expect(parseLines(`연락처: ${phone}`)).toEqual({ phone: '010-5550-0101' });
  });

  test.each(['0507-5550-0103', '1588-0000'])('stores the call-only %s as bookingPhone', (phone) => {
    expect(parseLines(`매장 전화: ${phone}`).bookingPhone).toBe(phone);
  });

  test('prefers a mobile number and keeps the landline for calls', () => {
    expect(parseLines('연락처: 02-555-0100, 010-5550-0101')).toEqual({
      phone: '010-5550-0101',
      bookingPhone: '02-555-0100',
    });
  });

  test.each([
    '02-555-0100',
    '고객센터 전화번호: 02-555-0100',
    '고객센터\n☎ 02-555-0100',
    '예약이 안 되면 고객센터로 연락 주세요 02-555-0100',
    '예약: https://example.com/01055500101',
    '예약금 계좌 110-010-5550-0101',
  ])('stays empty for %j', (text) => {
    expect(parseLines(text).phone).toBeUndefined();
  });
});
