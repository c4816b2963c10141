import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {AppText} from '../../components/AppText';
import {HeaderButton} from '../../components/HeaderButton';
import {ScreenFrame} from '../../components/ScreenFrame';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../theme/ThemeProvider';
import {RADIUS, SPACING} from '../../theme/tokens';

const CORNER_MARKS_PATH =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

export function Viewfinder({hasPermission, onCodeScanned, onError}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {CameraView} = useServices();
  const {width, height} = useWindowDimensions();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const markSize = Math.min(width * 0.7, height * 0.45);

  return (
    <ScreenFrame
      title={t('tools:scanQr.name')}
      actions={
        <HeaderButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight-off' : 'flashlight-on'}
          label={t('sharing:scan.torch')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }>
      <View
        style={[styles.preview, {backgroundColor: colors.cameraBackground}]}>
        {hasPermission && (
          <CameraView
            style={StyleSheet.absoluteFill}
            isActive={isFocused && isAppActive}
            isTorchOn={isTorchOn}
            onCodeScanned={onCodeScanned}
            onError={onError}
          />
        )}
        <View style={styles.overlay}>
          <Svg
            aria-hidden
            width={markSize}
            height={markSize}
            viewBox="0 0 100 100">
            <Path
              d={CORNER_MARKS_PATH}
              fill="none"
              stroke={colors.onPrimary}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
          <View style={[styles.caption, {backgroundColor: colors.cameraScrim}]}>
            <AppText
              variant="bodyStrong"
              color="onPrimary"
              align="center"
              maxScale={1.5}>
              {t('sharing:scan.instruction')}
            </AppText>
          </View>
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  preview: {flex: 1},
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
    pointerEvents: 'none',
  },
  caption: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
