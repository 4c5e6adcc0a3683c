/** Streams the address and coordinate columns of the 상가(상권)정보 dataset's CSV files. */
const fs = require('node:fs');
const path = require('node:path');
const { pipeline } = require('node:stream/promises');
const { createGunzip } = require('node:zlib');
const { parse } = require('csv-parse');

const REQUIRED_COLUMNS = ['지번주소', '도로명주소', '경도', '위도'];
const CSV_OPTIONS = { record_delimiter: ['\r\n', '\n', '\r'], skip_empty_lines: true, ltrim: true };
const CSV_FILE_NAME = /\.csv(\.gz)?$/i;
const GZIP_FILE_NAME = /\.gz$/i;

/** Returns `inputPath` itself if it is a file, or the CSV files in it if it is a directory. */
function listInputFiles(inputPath) {
  const filePaths = fs.statSync(inputPath).isDirectory()
    ? fs.readdirSync(inputPath).map((fileName) => path.join(inputPath, fileName))
    : [inputPath];
  const csvPaths = filePaths.filter((filePath) => CSV_FILE_NAME.test(filePath));
  if (csvPaths.length === 0) throw new Error(`No .csv or .csv.gz file at ${inputPath}`);
  return csvPaths.sort();
}

async function* decodeUtf8(chunks) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

function getColumnIndexes(header) {
  const columnNames = header.map((name) => name.normalize().trim());
  const missingColumns = REQUIRED_COLUMNS.filter((name) => !columnNames.includes(name));
  if (missingColumns.length > 0) {
    throw new Error(
      `missing column ${missingColumns.join(', ')}. The first row must be a comma-separated header.`,
    );
  }
  return REQUIRED_COLUMNS.map((name) => columnNames.indexOf(name));
}

/** Calls `onRow({ lotAddress, roadAddress, lat, lng })` for each row of `filePath`. */
async function readAddressRows(filePath, onRow) {
  let columnIndexes;

  function handleRecord(record) {
    if (!columnIndexes) {
      columnIndexes = getColumnIndexes(record);
      return;
    }
    const [lotAddress, roadAddress, lng, lat] = columnIndexes.map((index) => record[index]);
    onRow({ lotAddress, roadAddress, lat: Number(lat), lng: Number(lng) });
  }

  try {
    await pipeline(
      fs.createReadStream(filePath),
      ...(GZIP_FILE_NAME.test(filePath) ? [createGunzip()] : []),
      decodeUtf8,
      parse({ ...CSV_OPTIONS, on_record: handleRecord }).resume(),
    );
    if (!columnIndexes) throw new Error('the file is empty.');
  } catch (cause) {
    throw new Error(`Cannot read ${filePath}: ${cause.message}`, { cause });
  }
}

module.exports = { listInputFiles, readAddressRows };
