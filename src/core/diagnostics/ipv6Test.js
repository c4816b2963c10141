import {isIpv6Address} from '../dns/addressRanges';
import {CodedError} from '../errors';
import {checkForCaptivePortal} from './captivePortal';
import {probeTarget, resolveTarget} from './reachability';

function getVerdict(ipv6Status, hasIpv6Dns) {
  if (ipv6Status === 'open') {
    return hasIpv6Dns ? 'working' : 'noDns';
  }
  // Apps stall only if DNS offers them IPv6 and the connect then hangs. After an
  // immediate failure they use IPv4 without delay.
  return ipv6Status === 'timeout' && hasIpv6Dns ? 'broken' : 'noRoute';
}

/**
 * Resolves `{verdict, ipv6, hasIpv6Dns}`. `verdict` is `working`, `noDns`,
 * `noRoute` or `broken`, and `ipv6` is a probe result.
 */
export async function checkIpv6Path(net, {signal}) {
  const [ipv6, addresses] = await Promise.all([
    probeTarget(net, {family: 6, signal}),
    resolveTarget(net, {signal}),
  ]);
  const hasIpv6Dns = addresses.some(isIpv6Address);
  return {verdict: getVerdict(ipv6.status, hasIpv6Dns), ipv6, hasIpv6Dns};
}

/**
 * Adds to `checkIpv6Path` the `ipv4` probe result and `publicIp`, the address that
 * a dual-stack website sees, or `null`. Rejects when neither family connects,
 * because that says nothing about IPv6.
 */
export async function runIpv6Test(net, {signal} = {}) {
  const [path, ipv4, publicIp] = await Promise.all([
    checkIpv6Path(net, {signal}),
    probeTarget(net, {family: 4, signal}),
    checkForCaptivePortal(net, {signal}),
  ]);
  if (ipv4.status !== 'open' && path.ipv6.status !== 'open') {
    throw new CodedError(
      ipv4.status,
      `No family connected: ipv4=${ipv4.status} ipv6=${path.ipv6.status}`,
    );
  }
  return {...path, ipv4, publicIp};
}
