import dnsPacket from 'dns-packet';

import {hasFlag} from './bitFlags';
import {parseAnnouncedMac} from './macAddress';

// Node status packets, RFC 1002, sections 4.2.17 and 4.2.18.
const ENCODED_WILDCARD_NAME = `CK${'A'.repeat(30)}`;
const NODE_STATUS_TYPE = 0x21;
const RESPONSE_FLAG = 0x8000;
const GROUP_NAME_FLAG = 0x8000;
const HOST_SUFFIXES = [0x00, 0x20];

const FLAGS_OFFSET = 2;
const TYPE_OFFSET = 46;
const NAME_COUNT_OFFSET = 56;
const NAME_TABLE_OFFSET = 57;
const NAME_ENTRY_BYTES = 18;
const NAME_BYTES = 15;
const MAC_BYTES = 6;

export function buildNodeStatusQuery() {
  // NetBIOS uses the DNS packet format, and NBSTAT has the type number of SRV.
  return dnsPacket.encode({
    type: 'query',
    id: 1,
    questions: [{type: 'SRV', name: ENCODED_WILDCARD_NAME}],
  });
}

function readHostName(data, offset) {
  const name = data.toString('latin1', offset, offset + NAME_BYTES);
  const isHostEntry =
    HOST_SUFFIXES.includes(data[offset + NAME_BYTES]) &&
    !hasFlag(data.readUInt16BE(offset + NAME_BYTES + 1), GROUP_NAME_FLAG);
  // Bytes outside ASCII are in a code page that the reply does not identify.
  const match = isHostEntry && /^([ -~]+)\0*$/.exec(name);
  return match ? match[1].trim() : null;
}

/** Returns `{name, mac}`, either of which can be `null`, or `null` if `data` is not a complete node status response. */
export function parseNodeStatusReply(data) {
  if (
    data.length < NAME_TABLE_OFFSET ||
    !hasFlag(data.readUInt16BE(FLAGS_OFFSET), RESPONSE_FLAG) ||
    data.readUInt16BE(TYPE_OFFSET) !== NODE_STATUS_TYPE
  ) {
    return null;
  }
  const nameCount = data[NAME_COUNT_OFFSET];
  const macOffset = NAME_TABLE_OFFSET + nameCount * NAME_ENTRY_BYTES;
  if (data.length < macOffset + MAC_BYTES) {
    return null;
  }
  const names = Array.from({length: nameCount}, (_, index) =>
    readHostName(data, NAME_TABLE_OFFSET + index * NAME_ENTRY_BYTES),
  );
  return {
    name: names.find(Boolean) ?? null,
    mac: parseAnnouncedMac(
      data.toString('hex', macOffset, macOffset + MAC_BYTES),
    ),
  };
}
