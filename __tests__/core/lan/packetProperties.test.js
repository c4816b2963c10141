import fc from 'fast-check';

import {
  buildDescriptionResponse,
  buildDnsReply,
  buildNodeStatusReply,
  buildSearchReply,
  buildServiceReply,
} from '../../../dev/net/lan/lanPackets';
import {parseDnsReply} from '../../../src/core/lan/dnsPackets';
import {parseNodeStatusReply} from '../../../src/core/lan/netbiosPackets';
import {parseSearchReply} from '../../../src/core/lan/ssdpPackets';
import {parseDescriptionResponse} from '../../../src/core/lan/upnpDescription';

const PROPERTY_OPTIONS = {seed: 4, numRuns: 1000};

const HOST = {
  ip: '192.168.1.5',
  mac: '00:11:32:7a:4c:10',
  mdnsName: 'nas',
  netbiosName: 'NAS',
  upnp: {
    friendlyName: 'Attic NAS',
    manufacturer: 'Synology',
    UDN: 'uuid:ab-12',
  },
};
const SERVICE = {
  serviceType: '_http._tcp',
  name: 'Attic NAS',
  port: 80,
  txt: {vendor: 'Synology'},
};
const TXT_RECORD = {type: 'TXT', name: 'nas.local', data: ['a=1', 'b=2']};

const PARSER_CASES = [
  [
    'an mDNS service reply',
    parseDnsReply,
    buildServiceReply({}, HOST, SERVICE),
  ],
  ['an mDNS TXT reply', parseDnsReply, buildDnsReply({}, [TXT_RECORD])],
  ['a NetBIOS reply', parseNodeStatusReply, buildNodeStatusReply(HOST)],
  ['an SSDP reply', parseSearchReply, buildSearchReply(HOST)],
  [
    'a UPnP description',
    parseDescriptionResponse,
    buildDescriptionResponse(HOST),
  ],
];

function omitNullFields(reply) {
  return Object.fromEntries(
    Object.entries(reply ?? {}).filter(([, value]) => value !== null),
  );
}

describe.each(PARSER_CASES)('the parser of %s', (_, parsePacket, packet) => {
  test('rejects random bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({maxLength: 1500, size: 'max'}), bytes => {
        expect(parsePacket(Buffer.from(bytes))).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('does not throw when bytes are corrupted', () => {
    const corruptions = fc.array(
      fc.tuple(fc.nat(packet.length - 1), fc.nat(255)),
    );

    fc.assert(
      fc.property(corruptions, changes => {
        const corruptedPacket = Buffer.from(packet);
        changes.forEach(([offset, byte]) =>
          corruptedPacket.writeUInt8(byte, offset),
        );

        expect(() => parsePacket(corruptedPacket)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns no partial value at any truncation length', () => {
    for (let length = 0; length < packet.length; length += 1) {
      const reply = parsePacket(packet.slice(0, length));

      expect(parsePacket(packet)).toMatchObject(omitNullFields(reply));
    }
  });
});
