import {ROUTES} from '../routeNames';

export const sharingScreens = {
  [ROUTES.share]: () =>
    require('../../screens/sharing/ShareScreen').ShareScreen,
  [ROUTES.editNetwork]: () =>
    require('../../screens/sharing/EditNetworkScreen').EditNetworkScreen,
  [ROUTES.qrDisplay]: () =>
    require('../../screens/sharing/QrDisplayScreen').QrDisplayScreen,
  [ROUTES.scanQr]: () =>
    require('../../screens/sharing/ScanQrScreen').ScanQrScreen,
  [ROUTES.hotspotQr]: () =>
    require('../../screens/sharing/HotspotQrScreen').HotspotQrScreen,
  [ROUTES.status]: () =>
    require('../../screens/status/StatusScreen').StatusScreen,
};
