// Each protocol spells a name its own way: "Attic NAS", "ATTIC-NAS", "attic_nas".
function getNameKey({name}) {
  return name?.toLowerCase().replace(/[\s_'’-]/g, '');
}

// In order of strength. The router and the phone are recognised by their role.
const KEY_GETTERS = [
  device => device.role,
  device => device.mac ?? device.typedMac,
  getNameKey,
];

function areBothSetAndDifferent(first, second) {
  return Boolean(first && second) && first !== second;
}

// `typedMac` never conflicts: it may belong to another interface of the device.
function hasHardwareConflict(found, known) {
  return (
    found.role !== known.role ||
    (!found.role && areBothSetAndDifferent(found.mac, known.mac))
  );
}

function canMatchByIp(found, known) {
  return (
    found.ip === known.ip &&
    !hasHardwareConflict(found, known) &&
    !areBothSetAndDifferent(getNameKey(found), getNameKey(known))
  );
}

/** Maps each key to its device, or to `null` when several devices share the key. */
function indexByUniqueKey(devices, getKey) {
  const index = new Map();
  for (const device of devices) {
    const key = getKey(device);
    if (key) {
      index.set(key, index.has(key) ? null : device);
    }
  }
  return index;
}

export function compareByLastSeenDescending(first, second) {
  return Date.parse(second.lastSeen) - Date.parse(first.lastSeen);
}

/**
 * Returns a one-to-one `Map` from each of `foundDevices` that is recognised to its
 * entry in `knownDevices`. It matches by MAC, then by unique name, then by IP
 * when neither MAC nor name conflicts.
 */
export function matchDevices(foundDevices, knownDevices) {
  const matches = new Map();
  const unmatchedFound = new Set(foundDevices);
  const unmatchedKnown = new Set(knownDevices);

  function addMatch(found, known) {
    matches.set(found, known);
    unmatchedFound.delete(found);
    unmatchedKnown.delete(known);
  }

  for (const getKey of KEY_GETTERS) {
    const knownByKey = indexByUniqueKey(unmatchedKnown, getKey);
    for (const [key, found] of indexByUniqueKey(unmatchedFound, getKey)) {
      const known = knownByKey.get(key);
      if (found && known && !hasHardwareConflict(found, known)) {
        addMatch(found, known);
      }
    }
  }

  // Several known devices can have had one address; the latest holder wins.
  const foundByIp = indexByUniqueKey(unmatchedFound, device => device.ip);
  for (const known of [...unmatchedKnown].sort(compareByLastSeenDescending)) {
    const found = foundByIp.get(known.ip);
    if (unmatchedFound.has(found) && canMatchByIp(found, known)) {
      addMatch(found, known);
    }
  }
  return matches;
}
