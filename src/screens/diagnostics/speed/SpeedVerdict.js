import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {getSpeedRating} from '../../../core/diagnostics/speedRating';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useSpeedFormatters} from '../../../hooks/useSpeedFormatters';
import {TONES} from '../../../theme/tokens';

const RATING_TONES = {
  multipleUltraHd: 'success',
  ultraHd: 'success',
  hd: 'success',
  browsing: 'warning',
  messaging: 'error',
};

/** What the measured speed is good for, and how much data the test used. */
export function SpeedVerdict({measurement: {mbps, bytes}}) {
  const {t} = useTranslation();
  const {formatSpeed, formatSize} = useSpeedFormatters();
  const rating = getSpeedRating(mbps);
  const tone = RATING_TONES[rating];
  const label = t(`speed:rating.${rating}`);
  useAnnouncement(`${formatSpeed(mbps)}. ${label}`);

  return (
    <>
      <Badge label={label} tone={tone} icon={TONES[tone].icon} />
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('speed:dataUsed', {size: formatSize(bytes)})}
      </AppText>
    </>
  );
}
