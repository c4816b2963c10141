import {ROUTES} from '../routeNames';

export const deviceScreens = {
  [ROUTES.devices]: () =>
    require('../../screens/devices/DevicesScreen').DevicesScreen,
  [ROUTES.deviceDetail]: () =>
    require('../../screens/devices/detail/DeviceDetailScreen')
      .DeviceDetailScreen,
  [ROUTES.scanHistory]: () =>
    require('../../screens/devices/history/ScanHistoryScreen')
      .ScanHistoryScreen,
  [ROUTES.scanDetail]: () =>
    require('../../screens/devices/history/ScanDetailScreen').ScanDetailScreen,
  [ROUTES.scanComparison]: () =>
    require('../../screens/devices/history/ScanComparisonScreen')
      .ScanComparisonScreen,
  [ROUTES.wakeOnLan]: () =>
    require('../../screens/tools/wakeOnLan/WakeOnLanScreen').WakeOnLanScreen,
  [ROUTES.mdnsBrowser]: () =>
    require('../../screens/tools/mdnsBrowser/MdnsBrowserScreen')
      .MdnsBrowserScreen,
};
