/**
 * The labels that notices use, by the kind of value that follows. Matching ignores letter case
 * and spaces. The kinds `otherDate`, `otherContact` and `text` fill no field by label:
 * they end the previous value, and keep `신청 마감일` from being read as `마감일`.
 */

/** `combineWords(['a', 'b'], ['c', ''])` is `['ac', 'a', 'bc', 'b']`. */
function combineWords(...wordLists) {
  return wordLists.reduce((prefixes, words) =>
    prefixes.flatMap((prefix) => words.map((word) => prefix + word)),
  );
}

export const REVIEW_WORDS = ['리뷰', '후기', '포스팅', '콘텐츠', '컨텐츠', '원고', '업로드'];
export const OTHER_ACTIVITY_WORDS = [
  ...['신청', '모집', '접수', '선정', '당첨', '발표', '방문', '예약', '사용', '이용', '유효'],
  ...['배송', '발송', '수령', '구매', '주문', '회신', '취소', '초안', '영수증 리뷰', '구매평'],
];

const SUBMIT_WORDS = ['등록', '작성', '제출', '업로드'];
const DUE_WORDS = ['기한', ...combineWords(['마감'], ['', '일', '일자', '일시', '날짜', '기한'])];
const DATE_WORDS = [...DUE_WORDS, '기간', '일자', '날짜', '예정일', '가능기간'];
const STORE_WORDS = ['매장', '업체', '가게'];
const PHONE_WORDS = ['연락처', '전화', '전화번호'];
const LINK_WORDS = ['링크', 'url', '주소', '페이지', '바로가기'];
const REVIEW_ACTIONS = combineWords(REVIEW_WORDS, ['', ...SUBMIT_WORDS]);
const VISIT_AND_REVIEW = combineWords(['체험', '방문'], ['&', '및', '/', '·'], ['리뷰']);

/** Labels that mean the same anywhere in a line. */
export const SPECIFIC_LABELS = {
  deadline: combineWords([...REVIEW_ACTIONS, ...VISIT_AND_REVIEW], DUE_WORDS),
  reviewPeriod: [
    ...combineWords(REVIEW_ACTIONS, ['기간']),
    ...combineWords(VISIT_AND_REVIEW, ['', '기간', '등록기간']),
  ],
  otherDate: [
    '발표일',
    ...combineWords([...OTHER_ACTIVITY_WORDS, '체험'], DATE_WORDS),
    ...combineWords(
      ['리뷰어', '인플루언서', '선정자', '당첨자', '결과', '캠페인결과'],
      ['발표', '발표일'],
    ),
    ...combineWords(['캠페인', '체험단', '리뷰어'], ['신청', '모집'], ['기간']),
  ],
  benefit: [
    ...combineWords(['제공', '협찬'], ['내역', '내용', '혜택', '금액', '사항', '메뉴']),
    ...combineWords(['제공', '협찬'], ['상품', '제품', '물품', '품목', '서비스', '서비스/물품']),
    ...combineWords(['체험'], ['내역', '혜택']),
  ],
  address: combineWords([...STORE_WORDS, '방문', '체험'], ['주소', '위치', '장소']),
  contact: combineWords([...STORE_WORDS, '담당자', '사장님'], [...PHONE_WORDS, '번호', '문의']),
  booking: [
    ...combineWords(['예약'], [...PHONE_WORDS, ...LINK_WORDS, '문의', '안내', '방법']),
    ...combineWords(['방문및예약', '예약및방문'], ['', '안내']),
  ],
  otherContact: [
    ...combineWords(
      ['고객센터', '배송지', '받는분', '수령인', '본사'],
      ['', '주소', ...PHONE_WORDS],
    ),
    ...combineWords(['배송', '반품', '블로그', '신청자', '회원'], ['주소', ...PHONE_WORDS]),
  ],
  campaignLink: combineWords(['캠페인', '공고'], [...LINK_WORDS, '상세', '상세보기']),
  keywords: combineWords(['필수', '검색', '제목', '본문', '메인', '서브', '대표'], ['키워드']),
};

/** Labels whose meaning a preceding word changes, as in `쿠폰 마감일`. */
export const GENERIC_LABELS = {
  title: ['캠페인명', '캠페인이름', '캠페인제목', '체험단명'],
  storeName: [...combineWords(STORE_WORDS, ['명', '이름']), '상호명', '숙소명'],
  productName: ['상품명', '제품명'],
  genericDeadline: combineWords(['', ...SUBMIT_WORDS], DUE_WORDS),
  reviewPeriod: [
    ...combineWords(SUBMIT_WORDS, ['기간']),
    ...combineWords(REVIEW_WORDS, SUBMIT_WORDS),
  ],
  otherDate: ['발표', '선정일', '당첨일', '방문일', '발송일', '배송일'],
  benefit: ['제공', '혜택'],
  payback: combineWords(['페이백', '캐시백', '환급'], ['', '금', '액', '금액']),
  address: ['주소', '위치', '장소', '도로명주소', '오시는길'],
  contact: [...PHONE_WORDS, 'tel'],
  keywords: ['키워드', '키워드정보'],
  text: [
    ...combineWords(['', '캠페인', '체험단', '리뷰', '작성'], ['미션', '가이드', '가이드라인']),
    ...combineWords(['주의', '유의', '안내', '추가안내', '참고'], ['사항']),
    ...['영업시간', '해시태그', '예약금', '보증금', '위약금'],
  ],
};

/** Common nouns, which are labels only before a colon. */
export const NOUN_LABELS = {
  title: ['캠페인', '체험단', '선정캠페인', '당첨캠페인'],
  storeName: [...STORE_WORDS, '상호', '방문매장'],
  productName: ['상품', '제품', '체험상품', '체험제품'],
  deadline: REVIEW_WORDS,
  booking: ['예약'],
};
