import {getMacVendor} from '../lan/macVendor';

export function isPresent(device) {
  return device.presence !== 'absent';
}

/** A typed MAC overrides the discovered one, which may belong to another interface. */
export function getEffectiveMac(device) {
  return device.typedMac ?? device.mac;
}

export function getVendor({vendor, typedMac}) {
  return vendor ?? (typedMac ? getMacVendor(typedMac) : null);
}

/** Returns whether another device of `network` was seen at `device.ip` more recently. */
export function isIpReassigned(network, device) {
  return (
    !isPresent(device) &&
    network.devices.some(
      other => other.ip === device.ip && other.lastSeen > device.lastSeen,
    )
  );
}

/**
 * Returns the record to store after `changes` to one device of `shownNetwork`,
 * which may include an unsaved scan. Only that device is taken from such a scan,
 * so the scan itself stays unsaved. `storedNetwork` is `undefined` during a first scan.
 */
export function applyDeviceChanges(
  {storedNetwork, shownNetwork, device},
  changes,
) {
  const network = storedNetwork ?? {
    ...shownNetwork,
    baselineAt: null,
    devices: [],
  };
  const storedDevice = network.devices.find(({id}) => id === device.id);
  return {
    ...network,
    devices: [
      ...network.devices.filter(other => other !== storedDevice),
      {...(storedDevice ?? {...device, presence: 'absent'}), ...changes},
    ],
  };
}
