import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {IconTile} from '../../../components/IconTile';
import {getVendor} from '../../../core/devices/knownDevices';
import {joinDetails} from '../../../core/joinDetails';
import {useTheme} from '../../../theme/ThemeProvider';
import {SPACING} from '../../../theme/tokens';
import {getDeviceIcon, getDeviceTitle} from '../deviceLabels';

const PRESENCE_BADGES = {
  new: {tone: 'warning', icon: 'new-releases'},
  present: {tone: 'success', icon: 'check-circle'},
  absent: {tone: 'neutral', icon: 'bedtime'},
};

export function DeviceHeading({device}) {
  const {t} = useTranslation();
  const {isSingleColumn} = useTheme();
  return (
    <View style={styles.heading}>
      {!isSingleColumn && <IconTile icon={getDeviceIcon(device)} size={64} />}
      <View style={styles.text}>
        <View style={styles.names}>
          <AppText role="heading" variant="title">
            {getDeviceTitle(t, device)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {joinDetails([getVendor(device), device.model]) ||
              t('devices:detail.unknownVendor')}
          </AppText>
        </View>
        <Badge
          label={t(`devices:presence.${device.presence}`)}
          {...PRESENCE_BADGES[device.presence]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  text: {flex: 1, alignItems: 'flex-start', gap: SPACING.sm},
  names: {alignSelf: 'stretch'},
});
