/** Reads the title and the store name from a label, the selection sentence or a page heading. */
import { isProse, takeUntil } from './candidates';
import { findPlatformByName } from './platforms';

/** Bounds the text that the unanchored patterns below scan. */
const MAX_PHRASE_LENGTH = 200;

const TAG = /\[[^[\]]*\]/;
const LAST_TAG = /\[([^[\]]+)\] ?$/;
const QUOTED_NAME = /(?:^|[ \]])'(.+)'/;
/** A type, a phone or an amount in parentheses. A branch such as `(성수점)` is part of the name. */
const TRAILING_REMARK = /\((?:(?:방문|배송|구매|포장)형|[^()]*(?:\d{4}|[\d만천]원)[^()]*)\)$/;
const CHANNEL_WORDS = '블로그|인스타|(?:방문|배송|구매|포장)형?';
const ROLE_WORDS = '캠페인|체험단|기자단|리뷰어|블로거|크리에이터|인플루언서|서포터즈|대상자';
const ROLE_SUFFIX = new RegExp(`(?:(?:^| )(?:${CHANNEL_WORDS})| ?(?:${ROLE_WORDS})){1,4}$`);
const HAS_LETTER = /[가-힣a-z]/i;
/** Words that describe the message or its recipient, not the store or the product. */
const NOT_A_NAME =
  /^(?:저희|이번|해당|아래|다음|본|\d+[월차기])(?: |$)|선정|당첨|안내|공지|발신|님$/;

/** What surrounds the name in `회원님, 달빛제과 캠페인에 선정되셨습니다` or `달빛제과 체험단 선정`. */
const SELECTION_VERB = /(?:에|으?로) (?:최종 )?(?:(?:선정|당첨) ?(?:되[셨었셔신어]|됐)|뽑[히혔])/;
const SELECTION_SUBJECT = /(?:캠페인|체험단) (?:선정|당첨)/;
const GREETING =
  /^.*(?:님(?:께서|[은이])?[, ]|(?:신청|지원)(?:하신|해 ?주신)|(?:니다|[세해]요)[ ,.!~]+|[!?] )/;
const QUOTED_CAMPAIGN = /'[^']{1,80}'(?= ?(?:캠페인|체험단))/;
const HEADING_TAGS = /^(?:\[(?!공지|광고|이벤트|필독|필수|Web)([^\]]+)\] ?){1,5}/;

/** The brackets make `text` a sender's tag, where `강남맛집` also counts. */
function hasPlatformName(text) {
  return findPlatformByName(`[${text}]`) !== undefined;
}

/** Returns the first text between tags or, as in `[달빛제과] 캠페인`, the last tag's content. */
function removeTags(phrase) {
  const untaggedText = phrase.split(TAG).find((part) => part.replace(ROLE_SUFFIX, '').trim());
  return untaggedText ?? phrase.replace(ROLE_SUFFIX, '').match(LAST_TAG)?.[1] ?? '';
}

/** Reduces `[블로그] [서울/마포] '은하공방' 체험단` to `은하공방`. Returns undefined if no name remains. */
function extractName(phrase) {
  if (phrase.length > MAX_PHRASE_LENGTH) return undefined;
  const unquotedPhrase = phrase.match(QUOTED_NAME)?.[1] ?? phrase;
  const name = removeTags(unquotedPhrase.replace(TRAILING_REMARK, '').trim())
    .trim()
    .replace(ROLE_SUFFIX, '');
  const isName = HAS_LETTER.test(name) && !NOT_A_NAME.test(name) && !isProse(name);
  return isName && !hasPlatformName(name) ? name : undefined;
}

function readLabelledNames(sections, labelKind) {
  return sections
    .filter(({ kind, lines }) => kind === labelKind && lines.length > 0)
    .map(({ lines }) => extractName(lines[0]))
    .filter(Boolean);
}

function readNameBefore(pattern, line) {
  const endIndex = line.slice(0, MAX_PHRASE_LENGTH).search(pattern);
  return endIndex === -1 ? undefined : extractName(line.slice(0, endIndex).replace(GREETING, ''));
}

function readSelectedNames(lines) {
  return lines.map((line) => readNameBefore(SELECTION_VERB, line)).filter(Boolean);
}

function readMentionedName(line) {
  const quotedName = line.match(QUOTED_CAMPAIGN)?.[0];
  return quotedName ? extractName(quotedName) : readNameBefore(SELECTION_SUBJECT, line);
}

/** What follows a sender's tag, as in `[레뷰] 마감 D-3`, is the subject of a message. */
function isHeading(line) {
  const lastTag = line.match(HEADING_TAGS)?.[1];
  return lastTag !== undefined && !line.endsWith(']') && !hasPlatformName(lastTag);
}

/** A page's heading, such as `[경기 성남] 솔밭한상`, is above the labels of the campaign's details. */
function readHeadingName(sections) {
  return takeUntil(sections, ({ kind }) => !['text', 'otherContact'].includes(kind))
    .flatMap(({ lines }) => lines)
    .filter(isHeading)
    .map(extractName)
    .find(Boolean);
}

/** A message about several campaigns would fill the form with a mixture of their fields. */
export function hasSeveralCampaigns({ lines, sections }) {
  return [
    readLabelledNames(sections, 'title'),
    readLabelledNames(sections, 'storeName'),
    readSelectedNames(lines),
  ].some((names) => names.some((name) => !name.includes(names[0]) && !names[0].includes(name)));
}

export function readNames({ lines, sections }) {
  const [storeName] = readLabelledNames(sections, 'storeName');
  const title =
    readLabelledNames(sections, 'title')[0] ??
    storeName ??
    readSelectedNames(lines)[0] ??
    readLabelledNames(sections, 'productName')[0] ??
    lines.map(readMentionedName).find(Boolean) ??
    readHeadingName(sections);
  return { title, storeName };
}
