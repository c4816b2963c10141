import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {buildWifiPayload} from '../../core/wifi/payload';
import {
  QR_BACKGROUND_COLOR,
  QR_PRESETS,
  RADIUS,
  SPACING,
} from '../../theme/tokens';

const MAX_SIZE = 400;
const MIN_SIZE = 160;
// The screen and card padding beside the code, and the header and footer around it.
const RESERVED_WIDTH = 80;
const RESERVED_HEIGHT = 180;

// The smallest code is 21 modules wide, so this is at least 4 modules for any code.
const QUIET_ZONE_RATIO = 4 / 21;

export function WifiQrCode({network}) {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const size = Math.max(
    Math.min(width - RESERVED_WIDTH, height - RESERVED_HEIGHT, MAX_SIZE),
    MIN_SIZE,
  );
  const {colors} = QR_PRESETS[network.colorPreset ?? 0];

  return (
    <View
      accessible
      role="img"
      aria-label={t('sharing:code.imageLabel', {name: network.ssid})}
      accessibilityIgnoresInvertColors
      style={styles.frame}>
      <QRCode
        value={buildWifiPayload(network)}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        backgroundColor={QR_BACKGROUND_COLOR}
        color={colors[0]}
        enableLinearGradient={colors.length > 1}
        linearGradient={[colors[0], colors.at(-1)]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
});
