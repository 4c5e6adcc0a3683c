/** Temporary CSV files and indexes for the geocoder's tests. Every coordinate is synthetic. */
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createGeocoder } from '@/functions/geocoding/createGeocoder';
import { buildAddressIndex } from '@/functions/indexing/buildAddressIndex';

export const STORE_ROW = {
  lotAddress: '서울특별시 마포구 서교동 490',
  roadAddress: '서울특별시 마포구 양화로 45',
  lat: 37.551,
  lng: 126.9139,
};

const rootDirectory = mkdtempSync(join(tmpdir(), 'postdue-test-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Returns a new directory that holds `contentsByFileName`. */
export function createDirectory(contentsByFileName = {}) {
  const directory = mkdtempSync(join(rootDirectory, 'directory-'));
  for (const [fileName, content] of Object.entries(contentsByFileName)) {
    writeFileSync(join(directory, fileName), content);
  }
  return directory;
}

export function formatCsv(rows) {
  const lines = rows.map((row) => [row.lotAddress, row.roadAddress, row.lng, row.lat].join(','));
  return ['지번주소,도로명주소,경도,위도', ...lines].join('\n');
}

/** Returns the directory of a new index of `rows`. */
export async function buildTestIndex(rows) {
  const indexDirectory = join(createDirectory(), 'index');
  await buildAddressIndex(createDirectory({ 'stores.csv': formatCsv(rows) }), indexDirectory);
  return indexDirectory;
}

export function geocodeWithIndex(indexDirectory, address) {
  return createGeocoder(indexDirectory).geocodeAddress(address);
}

export const getExactResult = ({ lat, lng }) => ({ lat, lng, isApproximate: false });

/** Returns { status, stdout, stderr }. `scriptPath` is relative to the repository. */
export function runScript(scriptPath, ...scriptArguments) {
  const nodeArguments = [require.resolve(`@/${scriptPath}`), ...scriptArguments];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}
