import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';
import {useSelector} from 'react-redux';

import {Icon} from '../../components/Icon';
import {Surface} from '../../components/Surface';
import {Touchable} from '../../components/Touchable';
import {ROUTES} from '../../navigation/routeNames';
import {selectLimits} from '../../store/entitlementSlice';
import {useTheme} from '../../theme/ThemeProvider';
import {QR_PRESETS, SIZES, SPACING} from '../../theme/tokens';

const SWATCH_RADIUS = 21;
const SWATCH_CENTER = SIZES.touchTarget / 2;

/** `value` is an index into `QR_PRESETS`. A locked preset opens Premium. */
export function ColorPresetPicker({value, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {canChooseQrColor} = useSelector(selectLimits);

  return (
    <Surface
      isPadded={false}
      role="radiogroup"
      aria-label={t('sharing:colors.label')}
      style={styles.card}>
      {QR_PRESETS.map((preset, index) => {
        const name = t(`sharing:colors.names.${preset.name}`);
        const isSelected = index === value;
        const isLocked = !canChooseQrColor && index > 0 && !isSelected;
        return (
          <Touchable
            key={preset.name}
            role="radio"
            aria-label={isLocked ? t('sharing:colors.locked', {name}) : name}
            aria-checked={isSelected}
            onPress={() =>
              isLocked
                ? navigation.navigate(ROUTES.premium, {reason: 'colors'})
                : onChange(index)
            }>
            <Svg
              aria-hidden
              width={SIZES.touchTarget}
              height={SIZES.touchTarget}>
              <Defs>
                <LinearGradient id={preset.name} x1="0" y1="0" x2="1" y2="1">
                  <Stop offset="0" stopColor={preset.colors[0]} />
                  <Stop offset="1" stopColor={preset.colors.at(-1)} />
                </LinearGradient>
              </Defs>
              <Circle
                cx={SWATCH_CENTER}
                cy={SWATCH_CENTER}
                r={SWATCH_RADIUS}
                fill={`url(#${preset.name})`}
                stroke={colors.outline}
              />
            </Svg>
            <View style={[StyleSheet.absoluteFill, styles.mark]}>
              {isSelected && <Icon name="check" color="onPrimary" />}
              {isLocked && <Icon name="lock" size={16} color="onPrimary" />}
            </View>
          </Touchable>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.sm,
  },
  mark: {alignItems: 'center', justifyContent: 'center'},
});
