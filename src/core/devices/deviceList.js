import {getLastOctet} from '../lan/subnet';
import {normalizeSearchText} from '../textInput';

const SEARCHED_FIELDS = [
  'ip',
  'alias',
  'name',
  'vendor',
  'model',
  'mac',
  'typedMac',
];

/** Returns `devices` with the router first and the rest by address. */
export function sortDevices(devices) {
  const getRank = device =>
    device.role === 'router' ? -1 : getLastOctet(device.ip);
  return [...devices].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the `devices` with `query` in a field or in `getLabel(device)`. */
export function searchDevices(devices, query, getLabel) {
  const searchText = normalizeSearchText(query);
  if (searchText === '') {
    return devices;
  }
  return devices.filter(device =>
    [getLabel(device), ...SEARCHED_FIELDS.map(field => device[field])].some(
      text => text && normalizeSearchText(text).includes(searchText),
    ),
  );
}
