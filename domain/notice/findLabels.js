/** Locates the labels in one line, whatever their spacing and the punctuation around them. */
import { GENERIC_LABELS, NOUN_LABELS, SPECIFIC_LABELS } from './labels';

const WORD = /(\[ ?)?([가-힣a-z]+)/gi;
/** After a label: a remark such as `(2인)` and a delimiter, or a particle, or a word boundary. */
const LABEL_END =
  /^(?: ?\([^)]{1,15}\))?(?: ?\])? ?(?:[:|=→\]-]|$)|^[은는이가]? |^(?![가-힣a-z'])/i;
const MAX_LABEL_END_LENGTH = 25;
const PUNCTUATION = /[:|/,.!\])]/;
const UNKNOWN_LABEL = /^(?:[가-힣a-z ]{1,15}:(?!\/\/)|\[[^\]]{1,15}\]$)/i;

const DEFINITIONS = new Map(
  [SPECIFIC_LABELS, GENERIC_LABELS, NOUN_LABELS].flatMap((table) =>
    Object.entries(table).flatMap(([kind, names]) =>
      names.map((name) => [name.replaceAll(' ', ''), { kind, table }]),
    ),
  ),
);
const NAME_PREFIXES = new Set(
  [...DEFINITIONS.keys()].flatMap((name) => [...name].map((_, index) => name.slice(0, index + 1))),
);

function matchLongestLabel(line, nameStart) {
  let label = null;
  let name = '';
  for (let index = nameStart; index < line.length; index += 1) {
    if (line[index] === ' ') continue;
    name += line[index].toLowerCase();
    if (!NAME_PREFIXES.has(name)) break;
    if (!DEFINITIONS.has(name)) continue;

    const nameEnd = index + 1;
    const suffix = line.slice(nameEnd, nameEnd + MAX_LABEL_END_LENGTH).match(LABEL_END)?.[0];
    if (suffix === undefined) continue;
    const { kind, table } = DEFINITIONS.get(name);
    label = { kind, table, end: nameEnd + suffix.length, hasColon: suffix.includes(':') };
  }
  return label;
}

function isLabelInContext({ table, hasColon }, { startsLine, followsPunctuation }) {
  if (table === SPECIFIC_LABELS) return true;
  if (table === GENERIC_LABELS && startsLine) return true;
  return hasColon && (startsLine || followsPunctuation);
}

/** Returns `{ kind, start, end }` for each label in `line`; its value begins at `end`. */
export function findLabels(line) {
  const labels = [];
  const punctuationIndex = line.search(PUNCTUATION);
  let previousEnd = 0;
  for (const word of line.matchAll(WORD)) {
    const start = word.index;
    if (start < previousEnd) continue;
    const openingBracket = word[1] ?? '';
    const label = matchLongestLabel(line, start + openingBracket.length);
    const followsPunctuation = punctuationIndex !== -1 && punctuationIndex < start;
    if (label && isLabelInContext(label, { startsLine: start === 0, followsPunctuation })) {
      labels.push({ kind: label.kind, start, end: label.end });
      previousEnd = label.end;
    }
  }
  return labels;
}

/** True for `주차: 가능` and `[촬영 안내]`, which have a label's form but are in no table. */
export function startsWithUnknownLabel(line) {
  return UNKNOWN_LABEL.test(line);
}
