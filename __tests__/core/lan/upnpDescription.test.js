import {buildDescriptionResponse} from '../../../dev/net/lan/lanPackets';
import {parseDescriptionResponse} from '../../../src/core/lan/upnpDescription';

function parseDevice(upnp) {
  return parseDescriptionResponse(buildDescriptionResponse({upnp}));
}

function parseBody(body, statusLine = 'HTTP/1.0 200 OK') {
  return parseDescriptionResponse(Buffer.from(`${statusLine}\r\n\r\n${body}`));
}

function buildBody(nameXml) {
  return `<root><device><friendlyName>${nameXml}</friendlyName></device></root>`;
}

test('parseDescriptionResponse reads the root device', () => {
  const observation = parseDevice({
    deviceType: 'urn:schemas-upnp-org:device:InternetGatewayDevice:1',
    friendlyName: 'Hall Router',
    manufacturer: 'AVM',
    modelName: '7590',
    UDN: 'uuid:AB-12',
  });

  expect(observation).toMatchObject({
    name: 'Hall Router',
    vendor: 'AVM',
    model: '7590',
    type: 'router',
    upnpId: 'ab-12',
  });
});

test('parseDescriptionResponse ranks a gateway above the other root devices of its host', () => {
  const gateway = parseDevice({
    deviceType: 'urn:schemas-upnp-org:device:InternetGatewayDevice:1',
  });
  const mediaServer = parseDevice({
    deviceType: 'urn:schemas-upnp-org:device:MediaServer:1',
  });

  expect(gateway.rank).toBeGreaterThan(mediaServer.rank);
});

test('parseDescriptionResponse decodes character references', () => {
  expect(parseBody(buildBody('K&#252;che &amp; Bad')).name).toBe('Küche & Bad');
});

test('parseDescriptionResponse omits the author of a media server program', () => {
  const observation = parseDevice({
    manufacturer: 'Plex, Inc.',
    modelName: 'Plex Media Server',
  });

  expect(observation.vendor).toBeUndefined();
});

test.each([
  ['attic: minidlna', 'attic'],
  ['GAMING-PC: account:', 'GAMING-PC'],
  ['Attic: Films', 'Attic: Films'],
])(
  'parseDescriptionResponse reads the media server name "%s" as "%s"',
  (friendlyName, expectedName) => {
    expect(
      parseDevice({friendlyName, modelName: 'Windows Media Connect'}).name,
    ).toBe(expectedName);
  },
);

test('parseDescriptionResponse rejects a document that declares entities', () => {
  expect(
    parseBody(`<!DOCTYPE root [<!ENTITY a "b">]>${buildBody('&a;')}`),
  ).toBeNull();
});

test('parseDescriptionResponse rejects an error status', () => {
  expect(parseBody(buildBody('TV'), 'HTTP/1.0 404 Not Found')).toBeNull();
});
