import {ROUTES} from '../routeNames';

export const measurementScreens = {
  [ROUTES.healthTest]: () =>
    require('../../screens/diagnostics/health/HealthTestScreen')
      .HealthTestScreen,
  [ROUTES.healthRun]: () =>
    require('../../screens/diagnostics/health/HealthRunScreen').HealthRunScreen,
  [ROUTES.speedTest]: () =>
    require('../../screens/diagnostics/speed/SpeedTestScreen').SpeedTestScreen,
};
