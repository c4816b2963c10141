import {deviceScreens} from './screens/deviceScreens';
import {diagnosisScreens} from './screens/diagnosisScreens';
import {lookupScreens} from './screens/lookupScreens';
import {measurementScreens} from './screens/measurementScreens';
import {referenceScreens} from './screens/referenceScreens';
import {settingsScreens} from './screens/settingsScreens';
import {sharingScreens} from './screens/sharingScreens';

/** Maps each route name to a loader, so a screen's modules are evaluated on its first visit. */
export const STACK_SCREENS = {
  ...sharingScreens,
  ...settingsScreens,
  ...deviceScreens,
  ...measurementScreens,
  ...diagnosisScreens,
  ...lookupScreens,
  ...referenceScreens,
};
