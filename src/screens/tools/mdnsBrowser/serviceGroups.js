import {getServiceKey} from '../../../core/lan/mdnsBrowse';

// In display order.
const KIND_ICONS = {
  video: 'cast',
  audio: 'speaker',
  printer: 'print',
  scanner: 'scanner',
  fileSharing: 'folder-shared',
  smartHome: 'lightbulb',
  web: 'language',
  remoteAccess: 'terminal',
  device: 'devices',
};

/** Returns `[{kind, icon, services}]` for each kind in `services`. */
export function groupServices(services) {
  const sortedServices = [...services].sort((first, second) =>
    getServiceKey(first).localeCompare(getServiceKey(second)),
  );
  return Object.entries(KIND_ICONS)
    .map(([kind, icon]) => ({
      kind,
      icon,
      services: sortedServices.filter(service => service.kind === kind),
    }))
    .filter(group => group.services.length > 0);
}

/** Cast puts an identifier in the instance name and AirPlay audio prefixes one. */
export function getServiceTitle({serviceType, name, txt}) {
  if (serviceType === '_googlecast._tcp' && txt.fn) {
    return txt.fn;
  }
  return name.replace(/^[0-9a-f]{12}@(?=.)/i, '');
}

export function formatEndpoint({host, addresses, port}) {
  return `${host || addresses[0] || ''}:${port}`;
}

export function formatTxtRecords(txt) {
  return Object.entries(txt).map(([key, value]) =>
    value === '' ? key : `${key}=${value}`,
  );
}
