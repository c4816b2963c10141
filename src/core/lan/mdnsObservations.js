import {getHostLabel} from './announcedText';
import {hasFlag} from './bitFlags';
import {inferDeviceType} from './deviceTypes';
import {isRandomizedMac, parseAnnouncedMac} from './macAddress';
import {SOURCE_RANKS} from './sourceRanks';

const {genericService, secondaryService, primaryService} = SOURCE_RANKS;

const AIRPLAY_SCREEN_FLAG = 0x80;
const CAST_VIDEO_OUTPUT_FLAG = 0x01;
const APPLE_MODEL_PATTERN =
  /^(AppleTV|AudioAccessory|iMac|iPad|iPhone|Mac|Watch)[A-Za-z]*\d+,\d+$/;
// Android chooses a host name such as "Android-2" or "Android_K3J9X2QM" again for each connection.
const TEMPORARY_HOST_PATTERN = /^Android(-\d+|_\w+)?$/;
const TYPES_BY_HOMEKIT_CATEGORY = {
  17: 'camera',
  18: 'camera',
  31: 'tv',
  33: 'router',
};

function describeAppleModel(model = '') {
  return APPLE_MODEL_PATTERN.test(model) ? {model, vendor: 'Apple'} : {};
}

/** A randomised AirPlay identifier is not the address of any interface. */
function parseAirPlayMac(deviceId) {
  const mac = parseAnnouncedMac(deviceId);
  return mac && !isRandomizedMac(mac) ? mac : null;
}

function getPlayerType(flags, videoFlag) {
  return Number.isNaN(flags) || hasFlag(flags, videoFlag) ? 'tv' : 'speaker';
}

/** Splits an instance name of the form `identifier@name`. */
function splitInstanceName(instanceName) {
  const [, identifier, name] = /^(?:([^@]*)@)?([^]*)$/.exec(instanceName);
  return {identifier, name};
}

function describePrinter(name, txt) {
  // CUPS announces a computer's shared queue as "printer @ computer".
  if (name.includes(' @ ')) {
    return {fallbackType: 'computer'};
  }
  return {
    rank: secondaryService,
    name,
    vendor: txt.usb_mfg ?? txt.mfg,
    model: txt.usb_mdl ?? txt.mdl ?? txt.ty,
    type: 'printer',
  };
}

function describeCastReceiver(name, {fn, md: model = '', ca}) {
  // One member of a speaker group announces the group, under the group's name.
  if (model === 'Google Cast Group') {
    return {fallbackType: 'speaker'};
  }
  return {
    rank: primaryService,
    name: fn || name,
    model,
    vendor: /^(Chromecast|Google|Nest)\b/.test(model) ? 'Google' : null,
    fallbackType: getPlayerType(parseInt(ca, 10), CAST_VIDEO_OUTPUT_FLAG),
  };
}

function describeComputer(name) {
  return {rank: secondaryService, name, fallbackType: 'computer'};
}

/** Each reader maps an instance name and its TXT record, with lower-case keys, to device fields. */
const READERS_BY_SERVICE_TYPE = {
  '_airplay._tcp': (name, txt) => ({
    rank: primaryService,
    name,
    mac: parseAirPlayMac(txt.deviceid),
    vendor: txt.manufacturer,
    model: txt.model,
    ...describeAppleModel(txt.model),
    fallbackType: getPlayerType(
      parseInt(txt.features, 16),
      AIRPLAY_SCREEN_FLAG,
    ),
  }),
  '_googlecast._tcp': describeCastReceiver,
  '_companion-link._tcp': (name, txt) => ({
    rank: primaryService,
    name,
    vendor: 'Apple',
    model: txt.rpmd,
  }),
  '_raop._tcp': (instanceName, txt) => {
    const {identifier, name} = splitInstanceName(instanceName);
    return {
      rank: secondaryService,
      name,
      mac: parseAirPlayMac(identifier),
      model: txt.am,
      ...describeAppleModel(txt.am),
      fallbackType: 'speaker',
    };
  },
  '_sonos._tcp': instanceName => ({
    rank: secondaryService,
    name: splitInstanceName(instanceName).name,
    vendor: 'Sonos',
    type: 'speaker',
  }),
  '_hap._tcp': (name, txt) => ({
    rank: secondaryService,
    name,
    model: txt.md,
    type: TYPES_BY_HOMEKIT_CATEGORY[Number(txt.ci)] ?? 'smartHome',
  }),
  '_esphomelib._tcp': (name, txt) => ({
    rank: secondaryService,
    name: txt.friendly_name || name,
    mac: parseAnnouncedMac(txt.mac),
    type: 'smartHome',
  }),
  '_androidtvremote2._tcp': name => ({
    rank: secondaryService,
    name,
    type: 'tv',
  }),
  '_amzn-wplay._tcp': (name, txt) => ({
    rank: secondaryService,
    name: txt.n,
    fallbackType: 'tv',
  }),
  '_workstation._tcp': instanceName => {
    const [, name, mac] = /^([^]*?)(?: \[(.{17})\])?$/.exec(instanceName);
    return {name, mac: parseAnnouncedMac(mac), fallbackType: 'computer'};
  },
  '_http._tcp': (name, txt) => ({
    name,
    mac: parseAnnouncedMac(txt.mac_address?.split('|')[0]),
    vendor: txt.vendor,
    model: txt.model,
  }),
  // File servers announce a Mac model here to choose their icon in Finder, so it is only a fallback.
  '_device-info._tcp': (name, txt) => ({
    name,
    fallbackType: inferDeviceType(txt.model),
    fallbackVendor: describeAppleModel(txt.model).vendor,
  }),
  '_ssh._tcp': name => ({name, fallbackType: 'computer'}),
  '_spotify-connect._tcp': () => ({fallbackType: 'speaker'}),
  '_matter._tcp': () => ({fallbackType: 'smartHome'}),
  '_home-assistant._tcp': () => ({type: 'smartHome'}),
  '_ipp._tcp': describePrinter,
  '_ipps._tcp': describePrinter,
  '_printer._tcp': describePrinter,
  '_pdl-datastream._tcp': describePrinter,
  '_uscan._tcp': describePrinter,
  '_smb._tcp': describeComputer,
  '_afpovertcp._tcp': describeComputer,
  '_rfb._tcp': describeComputer,
};

export function buildHostObservation(ip, hostName) {
  const name = getHostLabel(hostName, ip);
  const rank = TEMPORARY_HOST_PATTERN.test(name ?? '')
    ? SOURCE_RANKS.temporaryMdnsHost
    : SOURCE_RANKS.mdnsHost;
  return {ip, rank, name};
}

/** Returns what an mDNS service says about the device at each of its `addresses`. */
export function listServiceObservations({
  serviceType,
  name,
  host,
  addresses,
  txt,
}) {
  // TXT keys are case-insensitive (RFC 6763, section 6.4).
  const lowerCaseTxt = Object.fromEntries(
    Object.entries(txt).map(([key, value]) => [key.toLowerCase(), value]),
  );
  const fields = READERS_BY_SERVICE_TYPE[serviceType]?.(name, lowerCaseTxt);
  // With several interfaces on the subnet, it is unknown which one has the MAC.
  const mac = addresses.length === 1 ? fields?.mac : null;
  return addresses.flatMap(ip => [
    {ip, rank: genericService, ...fields, mac},
    buildHostObservation(ip, host),
  ]);
}
