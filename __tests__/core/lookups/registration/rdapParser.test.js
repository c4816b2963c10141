import {parseRdapDomain} from '../../../../src/core/lookups/registration/rdapParser';

function parseFields(fields) {
  return parseRdapDomain(
    JSON.stringify({objectClassName: 'domain', ...fields}),
  );
}

function createEntity(roles, card, entities) {
  const properties = Object.entries(card).map(([name, value]) => [
    name,
    {},
    'text',
    value,
  ]);
  return {roles, vcardArray: ['vcard', properties], entities};
}

test('dates come from the events of the domain, not of the database', () => {
  const events = [
    {
      eventAction: 'last update of RDAP database',
      eventDate: '2026-01-01T00:00:00Z',
    },
    {eventAction: 'expiration', eventDate: '2030-02-03T04:00:00.000+0000'},
    {eventAction: 'registration', eventDate: '2001-02-03T04:00:00Z'},
  ];

  expect(parseFields({events})).toMatchObject({
    createdAt: '2001-02-03T04:00:00Z',
    updatedAt: null,
    expiresAt: '2030-02-03T04:00:00Z',
  });
});

test.each([
  ['one of several roles', ['sponsor', 'Registrar'], {fn: 'Example Ltd'}],
  ['an empty fn', ['registrar'], {fn: '', org: 'Example Ltd'}],
  ['a structured org', ['registrar'], {org: ['Example Ltd', 'Sales']}],
])('the registrar is read from an entity with %s', (_, roles, card) => {
  expect(parseFields({entities: [createEntity(roles, card)]}).registrar).toBe(
    'Example Ltd',
  );
});

test('the abuse contact is nested in the registrar', () => {
  const abuseEntity = createEntity(['abuse'], {email: 'abuse@example.net'});

  expect(
    parseFields({entities: [createEntity(['registrar'], {}, [abuseEntity])]})
      .abuseEmail,
  ).toBe('abuse@example.net');
});

test('a privacy placeholder is not a registrant', () => {
  const entities = [createEntity(['registrant'], {fn: 'REDACTED FOR PRIVACY'})];

  expect(parseFields({entities}).registrant).toBeNull();
});

test('a malformed contact card leaves the other fields readable', () => {
  const record = parseFields({
    status: ['active'],
    entities: [{roles: ['registrar'], vcardArray: 'none'}],
  });

  expect(record).toMatchObject({registrar: null, statuses: ['active']});
});

test('name servers are lower case without a trailing dot', () => {
  expect(
    parseFields({nameservers: [{ldhName: 'NS1.EXAMPLE.NET.'}]}).nameServers,
  ).toEqual(['ns1.example.net']);
});
