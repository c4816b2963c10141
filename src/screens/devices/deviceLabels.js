import {getVendor} from '../../core/devices/knownDevices';
import {joinDetails} from '../../core/joinDetails';

const TYPE_ICONS = {
  camera: 'videocam',
  computer: 'laptop',
  console: 'sports-esports',
  nas: 'storage',
  phone: 'smartphone',
  printer: 'print',
  router: 'router',
  smartHome: 'lightbulb',
  speaker: 'speaker',
  tablet: 'tablet-mac',
  tv: 'tv',
  watch: 'watch',
};

export function getDeviceIcon({role, type}) {
  return TYPE_ICONS[role ?? type] ?? 'devices-other';
}

/** Returns "Router", "This phone" or the type in plain words, or `null` when none is known. */
export function getDeviceKindLabel(t, {role, type}) {
  if (role) {
    return t(`devices:roles.${role}`);
  }
  return type in TYPE_ICONS ? t(`devices:types.${type}`) : null;
}

export function getDeviceTitle(t, device) {
  const discoveredName = device.role ? null : device.name;
  return (
    device.alias ??
    discoveredName ??
    getDeviceKindLabel(t, device) ??
    t('devices:unnamed')
  );
}

export function getDeviceSubtitle(t, device) {
  const {alias, role, previousIp, ip} = device;
  return joinDetails([
    alias && role && getDeviceKindLabel(t, device),
    previousIp ? `${previousIp} → ${ip}` : ip,
    getVendor(device),
  ]);
}
