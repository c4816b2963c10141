import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FailureCard} from '../../components/FailureCard';
import {Note} from '../../components/Note';
import {SearchField} from '../../components/SearchField';
import {VerdictCard} from '../../components/VerdictCard';
import {searchDevices} from '../../core/devices/deviceList';
import {isPresent} from '../../core/devices/knownDevices';
import {getDeviceKindLabel} from './deviceLabels';
import {DeviceListScreen} from './DeviceListScreen';
import {buildPresenceSections} from './deviceSections';
import {ScanStatusCard} from './ScanStatusCard';

const MIN_SEARCHABLE_DEVICE_COUNT = 20;

/** The Devices screen with a list. `scan` is the value of `useDeviceScan`; `network` is `undefined` as a first scan starts. */
export function ScanResults({network, scan, ...frameProps}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const listRef = useRef(null);
  const {status, isRunning} = scan;

  // Progress and failures are shown at the top.
  useEffect(() => {
    if (isRunning) {
      listRef.current.getScrollResponder()?.scrollTo({y: 0, animated: false});
    }
  }, [isRunning]);

  const devices = network?.devices ?? [];
  const shownDevices = searchDevices(devices, query, device =>
    getDeviceKindLabel(t, device),
  );
  const isIncomplete =
    isRunning || status === 'stopped' || network.baselineAt === null;
  const hasOtherDevices = devices.some(
    device => isPresent(device) && !device.role,
  );

  return (
    <DeviceListScreen
      {...frameProps}
      listRef={listRef}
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
        newTitle: t('devices:sections.new'),
        absentTitle: isIncomplete
          ? t('devices:sections.notFoundYet')
          : t('devices:presence.absent'),
      })}
      listHeader={
        <>
          {status === 'failed' && <FailureCard error={scan.error} />}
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
