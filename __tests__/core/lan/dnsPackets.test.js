import dnsPacket from 'dns-packet';

import {
  buildDnsReply,
  buildServiceReply,
} from '../../../dev/net/lan/lanPackets';
import {
  buildReverseQuery,
  parseDnsReply,
} from '../../../src/core/lan/dnsPackets';

const ip = '192.168.1.5';
const REVERSE_NAME = '5.1.168.192.in-addr.arpa';

test('buildReverseQuery asks for the PTR record of the reversed address', () => {
  const query = dnsPacket.decode(buildReverseQuery(ip, {isRecursive: true}));

  expect(query.questions).toEqual([
    {type: 'PTR', class: 'IN', name: REVERSE_NAME},
  ]);
});

test('parseDnsReply maps a reverse record to its address', () => {
  const reply = buildDnsReply({}, [
    {type: 'PTR', name: REVERSE_NAME, data: 'tablet.lan'},
  ]);

  expect(parseDnsReply(reply).hostNames).toEqual([
    {ip, hostName: 'tablet.lan'},
  ]);
});

test('parseDnsReply joins the SRV, TXT and A records of an instance', () => {
  const service = {
    serviceType: '_ipp._tcp',
    name: '書斎 No. 2',
    txt: {adminurl: '/?page=1'},
  };
  const reply = buildServiceReply(
    {},
    {ip, mdnsName: 'printer'},
    {...service, port: 631},
  );

  expect(parseDnsReply(reply).services).toEqual([
    {...service, host: 'printer.local', addresses: [ip]},
  ]);
});

test('parseDnsReply rejects a query', () => {
  expect(parseDnsReply(buildReverseQuery(ip, {isRecursive: true}))).toBeNull();
});

test('parseDnsReply rejects a compression pointer that points to itself', () => {
  const reply = Buffer.from('000084000000000100000000c00c000c0001', 'hex');

  expect(parseDnsReply(reply)).toBeNull();
});
