import {useTranslation} from 'react-i18next';

import {Columns} from '../../../components/Columns';
import {DetailRow} from '../../../components/DetailRow';
import {Surface} from '../../../components/Surface';
import {VerdictCard} from '../../../components/VerdictCard';
import {joinDetails} from '../../../core/joinDetails';
import {useFormatters} from '../../../hooks/useFormatters';

function getVerdict(t, {added, removed}, isSameNetwork) {
  if (!isSameNetwork) {
    return {
      tone: 'accent',
      title: t('devices:comparison.otherNetworkTitle'),
      message: t('devices:comparison.otherNetworkMessage'),
    };
  }
  if (added.length === 0 && removed.length === 0) {
    return {
      tone: 'success',
      title: t('devices:comparison.sameTitle'),
      message: t('devices:comparison.sameMessage'),
    };
  }
  const title = joinDetails([
    added.length > 0 &&
      t('devices:comparison.addedCount', {count: added.length}),
    removed.length > 0 &&
      t('devices:comparison.removedCount', {count: removed.length}),
  ]);
  return added.length > 0
    ? {tone: 'warning', title, message: t('devices:comparison.addedAdvice')}
    : {tone: 'accent', title, message: t('devices:comparison.removedAdvice')};
}

export function ComparisonSummary({earlierScan, laterScan, changes}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const isSameNetwork = earlierScan.networkId === laterScan.networkId;
  const getRowProps = scan => ({
    variant: 'title',
    value: t('devices:deviceCount', {count: scan.deviceCount}),
    note: formatDateTime(scan.startedAt),
  });

  return (
    <>
      <VerdictCard {...getVerdict(t, changes, isSameNetwork)} />
      <Surface isPadded={false}>
        <Columns>
          <DetailRow
            label={t('devices:comparison.earlier')}
            {...getRowProps(earlierScan)}
          />
          <DetailRow
            label={t('devices:comparison.later')}
            {...getRowProps(laterScan)}
          />
        </Columns>
      </Surface>
    </>
  );
}
