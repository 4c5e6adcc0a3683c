/** Amounts of won as text. The form and the notice parser share this. */

/** Korean keyboards and fonts produce a backslash for the won sign. */
const CURRENCY_MARKS = /^[₩\\]|(원|won|krw)$/gi;
/** `30,000` and `45.000`. Won has no fraction, so a dot before three digits is a separator. */
const GROUPED_DIGITS = /^\d{1,3}([,.]\d{3})+$/;
const THOUSANDS_COMMA = /(\d),(?=\d{3}(\D|$))/g;
/** `15000`, `3만5천`, `2.5만` and `만`: one optional count per entry of UNIT_VALUES. */
const UNIT_COUNTS = /^(?:(\d+\.\d+|\d*)만)?(?:(\d+\.\d+|\d*)천)?(?:(\d*)백)?(\d+)?$/;
const UNIT_VALUES = [10_000, 1000, 100, 1];
/** `3만5` is 30,005 as written but 35,000 as spoken. */
const AMBIGUOUS_REMAINDER = /[만천]\d$/;

/** Returns the whole number of won in `text`, or null if `text` is not exactly one amount. */
export function parseAmount(text) {
  const amountText = text.normalize('NFKC').replace(/\s/g, '').replace(CURRENCY_MARKS, '');
  if (amountText === '' || AMBIGUOUS_REMAINDER.test(amountText)) return null;
  if (GROUPED_DIGITS.test(amountText)) return Number(amountText.replace(/[,.]/g, ''));

  const match = amountText.replace(THOUSANDS_COMMA, '$1').match(UNIT_COUNTS);
  if (!match) return null;

  let amount = 0;
  match.slice(1).forEach((count, index) => {
    if (count !== undefined) amount += Number(count || 1) * UNIT_VALUES[index];
  });
  return Math.round(amount);
}

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function groupThousands(amount) {
  return NUMBER_FORMAT.format(amount);
}
