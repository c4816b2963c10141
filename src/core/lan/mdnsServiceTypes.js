/**
 * The browsed service types, most common first. iOS browses only the types in
 * Info.plist's NSBonjourServices, so change both lists together.
 */
export const MDNS_SERVICE_TYPES = [
  {serviceType: '_airplay._tcp', kind: 'video'},
  {serviceType: '_googlecast._tcp', kind: 'video'},
  {serviceType: '_ipp._tcp', kind: 'printer'},
  {serviceType: '_smb._tcp', kind: 'fileSharing'},
  {serviceType: '_companion-link._tcp', kind: 'device'},
  {serviceType: '_http._tcp', kind: 'web'},
  {serviceType: '_raop._tcp', kind: 'audio'},
  {serviceType: '_hap._tcp', kind: 'smartHome'},
  {serviceType: '_workstation._tcp', kind: 'device'},
  {serviceType: '_device-info._tcp', kind: 'device'},
  {serviceType: '_spotify-connect._tcp', kind: 'audio'},
  {serviceType: '_sonos._tcp', kind: 'audio'},
  {serviceType: '_ipps._tcp', kind: 'printer'},
  {serviceType: '_printer._tcp', kind: 'printer'},
  {serviceType: '_pdl-datastream._tcp', kind: 'printer'},
  {serviceType: '_uscan._tcp', kind: 'scanner'},
  {serviceType: '_ssh._tcp', kind: 'remoteAccess'},
  {serviceType: '_rfb._tcp', kind: 'remoteAccess'},
  {serviceType: '_afpovertcp._tcp', kind: 'fileSharing'},
  {serviceType: '_androidtvremote2._tcp', kind: 'video'},
  {serviceType: '_amzn-wplay._tcp', kind: 'video'},
  {serviceType: '_esphomelib._tcp', kind: 'smartHome'},
  {serviceType: '_matter._tcp', kind: 'smartHome'},
  {serviceType: '_home-assistant._tcp', kind: 'smartHome'},
];
