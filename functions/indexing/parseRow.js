/** Turns a dataset row into index entries. The dataset's addresses are in the official form. */
const { getStreetKey } = require('../geocoding/indexFormat');
const { normalizeAddress } = require('../geocoding/normalizeAddress');

const OFFICIAL_ADDRESS =
  /^(?<area>[가-힣\d ]+) (?<streetName>\S+[로길동리가]) (?<numberPrefix>지하|산)? ?(?<mainNumber>\d{1,5})(?:-(?<subNumber>\d{1,4}))?(?:번지)?$/;

function isInKorea({ lat, lng }) {
  return lat >= 33 && lat <= 39 && lng >= 124 && lng <= 132;
}

function parseEntry(address, isRoad, { lat, lng }) {
  const groups = OFFICIAL_ADDRESS.exec(normalizeAddress(address))?.groups;
  if (!groups) return null;
  return {
    // Sejong's rows repeat the province in the district's position.
    area: [...new Set(groups.area.split(' '))].join(' '),
    streetKey: getStreetKey(groups.streetName, groups.numberPrefix),
    isRoad,
    building: {
      mainNumber: Number(groups.mainNumber),
      subNumber: Number(groups.subNumber ?? 0),
      lat,
      lng,
    },
  };
}

/** Returns an entry for each valid address of `row`, and none if its coordinates are invalid. */
function parseRow(row) {
  if (!isInKorea(row)) return [];
  return [parseEntry(row.roadAddress, true, row), parseEntry(row.lotAddress, false, row)].filter(
    Boolean,
  );
}

module.exports = { parseRow };
