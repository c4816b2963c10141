// Each protocol spells a name its own way: "Attic NAS", "ATTIC-NAS", "attic_nas".
function getNameKey(name) {
  return name?.toLowerCase().replace(/[\s_'’-]/g, '');
}

export function listNames({name, otherNames}) {
  return name ? [name, ...otherNames] : [];
}

function listNameKeys(device) {
  return listNames(device).map(getNameKey);
}

function hasName(device, name) {
  return listNameKeys(device).includes(getNameKey(name));
}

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

// When its best source does not reply, a device is found under one of its `otherNames`.
function hasNameConflict(found, known) {
  return (
    Boolean(found.name && known.name) &&
    !hasName(known, found.name) &&
    !hasName(found, known.name)
  );
}

// One of `otherNames`, such as "iPhone", is too generic to identify a device at a new address.
function hasSameName(found, known) {
  return getNameKey(found.name) === getNameKey(known.name);
}

/** Maps each of `listKeys(device)` to its device, or to `null` when several devices share the key. */
function indexByUniqueKey(devices, listKeys) {
  const index = new Map();
  for (const device of devices) {
    for (const key of new Set(listKeys(device).filter(Boolean))) {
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
 * entry in `knownDevices`. It matches by role (router or phone), then by MAC, then by
 * unique name, then by IP when neither MAC nor name conflicts.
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

  function matchByUniqueKey(listKeys, canMatch = () => true) {
    const knownByKey = indexByUniqueKey(unmatchedKnown, listKeys);
    for (const [key, found] of indexByUniqueKey(unmatchedFound, listKeys)) {
      const known = knownByKey.get(key);
      if (
        unmatchedFound.has(found) &&
        unmatchedKnown.has(known) &&
        !hasHardwareConflict(found, known) &&
        canMatch(found, known)
      ) {
        addMatch(found, known);
      }
    }
  }

  matchByUniqueKey(({role}) => [role]);
  matchByUniqueKey(({mac, typedMac}) => [mac ?? typedMac]);
  matchByUniqueKey(listNameKeys, hasSameName);

  // Several known devices can have had one address; the latest holder wins.
  const foundByIp = indexByUniqueKey(unmatchedFound, ({ip}) => [ip]);
  for (const known of [...unmatchedKnown].sort(compareByLastSeenDescending)) {
    const found = foundByIp.get(known.ip);
    if (
      unmatchedFound.has(found) &&
      !hasHardwareConflict(found, known) &&
      !hasNameConflict(found, known)
    ) {
      addMatch(found, known);
    }
  }
  return matches;
}
