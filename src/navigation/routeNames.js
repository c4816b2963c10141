export const ROUTES = {
  tabs: 'Tabs',
  home: 'Home',
  vault: 'Vault',
  tools: 'Tools',
  settings: 'Settings',

  share: 'Share',
  editNetwork: 'EditNetwork',
  qrDisplay: 'QrDisplay',
  scanQr: 'ScanQr',
  hotspotQr: 'HotspotQr',
  status: 'Status',

  premium: 'Premium',
  language: 'Language',
  privacyPolicy: 'PrivacyPolicy',

  devices: 'Devices',
  deviceDetail: 'DeviceDetail',
  scanHistory: 'ScanHistory',
  scanDetail: 'ScanDetail',
  scanComparison: 'ScanComparison',
  wakeOnLan: 'WakeOnLan',
  mdnsBrowser: 'MdnsBrowser',

  healthTest: 'HealthTest',
  speedTest: 'SpeedTest',
  slowNetwork: 'SlowNetwork',
  dnsCompare: 'DnsCompare',
  ipv6Test: 'Ipv6Test',
  adBlockCheck: 'AdBlockCheck',

  publicIdentity: 'PublicIdentity',
  tlsInspector: 'TlsInspector',
  headerCheck: 'HeaderCheck',
  domainLookup: 'DomainLookup',
  emailDns: 'EmailDns',

  passwordGenerator: 'PasswordGenerator',
  strengthChecker: 'StrengthChecker',
  routerDefaults: 'RouterDefaults',
  dnsList: 'DnsList',
};
