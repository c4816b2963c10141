import * as v from 'valibot';

import {assertHttpSuccess, parseJsonBody} from '../../src/core/http';

const schema = v.object({count: v.number()});

test('assertHttpSuccess accepts 200', () => {
  expect(() => assertHttpSuccess({statusCode: 200})).not.toThrow();
});

test.each([
  [404, 'httpError'],
  [429, 'rateLimited'],
  [503, 'httpError'],
])('assertHttpSuccess reports %i as %s', (statusCode, code) => {
  expect(() => assertHttpSuccess({statusCode})).toThrow(
    expect.objectContaining({code, details: {statusCode}}),
  );
});

test('parseJsonBody returns the fields in schema', () => {
  expect(parseJsonBody('{"count": 2, "extra": 1}', schema)).toEqual({count: 2});
});

test.each([
  [' \n', 'emptyResponse'],
  ['<!doctype html>', 'invalidResponse'],
  ['{"count": ', 'invalidResponse'],
  ['{"count": "2"}', 'invalidResponse'],
  ['null', 'invalidResponse'],
])('parseJsonBody reports %j as %s', (body, code) => {
  expect(() => parseJsonBody(body, schema)).toThrow(
    expect.objectContaining({code}),
  );
});
