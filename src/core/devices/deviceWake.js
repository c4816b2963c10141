import {getBroadcastAddress} from '../lan/subnet';
import {sendWakePackets, waitUntilAwake} from '../lan/wakeOnLan';
import {compareByLastSeenDescending} from './deviceIdentity';
import {isIpReassigned} from './knownDevices';

/** Returns the most recently seen device of `network` that has `mac`, or `undefined`. */
export function findDeviceByMac(network, mac) {
  return network?.devices
    .filter(device => device.mac === mac || device.typedMac === mac)
    .sort(compareByLastSeenDescending)[0];
}

/**
 * Sends the wake packets for `target` and calls `onSent()` if it then waits for an
 * answer. Resolves `awake`, `noAnswer`, or `sent` when `network` has no address
 * at which an answer would prove that this device is awake.
 */
export async function wakeDevice(net, {target, wifi, network, onSent, signal}) {
  const {mac} = target;
  const device = findDeviceByMac(network, mac);
  const ip = device && !isIpReassigned(network, device) ? device.ip : null;
  const broadcastAddress = target.broadcastAddress ?? getBroadcastAddress(wifi);
  await sendWakePackets(net, {mac, broadcastAddress, ip, signal});
  if (!ip) {
    return 'sent';
  }
  onSent?.();
  return (await waitUntilAwake(net, {ip, signal})) ? 'awake' : 'noAnswer';
}
