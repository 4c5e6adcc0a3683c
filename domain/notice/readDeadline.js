/** Picks the review deadline among a notice's dates, by its label or by the sentence around it. */
import { getUniqueValue, takeUntil } from './candidates';
import { OTHER_ACTIVITY_WORDS, REVIEW_WORDS } from './labels';
import { findPeriods, resolveEndDate } from './periods';

/** What may precede a date in a label's value: punctuation, or a start such as `선정일 ~`. */
const VALUE_PREFIX = /^(?:[가-힣 ]{1,10}(?:~|부터))?[\s~|/,'*([]{0,5}$/;
const STARTS_WITH_WORD = /^ ?[가-힣]/;

const DUE_MARKER = /^[ '*\])]{0,3}(?:전?까지(?!는? ?유지)|마감|[가-힣 ]{2,8}마감일?$)/;
const CLAUSE_START = /[,.!?/|]/;
const CLAUSE_END = /[,.!?/|(]/;
/** The `방문 후` of `후기는 방문 후 3/21까지`, which the date is not about. */
const PREREQUISITE = /[가-힣]{2,4} ?후 /g;
const ACTIVITY_WORDS = [...OTHER_ACTIVITY_WORDS, ...REVIEW_WORDS, '답장', '연락', '입력', '지급']
  .join('|')
  .replaceAll(' ', ' ?');
const NOUN_SUFFIX = /어|노트|플레이스|료| ?(?:가이드|[제상]품|수정)/;
/** An activity and its topic particle, if any. `리뷰어`, `원고료` and `리뷰 제품` are not activities. */
const ACTIVITY = new RegExp(`(${ACTIVITY_WORDS})(?!${NOUN_SUFFIX.source})([은는])?`, 'g');
/** What may follow a review's due date: nothing, a copula, a request, or a verb of posting. */
const POSTING_PREDICATE =
  /(?:까지|마감일?)(?:[^가-힣]*$|입|이|예|요)|부탁|작성|등록|제출|발행|완료|올[려리]|남[겨기]|써 ?주/;

/** The periods at the start of a value, without those in a remark or a sentence after them. */
function findLeadingPeriods(lines) {
  return takeUntil(
    findPeriods(lines.join('\n')),
    ({ textBefore, textAfter }, index) =>
      !VALUE_PREFIX.test(textBefore) ||
      (index > 0 && textBefore === '\n' && STARTS_WITH_WORD.test(textAfter)),
  );
}

/** A copied table lists n labels and then n values. For a label with its own value, n is 1. */
function findLabelledPeriods(sections) {
  const periodsByKind = { deadline: [], reviewPeriod: [], genericDeadline: [], otherDate: [] };
  let pendingKinds = [];
  for (const { kind, lines } of sections) {
    if (!(kind in periodsByKind)) {
      pendingKinds = [];
      continue;
    }
    pendingKinds.push(kind);
    if (lines.length === 0) continue;

    const periods = findLeadingPeriods(lines);
    if (periods.length === pendingKinds.length) {
      pendingKinds.forEach((labelKind, index) => periodsByKind[labelKind].push(periods[index]));
    }
    pendingKinds = [];
  }
  return periodsByKind;
}

/** False for `3/3 (14일간)`: a single date before other text can be the start of the period. */
function hasStatedEnd({ endText, textBefore, textAfter }) {
  if (endText || textBefore.includes('~')) return true;
  return textAfter.trim() === '' || DUE_MARKER.test(textAfter);
}

function findActivities(clause) {
  return [...clause.matchAll(ACTIVITY)].map(([, word, particle]) => ({ word, particle }));
}

/** True for `후기는 3/21까지`, `리뷰 ~3/21` and `3/21까지 리뷰`; false for `3/14까지 방문 후 리뷰`. */
function isReviewDueDate({ textBefore, textAfter }) {
  const precedingText = textBefore.split(CLAUSE_START).pop().replace(PREREQUISITE, '');
  const preceding = findActivities(precedingText).pop();
  if (textBefore.trimEnd().endsWith('~') && preceding) return REVIEW_WORDS.includes(preceding.word);
  if (!DUE_MARKER.test(textAfter)) return false;

  const [followingText] = textAfter.split(CLAUSE_END);
  const [following] = findActivities(followingText);
  // In `리뷰 작성을 위해 5/15까지 와 주세요`, the date belongs to a verb that no table lists.
  if (!following && !preceding?.particle && !POSTING_PREDICATE.test(followingText)) return false;

  const belongsToFollowing = following && !following.particle && !preceding?.particle;
  return REVIEW_WORDS.includes((belongsToFollowing ? following : preceding)?.word);
}

export function readDeadline({ lines, sections }, today) {
  const resolveEndDates = (periods) =>
    periods.map((period) => resolveEndDate(period, today)).filter(Boolean);
  const { deadline, reviewPeriod, genericDeadline } = findLabelledPeriods(sections);
  return getUniqueValue(
    resolveEndDates(deadline),
    resolveEndDates(reviewPeriod.filter(hasStatedEnd)),
    resolveEndDates([...genericDeadline, ...lines.flatMap(findPeriods).filter(isReviewDueDate)]),
  );
}
