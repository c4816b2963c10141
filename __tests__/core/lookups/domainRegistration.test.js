import {RDAP_BOOTSTRAP_URL} from '../../../src/config';
import {getDomainRegistration} from '../../../src/core/lookups/domainRegistration';

const BOOTSTRAP_RESPONSE = {
  statusCode: 200,
  body: JSON.stringify({
    services: [
      [
        ['com', 'net'],
        ['http://rdap.example/v1/', 'https://rdap.example/v1/'],
      ],
      [['kg'], ['http://rdap.example/kg/']],
    ],
  }),
};

function createNet({
  rdapResponse = {statusCode: 200, body: '{"ldhName": "example.com"}'},
  ianaReply = 'domain: TLD\nwhois: whois.example',
  whoisReply = 'Registrar: 示例注册商',
} = {}) {
  return {
    requestHttp: jest.fn(async ({url}) =>
      url === RDAP_BOOTSTRAP_URL ? BOOTSTRAP_RESPONSE : rdapResponse,
    ),
    requestTcp: jest.fn(async ({host}) =>
      Buffer.from(host === 'whois.example' ? whoisReply : ianaReply),
    ),
  };
}

function getRegistration(domain, replies) {
  return getDomainRegistration(createNet(replies), {domain});
}

describe('RDAP', () => {
  test.each([
    [
      'https://WWW.Bücher.com/a',
      'https://rdap.example/v1/domain/xn--bcher-kva.com',
    ],
    [
      'example.io',
      'https://rdap.identitydigital.services/rdap/domain/example.io',
    ],
  ])('%s is requested at %s', async (domain, url) => {
    const net = createNet();

    await getDomainRegistration(net, {domain});

    expect(net.requestHttp).toHaveBeenLastCalledWith(
      expect.objectContaining({url}),
    );
  });

  test('the bootstrap file is requested once', async () => {
    const net = createNet();

    await getDomainRegistration(net, {domain: 'example.com'});
    await getDomainRegistration(net, {domain: 'example.net'});

    expect(net.requestHttp).toHaveBeenCalledTimes(3);
  });

  test('a failed bootstrap request is not cached', async () => {
    const net = createNet();
    net.requestHttp.mockResolvedValueOnce({statusCode: 503, body: ''});
    await expect(
      getDomainRegistration(net, {domain: 'example.com'}),
    ).rejects.toThrow();

    expect(
      await getDomainRegistration(net, {domain: 'example.com'}),
    ).toMatchObject({registered: true});
  });

  test('404 from the registry means not registered', async () => {
    const result = await getRegistration('example.com', {
      rdapResponse: {statusCode: 404, body: ''},
    });

    expect(result).toMatchObject({
      registered: false,
      registrar: null,
      nameServers: [],
    });
  });

  test.each([
    [429, '', 'rateLimited'],
    [503, '', 'httpError'],
    [200, '', 'emptyResponse'],
    [404, '<html>', 'invalidResponse'],
    [200, '<html>', 'invalidResponse'],
    [200, '{"errorCode": 400}', 'invalidResponse'],
  ])(
    'status %i with body %j rejects with %s',
    async (statusCode, body, code) => {
      await expect(
        getRegistration('example.com', {rdapResponse: {statusCode, body}}),
      ).rejects.toMatchObject({code});
    },
  );
});

describe('WHOIS', () => {
  test.each([
    ['www.example.com.cn', 'example.com.cn\r\n'],
    ['example.co.jp', 'example.co.jp/e\r\n'],
    ['example.de', '-T dn,ace example.de\r\n'],
  ])('%s is queried as %j', async (domain, query) => {
    const net = createNet();

    await getDomainRegistration(net, {domain});

    expect(net.requestTcp).toHaveBeenLastCalledWith(
      expect.objectContaining({
        host: 'whois.example',
        port: 43,
        data: Buffer.from(query),
      }),
    );
  });

  test('a registry with only cleartext RDAP is asked by WHOIS', async () => {
    expect((await getRegistration('example.kg')).source.protocol).toBe('WHOIS');
  });

  test('a UTF-8 reply with CRLF line endings is decoded', async () => {
    const result = await getRegistration('example.cn', {
      whoisReply: 'Registrar: 示例注册商\r\nDNSSEC: unsigned\r\n',
    });

    expect(result).toMatchObject({
      registrar: '示例注册商',
      source: {rawReply: 'Registrar: 示例注册商\nDNSSEC: unsigned'},
    });
  });

  test('a registry without a server has no lookup service', async () => {
    const ianaReply =
      'domain: GR\nwhois:\nstatus: ACTIVE\nremarks: Registration information: https://registry.example';

    expect(await getRegistration('example.gr', {ianaReply})).toMatchObject({
      outcome: 'noService',
      registered: null,
      registryUrl: 'https://registry.example',
    });
  });

  test('.es, which answers only approved addresses, is not queried', async () => {
    const net = createNet();

    expect(
      await getDomainRegistration(net, {domain: 'example.es'}),
    ).toMatchObject({outcome: 'noService'});
    expect(net.requestTcp).not.toHaveBeenCalled();
  });

  test('a TLD that IANA does not list is unknown', async () => {
    const result = await getRegistration('example.con', {
      ianaReply: '% This query returned 0 objects.',
    });

    expect(result).toMatchObject({outcome: 'unknownTld', registered: null});
  });

  describe.each(['ianaReply', 'whoisReply'])('%s', replyName => {
    test.each([
      ['\r\n', 'emptyResponse'],
      ['<html>404 Not Found</html>', 'invalidResponse'],
      ['Welcome', 'invalidResponse'],
      ['Query rate limit exceeded', 'rateLimited'],
    ])('%j rejects with %s', async (reply, code) => {
      await expect(
        getRegistration('example.cn', {[replyName]: reply}),
      ).rejects.toMatchObject({code});
    });
  });
});
