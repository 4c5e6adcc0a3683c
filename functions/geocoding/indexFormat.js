/**
 * The address index's file format, shared by the builder and the geocoder.
 *
 * A "street" is one road, or one 동 or 리 of lot addresses, within one area. Streets are sharded by
 * name, so an address without a province needs no more shards than a complete one.
 *
 *   manifest.json.gz  { formatVersion, sourceFiles, addressCount, areas }
 *   N.json.gz         [streetKey, areaIndex, isRoad, buildingCount] for each street of shard N
 *   N.bin.gz          Int32 (number, lat, lng) for each building of those streets, in order
 */
const fs = require('node:fs');
const path = require('node:path');
const { gunzipSync, gzipSync } = require('node:zlib');

const DEFAULT_INDEX_DIRECTORY = path.join(__dirname, '..', 'address-index');
const FORMAT_VERSION = 1;
const SHARD_COUNT = 128;
const FIELDS_PER_BUILDING = 3;
/** 1e-5 degrees is about one metre. */
const COORDINATE_SCALE = 100_000;
/** The number 396-4 is stored as 396 * SUB_NUMBER_BASE + 4. */
const SUB_NUMBER_BASE = 10_000;

const getManifestPath = (directory) => path.join(directory, 'manifest.json.gz');
const getStreetsPath = (directory, shardIndex) => path.join(directory, `${shardIndex}.json.gz`);
const getBuildingsPath = (directory, shardIndex) => path.join(directory, `${shardIndex}.bin.gz`);

const readGzipFile = (filePath) => gunzipSync(fs.readFileSync(filePath));
const writeGzipFile = (filePath, content) => fs.writeFileSync(filePath, gzipSync(content));

/** `numberPrefix` is 산 (mountain lot) or 지하 (underground); each is numbered separately. */
function getStreetKey(streetName, numberPrefix = '') {
  return streetName + numberPrefix;
}

function getShardIndex(streetKey) {
  let hash = 0;
  for (let index = 0; index < streetKey.length; index += 1) {
    hash = (hash * 31 + streetKey.charCodeAt(index)) % 65_521;
  }
  return hash % SHARD_COUNT;
}

function writeManifest(directory, manifest) {
  const content = JSON.stringify({ formatVersion: FORMAT_VERSION, ...manifest });
  writeGzipFile(getManifestPath(directory), content);
}

/** Returns null if `directory` holds no index of this format. */
function readManifest(directory) {
  if (!fs.existsSync(getManifestPath(directory))) return null;
  const manifest = JSON.parse(readGzipFile(getManifestPath(directory)));
  return manifest.formatVersion === FORMAT_VERSION ? manifest : null;
}

function encodeBuilding({ mainNumber, subNumber, lat, lng }) {
  return [
    mainNumber * SUB_NUMBER_BASE + subNumber,
    Math.round(lat * COORDINATE_SCALE),
    Math.round(lng * COORDINATE_SCALE),
  ];
}

/** `streets` is a list of { streetKey, areaIndex, isRoad, buildings }. */
function writeShard(directory, shardIndex, streets) {
  const rows = streets.map(({ streetKey, areaIndex, isRoad, buildings }) => [
    streetKey,
    areaIndex,
    isRoad,
    buildings.length,
  ]);
  const fields = new Int32Array(
    streets.flatMap((street) => street.buildings.flatMap(encodeBuilding)),
  );
  writeGzipFile(getStreetsPath(directory, shardIndex), JSON.stringify(rows));
  writeGzipFile(getBuildingsPath(directory, shardIndex), fields);
}

/** Returns a Map from street key to streets. Buildings stay packed until `getBuildings`. */
function readShard(directory, shardIndex) {
  const rows = JSON.parse(readGzipFile(getStreetsPath(directory, shardIndex)));
  const bytes = readGzipFile(getBuildingsPath(directory, shardIndex));
  const fieldCount = bytes.length / Int32Array.BYTES_PER_ELEMENT;
  const fields = new Int32Array(bytes.buffer, bytes.byteOffset, fieldCount);

  const streetsByKey = new Map();
  let startOffset = 0;
  for (const [streetKey, areaIndex, isRoad, buildingCount] of rows) {
    const endOffset = startOffset + buildingCount * FIELDS_PER_BUILDING;
    const street = { areaIndex, isRoad, fields, startOffset, endOffset };
    streetsByKey.set(streetKey, (streetsByKey.get(streetKey) ?? []).concat(street));
    startOffset = endOffset;
  }
  return streetsByKey;
}

/** Returns the buildings of a street from `readShard` whose main number is in the closed range. */
function getBuildings({ fields, startOffset, endOffset }, minMainNumber, maxMainNumber) {
  const buildings = [];
  for (let offset = startOffset; offset < endOffset; offset += FIELDS_PER_BUILDING) {
    const mainNumber = Math.floor(fields[offset] / SUB_NUMBER_BASE);
    if (mainNumber < minMainNumber || mainNumber > maxMainNumber) continue;
    buildings.push({
      mainNumber,
      subNumber: fields[offset] % SUB_NUMBER_BASE,
      lat: fields[offset + 1] / COORDINATE_SCALE,
      lng: fields[offset + 2] / COORDINATE_SCALE,
    });
  }
  return buildings;
}

module.exports = {
  DEFAULT_INDEX_DIRECTORY,
  SHARD_COUNT,
  getBuildings,
  getShardIndex,
  getStreetKey,
  readManifest,
  readShard,
  writeManifest,
  writeShard,
};
