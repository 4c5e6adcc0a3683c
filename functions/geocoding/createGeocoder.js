/**
 * Locates a typed Korean address in the bundled index. A wrong pin is worse than none, so an
 * address with matches in two locations is not found. Shards load on first use and stay in memory.
 */
const { PROVINCE_NAMES, getAreaNames, getCity } = require('./areaNames');
const { getDistanceMeters } = require('./getDistanceMeters');
const { getShardIndex, getStreetKey, readManifest, readShard } = require('./indexFormat');
const { parseAddress } = require('./parseAddress');
const { decodeBuildings, decodeStreets } = require('./shardCodec');

const MAX_MAIN_NUMBER_DIFFERENCE = 20;
/** Road numbers advance by one about every 10 m, so this is about 1 km of road. */
const MAX_NUMBER_DISTANCE = 100;
/** Matches further apart than this are different locations. */
const MAX_SAME_LOCATION_METERS = 1000;

/** Counts the numbers between two buildings. A sub-number counts along a lane off the road. */
function getNumberDistance(from, to) {
  if (from.mainNumber === to.mainNumber) return Math.abs(from.subNumber - to.subNumber);
  return from.subNumber + Math.abs(from.mainNumber - to.mainNumber) + to.subNumber;
}

function selectNearestMatch(matches) {
  return matches.reduce(
    (nearest, match) => (match.numberDistance < nearest.numberDistance ? match : nearest),
    matches[0],
  );
}

/** Returns the nearest of `matches`, or undefined unless all of them are in one location. */
function selectUnambiguousMatch(matches) {
  const nearest = selectNearestMatch(matches);
  const isOneLocation = matches.every(
    ({ building }) => getDistanceMeters(building, nearest.building) <= MAX_SAME_LOCATION_METERS,
  );
  return isOneLocation ? nearest : undefined;
}

function matchStreet(street, query) {
  const buildings = decodeBuildings(
    street,
    query.mainNumber - MAX_MAIN_NUMBER_DIFFERENCE,
    query.mainNumber + MAX_MAIN_NUMBER_DIFFERENCE,
  );
  return selectNearestMatch(
    buildings.map((building) => ({
      building,
      isRoad: street.isRoad,
      numberDistance: getNumberDistance(query, building),
    })),
  );
}

/** Lots are not numbered in order of position, so only a road has approximate matches. */
function isAcceptableMatch({ isRoad, numberDistance }) {
  return numberDistance <= (isRoad ? MAX_NUMBER_DISTANCE : 0);
}

function createGeocoder(indexDirectory) {
  const manifest = readManifest(indexDirectory);
  if (!manifest) {
    throw new Error(`No address index in ${indexDirectory}. Run "npm run build:address-index".`);
  }
  const namesByAreaIndex = manifest.areas.map(getAreaNames);
  const knownAreaNames = new Set(
    [PROVINCE_NAMES, ...namesByAreaIndex].flatMap((names) => [...names]),
  );
  const citiesByAreaIndex = manifest.areas.map(getCity);
  const shards = [];

  function getStreets(streetKey) {
    const shardIndex = getShardIndex(streetKey);
    shards[shardIndex] ??= readShard(indexDirectory, shardIndex);
    return decodeStreets(shards[shardIndex], streetKey);
  }

  function findStreets({ candidates, numberPrefix }) {
    for (const { areaNames, streetName } of candidates) {
      const streets = getStreets(getStreetKey(streetName, numberPrefix)).filter(({ areaIndex }) =>
        areaNames.every((name) => namesByAreaIndex[areaIndex].has(name)),
      );
      if (streets.length > 0) return streets;
    }
    return [];
  }

  function matchQuery(query) {
    const streets = findStreets(query);
    const match = selectUnambiguousMatch(
      streets.flatMap((street) => matchStreet(street, query) ?? []),
    );
    // Among same-named roads of several cities, only an exact number shows which one is meant.
    const cityCount = new Set(streets.map(({ areaIndex }) => citiesByAreaIndex[areaIndex])).size;
    return cityCount === 1 || match?.numberDistance === 0 ? match : undefined;
  }

  /** Returns { lat, lng, isApproximate }, or null if `address` is unknown or ambiguous. */
  function geocodeAddress(address) {
    const matches = parseAddress(address, knownAreaNames).flatMap(
      (query) => matchQuery(query) ?? [],
    );
    const match = selectUnambiguousMatch(matches.filter(isAcceptableMatch));
    if (!match) return null;
    const { lat, lng } = match.building;
    return { lat, lng, isApproximate: match.numberDistance > 0 };
  }

  return { geocodeAddress };
}

module.exports = { createGeocoder };
