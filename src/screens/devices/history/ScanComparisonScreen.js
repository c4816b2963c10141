import {useTranslation} from 'react-i18next';

import {compareScans} from '../../../core/devices/scanHistory';
import {DeviceListScreen} from '../DeviceListScreen';
import {LoadTaskScreen} from '../LoadTaskScreen';
import {ComparisonSummary} from './ComparisonSummary';
import {useStoredScans} from './useStoredScans';

// A row's presence here is relative to the earlier scan, not to its own.
const PRESENCE_BY_CHANGE = {
  added: 'new',
  removed: 'absent',
  moved: 'present',
  unchanged: 'present',
};

export function ScanComparisonScreen({route}) {
  const {t} = useTranslation();
  const {scans, loadTask} = useStoredScans(route.params.scanIds);

  const title = t('devices:comparison.title');
  if (!scans) {
    return <LoadTaskScreen title={title} task={loadTask} />;
  }

  const [earlierScan, laterScan] = scans;
  const changes = compareScans(earlierScan, laterScan);
  const sections = Object.entries(PRESENCE_BY_CHANGE).map(
    ([change, presence]) => ({
      key: change,
      title: t(`devices:comparison.sections.${change}`),
      data: changes[change].map(device => ({...device, presence})),
    }),
  );

  return (
    <DeviceListScreen
      title={title}
      sections={sections}
      listHeader={
        <ComparisonSummary
          earlierScan={earlierScan}
          laterScan={laterScan}
          changes={changes}
        />
      }
    />
  );
}
