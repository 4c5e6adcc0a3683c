/**
 * Gives the Functions emulator an address index: keeps one that was built from the dataset, and
 * otherwise builds one from the sample, whose coordinates are model-written and approximate.
 */
const path = require('node:path');
const { DEFAULT_INDEX_DIRECTORY, readManifest } = require('../../functions/geocoding/indexFormat');
const { buildAddressIndex } = require('../../functions/indexing/buildAddressIndex');
const { FULL_INDEX_INSTRUCTIONS } = require('../../functions/indexing/fullIndex');

const SAMPLE_FILE_NAME = 'sampleAddresses.csv';

async function ensureAddressIndex(indexDirectory = DEFAULT_INDEX_DIRECTORY) {
  const manifest = readManifest(indexDirectory);
  if (manifest && !manifest.sourceFiles.includes(SAMPLE_FILE_NAME)) {
    console.log(`Using the existing address index (${manifest.addressCount} addresses).`);
    return;
  }
  const samplePath = path.join(__dirname, SAMPLE_FILE_NAME);
  const { rowCount } = await buildAddressIndex(samplePath, indexDirectory);
  console.log(`Using the sample address index (${rowCount} demo stores and landmarks).`);
  console.log(FULL_INDEX_INSTRUCTIONS);
}

ensureAddressIndex(process.argv[2]);
