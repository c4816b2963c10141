import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Note} from '../../components/Note';
import {ProgressBar} from '../../components/ProgressBar';
import {Surface} from '../../components/Surface';
import {isPresent} from '../../core/devices/knownDevices';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatters} from '../../hooks/useFormatters';
import {SPACING} from '../../theme/tokens';

// The rest of the bar stands for the discovery protocols, which can outlast the sweep.
const SWEEP_FRACTION = 0.9;

function describeProgress(t, progress) {
  if (!progress) {
    return {text: t('devices:scan.running'), fraction: 0};
  }
  const {checkedCount, totalCount} = progress;
  if (checkedCount === totalCount) {
    return {text: t('devices:scan.resolvingNames'), fraction: SWEEP_FRACTION};
  }
  return {
    text: t('devices:scan.progress', progress),
    fraction: (SWEEP_FRACTION * checkedCount) / totalCount,
  };
}

/** The device count of `network`, with the `status` and `progress` of `useDeviceScan`. */
export function ScanStatusCard({network, status, progress}) {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const title = t('devices:deviceCount', {
    count: network?.devices.filter(isPresent).length ?? 0,
  });
  const {text: progressText, fraction} = describeProgress(t, progress);
  useAnnouncement(
    {running: t('devices:scan.running'), succeeded: title}[status],
  );

  return (
    <Surface>
      <View style={styles.heading}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.caption}>
          {status === 'running'
            ? progressText
            : t('devices:scan.scannedAt', {
                time: formatRelativeTime(network.scannedAt),
              })}
        </AppText>
      </View>
      {status === 'running' && (
        <ProgressBar label={t('devices:scan.running')} fraction={fraction} />
      )}
      {status === 'stopped' && (
        <Note tone="warning">{t('devices:scan.stopped')}</Note>
      )}
      {status === 'saveFailed' && (
        <Note tone="error">{t('devices:scan.saveFailed')}</Note>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  title: {flexGrow: 1},
  caption: {flexShrink: 1},
});
