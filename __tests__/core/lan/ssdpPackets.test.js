import {
  buildSearchRequest,
  parseSearchReply,
} from '../../../src/core/lan/ssdpPackets';

function parseHeaders(...headerLines) {
  return parseSearchReply(
    Buffer.from(['HTTP/1.1 200 OK', ...headerLines, '', ''].join('\r\n')),
  );
}

test('parseSearchReply reads headers in any case', () => {
  const reply = parseHeaders(
    'Location:http://192.168.1.5:8200/rootDesc.xml',
    'usn: uuid:AB-12::upnp:rootdevice',
  );

  expect(reply).toEqual({
    upnpId: 'ab-12',
    location: {host: '192.168.1.5', port: 8200, path: '/rootDesc.xml'},
  });
});

test('parseSearchReply defaults to port 80 and the root path', () => {
  expect(parseHeaders('LOCATION: http://192.168.1.5').location).toEqual({
    host: '192.168.1.5',
    port: 80,
    path: '/',
  });
});

test.each([
  'http://device.example/description.xml',
  'http://192.168.1.5@device.example/',
  'http://192.168.1.5:99999/',
  'http://192.168.1.5/a HTTP/1.1',
  'https://192.168.1.5/',
])('parseSearchReply discards the location %s', url => {
  expect(parseHeaders(`LOCATION: ${url}`).location).toBeNull();
});

test('parseSearchReply discards a header that is truncated', () => {
  const reply = Buffer.from('HTTP/1.1 200 OK\r\nUSN: uuid:6f1c');

  expect(parseSearchReply(reply)).toBeNull();
});

test('parseSearchReply rejects a request', () => {
  expect(parseSearchReply(buildSearchRequest())).toBeNull();
});
