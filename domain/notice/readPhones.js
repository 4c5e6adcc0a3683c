/** Reads the store's phone numbers. A number without a store or booking context is ignored. */
import { isCallOnlyPhone, isTextablePhone, normalizePhone } from '@/domain/phone';
import { getBookingLines, getLines } from './sections';

const NUMBER_WITH_AREA_CODE =
  /(?:\+82[ -]?0?|0)(?:2|50\d|[13-7]\d)[ .)-]{0,3}\d{3,4}[ .-]{0,3}\d{4}/;
const BUSINESS_NUMBER = /1[568]\d\d[ .-]\d{4}/;
/** The lookarounds reject digits inside a link or a longer number. */
const PHONE = new RegExp(
  `(?<![\\d=]|\\w/|\\d-)(?:${NUMBER_WITH_AREA_CODE.source}|${BUSINESS_NUMBER.source})(?!-?\\d)`,
  'g',
);
const MOBILE_PREFIX = '01';

/** A `전화` label directly under the heading `고객센터` belongs to that heading. */
function removeSupportSections(sections) {
  return sections.filter((_, index) => {
    const previous = sections[index - 1];
    return previous?.kind !== 'otherContact' || previous.lines.length > 0;
  });
}

/** `phone` receives the reservation text, so a mobile number takes precedence over a landline. */
export function readPhones({ sections }) {
  const lines = [
    ...getBookingLines(sections),
    ...getLines(removeSupportSections(sections), 'contact', 'storeName', 'address'),
  ];
  const phones = (lines.join('\n').match(PHONE) ?? []).map(normalizePhone);
  const phone =
    phones.find((number) => number.startsWith(MOBILE_PREFIX)) ?? phones.find(isTextablePhone);
  const bookingPhone = phones.find(isCallOnlyPhone) ?? phones.find((number) => number !== phone);
  return { phone, bookingPhone };
}
