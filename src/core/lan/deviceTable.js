import {cleanAnnouncedText, cleanDeviceName} from './announcedText';
import {inferDeviceType} from './deviceTypes';
import {getMacVendor} from './macVendor';
import {shortenVendorName} from './vendorName';

const MAX_NAME_COUNT = 8;

/** Equal ranks compare by value, so the result does not depend on the order of replies. */
function isBetterFact(fact, currentFact) {
  if (!currentFact || fact.rank > currentFact.rank) {
    return true;
  }
  return fact.rank === currentFact.rank && fact.value < currentFact.value;
}

function buildDevice({ip, facts, names}, fixedType) {
  const getValue = field => facts[field]?.value ?? null;
  const name = getValue('name');
  const mac = getValue('mac');
  const model = getValue('model');
  const vendor =
    getValue('vendor') ?? getMacVendor(mac) ?? getValue('fallbackVendor');
  const type =
    fixedType ??
    inferDeviceType(model) ??
    getValue('type') ??
    inferDeviceType(name) ??
    inferDeviceType(vendor) ??
    getValue('fallbackType');
  const otherNames = [...names].filter(other => other !== name).sort();
  const upnpId = getValue('upnpId');
  return {ip, name, otherNames, mac, vendor, type, model, upnpId};
}

function cleanFields({name, model, vendor, ...otherFields}, ip) {
  return {
    ...otherFields,
    name: cleanDeviceName(name, ip),
    model: cleanAnnouncedText(model),
    vendor: shortenVendorName(cleanAnnouncedText(vendor) ?? ''),
  };
}

/**
 * Merges what the sources report into one device for each of `addresses`, and calls
 * `onDevice` when a device is found or changes. `fixedTypes` maps an address to a
 * type that no source overrides.
 */
export function createDeviceTable({addresses, fixedTypes, onDevice}) {
  const entries = new Map(
    addresses.map(ip => [ip, {ip, facts: {}, names: new Set(), device: null}]),
  );

  function publishDevice(entry) {
    const device = buildDevice(entry, fixedTypes[entry.ip]);
    if (JSON.stringify(device) !== JSON.stringify(entry.device)) {
      entry.device = device;
      onDevice(device);
    }
  }

  /**
   * `fields` holds any of `name`, `mac`, `vendor`, `model`, `type` and `upnpId`, and
   * the weaker `fallbackType` and `fallbackVendor`. With `provesPresence: false`,
   * they are kept until another observation shows that a device is at `ip`.
   */
  function addObservation({ip, rank, provesPresence = true, ...fields}) {
    const entry = entries.get(ip);
    if (!entry) {
      return;
    }
    const cleanedFields = cleanFields(fields, ip);
    if (cleanedFields.name && entry.names.size < MAX_NAME_COUNT) {
      entry.names.add(cleanedFields.name);
    }
    for (const [field, value] of Object.entries(cleanedFields)) {
      if (value && isBetterFact({rank, value}, entry.facts[field])) {
        entry.facts[field] = {rank, value};
      }
    }
    if (provesPresence || entry.device) {
      publishDevice(entry);
    }
  }

  return {
    addObservation,
    hasAddress: ip => entries.has(ip),
    hasDevice: ip => Boolean(entries.get(ip)?.device),
    hasName: ip => Boolean(entries.get(ip)?.facts.name),
    listDevices: () =>
      [...entries.values()].flatMap(({device}) => device ?? []),
  };
}
