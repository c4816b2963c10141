import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FailureCard} from '../../components/FailureCard';
import {HeaderButton} from '../../components/HeaderButton';
import {JoinWifiScreen} from '../../components/JoinWifiScreen';
import {Note} from '../../components/Note';
import {RunButton} from '../../components/RunButton';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {VerdictCard} from '../../components/VerdictCard';
import {searchDevices} from '../../core/devices/deviceList';
import {isPresent} from '../../core/devices/knownDevices';
import {ROUTES} from '../../navigation/routeNames';
import {selectConnection} from '../../store/connectionSlice';
import {selectCurrentNetwork} from '../../store/deviceSelectors';
import {loadDeviceData} from '../../store/deviceThunks';
import {getDeviceKindLabel} from './deviceLabels';
import {DeviceListScreen} from './DeviceListScreen';
import {buildPresenceSections} from './deviceSections';
import {DevicesIntro} from './DevicesIntro';
import {LoadingScreen} from './LoadingScreen';
import {ScanStatusCard} from './ScanStatusCard';
import {useDeviceScan} from './useDeviceScan';
import {useLoadTask} from './useLoadTask';

const MIN_SEARCHABLE_DEVICE_COUNT = 20;

export function DevicesScreen({navigation}) {
  const {t} = useTranslation();
  const {wifi} = useSelector(selectConnection);
  const network = useSelector(selectCurrentNetwork);
  const loadTask = useLoadTask(loadDeviceData);
  const scan = useDeviceScan();
  const [query, setQuery] = useState('');

  const title = t('devices:title');
  if (loadTask.status !== 'succeeded') {
    return <LoadingScreen title={title} task={loadTask} />;
  }

  const actions = (
    <HeaderButton
      icon="history"
      label={t('devices:history.title')}
      onPress={() => navigation.navigate(ROUTES.scanHistory)}
    />
  );
  if (!wifi) {
    return (
      <JoinWifiScreen
        title={title}
        actions={actions}
        actionLabel={t('devices:scan.start')}
      />
    );
  }

  const {status} = scan;
  const runLabel =
    status === 'failed'
      ? t('common:actions.tryAgain')
      : t('devices:scan.start');
  const footer = <RunButton task={scan} label={runLabel} onRun={scan.start} />;
  const failureCard = status === 'failed' && <FailureCard error={scan.error} />;
  if (!network && status !== 'running') {
    return (
      <Screen title={title} actions={actions} footer={footer}>
        {failureCard}
        <DevicesIntro />
      </Screen>
    );
  }

  const devices = network?.devices ?? [];
  const shownDevices = searchDevices(devices, query, device =>
    getDeviceKindLabel(t, device),
  );
  const hasOtherDevices = devices.some(
    device => isPresent(device) && !device.role,
  );

  return (
    <DeviceListScreen
      title={title}
      actions={actions}
      footer={footer}
      secondaryFooter={
        scan.canSearchDeeper && (
          <Button
            variant="secondary"
            label={t('devices:deeper.action')}
            onPress={scan.searchDeeper}
          />
        )
      }
      sections={buildPresenceSections(t, shownDevices, {
        isComplete: status !== 'running' && status !== 'stopped',
      })}
      listHeader={
        <>
          {failureCard}
          <ScanStatusCard
            network={network}
            status={status}
            progress={scan.progress}
          />
          {status === 'succeeded' && !hasOtherDevices && (
            <VerdictCard
              tone="warning"
              icon="search-off"
              title={t('devices:noOthers.title')}
              message={t('devices:noOthers.message')}
            />
          )}
          {(devices.length >= MIN_SEARCHABLE_DEVICE_COUNT || query !== '') && (
            <SearchField
              label={t('devices:search.label')}
              value={query}
              onChangeText={setQuery}
            />
          )}
        </>
      }
      listFooter={
        scan.canSearchDeeper && (
          <Note icon="info-outline">{t('devices:deeper.message')}</Note>
        )
      }
      emptyState={
        query === '' ? null : (
          <EmptyState
            isCompact
            icon="search-off"
            title={t('devices:search.emptyTitle')}
            message={t('devices:search.emptyMessage')}
          />
        )
      }
    />
  );
}
