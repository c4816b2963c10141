import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatters} from '../../../hooks/useFormatters';

function getVerdict(t, results) {
  if (results.length === 0) {
    return t('devices:ports.introTitle');
  }
  if (results.every(({state}) => state === 'filtered')) {
    return t('devices:ports.noAnswer');
  }
  const count = results.filter(({state}) => state === 'open').length;
  return count > 0
    ? t('devices:ports.openCount', {count})
    : t('devices:ports.noneOpen');
}

/** The verdict on a port scan's `results`, which is announced when they are `isFresh`. */
export function PortSummary({results, isFresh}) {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const verdict = getVerdict(t, results);
  useAnnouncement(isFresh ? verdict : null);

  return (
    <View accessible>
      <AppText variant="bodyStrong">{verdict}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {results.length > 0
          ? t('devices:ports.checkedAt', {
              time: formatRelativeTime(results[0].checkedAt),
            })
          : t('devices:ports.introMessage')}
      </AppText>
    </View>
  );
}
