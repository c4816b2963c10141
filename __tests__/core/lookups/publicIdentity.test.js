import {TRACE_URL} from '../../../src/config';
import {getPublicIdentity} from '../../../src/core/lookups/publicIdentity';
import {createDohNet} from '../../support/createDohNet';

const IPV4_TRACE = 'fl=1\r\nip=203.0.113.42\r\nloc=TW\r\n';
const IPV4_QUERY = '42.113.0.203.origin.asn.cymru.com TXT';
const IPV4_ROUTE = '64500 | 203.0.113.0/24 | US | arin | 2011-03-08';

function createNet(trace, zone = {}) {
  const dohNet = createDohNet(zone);
  return {
    requestHttp: async request =>
      request.url === TRACE_URL
        ? {statusCode: 200, body: trace}
        : dohNet.requestHttp(request),
  };
}

test('the address and country come from the trace', async () => {
  const identity = await getPublicIdentity(
    createNet(IPV4_TRACE, {[IPV4_QUERY]: [IPV4_ROUTE]}),
  );

  expect(identity).toMatchObject({
    ip: '203.0.113.42',
    ipVersion: 4,
    countryCode: 'TW',
  });
});

test.each(['XX', 'T1'])('loc=%s is no country', async loc => {
  const {countryCode} = await getPublicIdentity(
    createNet(`ip=203.0.113.42\nloc=${loc}`),
  );

  expect(countryCode).toBeNull();
});

test.each([
  ['EXAMPLENET - Example Broadband, Inc., US', 'Example Broadband, Inc.'],
  ['EXNET Data Communication Group, TW', 'EXNET Data Communication Group'],
])('the description %s gives the name %s', async (description, name) => {
  const net = createNet(IPV4_TRACE, {
    [IPV4_QUERY]: [IPV4_ROUTE],
    'AS64500.asn.cymru.com TXT': [
      `64500 | US | arin | 2004-06-17 | ${description}`,
    ],
  });

  expect((await getPublicIdentity(net)).isp).toMatchObject({name});
});

test('the most specific route names the network', async () => {
  const net = createNet(IPV4_TRACE, {
    [IPV4_QUERY]: [
      '64496 | 203.0.0.0/16 | US',
      '64501 64502 | 203.0.113.0/25 | US',
      IPV4_ROUTE,
    ],
  });

  expect((await getPublicIdentity(net)).isp).toMatchObject({
    asn: 64501,
    prefix: '203.0.113.0/25',
  });
});

test('an IPv6 address is looked up by its reversed nibbles', async () => {
  const query = `1.${'0.'.repeat(23)}8.b.d.0.1.0.0.2.origin6.asn.cymru.com TXT`;
  const net = createNet('ip=2001:db8::1', {
    [query]: ['64500 | 2001:db8::/32 | US'],
  });

  expect(await getPublicIdentity(net)).toMatchObject({
    ipVersion: 6,
    isp: {asn: 64500},
  });
});

test.each([
  ['SERVFAIL', 2],
  ['NXDOMAIN', 3],
  ['a malformed record', ['unexpected']],
])('%s for the ISP keeps the rest', async (_, answer) => {
  const identity = await getPublicIdentity(
    createNet(IPV4_TRACE, {[IPV4_QUERY]: answer}),
  );

  expect(identity).toMatchObject({ip: '203.0.113.42', isp: null});
});

test('an abort is not mistaken for a failed ISP lookup', async () => {
  const controller = new AbortController();

  const promise = getPublicIdentity(createNet(IPV4_TRACE), {
    signal: controller.signal,
  });
  controller.abort();

  await expect(promise).rejects.toMatchObject({code: 'aborted'});
});
