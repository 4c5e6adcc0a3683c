/** The predeploy hook: fails unless the index (optional argument: its directory) is a full one. */
const { DEFAULT_INDEX_DIRECTORY, readManifest } = require('../geocoding/indexFormat');
const { FULL_INDEX_INSTRUCTIONS, getCoverageError } = require('./fullIndex');

const [indexDirectory = DEFAULT_INDEX_DIRECTORY] = process.argv.slice(2);
const coverageError = getCoverageError(readManifest(indexDirectory));

if (coverageError) {
  console.error(`Cannot deploy the functions. ${coverageError}\n${FULL_INDEX_INSTRUCTIONS}`);
  process.exitCode = 1;
}
