import * as v from 'valibot';

import {createFakeKeyValueStore} from '../../dev/fakeStorage';
import {defineCollection, defineRecord} from '../../src/storage/records';

const record = defineRecord({
  key: 'counter',
  schema: v.number(),
  defaultValue: 0,
});
const collection = defineCollection({
  name: 'item',
  schema: v.object({id: v.string()}),
});

const createStoreWith = initialItems => createFakeKeyValueStore({initialItems});

test('a missing record reads as its default and is not reported', async () => {
  expect(await record.read(createStoreWith({}))).toEqual({
    value: 0,
    unreadableKeys: [],
  });
});

test('a record is written with the schema version', async () => {
  const keyValueStore = createStoreWith({});

  await record.write(keyValueStore, 7);

  expect(await keyValueStore.getItem('counter')).toBe(
    '{"schemaVersion":1,"data":7}',
  );
});

test.each([
  ['malformed JSON', '{"schemaVer'],
  ['a newer schema version', '{"schemaVersion":2,"data":7}'],
  ['an invalid field', '{"schemaVersion":1,"data":"seven"}'],
])('a record with %s is reported', async (description, text) => {
  expect(
    (await record.read(createStoreWith({counter: text}))).unreadableKeys,
  ).toEqual(['counter']);
});

test('writing to the key of an unreadable record keeps its text', async () => {
  const keyValueStore = createStoreWith({counter: 'unreadable text'});

  await record.write(keyValueStore, 7);

  const texts = await keyValueStore.getMany(await keyValueStore.getAllKeys());
  expect(Object.values(texts)).toContain('unreadable text');
});

test('a value that could not be read back is not written', async () => {
  const keyValueStore = createStoreWith({});

  await expect(record.write(keyValueStore, 'seven')).rejects.toThrow();
  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

test('one unreadable value does not hide the rest of a collection', async () => {
  const keyValueStore = createStoreWith({'item:broken': '{'});
  await collection.write(keyValueStore, {id: 'valid'});

  expect(await collection.readAll(keyValueStore)).toEqual({
    values: [{id: 'valid'}],
    unreadableKeys: ['item:broken'],
  });
});
