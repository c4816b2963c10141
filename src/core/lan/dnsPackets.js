import dnsPacket from 'dns-packet';

import {decodeDnsResponse} from '../dns/dnsResponse';
import {getLastOctet} from './subnet';

const REVERSE_NAME_PATTERN = /^(\d+)\.(\d+)\.(\d+)\.(\d+)\.in-addr\.arpa$/i;
const INSTANCE_NAME_PATTERN = /^(.+)\.(_[^.]+\._(?:tcp|udp))\.local$/i;

export function buildReverseQuery(ip, {isRecursive}) {
  const name = `${ip.split('.').reverse().join('.')}.in-addr.arpa`;
  return dnsPacket.encode({
    type: 'query',
    id: getLastOctet(ip),
    flags: isRecursive ? dnsPacket.RECURSION_DESIRED : 0,
    questions: [{type: 'PTR', name}],
  });
}

export function buildServiceQuery(serviceType) {
  return dnsPacket.encode({
    type: 'query',
    questions: [{type: 'PTR', name: `${serviceType}.local`}],
  });
}

function listHostNames(records) {
  return records.flatMap(({type, name, data}) => {
    const match = type === 'PTR' && REVERSE_NAME_PATTERN.exec(name);
    return match
      ? {ip: match.slice(1).reverse().join('.'), hostName: data}
      : [];
  });
}

function parseTxtEntries(entries) {
  const pairs = entries.map(entry => {
    const [key, ...valueParts] = entry.toString().split('=');
    return [key, valueParts.join('=')];
  });
  return Object.fromEntries(pairs.filter(([key]) => key !== ''));
}

function listServices(records) {
  const listRecordData = (type, name) =>
    records
      .filter(
        record =>
          record.type === type &&
          record.name.toLowerCase() === name.toLowerCase(),
      )
      .flatMap(record => record.data);

  return records.flatMap(({type, name, data}) => {
    const match = type === 'SRV' && INSTANCE_NAME_PATTERN.exec(name);
    if (!match) {
      return [];
    }
    return {
      serviceType: match[2].toLowerCase(),
      name: match[1],
      host: data.target,
      addresses: listRecordData('A', data.target),
      txt: parseTxtEntries(listRecordData('TXT', name)),
    };
  });
}

/**
 * Reads a DNS or mDNS response. Returns its reverse records as `hostNames` and its
 * DNS-SD instances as `services`, or `null` if `data` is not a complete response.
 */
export function parseDnsReply(data) {
  const packet = decodeDnsResponse(data);
  if (!packet) {
    return null;
  }
  const records = [...packet.answers, ...packet.additionals];
  return {hostNames: listHostNames(records), services: listServices(records)};
}
