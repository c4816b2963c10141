import {queryDoh} from '../../../src/core/dns/doh';
import {createDohNet} from '../../support/createDohNet';

const QUERY = {name: 'example.org', type: 'TXT'};

function queryWithAnswer(answer) {
  return queryDoh(createDohNet({'example.org TXT': answer}), QUERY);
}

test('queryDoh asks for the JSON format', async () => {
  const net = createDohNet({});

  await queryDoh(net, QUERY);

  expect(net.requestHttp).toHaveBeenCalledWith(
    expect.objectContaining({headers: {Accept: 'application/dns-json'}}),
  );
});

test.each([
  ['one quoted string', '"v=spf1 -all"', 'v=spf1 -all'],
  ['strings split inside a word', '"v=spf1 -a" "ll"', 'v=spf1 -all'],
  ['strings with no space between', '"v=spf1 ""-all"', 'v=spf1 -all'],
  ['an unterminated string', '"v=spf1 -all', 'v=spf1 -all'],
  ['unquoted text', 'say "hi" \\059', 'say "hi" \\059'],
  ['escaped characters', '"a\\"b\\\\065"', 'a"b\\065'],
  ['decimal bytes', '"caf\\195\\169\\059"', 'café;'],
])('queryDoh decodes TXT data of %s', async (_, data, expectedText) => {
  expect((await queryWithAnswer([data])).records).toEqual([expectedText]);
});

test('queryDoh skips the CNAME that leads to the records', async () => {
  const {records} = await queryWithAnswer([
    {type: 5, data: 'other.org.'},
    '"text"',
  ]);

  expect(records).toEqual(['text']);
});

test.each([
  [0, true],
  [3, false],
])(
  'Status %i without answers gives nameExists=%s',
  async (status, nameExists) => {
    expect(await queryWithAnswer(status)).toEqual({nameExists, records: []});
  },
);

test('queryDoh rejects on SERVFAIL', async () => {
  await expect(queryWithAnswer(2)).rejects.toMatchObject({
    code: 'dnsServerFailure',
  });
});
