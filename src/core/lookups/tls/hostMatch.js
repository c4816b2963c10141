import ipaddr from 'ipaddr.js';

function matchesDnsName(dnsName, host) {
  const pattern = dnsName.toLowerCase().replace(/\.$/, '');
  // A wildcard stands for the whole first label, and never directly under a TLD.
  const isWildcard = /^\*\.[^.]+\./.test(pattern);
  return pattern === (isWildcard ? host.replace(/^[^.]+/, '*') : host);
}

function isSameAddress(address, host) {
  return (
    ipaddr.isValid(address) &&
    ipaddr.parse(address).toString() === ipaddr.parse(host).toString()
  );
}

/** Matches as browsers do: against the alternative names only, never the common name. */
export function coversHost({dnsNames, ipAddresses}, host) {
  return ipaddr.isValid(host)
    ? ipAddresses.some(address => isSameAddress(address, host))
    : dnsNames.some(dnsName => matchesDnsName(dnsName, host));
}
