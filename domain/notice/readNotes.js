/** Collects the keywords that the post must contain into one line for the notes field. */
import { isProse, takeUntil } from './candidates';

const KEYWORD_SEPARATOR = /[,#/|·]/;
/** A remark such as `(제목에 1회)` or `중 택1`, and a page's copy button. */
const REMARKS = /\([^()]{0,40}\)| 중 (?:택 ?)?\d.*|(?:키워드 ?)?복사(?:하기)?$/g;
const MAX_KEYWORD_LENGTH = 40;

/** The list ends at the first instruction on how to use it. */
function getKeywordLines(section) {
  const lines = section.lines.map((line) => line.replace(REMARKS, ''));
  return takeUntil(lines, (line) => isProse(line) || line.includes('키워드'));
}

export function readNotes({ sections }) {
  const keywords = sections
    .filter(({ kind }) => kind === 'keywords')
    .flatMap(getKeywordLines)
    .flatMap((line) => line.split(KEYWORD_SEPARATOR))
    .map((keyword) => keyword.trim())
    .filter((keyword) => keyword !== '' && keyword.length <= MAX_KEYWORD_LENGTH);
  return keywords.length > 0 ? `키워드: ${[...new Set(keywords)].join(', ')}` : undefined;
}
