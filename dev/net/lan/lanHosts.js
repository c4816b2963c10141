import {HOME_WIFI} from '../../fakeConnection';

/**
 * The simulated hosts. Each has an `ip` and any of:
 *
 * - `openPorts`, and `hasFirewall` if it drops other connections instead of refusing them
 * - `leaseName`, which the gateway's reverse DNS returns even while the host is asleep
 * - `netbiosName`, `mdnsName` with `services`, and `upnp`, one for each discovery protocol
 * - `mac`, which NetBIOS reports and a magic packet must carry
 */

const ROUTER = {
  ip: '192.168.1.1',
  openPorts: [53, 80, 443],
  upnp: {
    deviceType: 'urn:schemas-upnp-org:device:InternetGatewayDevice:1',
    friendlyName: 'Archer AX55',
    manufacturer: 'TP-Link',
    modelName: 'Archer AX55',
    UDN: 'uuid:6f1c2a90-41d7-4be2-9c55-0d3e8a7b1f01',
  },
};

const CAFE_ROUTER = {ip: '192.168.0.1', openPorts: [53, 80]};

const NAS = {
  ip: '192.168.1.10',
  openPorts: [22, 80, 139, 443, 445, 548],
  leaseName: 'attic-nas',
  netbiosName: 'ATTIC-NAS',
  mdnsName: 'attic-nas',
  services: [
    {serviceType: '_smb._tcp', name: 'Attic NAS', port: 445},
    {
      serviceType: '_http._tcp',
      name: 'Attic NAS',
      port: 5000,
      txt: {
        vendor: 'Synology',
        model: 'DS224+',
        mac_address: '00:11:32:7a:4c:10',
      },
    },
  ],
};

const PRINTER_TXT = {
  ty: 'Brother MFC-L2750DW series',
  usb_MFG: 'Brother',
  usb_MDL: 'MFC-L2750DW series',
};

const PRINTER = {
  ip: '192.168.1.23',
  openPorts: [80, 443, 631],
  mdnsName: 'BRN001BA95E2C71',
  services: [
    {
      serviceType: '_ipp._tcp',
      name: 'Study Printer',
      port: 631,
      txt: {...PRINTER_TXT, rp: 'ipp/print', Duplex: 'T', Color: 'F'},
    },
    {
      serviceType: '_uscan._tcp',
      name: 'Study Printer',
      port: 80,
      txt: PRINTER_TXT,
    },
  ],
};

const PHONE = {ip: '192.168.1.31', openPorts: [62078], leaseName: 'iPhone'};

const LAPTOP = {
  ip: '192.168.1.42',
  hasFirewall: true,
  mdnsName: 'Family-MacBook',
  services: [
    {
      serviceType: '_companion-link._tcp',
      name: 'Family MacBook',
      port: 49153,
      txt: {rpMd: 'MacBookAir10,1'},
    },
  ],
};

const SPEAKER = {
  ip: '192.168.1.57',
  mdnsName: 'Sonos-000E58C41B26',
  services: [
    {
      serviceType: '_raop._tcp',
      name: '000E58C41B26@Lounge Speaker',
      port: 7000,
      txt: {am: 'Era 100'},
    },
  ],
  upnp: {
    deviceType: 'urn:schemas-upnp-org:device:ZonePlayer:1',
    friendlyName: '192.168.1.57 - Sonos Era 100',
    roomName: 'Lounge Speaker',
    manufacturer: 'Sonos, Inc.',
    modelName: 'Sonos Era 100',
    UDN: 'uuid:RINCON_000E58C41B2601400',
  },
};

const TV = {
  ip: '192.168.1.64',
  mdnsName: 'Samsung',
  services: [
    {
      serviceType: '_airplay._tcp',
      name: 'Living Room TV',
      port: 7000,
      txt: {manufacturer: 'Samsung', model: 'QE55Q80C', features: '0x7F8AD0'},
    },
  ],
};

const LAMP = {
  ip: '192.168.1.88',
  mdnsName: 'hall-lamp',
  services: [
    {
      serviceType: '_esphomelib._tcp',
      name: 'hall-lamp',
      port: 6053,
      txt: {friendly_name: 'Hall Lamp', mac: '240ac4913f5c'},
    },
  ],
};

const CONSOLE = {ip: '192.168.1.112', leaseName: 'PS5-482'};

const DESKTOP = {
  ip: '192.168.1.140',
  mac: '04:d9:f5:3b:82:e7',
  openPorts: [139, 445, 3389],
  hasFirewall: true,
  leaseName: 'gaming-pc',
  netbiosName: 'GAMING-PC',
};

const UNNAMED_DEVICE = {ip: '192.168.1.187'};

const FIREWALLED_SERVER = {
  ip: '192.168.1.200',
  openPorts: [80],
  hasFirewall: true,
};

const TABLET = {ip: '192.168.1.104', leaseName: 'kitchen-tablet'};

const UNCHANGED_HOSTS = [
  ROUTER,
  CAFE_ROUTER,
  NAS,
  PRINTER,
  PHONE,
  SPEAKER,
  TV,
  LAMP,
  CONSOLE,
  UNNAMED_DEVICE,
];

const HOME_HOSTS = [...UNCHANGED_HOSTS, LAPTOP, DESKTOP];

const FILLER_NAMES = ['laptop', 'phone', 'tablet', 'camera', 'plug', 'speaker'];

function listFillerHosts() {
  const hosts = Array.from({length: 254}, (_, index) => ({
    ip: `192.168.1.${index + 1}`,
    leaseName: `${FILLER_NAMES[index % FILLER_NAMES.length]}-${index + 1}`,
  }));
  const usedIps = [HOME_WIFI.ip, ...HOME_HOSTS.map(({ip}) => ip)];
  return hosts.filter(({ip}) => !usedIps.includes(ip));
}

export const DEFAULT_HOSTS = [...HOME_HOSTS, FIREWALLED_SERVER];

export const HOSTS_BY_OUTCOME = {
  changedLan: [
    ...UNCHANGED_HOSTS,
    FIREWALLED_SERVER,
    TABLET,
    {...DESKTOP, isAsleep: true},
    {...LAPTOP, ip: '192.168.1.45'},
  ],
  emptyLan: [],
  fullLan: [...HOME_HOSTS, ...listFillerHosts()],
};
