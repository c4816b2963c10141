import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';

import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {isPresent} from '../../core/devices/knownDevices';
import {ROUTES} from '../../navigation/routeNames';
import {getDeviceIcon, getDeviceSubtitle, getDeviceTitle} from './deviceLabels';

const PRESENCE_TONES = {new: 'warning', present: 'accent', absent: 'neutral'};

// Each batch of a running scan rebuilds every device object, so rows compare fields.
export const DeviceRow = memo(
  ({device}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    function openDetail() {
      navigation.navigate(ROUTES.deviceDetail, {
        deviceId: device.id,
        ip: isPresent(device) ? device.ip : null,
      });
    }

    return (
      <ListRow
        icon={getDeviceIcon(device)}
        tone={PRESENCE_TONES[device.presence]}
        title={getDeviceTitle(t, device)}
        subtitle={getDeviceSubtitle(t, device)}
        badge={
          device.presence === 'new' && (
            <Badge tone="warning" label={t('devices:presence.new')} />
          )
        }
        onPress={device.isForgotten ? undefined : openDetail}
      />
    );
  },
  (previous, next) => shallowEqual(previous.device, next.device),
);
