/**
 * Splits a notice into sections, `{ kind, lines }`, so that the field readers see one layout.
 * A label's value is the rest of its line or, if that is empty, the paragraph below it.
 * Everything else has the kind `text`.
 */
import { takeUntil } from './candidates';
import { findLabels, startsWithUnknownLabel } from './findLabels';

/** A copied page ends with other campaigns and the platform's own name, address and phone. */
const COMPANY_DETAILS = /사업자 ?(?:등록 ?)?번호|통신 ?판매업|대표(?:이사|자) ?:|copyright/i;
const FOOTER_MENU = /^(?:회사 ?소개|이용 ?약관|개인정보 ?(?:처리|취급) ?방침)(?: |$)/;
const OTHER_CAMPAIGNS =
  /^.{0,10}(?:추천|연관|관련|인기|비슷한|함께|주변|다른|최근)[가-힣 ]{0,8}(?:캠페인|체험단)$/;
/** In `3/19 리뷰 마감` the value precedes its label, so the next line is not that value. */
const STARTS_WITH_DIGIT = /^\d/;
const PLATFORM_SUPPORT = /고객 ?센터|운영[팀진자]/;
const EDGE_SEPARATORS = /^[ :|]{1,6}|[ /|,·(-]{1,6}$/g;

function startsFooter(line) {
  return COMPANY_DETAILS.test(line) || FOOTER_MENU.test(line) || OTHER_CAMPAIGNS.test(line);
}

/** Footer words above the first label belong to the page's top menu and remove nothing. */
export function removeFooter(lines) {
  const firstLabelIndex = lines.findIndex((line) =>
    findLabels(line).some((label) => label.kind !== 'otherContact'),
  );
  return takeUntil(lines, (line, index) => index > firstLabelIndex && startsFooter(line));
}

function createSection(kind, text) {
  const value = text.replace(EDGE_SEPARATORS, '');
  return { kind, lines: value === '' ? [] : [value] };
}

function splitLine(line, labels) {
  const leadingText = createSection('text', line.slice(0, labels[0]?.start));
  const sections = labels.map(({ kind, end }, index) =>
    createSection(kind, line.slice(end, labels[index + 1]?.start)),
  );
  return leadingText.lines.length > 0 ? [leadingText, ...sections] : sections;
}

export function splitSections(lines) {
  const sections = [];
  let openSection = null;
  for (const line of lines) {
    if (line === '') {
      if (openSection?.lines.length > 0) openSection = null;
      continue;
    }
    const labels = findLabels(line);
    if (openSection && labels.length === 0 && !startsWithUnknownLabel(line)) {
      openSection.lines.push(line);
      continue;
    }
    for (const section of splitLine(line, labels)) {
      sections.push(section);
      openSection = section.lines.length === 0 && !STARTS_WITH_DIGIT.test(line) ? section : null;
    }
  }
  return sections;
}

export function getLines(sections, ...kinds) {
  return sections.filter(({ kind }) => kinds.includes(kind)).flatMap(({ lines }) => lines);
}

/** The values of booking labels, then the unlabelled lines that mention booking. */
export function getBookingLines(sections) {
  const sentences = getLines(sections, 'text').filter((line) => line.includes('예약'));
  return [...getLines(sections, 'booking'), ...sentences].filter(
    (line) => !PLATFORM_SUPPORT.test(line),
  );
}
