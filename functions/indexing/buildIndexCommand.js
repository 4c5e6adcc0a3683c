/** The command line of `npm run build:address-index`. */
const { DEFAULT_INDEX_DIRECTORY } = require('../geocoding/indexFormat');
const { buildAddressIndex } = require('./buildAddressIndex');

async function runCommand([inputPath, outputDirectory = DEFAULT_INDEX_DIRECTORY]) {
  if (!inputPath) {
    throw new Error('Usage: npm run build:address-index -- <inputPath> [outputDirectory]');
  }
  const { rowCount, skippedRowCount, addressCount } = await buildAddressIndex(
    inputPath,
    outputDirectory,
    console.log,
  );
  console.log(`Indexed ${addressCount} addresses from ${rowCount} rows in ${outputDirectory}`);
  if (skippedRowCount > 0) {
    console.warn(`Skipped ${skippedRowCount} rows without a valid address or coordinates.`);
  }
}

runCommand(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
