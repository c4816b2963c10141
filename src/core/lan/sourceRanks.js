/** When sources disagree about a field of a device, the highest rank wins. */
export const SOURCE_RANKS = {
  tcpProbe: 0,
  reverseDns: 1,
  netbios: 2,
  mdnsHost: 3,
  genericService: 4,
  ssdp: 5,
  upnpDevice: 6,
  upnpGateway: 7,
  secondaryService: 8,
  primaryService: 9,
};
