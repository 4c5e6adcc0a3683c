/** AsyncStorage in memory, with controls that make its reads or writes fail. */

export function createMemoryStorage() {
  const values = new Map();
  let areReadsFailing = false;
  let areWritesFailing = false;

  function assertReadable() {
    if (areReadsFailing) throw new Error('Storage read failed');
  }

  function assertWritable() {
    if (areWritesFailing) throw new Error('Storage write failed');
  }

  async function multiGet(keys) {
    assertReadable();
    return keys.map((key) => [key, values.get(key) ?? null]);
  }

  async function multiSet(entries) {
    assertWritable();
    // AsyncStorage has the same check.
    if (entries.length === 0) throw new Error('multiSet requires at least one entry');
    entries.forEach(([key, value]) => values.set(key, value));
  }

  async function multiRemove(keys) {
    assertWritable();
    keys.forEach((key) => values.delete(key));
  }

  return {
    multiGet,
    multiSet,
    multiRemove,
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    async getItem(key) {
      const [[, value]] = await multiGet([key]);
      return value;
    },
    async getAllKeys() {
      assertReadable();
      return [...values.keys()];
    },

    failReads() {
      areReadsFailing = true;
    },
    failWrites() {
      areWritesFailing = true;
    },
    clearFailures() {
      areReadsFailing = false;
      areWritesFailing = false;
    },
  };
}
