/** Gives the dataset's addresses and typed addresses one spelling, so that their keys compare equal. */

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
/** 4.19로, 4·19로 and 419로 are the same road. */
const DOT_IN_ROAD_NAME = /(?<=\d)[.·\u119E](?=\d+ ?[가-힣]*[로길])/g;
const DASHES = /\p{Dash}/gu;
const SEPARATORS = /[^\p{Letter}\d-]+/gu;

/** Returns upper-case words of letters, digits and hyphens, separated by single spaces. */
function normalizeAddress(address) {
  return address
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DOT_IN_ROAD_NAME, '')
    .replace(DASHES, '-')
    .replace(SEPARATORS, ' ')
    .trim()
    .toUpperCase();
}

module.exports = { normalizeAddress };
