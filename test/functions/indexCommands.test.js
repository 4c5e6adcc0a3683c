/** The three scripts around the index, run as processes: build, predeploy check and dev setup. */
import { PROVINCES } from '@/functions/geocoding/areaNames';
import { readManifest, writeManifest } from '@/functions/geocoding/indexFormat';
import {
  STORE_ROW,
  buildTestIndex,
  createDirectory,
  formatCsv,
  geocodeWithIndex,
  runScript,
} from './indexFixtures';

const BUILD_COMMAND = 'npm run build:address-index';

const matchFailure = (message) => ({ status: 1, stderr: expect.stringContaining(message) });

describe('buildIndexCommand', () => {
  const runBuild = (...paths) => runScript('functions/indexing/buildIndexCommand', ...paths);

  test('prints its progress and a summary', () => {
    const inputDirectory = createDirectory({ 'stores.csv': formatCsv([STORE_ROW]) });
    expect(runBuild(inputDirectory, createDirectory())).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/Reading .*stores\.csv.*Indexed 2 addresses/s),
    });
  });

  test('prints its usage without an inputPath', () => {
    expect(runBuild()).toMatchObject(matchFailure(`Usage: ${BUILD_COMMAND}`));
  });

  test('names an inputPath that does not exist', () => {
    expect(runBuild('missing.csv', createDirectory())).toMatchObject(matchFailure('missing.csv'));
  });
});

describe('checkIndexCommand', () => {
  function runCheck(manifest) {
    const indexDirectory = createDirectory();
    if (manifest) writeManifest(indexDirectory, manifest);
    return runScript('functions/indexing/checkIndexCommand', indexDirectory);
  }

  test('fails without an index and says how to build one', () => {
    expect(runCheck(null)).toMatchObject(matchFailure(BUILD_COMMAND));
  });

  test('fails for a sample of every province', () => {
    const result = runCheck({ addressCount: 50, areas: PROVINCES });
    expect(result).toMatchObject(matchFailure('has 50 addresses'));
  });

  test('names a province that a large index lacks', () => {
    const areas = PROVINCES.filter((province) => province !== '경기도');
    const result = runCheck({ addressCount: 2_000_000, areas });
    expect(result).toMatchObject(matchFailure('lacks 경기도'));
  });

  test('passes for a large index of every province', () => {
    expect(runCheck({ addressCount: 2_000_000, areas: PROVINCES }).status).toBe(0);
  });
});

describe('ensureAddressIndex', () => {
  const runEnsure = (directory) => runScript('dev/addresses/ensureAddressIndex', directory);

  test('builds a sample index that locates a demo store', () => {
    const indexDirectory = createDirectory();
    runEnsure(indexDirectory);
    const location = geocodeWithIndex(indexDirectory, '전북 전주시 완산구 태조로 44');
    expect(location).toEqual({ lat: 35.8151, lng: 127.1499, isApproximate: false });
  });

  test('says how to build the full index for as long as the sample is in use', () => {
    const indexDirectory = createDirectory();
    runEnsure(indexDirectory);
    expect(runEnsure(indexDirectory).stdout).toContain(BUILD_COMMAND);
  });

  test('keeps an index that was built from other data', async () => {
    const indexDirectory = await buildTestIndex([STORE_ROW]);
    expect(runEnsure(indexDirectory).status).toBe(0);
    expect(readManifest(indexDirectory).sourceFiles).toEqual(['stores.csv']);
  });
});
