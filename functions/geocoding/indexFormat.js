/**
 * The address index's files, shared by the builder and the geocoder.
 *
 * A "street" is one road, or one 동 or 리 of lot addresses, within one area. Streets are sharded by
 * name, so an address without a province needs no more shards than a complete one.
 *
 *   manifest.json.gz  { formatVersion, sourceFiles, addressCount, areas }
 *   N.bin.gz          The streets of shard N, as shardCodec.js encodes them
 */
const fs = require('node:fs');
const path = require('node:path');
const { gunzipSync, gzipSync } = require('node:zlib');
const { decodeShard, encodeShard } = require('./shardCodec');

const DEFAULT_INDEX_DIRECTORY = path.join(__dirname, '..', 'address-index');
const FORMAT_VERSION = 1;
const SHARD_COUNT = 256;

const getManifestPath = (directory) => path.join(directory, 'manifest.json.gz');
const getShardPath = (directory, shardIndex) => path.join(directory, `${shardIndex}.bin.gz`);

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

function hasManifest(directory) {
  return fs.existsSync(getManifestPath(directory));
}

/** Returns null if `directory` holds no index of this format. */
function readManifest(directory) {
  if (!hasManifest(directory)) return null;
  const manifest = JSON.parse(readGzipFile(getManifestPath(directory)));
  return manifest.formatVersion === FORMAT_VERSION ? manifest : null;
}

function writeShard(directory, shardIndex, streetsByKey) {
  writeGzipFile(getShardPath(directory, shardIndex), encodeShard(streetsByKey));
}

function readShard(directory, shardIndex) {
  return decodeShard(readGzipFile(getShardPath(directory, shardIndex)));
}

module.exports = {
  DEFAULT_INDEX_DIRECTORY,
  SHARD_COUNT,
  getShardIndex,
  getStreetKey,
  hasManifest,
  readManifest,
  readShard,
  writeManifest,
  writeShard,
};
