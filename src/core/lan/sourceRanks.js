/** When sources disagree about a field of a device, the highest rank wins. */
export const SOURCE_RANKS = {
  tcpProbe: 0,
  temporaryMdnsHost: 1,
  reverseDns: 2,
  netbios: 3,
  mdnsHost: 4,
  genericService: 5,
  ssdp: 6,
  upnpDevice: 7,
  upnpGateway: 8,
  secondaryService: 9,
  primaryService: 10,
};
