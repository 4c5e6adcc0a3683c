/** Groups index entries into streets. The dataset has a row for each store, so addresses repeat. */
const { getDistanceMeters } = require('../geocoding/getDistanceMeters');

const AGREEMENT_METERS = 500;

/** Returns the median of one address's `duplicates`, or null unless most of them are near it. */
function selectMedianBuilding(duplicates) {
  const sorted = duplicates.toSorted((left, right) => left.lat - right.lat || left.lng - right.lng);
  const median = sorted[Math.floor(sorted.length / 2)];
  const agreeing = sorted.filter((other) => getDistanceMeters(median, other) <= AGREEMENT_METERS);
  return agreeing.length > sorted.length / 2 ? median : null;
}

/** Like `Map.groupBy`, which Node 20 lacks, but returns only the groups. */
function groupItems(items, getKey) {
  const groupsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groupsByKey.has(key)) groupsByKey.set(key, []);
    groupsByKey.get(key).push(item);
  }
  return [...groupsByKey.values()];
}

function createStreet(entries) {
  const [{ areaIndex, isRoad }] = entries;
  const duplicateGroups = groupItems(
    entries.map((entry) => entry.building),
    ({ mainNumber, subNumber }) => `${mainNumber}-${subNumber}`,
  );
  const buildings = duplicateGroups
    .flatMap((duplicates) => selectMedianBuilding(duplicates) ?? [])
    .sort((left, right) => left.mainNumber - right.mainNumber || left.subNumber - right.subNumber);
  return { areaIndex, isRoad, buildings };
}

/** Returns a Map from street key to a list of { areaIndex, isRoad, buildings }. */
function groupStreets(entries) {
  const streetsByKey = new Map();
  for (const keyEntries of groupItems(entries, (entry) => entry.streetKey)) {
    const streetGroups = groupItems(keyEntries, (entry) => `${entry.areaIndex} ${entry.isRoad}`);
    streetsByKey.set(keyEntries[0].streetKey, streetGroups.map(createStreet));
  }
  return streetsByKey;
}

module.exports = { groupStreets };
