import {ROUTES} from '../routeNames';

export const settingsScreens = {
  [ROUTES.premium]: () =>
    require('../../screens/premium/PremiumScreen').PremiumScreen,
  [ROUTES.language]: () =>
    require('../../screens/settings/LanguageScreen').LanguageScreen,
  [ROUTES.privacyPolicy]: () =>
    require('../../screens/settings/PrivacyPolicyScreen').PrivacyPolicyScreen,
};
