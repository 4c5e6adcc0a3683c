/**
 * Builds the address index in a temporary directory and renames it into position, so that a failed
 * build leaves the previous index intact.
 */
const fs = require('node:fs');
const path = require('node:path');
const { SHARD_COUNT, hasManifest, writeManifest, writeShard } = require('../geocoding/indexFormat');
const { createPartitions } = require('./createPartitions');
const { groupStreets } = require('./groupStreets');
const { parseRow } = require('./parseRow');
const { listInputFiles, readAddressRows } = require('./readAddressRows');

const PROGRESS_INTERVAL_ROWS = 100_000;

/** The build replaces `outputDirectory`, which must never delete unrelated files. */
function assertReplaceable(outputDirectory) {
  const hasFiles = fs.existsSync(outputDirectory) && fs.readdirSync(outputDirectory).length > 0;
  if (hasFiles && !hasManifest(outputDirectory)) {
    throw new Error(`outputDirectory ${outputDirectory} is neither empty nor an address index.`);
  }
}

async function partitionRows(filePaths, partitions, onProgress) {
  const areaIndexes = new Map();
  let rowCount = 0;
  let skippedRowCount = 0;
  for (const filePath of filePaths) {
    onProgress(`Reading ${filePath}`);
    await readAddressRows(filePath, (row) => {
      const entries = parseRow(row);
      for (const { area, streetKey, isRoad, building } of entries) {
        if (!areaIndexes.has(area)) areaIndexes.set(area, areaIndexes.size);
        partitions.addEntry({ streetKey, areaIndex: areaIndexes.get(area), isRoad, building });
      }
      rowCount += 1;
      if (entries.length === 0) skippedRowCount += 1;
      if (rowCount % PROGRESS_INTERVAL_ROWS === 0) onProgress(`Read ${rowCount} rows`);
    });
  }
  return { areas: [...areaIndexes.keys()], rowCount, skippedRowCount };
}

/** Returns the number of distinct addresses written. */
async function writeShards(partitions, indexDirectory) {
  let addressCount = 0;
  fs.mkdirSync(indexDirectory);
  for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
    const streetsByKey = groupStreets(await partitions.readEntries(shardIndex));
    writeShard(indexDirectory, shardIndex, streetsByKey);
    for (const street of [...streetsByKey.values()].flat()) addressCount += street.buildings.length;
  }
  return addressCount;
}

/** Returns { rowCount, skippedRowCount, addressCount }. `onProgress` receives lines of text. */
async function buildAddressIndex(inputPath, outputDirectory, onProgress = () => {}) {
  const filePaths = listInputFiles(inputPath);
  assertReplaceable(outputDirectory);
  fs.mkdirSync(path.dirname(outputDirectory), { recursive: true });
  // A sibling is on the same file system, which `renameSync` requires.
  const temporaryDirectory = fs.mkdtempSync(`${path.resolve(outputDirectory)}.tmp-`);
  const stagingDirectory = path.join(temporaryDirectory, 'staging');

  try {
    const partitions = createPartitions(temporaryDirectory);
    const { areas, ...rowCounts } = await partitionRows(filePaths, partitions, onProgress);
    onProgress(`Writing ${SHARD_COUNT} shards`);
    const addressCount = await writeShards(partitions, stagingDirectory);
    if (addressCount === 0) {
      throw new Error(`No row of ${inputPath} has an address and WGS84 coordinates in Korea.`);
    }
    const sourceFiles = filePaths.map((filePath) => path.basename(filePath));
    writeManifest(stagingDirectory, { sourceFiles, addressCount, areas });

    if (fs.existsSync(outputDirectory)) {
      fs.renameSync(outputDirectory, path.join(temporaryDirectory, 'previous'));
    }
    fs.renameSync(stagingDirectory, outputDirectory);
    return { ...rowCounts, addressCount };
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}

module.exports = { buildAddressIndex };
