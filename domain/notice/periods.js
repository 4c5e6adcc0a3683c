/** Finds dates and date ranges in text, and resolves the day on which each one ends. */
import { closestTo } from 'date-fns/closestTo';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

/** `(금)`, `[금]`, `(선정일)` or `금요일` after a date, and `23:59`, `오후 6시` or `자정`. */
const DAY_REMARK = /([\d일.]) ?(?:[([][^\d()[\]]{1,6}[)\]]|[월화수목금토일](?:요일|(?= ?~)))/g;
const TIME_OF_DAY = / (?:(?:오전|오후|밤) ?)?(?:\d{1,2}(?:(?::\d\d){1,2}|시(?: ?\d\d분)?)|자정)/g;

const KOREAN_DATE = /(?:(?:20)?\d\d ?년 ?)?\d{1,2} ?월 ?\d{1,2}/;
const DOTTED_DATE = /(?:(?:20)?\d\d\. ?)?\d{1,2}\. ?\d{1,2}/;
const SLASHED_DATE = /(?:(?:20)?\d\d\/)?\d{1,2}\/\d{1,2}/;
const HYPHENATED_DATE = /(?:20)?\d\d-\d{1,2}-\d{1,2}|\d\d-\d\d/;
/** Rejects a part of a longer number, and quantities such as `2.5만` and `14일 이내`. */
const DAY_END = /(?![./]?\d|[월만천원배주개점%]|일 ?(?:간|이내|동안))(?: ?일|\.)?/;
/** `3/3부터 14일까지` ends on the 14th, but `3/3부터 14일` is a duration. */
const RANGE_SEPARATOR = /\s{0,2}(?:[~→-]|부터(?! ?\d{1,2}일(?!까지))(?: ?~)?|에서)\s?/;

const DATE_FORMATS = [KOREAN_DATE, DOTTED_DATE, SLASHED_DATE, HYPHENATED_DATE];
const DATE = DATE_FORMATS.map((format) => format.source).join('|');
const RANGE_END = `${RANGE_SEPARATOR.source}(${DATE}|\\d{1,2})${DAY_END.source}`;
const PERIOD = new RegExp(`(?<!\\d[./-]?)(${DATE})${DAY_END.source}(?:${RANGE_END})?`, 'g');
/** After a single date, these make it the start of a period whose end is not stated. */
const START_MARKER = /^ ?(?:~|(?:으?로)?부터|이후|기준|시작)/;
const NUMBER = /\d+/g;

/** A date further from today is a misreading, such as the month-first `03.10.27`. */
const MAX_YEAR_DISTANCE = 5;

function parseDateParts(text) {
  const [day, month, year] = text.match(NUMBER).map(Number).reverse();
  return { day, month, year: year < 100 ? 2000 + year : year };
}

/**
 * Returns `{ startText, endText, textBefore, textAfter }` for each date or range in `text`.
 * The surrounding texts reach to the neighbouring periods.
 */
export function findPeriods(text) {
  const plainText = text.replace(DAY_REMARK, '$1 ').replace(TIME_OF_DAY, '').replaceAll('  ', ' ');
  const matches = [...plainText.matchAll(PERIOD)];
  const endIndexes = matches.map((match) => match.index + match[0].length);
  return matches.map((match, index) => ({
    startText: match[1],
    endText: match[2],
    textBefore: plainText.slice(endIndexes[index - 1], match.index),
    textAfter: plainText.slice(endIndexes[index], matches[index + 1]?.index),
  }));
}

function getNearestYear(month, day, todayDate) {
  const dates = [-1, 0, 1].map(
    (offset) => new Date(todayDate.getFullYear() + offset, month - 1, day),
  );
  return closestTo(todayDate, dates).getFullYear();
}

/** Returns the last day of a period as `YYYY-MM-DD`, or null if it is missing or invalid. */
export function resolveEndDate({ startText, endText, textAfter }, today) {
  if (!endText && START_MARKER.test(textAfter)) return null;
  const start = parseDateParts(startText);
  const end = parseDateParts(endText ?? startText);
  const month = end.month ?? start.month;
  if (month === start.month && end.day < start.day) return null;

  const todayDate = parseISO(today);
  const yearFromStart = start.year && start.year + (month < start.month ? 1 : 0);
  const year = end.year ?? yearFromStart ?? getNearestYear(month, end.day, todayDate);
  if (Math.abs(year - todayDate.getFullYear()) > MAX_YEAR_DISTANCE) return null;
  if (!isExists(year, month - 1, end.day)) return null;
  return formatISO(new Date(year, month - 1, end.day), { representation: 'date' });
}
