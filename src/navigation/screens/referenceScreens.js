import {ROUTES} from '../routeNames';

export const referenceScreens = {
  [ROUTES.passwordGenerator]: () =>
    require('../../screens/tools/passwords/PasswordGeneratorScreen')
      .PasswordGeneratorScreen,
  [ROUTES.strengthChecker]: () =>
    require('../../screens/tools/passwords/StrengthCheckerScreen')
      .StrengthCheckerScreen,
  [ROUTES.routerDefaults]: () =>
    require('../../screens/tools/reference/RouterDefaultsScreen')
      .RouterDefaultsScreen,
  [ROUTES.dnsList]: () =>
    require('../../screens/tools/reference/DnsListScreen').DnsListScreen,
};
