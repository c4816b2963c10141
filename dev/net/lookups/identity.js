import {ASN_ZONES, TRACE_URL} from '../../../src/config';

// The addresses and the AS number are reserved for documentation.
const IPV4_ADDRESS = '203.0.113.42';
const IPV6_ADDRESS = '2001:db8:4a2f:1c00:8d3e:71b5:c09a:e426';

export function answerTraceRequest(url, outcome) {
  if (url.href === TRACE_URL) {
    const ip = outcome === 'publicIpv6' ? IPV6_ADDRESS : IPV4_ADDRESS;
    return {body: `h=${url.host}\nip=${ip}\ncolo=LHR\nloc=GB\nwarp=off\n`};
  }
}

export function getAsnRecord(name) {
  if (name.endsWith(ASN_ZONES.ipv4Origin)) {
    return '64500 | 203.0.113.0/24 | GB | ripencc | 2011-03-08';
  }
  if (name.endsWith(ASN_ZONES.ipv6Origin)) {
    return '64500 | 2001:db8::/32 | GB | ripencc | 2011-03-08';
  }
  return '64500 | GB | ripencc | 2004-06-17 | EXAMPLENET - Example Broadband Ltd, GB';
}
