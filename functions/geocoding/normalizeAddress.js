/** Gives indexed and typed addresses one spelling, so that their keys compare equal. */

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
/** 4.19로, 4·19로 and 419로 are the same road. */
const DOT_IN_ROAD_NAME = /(?<=\d)[.·\u119E](?=\d+ ?[가-힣]*[로길])/g;
/** Without their punctuation, "1~2층" and "11:00" would start with a building number. */
const FLOOR_RANGE_OR_TIME = /\d+ ?[~·] ?\d+ ?층|\d+:\d\d/g;
const DASHES = /\p{Dash}/gu;
const CLAUSE_DELIMITERS = /[,\p{Open_Punctuation}\p{Close_Punctuation}]/gu;
const SEPARATORS = /[^\p{Letter}\d,-]+/gu;

/**
 * Returns upper-case words of letters, digits and hyphens, separated by single spaces. A comma or
 * bracket becomes the word ",", so that the unit in "(망원동, 101-1호)" is not read as a lot.
 */
function normalizeAddress(address) {
  return address
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DOT_IN_ROAD_NAME, '')
    .replace(FLOOR_RANGE_OR_TIME, ',')
    .replace(DASHES, '-')
    .replace(CLAUSE_DELIMITERS, ' , ')
    .replace(SEPARATORS, ' ')
    .trim()
    .toUpperCase();
}

module.exports = { normalizeAddress };
