/**
 * Finds the area names, street name and number in a typed address. Spaces do not reliably delimit
 * a street name ("신촌로 4길", "마포구양화로"), so the parser lists the candidates and the geocoder
 * takes the first one that the index contains.
 */
const { PROVINCE_NAMES } = require('./areaNames');
const { normalizeAddress } = require('./normalizeAddress');

const AFTER_STREET_NAME = String.raw`(?<=[로길동리가]) ?`;
const MAIN_NUMBER = String.raw`(?<numberPrefix>지하|산)? ?(?<mainNumber>[1-9]\d*)`;
/** 396-4, 396의4, 396번지 4호. */
const SUB_NUMBER = String.raw`(?:(?: ?[-의] ?| ?번지 ?(?=\d+(?:호| |$)))(?<subNumber>\d+)호?)?`;
/** What may follow the number. Any other text makes it a count, as in "양화로 2층". */
const NUMBER_END = String.raw`(?=$| |번지|번 |번$|외|지하|지상|-\d+층)`;
/** Excludes "신촌로 4 길", "중앙로 12번 길", "을지로3가 4번 출구" and "가로수길 5 분". */
const NO_DETACHED_UNIT = String.raw`(?! ?번? ?(?:[가나다라안]?길|층|분|인|호점)(?![가-힣])| ?번 ?출구)`;
const BUILDING_NUMBER = new RegExp(
  [AFTER_STREET_NAME, MAIN_NUMBER, SUB_NUMBER, NUMBER_END, NO_DETACHED_UNIT].join(''),
  'g',
);

const WORD_SEPARATOR = /[ ,-]+/;
const AREA_SUFFIX = /[도시군구읍면]$/;
const DISTRICT_SUFFIX = /[시군구]$/;
const MAX_STREET_NAME_WORDS = 4;

/** Common substitutes for a street's official name, tried after the name as typed. */
const STREET_NAME_CORRECTIONS = [
  { pattern: /(?<=\d)번길$/, replacement: '길' },
  { pattern: /(?<=로\d+)길$/, replacement: '번길' },
  // The administrative 역삼1동 is a part of the legal 역삼동, which numbers the lots.
  { pattern: /(?<=[가-힣])\d+동$/, replacement: '동' },
];

/**
 * Splits "서울마포구양화로" into 서울, 마포구 and 양화로. The last area name needs its suffix, because
 * many streets start with a short one: 서울대학로 is not in 서울.
 */
function splitJoinedWord(word, knownAreaNames) {
  if (knownAreaNames.has(word)) return [word];
  for (let length = word.length - 2; length >= 2; length -= 1) {
    const areaName = word.slice(0, length);
    if (!knownAreaNames.has(areaName)) continue;
    const remainingWords = splitJoinedWord(word.slice(length), knownAreaNames);
    const isAreaBoundary = AREA_SUFFIX.test(areaName) || knownAreaNames.has(remainingWords[0]);
    return isAreaBoundary ? [areaName, ...remainingWords] : [word];
  }
  return [word];
}

/**
 * Returns the last run of area names in `words`, which leaves out a store name or postal code. An
 * unknown district is kept, so that it matches no street instead of every street.
 */
function findAreaNames(words, knownAreaNames) {
  const lastIndex = words.findLastIndex(
    (word) => knownAreaNames.has(word) || DISTRICT_SUFFIX.test(word),
  );
  if (lastIndex === -1) return [];
  let firstIndex = lastIndex;
  while (!PROVINCE_NAMES.has(words[firstIndex]) && knownAreaNames.has(words[firstIndex - 1])) {
    firstIndex -= 1;
  }
  return words.slice(firstIndex, lastIndex + 1);
}

/** Yields each division of `words` into an area and a street name, longest street name first. */
function* generateDivisions(words, knownAreaNames) {
  const firstIndex = Math.max(0, words.length - MAX_STREET_NAME_WORDS);
  for (let index = firstIndex; index < words.length; index += 1) {
    yield {
      areaNames: findAreaNames(words.slice(0, index), knownAreaNames),
      streetName: words.slice(index).join(''),
    };
  }
}

function* generateCandidates(words, knownAreaNames) {
  // A word is an area where it can be: "서울 대학로" is in 서울, not on 시흥's 서울대학로.
  yield* [...generateDivisions(words, knownAreaNames)].sort(
    (first, second) => second.areaNames.length - first.areaNames.length,
  );

  const splitWords = words.flatMap((word) => splitJoinedWord(word, knownAreaNames));
  for (const { areaNames, streetName } of generateDivisions(splitWords, knownAreaNames)) {
    yield { areaNames, streetName };
    for (const { pattern, replacement } of STREET_NAME_CORRECTIONS) {
      if (!pattern.test(streetName)) continue;
      yield { areaNames, streetName: streetName.replace(pattern, replacement) };
    }
  }
}

/**
 * Returns a query for each building number in `address`: { numberPrefix, mainNumber, subNumber,
 * hasArea, candidates }. `candidates` iterates over { areaNames, streetName }, most literal first.
 */
function parseAddress(address, knownAreaNames) {
  const text = normalizeAddress(address);
  const queries = [...text.matchAll(BUILDING_NUMBER)].map(({ index, groups }) => {
    const words = text.slice(0, index).split(WORD_SEPARATOR);
    return {
      numberPrefix: groups.numberPrefix,
      mainNumber: Number(groups.mainNumber),
      subNumber: Number(groups.subNumber ?? 0),
      hasArea: findAreaNames(words.slice(0, -1), knownAreaNames).length > 0,
      candidates: generateCandidates(words, knownAreaNames),
    };
  });
  // A number before the area belongs to a store name: "카페 연남동 223, 서울 마포구 양화로 45".
  const queriesWithArea = queries.filter((query) => query.hasArea);
  return queriesWithArea.length > 0 ? queriesWithArea : queries;
}

module.exports = { parseAddress };
