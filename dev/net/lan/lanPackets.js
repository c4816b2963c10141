import {Buffer} from 'buffer';
import dnsPacket from 'dns-packet';
import escapeHtml from 'escape-html';

export const DESCRIPTION_PORT = 49152;

const ZERO_MAC = '00:00:00:00:00:00';
const NETBIOS_STATISTICS_BYTES = 46;
const NXDOMAIN = 3;

export function buildDnsReply(query, answers, additionals = []) {
  return dnsPacket.encode({
    type: 'response',
    id: query.id,
    flags: answers.length > 0 ? dnsPacket.AUTHORITATIVE_ANSWER : NXDOMAIN,
    questions: query.questions,
    answers,
    additionals,
  });
}

export function buildServiceReply(query, {ip, mdnsName}, service) {
  const {serviceType, port, txt = {}} = service;
  const name = `${service.name}.${serviceType}.local`;
  const target = `${mdnsName}.local`;
  return buildDnsReply(
    query,
    [{type: 'PTR', name: `${serviceType}.local`, data: name}],
    [
      {type: 'SRV', name, data: {port, target}},
      {
        type: 'TXT',
        name,
        data: Object.entries(txt).map(pair => pair.join('=')),
      },
      {type: 'A', name: target, data: ip},
    ],
  );
}

function buildNameEntry(name, flagsHex) {
  const suffixHex = '00';
  return Buffer.concat([
    Buffer.from(name.padEnd(15), 'latin1'),
    Buffer.from(suffixHex + flagsHex, 'hex'),
  ]);
}

/** Builds an RFC 1002 node status response. Without `mac` it reports zeros, as Samba does. */
export function buildNodeStatusReply({netbiosName, mac = ZERO_MAC}) {
  const nameEntries = [
    buildNameEntry('WORKGROUP', '8400'),
    buildNameEntry(netbiosName, '0400'),
  ];
  const statistics = Buffer.alloc(NETBIOS_STATISTICS_BYTES);
  statistics.write(mac.replace(/:/g, ''), 'hex');
  const recordData = Buffer.concat([
    Buffer.from([nameEntries.length]),
    ...nameEntries,
    statistics,
  ]);
  const header = Buffer.from('000184000000000100000000', 'hex');
  const recordName = dnsPacket.name.encode(`CK${'A'.repeat(30)}`);
  const typeClassAndTtl = Buffer.from('0021000100000000', 'hex');
  const recordLength = Buffer.from([0, recordData.length]);
  return Buffer.concat([
    header,
    recordName,
    typeClassAndTtl,
    recordLength,
    recordData,
  ]);
}

function buildHttpResponse(headerLines, body = '') {
  const lines = ['HTTP/1.1 200 OK', ...headerLines, '', body];
  return Buffer.from(lines.join('\r\n'));
}

export function buildSearchReply({ip, upnp}) {
  return buildHttpResponse([
    'CACHE-CONTROL: max-age=1800',
    'ST: upnp:rootdevice',
    `USN: ${upnp.UDN}::upnp:rootdevice`,
    'EXT:',
    `LOCATION: http://${ip}:${DESCRIPTION_PORT}/description.xml`,
  ]);
}

export function buildDescriptionResponse({upnp}) {
  const elements = Object.entries(upnp).map(
    ([tag, text]) => `<${tag}>${escapeHtml(text)}</${tag}>`,
  );
  return buildHttpResponse(
    ['Content-Type: text/xml; charset="utf-8"'],
    `<?xml version="1.0"?><root xmlns="urn:schemas-upnp-org:device-1-0"><device>${elements.join('')}</device></root>`,
  );
}
