/** Korean phone numbers: one stored spelling, and which numbers can receive a text. */

const COUNTRY_CODE = /^\+820?/;
const SEPARATORS = /[\s.()\u2010-\u2015\u2212-]/g;
/** Contacts apps wrap a copied number in invisible text direction marks. */
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

const TEXTABLE_DIGITS = /^\d{9,11}$/;
/** 12-digit 050x relay numbers, and 8-digit 15xx, 16xx and 18xx business numbers. */
const CALL_ONLY_DIGITS = /^(050\d{9}|1[568]\d{6})$/;
const NUMBER_GROUPS = /^(02|050\d|0\d\d)?(\d{3,4})(\d{4})$/;

function removeFormatting(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(SEPARATORS, '')
    .replace(COUNTRY_CODE, '0');
}

/** Rewrites `+82 10-1234-0000`, `010 1234 0000` or `01012340000` as `010-1234-0000`. */
export function normalizePhone(text) {
  const digits = removeFormatting(text);
  const groups = digits.match(NUMBER_GROUPS);
  return groups ? groups.slice(1).filter(Boolean).join('-') : digits;
}

export function isTextablePhone(text) {
  return TEXTABLE_DIGITS.test(removeFormatting(text));
}

export function isCallOnlyPhone(text) {
  return CALL_ONLY_DIGITS.test(removeFormatting(text));
}
