import fc from 'fast-check';

import {
  CHARACTER_SETS,
  generatePassword,
} from '../../../src/core/passwords/generator';

const anyOptions = fc.record({
  length: fc.integer({min: 8, max: 64}),
  setNames: fc.subarray(Object.keys(CHARACTER_SETS), {minLength: 1}),
  avoidsLookAlikes: fc.boolean(),
});

function checkProperty(predicate) {
  fc.assert(fc.property(anyOptions, predicate), {seed: 1, numRuns: 500});
}

afterEach(() => jest.restoreAllMocks());

test('a password has the requested length', () => {
  checkProperty(options => {
    expect(generatePassword(options)).toHaveLength(options.length);
  });
});

test('a password uses exactly the chosen sets', () => {
  checkProperty(options => {
    const password = generatePassword(options);
    const usedSetNames = Object.keys(CHARACTER_SETS).filter(name =>
      [...password].some(character => CHARACTER_SETS[name].includes(character)),
    );

    expect(usedSetNames).toEqual(options.setNames);
  });
});

test('avoidsLookAlikes leaves out confusable characters', () => {
  checkProperty(options => {
    expect(generatePassword({...options, avoidsLookAlikes: true})).not.toMatch(
      /[0Oo1Il]/,
    );
  });
});

test('bytes that would cause modulo bias are discarded', () => {
  jest
    .spyOn(crypto, 'getRandomValues')
    .mockReturnValueOnce(Uint8Array.of(250, 251, 252, 253, 254, 255, 249, 248))
    .mockReturnValueOnce(new Uint8Array(8).fill(7));

  expect(generatePassword({length: 8, setNames: ['digits']})).toBe('98777777');
});

test.each([7, 65])('length %i is refused', length => {
  expect(() => generatePassword({length, setNames: ['digits']})).toThrow(
    RangeError,
  );
});
