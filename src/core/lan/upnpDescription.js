import {Buffer} from 'buffer';
import {XMLParser} from 'fast-xml-parser';

import {cleanAnnouncedText} from './announcedText';
import {SOURCE_RANKS} from './sourceRanks';
import {hasOkStatus, parseUpnpId} from './ssdpPackets';

const DESCRIPTION_TIMEOUT_MS = 2000;
const MAX_DESCRIPTION_BYTES = 64 * 1024;

const FIELDS_BY_DEVICE_TYPE = [
  [/:InternetGatewayDevice:/, {type: 'router', rank: SOURCE_RANKS.upnpGateway}],
  [/:Printer:/i, {type: 'printer'}],
  [/:ZonePlayer:/, {type: 'speaker'}],
  [/Camera:/, {type: 'camera'}],
  [/:(WFADevice|WLANAccessPointDevice):/, {fallbackType: 'router'}],
  [/:(dial|dialreceiver|tvdevice|MediaRenderer):/, {fallbackType: 'tv'}],
  [/:MediaServer:/, {fallbackType: 'nas'}],
];

// These programs give their own author and title as the manufacturer and model.
const SOFTWARE_MODELS =
  /windows media|minidlna|miniupnp|plex media|jellyfin|emby|kodi/i;

function parseRootDevice(xml) {
  // A description has no DOCTYPE, whose entities could expand without bound.
  if (/<!DOCTYPE/i.test(xml) || !/<\/(\w+:)?root\s*>/.test(xml)) {
    return null;
  }
  const parser = new XMLParser({
    htmlEntities: true,
    parseTagValue: false,
    removeNSPrefix: true,
  });
  try {
    return parser.parse(xml).root?.device;
  } catch {
    return null;
  }
}

function describeProduct(device) {
  // Sonos keeps the name that its owner chose in roomName.
  const name =
    cleanAnnouncedText(device.roomName) ??
    cleanAnnouncedText(device.friendlyName);
  const model = cleanAnnouncedText(device.modelName);
  if (SOFTWARE_MODELS.test(model ?? '')) {
    // Their default name is "host: account" or "host: account:".
    return {name: name?.replace(/^([\w-]+): (root|minidlna|.*:)$/, '$1')};
  }
  return {name, model, vendor: cleanAnnouncedText(device.manufacturer)};
}

/** Returns the observation in an HTTP response, or `null` unless it holds a complete UPnP description. */
export function parseDescriptionResponse(data) {
  const text = data.toString();
  const device =
    hasOkStatus(text) &&
    parseRootDevice(text.slice(text.search(/\r?\n\r?\n/)).trim());
  if (!device) {
    return null;
  }
  const deviceType = cleanAnnouncedText(device.deviceType) ?? '';
  const [, typeFields] =
    FIELDS_BY_DEVICE_TYPE.find(([pattern]) => pattern.test(deviceType)) ?? [];
  return {
    rank: SOURCE_RANKS.upnpDevice,
    upnpId: parseUpnpId(cleanAnnouncedText(device.UDN)),
    ...describeProduct(device),
    ...typeFields,
  };
}

/** Resolves the observation in the description at `location`, or `null` if it cannot be read. */
export async function fetchDescription(net, {location, signal}) {
  const {host, port, path} = location;
  // Release builds block cleartext HTTP clients. HTTP/1.0 rules out a chunked body.
  const request = `GET ${path} HTTP/1.0\r\nHost: ${host}:${port}\r\nConnection: close\r\n\r\n`;
  try {
    const response = await net.requestTcp({
      host,
      port,
      data: Buffer.from(request),
      maxBytes: MAX_DESCRIPTION_BYTES,
      timeoutMs: DESCRIPTION_TIMEOUT_MS,
      signal,
    });
    return parseDescriptionResponse(response);
  } catch {
    return null;
  }
}
