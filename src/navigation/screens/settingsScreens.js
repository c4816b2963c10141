import {ROUTES} from '../routeNames';

export const settingsScreens = {
  [ROUTES.premium]: () =>
    require('../../screens/premium/PremiumScreen').PremiumScreen,
};
