const QUARANTINE_PREFIX = 'quarantine:';

/**
 * Versioned records in the key-value store. A `format` is `{version, schema}` with a zod schema.
 * A record that fails validation moves to a quarantine key, and then reads as missing.
 */
export function createRecords({ keyValueStore, clock, onQuarantine }) {
  function decodeRecord(text, format) {
    const { version, value } = JSON.parse(text);
    if (version !== format.version) {
      throw new Error(`Record version is ${version}; expected ${format.version}`);
    }
    return format.schema.parse(value);
  }

  async function quarantineRecord(key, text, error) {
    const quarantineKey = `${QUARANTINE_PREFIX}${clock.getDate().getTime()}:${key}`;
    await keyValueStore.multiSet([[quarantineKey, text]]);
    await keyValueStore.multiRemove([key]);
    onQuarantine(key, error);
  }

  /** Resolves to the values of those `keys` that hold a valid record, in order. */
  async function readMany(keys, format) {
    const values = [];
    for (const [key, text] of await keyValueStore.multiGet(keys)) {
      if (text === null) continue;
      try {
        values.push(decodeRecord(text, format));
      } catch (error) {
        await quarantineRecord(key, text, error);
      }
    }
    return values;
  }

  async function listKeys(prefix) {
    return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  /** Writes `[key, format, value]` entries in one batch. */
  async function writeMany(entries) {
    await keyValueStore.multiSet(
      entries.map(([key, { version, schema }, value]) => [
        key,
        JSON.stringify({ version, value: schema.parse(value) }),
      ])
    );
  }

  return {
    /** Resolves to the record's value, or `null`. */
    read: async (key, format) => (await readMany([key], format))[0] ?? null,
    readMany,
    readAll: async (prefix, format) => readMany(await listKeys(prefix), format),
    write: (key, format, value) => writeMany([[key, format, value]]),
    writeMany,
    remove: (key) => keyValueStore.multiRemove([key]),
    removeAll: async (prefix) => keyValueStore.multiRemove(await listKeys(prefix)),
  };
}
