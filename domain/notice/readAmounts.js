/** Reads the benefit and the payback, and tells them from money that the blogger would pay. */
import { parseAmount } from '@/domain/amount';
import { getUniqueValue } from './candidates';
import { getLines } from './sections';

/** `3만 5천원` and `3만 상당`; `38,700원`; `₩45,000`. `parseAmount` decides which are valid. */
const AMOUNT_WITH_UNITS = /(?:\d[\d,.]{0,6} ?[만천백] ?){1,3}(?:[\d,]{0,5} ?원|(?=상당))/;
const AMOUNT_IN_DIGITS = /\d[\d,.]{2,12} ?원/;
const AMOUNT_WITH_SIGN = /[₩\\] ?\d[\d,.]{1,12}\d/;
/** Rejects a part of a longer number, and the upper bound of a range such as `3~5만원`. */
const AMOUNT_START = /(?<![\d만천백억]|\d[,.]|[\d만] ?~ ?|[\d만]-)/;
const AMOUNT_FORMATS = [AMOUNT_WITH_UNITS, AMOUNT_IN_DIGITS, AMOUNT_WITH_SIGN];
const AMOUNT = new RegExp(
  `${AMOUNT_START.source}(?:${AMOUNT_FORMATS.map((format) => format.source).join('|')})`,
  'g',
);

/** `예약금(2만원)` and `노쇼 시, 2만원` are one clause each. */
const CLAUSE_BOUNDARY = /[.!] |(?<!\D시|으면|경우), |[/|*)]|\((?!\d)/;
const CONTEXT_LENGTH = 20;

const PENALTY = /위약금|[페패]널티|청구|배상|변상|부과|차감|벌금|취소|노쇼|미작성|미등록|않으면/;
const PROMOTION = /우수|베스트 ?리뷰|추첨|가입|초대 ?시|신규 ?고객|첫 ?구매|언급/;
const DEPOSIT = /예약금|보증금|선입금/;
const EXPENSE =
  /(?:배송|택배|재료|주차|입장|발렛|이용|대여|청소)[비료]|부담|초과|추가|별도|이상|유료|현장 ?결제|구매 ?가능/;
const CASH_REWARD = /페이백|캐시백|환급|원고료|포인트/;
const PAYBACK_BEFORE = /(?:페이백|캐시백|환급)(?: ?금액?)?[은는]?[ :(]{0,3}$/;
const PAYBACK_AFTER = /^(?:[을이은]? ?|[가-힣 ]*전액 ?)(?:페이백|캐시백|환급)/;
const VOUCHER = '(?:식사|이용|체험|시술|숙박|상품|금액)권';
const BENEFIT_BEFORE = new RegExp(`${VOUCHER}[ :(]{0,3}$`);
const BENEFIT_AFTER = new RegExp(`^(?:권| ?(?:상당|어치|한도)| ?[가-힣]{0,4} ?${VOUCHER})`);
const UNIT_PRICE_BEFORE = /(?:[2-9]인.*1인|[인개회]당|각) ?$/;
/** `5만원 이상`, `2만원 x 2` and `2만원 식사권 2매` do not state the whole value. */
const QUANTIFIER_AFTER = /^ ?이상|^[가-힣 ]{0,6}(?:[x×] ?[2-9]|(?<=권 ?)[2-9][매장])/i;
const TOTAL_BEFORE = /(?:총|총액|합계)[ :]{0,3}$/;
/** In a value such as `없음` or `50% 할인`, an amount is only the list price. */
const NO_FIXED_AMOUNT = /^없음|(?<!\d)\d\d?% ?(?:할인|지원|페이백|환급|$)/;

/** The role of an amount that has no describing word next to it. */
function getClauseRole(clause) {
  if (DEPOSIT.test(clause)) return 'deposit';
  if (EXPENSE.test(clause)) return 'expense';
  return CASH_REWARD.test(clause) ? 'cashReward' : 'unspecified';
}

function getAmountRole(textBefore, textAfter, clauseRole) {
  if (UNIT_PRICE_BEFORE.test(textBefore) || QUANTIFIER_AFTER.test(textAfter)) return 'partial';
  if (BENEFIT_BEFORE.test(textBefore) || BENEFIT_AFTER.test(textAfter)) return 'benefit';
  const isPaidBack = PAYBACK_BEFORE.test(textBefore) || PAYBACK_AFTER.test(textAfter);
  return isPaidBack && clauseRole !== 'deposit' ? 'payback' : clauseRole;
}

function findClauseAmounts(clause) {
  const clauseRole = getClauseRole(clause);
  return [...clause.matchAll(AMOUNT)].map((match) => {
    const endIndex = match.index + match[0].length;
    const textBefore = clause.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const textAfter = clause.slice(endIndex, endIndex + CONTEXT_LENGTH);
    return {
      value: parseAmount(match[0]),
      role: getAmountRole(textBefore, textAfter, clauseRole),
      isTotal: TOTAL_BEFORE.test(textBefore),
    };
  });
}

function findAmounts(lines, roles) {
  return lines
    .flatMap((line) => line.split(CLAUSE_BOUNDARY))
    .filter((clause) => !PENALTY.test(clause) && !PROMOTION.test(clause))
    .flatMap(findClauseAmounts)
    .filter(({ value, role }) => value !== null && roles.includes(role));
}

/** Several amounts can be parts or alternatives, so only a stated total resolves them. */
function selectAmount(labelledAmounts, unlabelledAmounts) {
  const amounts = labelledAmounts.length > 0 ? labelledAmounts : unlabelledAmounts;
  return getUniqueValue(
    amounts.filter(({ isTotal }) => isTotal).map(({ value }) => value),
    amounts.map(({ value }) => value),
  );
}

export function readAmounts({ lines, sections }) {
  const getValues = (...kinds) =>
    getLines(sections, ...kinds).filter((line) => !NO_FIXED_AMOUNT.test(line));
  return {
    benefitValue: selectAmount(
      findAmounts(getValues('benefit', 'productName'), ['benefit', 'unspecified']),
      findAmounts(lines, ['benefit']),
    ),
    paybackAmount: selectAmount(
      findAmounts(getValues('payback'), ['payback', 'cashReward', 'unspecified']),
      findAmounts(lines, ['payback']),
    ),
  };
}
