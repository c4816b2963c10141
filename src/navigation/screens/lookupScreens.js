import {ROUTES} from '../routeNames';

export const lookupScreens = {
  [ROUTES.publicIdentity]: () =>
    require('../../screens/tools/publicIdentity/PublicIdentityScreen')
      .PublicIdentityScreen,
  [ROUTES.tlsInspector]: () =>
    require('../../screens/tools/tlsInspector/TlsInspectorScreen')
      .TlsInspectorScreen,
  [ROUTES.headerCheck]: () =>
    require('../../screens/tools/headerCheck/HeaderCheckScreen')
      .HeaderCheckScreen,
  [ROUTES.domainLookup]: () =>
    require('../../screens/tools/domainLookup/DomainLookupScreen')
      .DomainLookupScreen,
  [ROUTES.emailDns]: () =>
    require('../../screens/tools/emailDns/EmailDnsScreen').EmailDnsScreen,
};
