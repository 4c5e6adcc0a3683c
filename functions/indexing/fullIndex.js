/** Defines a full address index, the only kind that may be deployed, and says how to build one. */
const { PROVINCES } = require('../geocoding/areaNames');

/** Far above any sample, and below what the nationwide dataset yields. */
const MIN_ADDRESS_COUNT = 500_000;

const FULL_INDEX_INSTRUCTIONS = `To build the full index, download and unzip 소상공인시장진흥공단 상가(상권)정보
(data.go.kr/data/15083033), then run:
  npm run build:address-index -- <directory of the CSV files>`;

/** Returns the reason why `manifest` does not describe a full index, or null if it does. */
function getCoverageError(manifest) {
  if (!manifest) return 'There is no address index.';
  if (manifest.addressCount < MIN_ADDRESS_COUNT) {
    return `The address index has ${manifest.addressCount} addresses; a full one has at least ${MIN_ADDRESS_COUNT}.`;
  }
  const missingProvinces = PROVINCES.filter(
    (province) => !manifest.areas.some((area) => area.startsWith(province)),
  );
  return missingProvinces.length > 0
    ? `The address index lacks ${missingProvinces.join(', ')}.`
    : null;
}

module.exports = { FULL_INDEX_INSTRUCTIONS, getCoverageError };
