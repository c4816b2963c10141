import {createOutcomeSwitch} from './outcomeSwitch';

/** A map whose reads or writes can be made to fail. `onChange(items)` follows each write. */
function createFaultyMap({initialItems = {}, onChange} = {}) {
  const outcomeSwitch = createOutcomeSwitch([
    'working',
    'writeFails',
    'readFails',
  ]);
  const items = new Map(Object.entries(initialItems));

  function assertOutcomeIsNot(outcome) {
    if (outcomeSwitch.getOutcome() === outcome) {
      throw new Error(`Simulated storage failure: outcome=${outcome}`);
    }
  }

  return {
    outcomeSwitch,
    async read(getValue) {
      assertOutcomeIsNot('readFails');
      return getValue(items);
    },
    async write(changeItems) {
      assertOutcomeIsNot('writeFails');
      changeItems(items);
      onChange?.(items);
    },
  };
}

export function createFakeKeyValueStore(persistence) {
  const {outcomeSwitch, read, write} = createFaultyMap(persistence);
  return {
    ...outcomeSwitch,
    getAllKeys: () => read(items => [...items.keys()]),
    getItem: key => read(items => items.get(key) ?? null),
    getMany: keys =>
      read(items =>
        Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
      ),
    setMany: texts =>
      write(items =>
        Object.entries(texts).forEach(([key, text]) => items.set(key, text)),
      ),
    removeMany: keys => write(items => keys.forEach(key => items.delete(key))),
  };
}

export function createFakeKeychain(persistence) {
  const {outcomeSwitch, read, write} = createFaultyMap(persistence);
  return {
    ...outcomeSwitch,
    listPasswordRefs: () => read(items => [...items.keys()]),
    getPassword: passwordRef => read(items => items.get(passwordRef) ?? null),
    setPassword: (passwordRef, password) =>
      write(items => items.set(passwordRef, password)),
    deletePassword: passwordRef => write(items => items.delete(passwordRef)),
  };
}
