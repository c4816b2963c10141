import {buildNodeStatusReply} from '../../../dev/net/lan/lanPackets';
import {
  buildNodeStatusQuery,
  parseNodeStatusReply,
} from '../../../src/core/lan/netbiosPackets';

test('buildNodeStatusQuery encodes the RFC 1002 wildcard request', () => {
  expect(buildNodeStatusQuery().toString('hex')).toBe(
    `00010000000100000000000020434b${'41'.repeat(30)}0000210001`,
  );
});

test('parseNodeStatusReply returns the host name, not the workgroup, and the MAC', () => {
  const reply = buildNodeStatusReply({
    netbiosName: 'GAMING-PC',
    mac: '04:d9:f5:3b:82:e7',
  });

  expect(parseNodeStatusReply(reply)).toEqual({
    name: 'GAMING-PC',
    mac: '04:d9:f5:3b:82:e7',
  });
});

test('parseNodeStatusReply discards a zero MAC', () => {
  const reply = buildNodeStatusReply({netbiosName: 'SAMBA'});

  expect(parseNodeStatusReply(reply).mac).toBeNull();
});

test('parseNodeStatusReply discards a name in an unknown code page', () => {
  const reply = buildNodeStatusReply({netbiosName: '\x8f\x91\x8d\xd6'});

  expect(parseNodeStatusReply(reply).name).toBeNull();
});

test('parseNodeStatusReply rejects a request', () => {
  expect(parseNodeStatusReply(buildNodeStatusQuery())).toBeNull();
});
