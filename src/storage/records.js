import * as v from 'valibot';

const SCHEMA_VERSION = 1;

const QUARANTINE_PREFIX = 'unreadable:';

function createCodec(schema) {
  const envelopeSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({schemaVersion: v.literal(SCHEMA_VERSION), data: schema}),
  );
  return {
    encode: value =>
      JSON.stringify({
        schemaVersion: SCHEMA_VERSION,
        data: v.parse(schema, value),
      }),
    /** Returns `undefined` for malformed text, another schema version or invalid fields. */
    decode(text) {
      const result = v.safeParse(envelopeSchema, text);
      return result.success ? result.output.data : undefined;
    },
  };
}

async function readValues(keyValueStore, codec, keys) {
  const texts = keys.length > 0 ? await keyValueStore.getMany(keys) : {};
  const values = [];
  const unreadableKeys = [];
  for (const key of keys) {
    const value = codec.decode(texts[key]);
    if (value !== undefined) {
      values.push(value);
    } else if (texts[key] !== null) {
      unreadableKeys.push(key);
    }
  }
  return {values, unreadableKeys};
}

/** Resolves the texts that store `value`. Unreadable text at `key` moves to a quarantine key. */
async function prepareTexts(keyValueStore, codec, key, value) {
  const texts = {[key]: codec.encode(value)};
  const previousText = await keyValueStore.getItem(key);
  if (previousText !== null && codec.decode(previousText) === undefined) {
    texts[`${QUARANTINE_PREFIX}${key}:${Date.now()}`] = previousText;
  }
  return texts;
}

async function writeValue(keyValueStore, codec, key, value) {
  await keyValueStore.setMany(
    await prepareTexts(keyValueStore, codec, key, value),
  );
}

/** Declares one stored value. `read` resolves `{value, unreadableKeys}`. */
export function defineRecord({key, schema, defaultValue}) {
  const codec = createCodec(schema);
  return {
    defaultValue,
    async read(keyValueStore) {
      const {values, unreadableKeys} = await readValues(keyValueStore, codec, [
        key,
      ]);
      return {value: values[0] ?? defaultValue, unreadableKeys};
    },
    write: (keyValueStore, value) =>
      writeValue(keyValueStore, codec, key, value),
  };
}

/**
 * Declares values stored one per key, at `<name>:<value.id>`.
 * `readMany` and `readAll` resolve `{values, unreadableKeys}`. `prepareWrite`
 * resolves the texts for `setMany`, so that several values share one transaction.
 */
export function defineCollection({name, schema}) {
  const codec = createCodec(schema);
  const keyPrefix = `${name}:`;
  const getKey = id => keyPrefix + id;

  async function listIds(keyValueStore) {
    const keys = await keyValueStore.getAllKeys();
    return keys
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length));
  }

  function readMany(keyValueStore, ids) {
    return readValues(keyValueStore, codec, ids.map(getKey));
  }

  return {
    keyPrefix,
    listIds,
    readMany,
    readAll: async keyValueStore =>
      readMany(keyValueStore, await listIds(keyValueStore)),
    write: (keyValueStore, value) =>
      writeValue(keyValueStore, codec, getKey(value.id), value),
    prepareWrite: (keyValueStore, value) =>
      prepareTexts(keyValueStore, codec, getKey(value.id), value),
    remove: (keyValueStore, ids) => keyValueStore.removeMany(ids.map(getKey)),
  };
}

/** An ISO 8601 instant, as `Date#toISOString` writes it. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
