/** Narrows the candidates for a field, because an empty field is better than a wrong one. */

const SENTENCE_ENDING = /니다|[세해어아에예려네게돼]요|이[고구]요/;
const INSTRUCTION_WORD =
  /(?:^| )(?:기재|포함|이상|필수|언급|삽입|작성|참고|확인|없음|불가|반복|꼭|반드시)(?![가-힣])|본문|제목에/;

/** Returns the value in the first non-empty list, or undefined if its candidates differ. */
export function getUniqueValue(...candidateLists) {
  const candidates = candidateLists.find((list) => list.length > 0) ?? [];
  return new Set(candidates).size === 1 ? candidates[0] : undefined;
}

/** Returns the elements of `items` before the first one that satisfies `predicate`. */
export function takeUntil(items, predicate) {
  const endIndex = items.findIndex(predicate);
  return endIndex === -1 ? items : items.slice(0, endIndex);
}

/** True for a sentence or an instruction, which is never a name or a keyword. */
export function isProse(text) {
  return SENTENCE_ENDING.test(text) || INSTRUCTION_WORD.test(text);
}
