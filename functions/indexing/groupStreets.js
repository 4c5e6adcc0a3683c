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

function mergeDuplicates(buildings) {
  const duplicatesByNumber = new Map();
  for (const building of buildings) {
    const number = `${building.mainNumber}-${building.subNumber}`;
    if (!duplicatesByNumber.has(number)) duplicatesByNumber.set(number, []);
    duplicatesByNumber.get(number).push(building);
  }
  return [...duplicatesByNumber.values()]
    .flatMap((duplicates) => selectMedianBuilding(duplicates) ?? [])
    .sort((left, right) => left.mainNumber - right.mainNumber || left.subNumber - right.subNumber);
}

/** Returns { streetKey, areaIndex, isRoad, buildings } for each street of the async `entries`. */
async function groupStreets(entries) {
  const streetsById = new Map();
  for await (const { streetKey, areaIndex, isRoad, building } of entries) {
    const streetId = `${streetKey} ${areaIndex} ${isRoad}`;
    if (!streetsById.has(streetId)) {
      streetsById.set(streetId, { streetKey, areaIndex, isRoad, buildings: [] });
    }
    streetsById.get(streetId).buildings.push(building);
  }
  return [...streetsById.values()].map((street) => ({
    ...street,
    buildings: mergeDuplicates(street.buildings),
  }));
}

module.exports = { groupStreets };
