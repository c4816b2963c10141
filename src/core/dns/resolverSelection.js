import ipaddr from 'ipaddr.js';

import {COMPARED_RESOLVER_IDS} from '../../config';
import {DNS_RESOLVERS} from '../../data/dnsResolvers';
import {CodedError} from '../errors';
import {validateHostInput} from '../hostInput';
import {lookUpAddresses} from './systemResolver';
import {DNS_PORT} from './udpClient';

/**
 * Reads the optional typed resolver. Returns `{customResolver}`, which is
 * `{host, port}` or `null` for empty `text`, or `{errorCode}`.
 */
export function validateResolverInput(text) {
  const {host, port, path, errorCode} = validateHostInput(text);
  if (errorCode === 'empty') {
    return {customResolver: null};
  }
  if (errorCode) {
    return {errorCode};
  }
  // react-native-udp binds IPv4 only on iOS.
  if (ipaddr.IPv6.isValid(host)) {
    return {errorCode: 'ipv4Required'};
  }
  // The port of a pasted URL belongs to the resolver's admin page.
  const isUrl = path !== '' || text.includes('//');
  return {customResolver: {host, port: isUrl ? null : port}};
}

function getPublicResolvers(languageTags) {
  const subtags = languageTags.flatMap(tag => tag.split('-'));
  return DNS_RESOLVERS.filter(({id}) => COMPARED_RESOLVER_IDS.includes(id))
    .filter(({regionCode}) => !regionCode || subtags.includes(regionCode))
    .map(resolver => ({
      ...resolver,
      kind: 'public',
      address: resolver.ipv4Addresses[0],
      port: DNS_PORT,
    }));
}

async function getIpv4Address(net, {host, signal}) {
  const addresses = ipaddr.IPv4.isValidFourPartDecimal(host)
    ? [host]
    : await lookUpAddresses(net, {host, signal});
  const address = addresses?.find(ipaddr.IPv4.isValidFourPartDecimal);
  if (!address) {
    throw new CodedError('dnsFailure', `host=${host} has no IPv4 address`);
  }
  return address;
}

/**
 * Resolves the `[{kind, address, port}]` to compare, each endpoint once. `kind` is
 * `public` (with the fields of its bundled entry), `router` or `custom`.
 */
export async function selectResolvers(
  net,
  {gateway, customResolver, languageTags = [], signal},
) {
  const resolvers = getPublicResolvers(languageTags);
  if (gateway) {
    resolvers.push({kind: 'router', address: gateway, port: DNS_PORT});
  }
  if (!customResolver) {
    return resolvers;
  }
  const address = await getIpv4Address(net, {
    host: customResolver.host,
    signal,
  });
  const port = customResolver.port ?? DNS_PORT;
  const isListed = resolvers.some(
    resolver => resolver.address === address && resolver.port === port,
  );
  return isListed ? resolvers : [...resolvers, {kind: 'custom', address, port}];
}
