/** The builder's inputs, its errors, and the previous index after a failure. */
import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { buildAddressIndex } from '@/functions/indexing/buildAddressIndex';
import {
  STORE_ROW,
  buildTestIndex,
  createDirectory,
  formatCsv,
  geocodeWithIndex,
  getExactResult,
} from './indexFixtures';

const CSV = formatCsv([STORE_ROW]);
const BUSAN_ROW = { roadAddress: '부산광역시 동구 중앙대로 206', lat: 35.1152, lng: 129.0415 };
const CP949_BYTES = Buffer.from('c1f6b9f8c1d6bcd2', 'hex');

const geocodeStore = (indexDirectory) => geocodeWithIndex(indexDirectory, STORE_ROW.roadAddress);

function createFile(fileName, content) {
  return join(createDirectory({ [fileName]: content }), fileName);
}

test.each([
  ['a gzip file', 'stores.csv.gz', gzipSync(CSV)],
  ['a byte order mark', 'stores.csv', `\ufeff${CSV}`],
  ['mixed line ends and blank lines', 'stores.csv', `${CSV.replace('\n', '\r\n')}\n  \n`],
  [
    'quoted, reordered and extra columns',
    'stores.csv',
    `"위도","상호명","도로명주소","경도","지번주소"\n37.551,"빵, ""달빛""","${STORE_ROW.roadAddress}",126.9139,""`,
  ],
])('reads %s', async (description, fileName, content) => {
  const indexDirectory = createDirectory();
  await buildAddressIndex(createFile(fileName, content), indexDirectory);
  expect(geocodeStore(indexDirectory)).toEqual(getExactResult(STORE_ROW));
});

test('reads every CSV file of a directory and ignores other files', async () => {
  const inputDirectory = createDirectory({
    '서울.csv': CSV,
    '부산.csv': formatCsv([BUSAN_ROW]),
    '안내.txt': '파일 열람 방법',
  });
  const summary = await buildAddressIndex(inputDirectory, createDirectory());
  expect(summary).toEqual({ rowCount: 2, skippedRowCount: 0, addressCount: 3 });
});

test.each([
  ['an empty coordinate', { lat: '' }],
  ['swapped coordinates', { lat: BUSAN_ROW.lng, lng: BUSAN_ROW.lat }],
  ['an address without a number', { roadAddress: '부산광역시 동구 중앙대로' }],
])('skips and counts a row with %s', async (description, overrides) => {
  const inputPath = createFile(
    'stores.csv',
    formatCsv([STORE_ROW, { ...BUSAN_ROW, ...overrides }]),
  );
  const summary = await buildAddressIndex(inputPath, createDirectory());
  expect(summary).toEqual({ rowCount: 2, skippedRowCount: 1, addressCount: 2 });
});

test('ignores an outlier among the rows of one address', async () => {
  const indexDirectory = await buildTestIndex([{ ...STORE_ROW, lat: 36 }, STORE_ROW, STORE_ROW]);
  expect(geocodeStore(indexDirectory)).toEqual(getExactResult(STORE_ROW));
});

test('omits an address whose rows have no majority location', async () => {
  const indexDirectory = await buildTestIndex([{ ...STORE_ROW, lat: 36 }, STORE_ROW, BUSAN_ROW]);
  expect(geocodeStore(indexDirectory)).toBeNull();
});

test('replaces the previous index', async () => {
  const indexDirectory = await buildTestIndex([{ ...STORE_ROW, lat: 36 }]);
  await buildAddressIndex(createFile('stores.csv', CSV), indexDirectory);
  expect(geocodeStore(indexDirectory)).toEqual(getExactResult(STORE_ROW));
});

test.each([
  ['a missing column', 'stores.csv', CSV.replace('위도', 'y'), /stores\.csv: missing column 위도/],
  ['an empty file', 'stores.csv', '', /stores\.csv: the file is empty/],
  ['a file that is not UTF-8', 'stores.csv', CP949_BYTES, /stores\.csv: .*utf-8/],
  ['a truncated row', 'stores.csv', `${CSV}\n서울특별시`, /stores\.csv: .*line 3/],
  [
    'a truncated gzip file',
    'stores.csv.gz',
    gzipSync(CSV).subarray(0, 40),
    /stores\.csv\.gz: unexpected end/,
  ],
  ['a file without rows', 'stores.csv', formatCsv([]), /No row of .*stores\.csv/],
  ['a ZIP file', 'stores.zip', 'PK', /No \.csv or \.csv\.gz file at .*stores\.zip/],
])('rejects %s and names the cause', async (description, fileName, content, expectedMessage) => {
  const build = buildAddressIndex(createFile(fileName, content), createDirectory());
  await expect(build).rejects.toThrow(expectedMessage);
});

test('leaves only the previous index when a later file fails', async () => {
  const indexDirectory = await buildTestIndex([STORE_ROW]);
  const inputDirectory = createDirectory({ '1.csv': formatCsv([BUSAN_ROW]), '2.csv': '상호명' });

  await expect(buildAddressIndex(inputDirectory, indexDirectory)).rejects.toThrow('2.csv');

  expect(geocodeStore(indexDirectory)).toEqual(getExactResult(STORE_ROW));
  expect(readdirSync(dirname(indexDirectory))).toEqual(['index']);
});

test('refuses to replace a directory of unrelated files', async () => {
  const directory = createDirectory({ 'stores.csv': CSV });
  await expect(buildAddressIndex(directory, directory)).rejects.toThrow('neither empty nor');
  expect(readdirSync(directory)).toEqual(['stores.csv']);
});
