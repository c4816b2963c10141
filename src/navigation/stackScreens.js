import {ROUTES} from './routeNames';

/** Maps each route name to a loader, so a screen's modules are evaluated on its first visit. */
export const STACK_SCREENS = {
  [ROUTES.share]: () => require('../screens/sharing/ShareScreen').ShareScreen,
  [ROUTES.editNetwork]: () =>
    require('../screens/sharing/EditNetworkScreen').EditNetworkScreen,
  [ROUTES.qrDisplay]: () =>
    require('../screens/sharing/QrDisplayScreen').QrDisplayScreen,
  [ROUTES.scanQr]: () =>
    require('../screens/sharing/ScanQrScreen').ScanQrScreen,
  [ROUTES.hotspotQr]: () =>
    require('../screens/sharing/HotspotQrScreen').HotspotQrScreen,
  [ROUTES.status]: () => require('../screens/status/StatusScreen').StatusScreen,

  [ROUTES.premium]: () =>
    require('../screens/premium/PremiumScreen').PremiumScreen,
  [ROUTES.language]: () =>
    require('../screens/settings/LanguageScreen').LanguageScreen,
  [ROUTES.privacyPolicy]: () =>
    require('../screens/settings/PrivacyPolicyScreen').PrivacyPolicyScreen,

  [ROUTES.devices]: () =>
    require('../screens/devices/DevicesScreen').DevicesScreen,
  [ROUTES.deviceDetail]: () =>
    require('../screens/devices/detail/DeviceDetailScreen').DeviceDetailScreen,
  [ROUTES.scanHistory]: () =>
    require('../screens/devices/history/ScanHistoryScreen').ScanHistoryScreen,
  [ROUTES.scanDetail]: () =>
    require('../screens/devices/history/ScanDetailScreen').ScanDetailScreen,
  [ROUTES.scanComparison]: () =>
    require('../screens/devices/history/ScanComparisonScreen')
      .ScanComparisonScreen,
  [ROUTES.wakeOnLan]: () =>
    require('../screens/tools/wakeOnLan/WakeOnLanScreen').WakeOnLanScreen,
  [ROUTES.mdnsBrowser]: () =>
    require('../screens/tools/mdnsBrowser/MdnsBrowserScreen').MdnsBrowserScreen,

  [ROUTES.healthTest]: () =>
    require('../screens/diagnostics/health/HealthTestScreen').HealthTestScreen,
  [ROUTES.healthRun]: () =>
    require('../screens/diagnostics/health/HealthRunScreen').HealthRunScreen,
  [ROUTES.speedTest]: () =>
    require('../screens/diagnostics/speed/SpeedTestScreen').SpeedTestScreen,

  [ROUTES.slowNetwork]: () =>
    require('../screens/diagnostics/slowNetwork/SlowNetworkScreen')
      .SlowNetworkScreen,
  [ROUTES.dnsCompare]: () =>
    require('../screens/diagnostics/dnsCompare/DnsCompareScreen')
      .DnsCompareScreen,
  [ROUTES.ipv6Test]: () =>
    require('../screens/diagnostics/ipv6/Ipv6TestScreen').Ipv6TestScreen,
  [ROUTES.adBlockCheck]: () =>
    require('../screens/diagnostics/adBlock/AdBlockCheckScreen')
      .AdBlockCheckScreen,

  [ROUTES.publicIdentity]: () =>
    require('../screens/tools/publicIdentity/PublicIdentityScreen')
      .PublicIdentityScreen,
  [ROUTES.tlsInspector]: () =>
    require('../screens/tools/tlsInspector/TlsInspectorScreen')
      .TlsInspectorScreen,
  [ROUTES.headerCheck]: () =>
    require('../screens/tools/headerCheck/HeaderCheckScreen').HeaderCheckScreen,
  [ROUTES.domainLookup]: () =>
    require('../screens/tools/domainLookup/DomainLookupScreen')
      .DomainLookupScreen,
  [ROUTES.emailDns]: () =>
    require('../screens/tools/emailDns/EmailDnsScreen').EmailDnsScreen,

  [ROUTES.passwordGenerator]: () =>
    require('../screens/tools/passwords/PasswordGeneratorScreen')
      .PasswordGeneratorScreen,
  [ROUTES.strengthChecker]: () =>
    require('../screens/tools/passwords/StrengthCheckerScreen')
      .StrengthCheckerScreen,
  [ROUTES.routerDefaults]: () =>
    require('../screens/tools/reference/RouterDefaultsScreen')
      .RouterDefaultsScreen,
  [ROUTES.dnsList]: () =>
    require('../screens/tools/reference/DnsListScreen').DnsListScreen,
};
