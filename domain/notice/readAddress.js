/** Reads the store's address by its form, so that directions and buttons after it are left out. */
import { getUniqueValue, isProse } from './candidates';
import { getLines } from './sections';

const PROVINCE =
  /(?:서울|부산|대구|인천|광주|대전|울산|세종|경기|강원|제주|충청?[남북]|전라?[남북]|경상?[남북])[가-힣]{0,7} /;
const DISTRICT = /[가-힣]{1,6}[시군구읍면동] /;
/** A road such as `연무장길` or `1순환로 7번길`, or a neighbourhood such as `서교동` or `종로3가`. */
const STREET =
  /[\d.·]{0,4}[가-힣][가-힣a-z\d.·]{0,12}(?:[로길] ?\d{1,4}[가-힣]{0,2}길|[로길동리]|\d가)/;
/** `9`, `396-4` or `산 12`, but not the number in `2번 출구` or `5분`. */
const BUILDING_NUMBER = /(?:산 ?|지하 ?)?\d{1,5}(?:-\d{1,4})?(?:번지)?(?![\d가번분층])/;
const LOCAL_PART = `(?:${DISTRICT.source}){0,3}${STREET.source} ?${BUILDING_NUMBER.source}`;
const FULL_ADDRESS = new RegExp(`(?<![가-힣])${PROVINCE.source}${LOCAL_PART}`, 'i');
/** After a label, the province and the districts are optional. */
const LABELLED_ADDRESS = new RegExp(
  `(?:(?<![가-힣])(?:${PROVINCE.source}|${DISTRICT.source})|^)${LOCAL_PART}`,
  'i',
);

/** The details, such as `, 솔빛빌딩 2층 (서교동)`, end at the first match of any of these. */
const PARTICLE = /^[^ ,(]|(?<=[\d층호)])(?:으?로|에서?)(?: |$)|입니다|이에요|예요|이[고구]요/;
const SEPARATOR = /[/|[*→!]|\.(?!\d)| - |[가-힣a-z]{1,8} ?:/i;
const REMARK = /(?:^| )\((?![가-힣\d ]{1,8}[동가리층호][,)])/;
const DIRECTIONS = /[ (](?:[가-힣]{1,8}역(?: ?\d{1,2}번| 근처| 앞|에서)|도보|주차 )/;
const PAGE_BUTTON = /(?:네이버 ?)?지도|길 ?찾기|(?:주소 ?)?복사/;
const CONTACT = /(?:전화|문의|예약|연락처|tel)[ .]|0\d{1,3}-\d{3,4}-/i;
const DETAILS_ENDS = [PARTICLE, SEPARATOR, REMARK, DIRECTIONS, PAGE_BUTTON, CONTACT];
const MAX_DETAILS_LENGTH = 100;
const UNCLOSED_PARENTHESIS = /\([^)]*$/;
const TRAILING_SEPARATORS = /[ ,~^]+$/;

function readDetails(textAfterNumber) {
  const details = DETAILS_ENDS.reduce(
    (text, endPattern) => text.split(endPattern, 1)[0],
    textAfterNumber.slice(0, MAX_DETAILS_LENGTH),
  );
  if (isProse(details)) return '';
  return details.replace(UNCLOSED_PARENTHESIS, '').replace(TRAILING_SEPARATORS, '');
}

function findAddresses(lines, pattern) {
  return lines.flatMap((line) => {
    const match = line.match(pattern);
    return match ? match[0] + readDetails(line.slice(match.index + match[0].length)) : [];
  });
}

/** The first labelled address wins, because a second one is usually its lot-number form. */
export function readAddress({ sections }) {
  const [labelledAddress] = findAddresses(getLines(sections, 'address'), LABELLED_ADDRESS);
  const otherLines = getLines(sections, 'text', 'booking', 'storeName');
  return labelledAddress ?? getUniqueValue(findAddresses(otherLines, FULL_ADDRESS));
}
