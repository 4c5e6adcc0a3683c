/** Reads the title and the store name from a label, the selection sentence or a page heading. */
import { isProse } from './candidates';
import { findPlatformByName } from './platforms';

/** Bounds the text that the unanchored patterns below scan. */
const MAX_PHRASE_LENGTH = 200;

const TAG = /\[[^[\]]*\]/;
const ONLY_TAG = /\[([^[\]]+)\] ?$/;
const QUOTED_NAME = /(?:^|[ \]])'(.+)'/;
const TRAILING_REMARK = /\((?:(?:방문|배송|구매|포장)형|[^()]*(?:\d{4}|[\d만천]원)[^()]*)\)$/;
const ROLE_SUFFIX =
  /(?:(?:^| )(?:블로그|인스타|방문형?|배송형?)| ?(?:캠페인|체험단|기자단|리뷰어|크리에이터|인플루언서|서포터즈)){1,4}$/;
const HAS_LETTER = /[가-힣a-z]/i;
/** Words that describe the message or its recipient, not the store or the product. */
const NOT_A_NAME =
  /^(?:저희|이번|해당|아래|다음|본|\d+[월차기])(?: |$)|선정|당첨|안내|공지|발신|님$/;

/** The end of `달빛제과 캠페인에 선정되셨습니다`, and the greeting that can precede the name. */
const SELECTION_VERB = /(?:에|으?로) (?:최종 )?(?:선정|당첨|뽑히)|(?<=캠페인|체험단) (?:선정|당첨)/;
const GREETING =
  /^.*(?:님(?:께서|[은이])?[, ]|(?:신청|지원)(?:하신|해 ?주신)|(?:니다|[세해]요)[ ,.!~]+|[!?] )/;
const HEADING = /^\[(?!공지|광고|이벤트|필독|필수)[^\]]+\]/;

function removeTags(phrase) {
  const untaggedText = phrase.split(TAG).find((part) => part.replace(ROLE_SUFFIX, '').trim());
  return untaggedText ?? phrase.replace(ROLE_SUFFIX, '').match(ONLY_TAG)?.[1] ?? '';
}

/** Reduces `[블로그] [서울/마포] '은하공방' 체험단` to `은하공방`. Returns undefined if no name remains. */
function extractName(phrase) {
  if (phrase.length > MAX_PHRASE_LENGTH) return undefined;
  const unquotedPhrase = phrase.match(QUOTED_NAME)?.[1] ?? phrase;
  const name = removeTags(unquotedPhrase.replace(TRAILING_REMARK, '').trim())
    .trim()
    .replace(ROLE_SUFFIX, '');
  const isName = HAS_LETTER.test(name) && !NOT_A_NAME.test(name) && !isProse(name);
  return isName && !findPlatformByName(name) ? name : undefined;
}

function readLabelledName(sections, labelKind) {
  return sections
    .filter(({ kind, lines }) => kind === labelKind && lines.length > 0)
    .map(({ lines }) => extractName(lines[0]))
    .find(Boolean);
}

function readSelectedName(line) {
  const verbIndex = line.slice(0, MAX_PHRASE_LENGTH).search(SELECTION_VERB);
  return verbIndex === -1 ? undefined : extractName(line.slice(0, verbIndex).replace(GREETING, ''));
}

/** A page's heading, such as `[경기 성남] 솔밭한상`, is above the labels of the campaign's details. */
function readHeadingName(sections) {
  const detailsIndex = sections.findIndex(({ kind }) => !['text', 'otherContact'].includes(kind));
  return (detailsIndex === -1 ? sections : sections.slice(0, detailsIndex))
    .flatMap(({ lines }) => lines)
    .filter((line) => HEADING.test(line) && !line.endsWith(']'))
    .map(extractName)
    .find(Boolean);
}

export function readNames({ lines, sections }) {
  const storeName = readLabelledName(sections, 'storeName');
  const title =
    readLabelledName(sections, 'title') ??
    storeName ??
    lines.map(readSelectedName).find(Boolean) ??
    readLabelledName(sections, 'productName') ??
    readHeadingName(sections);
  return { title, storeName };
}
