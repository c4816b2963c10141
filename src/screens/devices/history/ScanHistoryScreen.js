import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ListScreen} from '../../../components/ListScreen';
import {ROUTES} from '../../../navigation/routeNames';
import {selectScanSummaries} from '../../../store/devicesSlice';
import {HistoryLimitNotice} from './HistoryLimitNotice';
import {ScanRow} from './ScanRow';

/** A third choice replaces the second, so one scan can be compared with several in turn. */
function toggleId(selectedIds, scanId) {
  return selectedIds.includes(scanId)
    ? selectedIds.filter(id => id !== scanId)
    : [...selectedIds.slice(0, 1), scanId];
}

export function ScanHistoryScreen({navigation}) {
  const {t} = useTranslation();
  const summaries = useSelector(selectScanSummaries);
  // `null` unless the user is choosing scans to compare.
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = selectedIds !== null;

  // A scan that finishes meanwhile can prune a selected one.
  useEffect(() => setSelectedIds(null), [summaries]);

  const openScan = useCallback(
    scanId => navigation.navigate(ROUTES.scanDetail, {scanId}),
    [navigation],
  );
  const toggleScan = useCallback(
    scanId => setSelectedIds(ids => toggleId(ids, scanId)),
    [],
  );

  function openComparison(scanIds) {
    navigation.navigate(ROUTES.scanComparison, {scanIds});
  }

  function startComparison() {
    const newestScanIds = [summaries[0].id, summaries[1].id];
    if (summaries.length === 2) {
      openComparison(newestScanIds);
    } else {
      setSelectedIds(newestScanIds);
    }
  }

  const compareButton = isSelecting ? (
    <Button
      label={t('devices:history.showChanges')}
      disabled={selectedIds.length < 2}
      onPress={() => openComparison(selectedIds)}
    />
  ) : (
    <Button
      icon="compare-arrows"
      label={t('devices:history.compare')}
      onPress={startComparison}
    />
  );

  return (
    <ListScreen
      title={t('devices:history.title')}
      footer={summaries.length >= 2 && compareButton}
      secondaryFooter={
        isSelecting && (
          <Button
            variant="text"
            label={t('common:actions.cancel')}
            onPress={() => setSelectedIds(null)}
          />
        )
      }
      sections={[
        {
          key: 'scans',
          title: isSelecting
            ? t('devices:history.choose')
            : t('devices:history.scanCount', {count: summaries.length}),
          data: summaries,
        },
      ]}
      getRowKey={summary => summary.id}
      renderRow={summary => (
        <ScanRow
          summary={summary}
          isSelecting={isSelecting}
          isSelected={isSelecting && selectedIds.includes(summary.id)}
          onPress={isSelecting ? toggleScan : openScan}
        />
      )}
      listFooter={
        summaries.length > 0 &&
        !isSelecting && <HistoryLimitNotice scanCount={summaries.length} />
      }
      emptyState={
        <EmptyState
          icon="history"
          title={t('devices:history.emptyTitle')}
          message={t('devices:history.emptyMessage')}
        />
      }
    />
  );
}
