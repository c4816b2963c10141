import {ROUTES} from '../routeNames';

export const diagnosisScreens = {
  [ROUTES.slowNetwork]: () =>
    require('../../screens/diagnostics/slowNetwork/SlowNetworkScreen')
      .SlowNetworkScreen,
  [ROUTES.dnsCompare]: () =>
    require('../../screens/diagnostics/dnsCompare/DnsCompareScreen')
      .DnsCompareScreen,
  [ROUTES.ipv6Test]: () =>
    require('../../screens/diagnostics/ipv6/Ipv6TestScreen').Ipv6TestScreen,
  [ROUTES.adBlockCheck]: () =>
    require('../../screens/diagnostics/adBlock/AdBlockCheckScreen')
      .AdBlockCheckScreen,
};
