import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {
  getEffectiveMac,
  isIpReassigned,
  isPresent,
} from '../../../core/devices/knownDevices';
import {ROUTES} from '../../../navigation/routeNames';
import {
  selectCurrentNetwork,
  selectDeviceEntry,
} from '../../../store/deviceSelectors';
import {deleteDevice} from '../../../store/deviceThunks';
import {DeleteButton} from '../DeleteButton';
import {AliasRow} from './AliasRow';
import {DeviceFacts} from './DeviceFacts';
import {DeviceHeading} from './DeviceHeading';
import {PortScanSection} from './PortScanSection';

/** Returns why `device.ip` would reach another device, or `null`. */
function getUnreachableReason({network, device}, isCurrentNetwork) {
  if (!isCurrentNetwork) {
    return 'otherNetwork';
  }
  return isIpReassigned(network, device) ? 'ipReassigned' : null;
}

export function DeviceDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const currentNetworkId = useSelector(
    state => selectCurrentNetwork(state)?.id,
  );
  const entry = useSelector(
    state => selectDeviceEntry(state, route.params),
    shallowEqual,
  );
  const {network, device} = entry;

  const title = t('devices:detail.title');
  if (!device) {
    // Without focus, the user has just forgotten the device and the screen is closing.
    return (
      <Screen title={title}>
        {isFocused && (
          <EmptyState
            icon="device-unknown"
            title={t('devices:detail.missingTitle')}
            message={t('devices:detail.missingMessage')}
          />
        )}
      </Screen>
    );
  }

  const isCurrentNetwork = network.id === currentNetworkId;
  const mac = getEffectiveMac(device);

  function openWakeOnLan() {
    const name = device.alias ?? device.name;
    navigation.navigate(ROUTES.wakeOnLan, {
      target: {mac, name, broadcastAddress: null},
    });
  }

  return (
    <Screen
      title={title}
      actions={
        !isPresent(device) && (
          <DeleteButton
            label={t('devices:forget.action')}
            title={t('devices:forget.title')}
            message={t('devices:forget.message')}
            createThunk={() => deleteDevice(network.id, device.id)}
          />
        )
      }
      footer={
        mac && (
          <Button
            icon="power-settings-new"
            label={t('lanTools:wake.action')}
            disabled={!isCurrentNetwork}
            onPress={openWakeOnLan}
          />
        )
      }>
      <RowGroup>
        <DeviceHeading device={device} />
        <AliasRow device={device} />
      </RowGroup>
      <DeviceFacts device={device} />
      <PortScanSection
        device={device}
        unreachableReason={getUnreachableReason(entry, isCurrentNetwork)}
      />
    </Screen>
  );
}
