/**
 * One user's records and cursors in AsyncStorage. Each record has its own key, because Android
 * cannot read back a large value and because one corrupt value must not hide the others.
 */
import { SETTINGS_PATH } from './recordPaths';

const FORMAT_VERSION = 1;
const CURSOR_PREFIX = 'cursors/';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function isValidRecord(path, value) {
  if (!Number.isInteger(value?.updatedAt)) return false;
  if (path === SETTINGS_PATH) return typeof value.reminderTime === 'string';
  if (value.deletedAt !== null) return Number.isInteger(value.deletedAt);
  return typeof value.title === 'string' && typeof value.deadline === 'string';
}

export function createRecordStorage(storage, uid) {
  const keyPrefix = `postdue/v${FORMAT_VERSION}/${uid}/`;
  const cursorKeyPrefix = keyPrefix + CURSOR_PREFIX;

  async function findKeys(prefix) {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  async function removeKeys(keys) {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  /** Resolves to records by path, cursors by collection name, and the paths of corrupt records. */
  async function readAll() {
    const keys = await findKeys(keyPrefix);
    const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
    const records = new Map();
    const cursors = new Map();
    const corruptPaths = [];
    for (const [key, text] of entries) {
      const path = key.slice(keyPrefix.length);
      const value = parseJson(text);
      if (path.startsWith(CURSOR_PREFIX)) {
        cursors.set(path.slice(CURSOR_PREFIX.length), Number.isInteger(value) ? value : 0);
      } else if (isValidRecord(path, value)) {
        records.set(path, value);
      } else {
        corruptPaths.push(path);
      }
    }
    return { records, cursors, corruptPaths };
  }

  return {
    readAll,
    writeRecords: (recordsByPath) =>
      storage.multiSet(
        Array.from(recordsByPath, ([path, record]) => [keyPrefix + path, JSON.stringify(record)]),
      ),
    writeCursor: (collectionName, cursor) =>
      storage.setItem(cursorKeyPrefix + collectionName, JSON.stringify(cursor)),
    removeRecords: (paths) => removeKeys(paths.map((path) => keyPrefix + path)),
    removeCursors: async () => removeKeys(await findKeys(cursorKeyPrefix)),
    removeAll: async () => removeKeys(await findKeys(keyPrefix)),
  };
}
