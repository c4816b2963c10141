import {AD_DOMAINS, REACHABILITY_TARGET} from '../../config';
import {assertNotAborted} from '../cancellation';
import {CodedError} from '../errors';
import {
  isNullAddress,
  isPrivateAddress,
  isPublicAddress,
} from './addressRanges';
import {queryDoh} from './doh';
import {lookUpAddresses} from './systemResolver';

async function lookUpOverDoh(net, {domain, signal}) {
  try {
    const {records} = await queryDoh(net, {name: domain, type: 'A', signal});
    return {hasPublicAddress: records.some(isPublicAddress)};
  } catch (error) {
    assertNotAborted(signal);
    return {hasPublicAddress: false, error};
  }
}

/** `addresses` come from the system resolver; `null` means that it did not answer. */
function classifyDomain(addresses, dohResult) {
  if (addresses === null) {
    return {state: 'unknown', reason: 'noAnswer'};
  }
  const nullAddress = addresses.find(isNullAddress);
  if (nullAddress) {
    return {state: 'blocked', address: nullAddress};
  }
  const privateAddress = addresses.find(isPrivateAddress);
  if (addresses.length > 0 && !privateAddress) {
    return {state: 'allowed'};
  }
  if (!dohResult.hasPublicAddress) {
    return {state: 'unknown', reason: 'unconfirmed'};
  }
  return privateAddress
    ? {state: 'blocked', address: privateAddress}
    : {state: 'blocked', reason: 'unresolved'};
}

/** Without this control, a dead resolver would appear to block every domain. */
async function assertResolverWorks(net, {signal}) {
  const {host} = REACHABILITY_TARGET;
  const addresses = await lookUpAddresses(net, {host, signal});
  if (addresses === null) {
    throw new CodedError('timeout', `No answer for control host=${host}`);
  }
  if (!addresses.some(isPublicAddress)) {
    throw new CodedError(
      addresses.length === 0 ? 'dnsFailure' : 'invalidResponse',
      `Control host=${host} has no public address, got [${addresses}]`,
    );
  }
}

function getCoverage(blockedCount, allowedCount) {
  if (blockedCount === 0) {
    return 'none';
  }
  return allowedCount === 0 ? 'full' : 'partial';
}

/**
 * Looks up each ad domain through the system resolver and DoH. Resolves `{domains,
 * blockedCount, unknownCount, coverage}`. A domain's `state` is `blocked`, `allowed`
 * or `unknown`.
 */
export async function checkAdBlocking(net, {signal} = {}) {
  await assertResolverWorks(net, {signal});
  const lookups = await Promise.all(
    AD_DOMAINS.map(async ({owner, domain}) => {
      const [addresses, dohResult] = await Promise.all([
        lookUpAddresses(net, {host: domain, signal}),
        lookUpOverDoh(net, {domain, signal}),
      ]);
      return {
        entry: {owner, domain, ...classifyDomain(addresses, dohResult)},
        dohError: dohResult.error,
      };
    }),
  );
  const domains = lookups.map(({entry}) => entry);
  const countDomains = state =>
    domains.filter(entry => entry.state === state).length;
  const blockedCount = countDomains('blocked');
  const unknownCount = countDomains('unknown');

  // Many blockers also block DoH, and their null addresses need no confirmation.
  if (blockedCount === 0 && lookups.every(({dohError}) => dohError)) {
    throw lookups[0].dohError;
  }
  if (unknownCount === domains.length) {
    throw new CodedError('dnsFailure', 'No ad domain could be resolved');
  }
  const coverage = getCoverage(blockedCount, countDomains('allowed'));
  return {domains, blockedCount, unknownCount, coverage};
}
