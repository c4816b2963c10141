import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Button} from '../../../components/Button';
import {DetailRow} from '../../../components/DetailRow';
import {RowGroup} from '../../../components/RowGroup';
import {ShareResultButton} from '../../../components/ShareResultButton';
import {sortDevices} from '../../../core/devices/deviceList';
import {joinDetails} from '../../../core/joinDetails';
import {useFormatters} from '../../../hooks/useFormatters';
import {ROUTES} from '../../../navigation/routeNames';
import {selectScanSummaries} from '../../../store/devicesSlice';
import {deleteScan} from '../../../store/deviceThunks';
import {DeleteButton} from '../DeleteButton';
import {getDeviceSubtitle, getDeviceTitle} from '../deviceLabels';
import {DeviceListScreen} from '../DeviceListScreen';
import {buildPresenceSections} from '../deviceSections';
import {LoadTaskScreen} from '../LoadTaskScreen';
import {useStoredScans} from './useStoredScans';

export function ScanDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const summaries = useSelector(selectScanSummaries);
  const {scans, loadTask} = useStoredScans([route.params.scanId]);

  const title = t('devices:pastScan.title');
  if (!scans) {
    return <LoadTaskScreen title={title} task={loadTask} />;
  }

  const [scan] = scans;
  const caption = joinDetails([
    formatDateTime(scan.startedAt),
    scan.ssid ?? scan.subnet,
  ]);
  const previousScan = summaries.find(
    ({networkId, startedAt}) =>
      networkId === scan.networkId && startedAt < scan.startedAt,
  );
  const deviceLines = sortDevices(scan.devices).map(device =>
    joinDetails([getDeviceTitle(t, device), getDeviceSubtitle(t, device)]),
  );

  function openComparison() {
    navigation.navigate(ROUTES.scanComparison, {
      scanIds: [previousScan.id, scan.id],
    });
  }

  return (
    <DeviceListScreen
      title={title}
      actions={
        <>
          <ShareResultButton text={[caption, ...deviceLines].join('\n')} />
          <DeleteButton
            label={t('devices:pastScan.delete')}
            title={t('devices:pastScan.deleteTitle')}
            message={t('devices:pastScan.deleteMessage')}
            createThunk={() => deleteScan(scan.id)}
          />
        </>
      }
      footer={
        previousScan && (
          <Button
            icon="compare-arrows"
            label={t('devices:pastScan.compare')}
            onPress={openComparison}
          />
        )
      }
      listHeader={
        <RowGroup>
          <DetailRow
            variant="title"
            label={caption}
            value={t('devices:deviceCount', {count: scan.deviceCount})}
          />
        </RowGroup>
      }
      sections={buildPresenceSections(t, scan.devices, {
        newTitle: t('devices:pastScan.newDevices'),
      })}
    />
  );
}
