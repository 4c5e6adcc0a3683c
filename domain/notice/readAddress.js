/** Reads the store's address by its form, so that directions and buttons after it are left out. */
import { getUniqueValue } from './candidates';
import { getLines } from './sections';

const PROVINCE =
  /(?:서울|부산|대구|인천|광주|대전|울산|세종|경기|강원|제주|충청?[남북]|전라?[남북]|경상?[남북])[가-힣]{0,5} /;
const DISTRICT = /[가-힣]{1,6}[시군구읍면동] /;
/** `연무장길 9`, `도산대로 15길 32-1` or `서교동 396-4`, but not `종로 3가역` or `역삼동 2번 출구`. */
const STREET_AND_NUMBER =
  /[가-힣][가-힣\d.·]{0,12}(?:[로길] ?\d{1,4}[가-힣]{0,2}길|[로길동리]|\d가) ?(?:산 ?|지하 ?)?\d{1,5}(?:-\d{1,4})?(?:번지)?(?![\d가번분층])/;
/** `, 2층`, ` 솔빛빌딩`, ` 리버뷰 101호`, ` B1` or ` (단대동)`. */
const UNIT = /(?:[가-힣a-z\d]{1,15} )?(?:[a-z]?[\d~,-]{1,7}[층호동f]|[a-z]동|b\d)/;
const BUILDING = /[가-힣a-z\d]{0,12}(?:빌딩|타워|센터|상가|[프플]라자|아파트|오피스텔)|지하 ?\d층/;
const NEIGHBOURHOOD = /\([가-힣\d]{1,8}[동가리](?:,[^)]{1,25})?\)/;
const DETAILS = `(?:,? (?:${UNIT.source}|${BUILDING.source})| ?${NEIGHBOURHOOD.source}){0,5}`;

const LOCAL_PART = `${STREET_AND_NUMBER.source}${DETAILS}`;
const DISTRICTS = `(?:${DISTRICT.source}){0,3}`;
/** After a label, the province and the districts are optional. */
const LABELLED_ADDRESS = new RegExp(
  `(?:(?<![가-힣])(?:${PROVINCE.source}|${DISTRICT.source})|^)${DISTRICTS}${LOCAL_PART}`,
  'i',
);
const FULL_ADDRESS = new RegExp(`(?<![가-힣])${PROVINCE.source}${DISTRICTS}${LOCAL_PART}`, 'i');

function findAddresses(lines, pattern) {
  return lines.flatMap((line) => line.match(pattern)?.[0] ?? []);
}

/** The first labelled address wins, because a second one is usually its lot-number form. */
export function readAddress({ sections }) {
  const [labelledAddress] = findAddresses(getLines(sections, 'address'), LABELLED_ADDRESS);
  const otherLines = getLines(sections, 'text', 'booking', 'storeName');
  return labelledAddress ?? getUniqueValue(findAddresses(otherLines, FULL_ADDRESS));
}
