/** Collects the keywords that the post must contain into one line for the notes field. */
import { isProse } from './candidates';
import { getLines } from './sections';

const KEYWORD_SEPARATOR = /[,#/|·]/;
/** A remark such as `(제목에 1회)` or `중 택1`, and a page's copy button. */
const REMARKS = /\([^()]{0,40}\)| 중 (?:택 ?)?\d.*|(?:키워드 ?)?복사(?:하기)?$/g;
const MAX_KEYWORD_LENGTH = 40;

export function readNotes({ sections }) {
  const keywords = getLines(sections, 'keywords')
    .map((line) => line.replace(REMARKS, ''))
    .filter((line) => !isProse(line))
    .flatMap((line) => line.split(KEYWORD_SEPARATOR))
    .map((keyword) => keyword.trim())
    .filter((keyword) => keyword !== '' && keyword.length <= MAX_KEYWORD_LENGTH);
  return keywords.length > 0 ? `키워드: ${[...new Set(keywords)].join(', ')}` : undefined;
}
