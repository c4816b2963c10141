import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Surface} from '../../../components/Surface';
import {Touchable} from '../../../components/Touchable';
import {HEALTH_TARGETS} from '../../../config';
import {useTheme} from '../../../theme/ThemeProvider';
import {RADIUS, SIZES, SPACING} from '../../../theme/tokens';

export function TargetPicker({value, disabled, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('health:targetLabel')}
      style={styles.group}>
      {HEALTH_TARGETS.map(target => {
        const isSelected = target === value;
        return (
          <Touchable
            key={target.id}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled && !isSelected}
            onPress={() => onChange(target)}>
            <Surface
              isPadded={false}
              style={[
                styles.chip,
                isSelected && {backgroundColor: colors.primary},
              ]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'text'}>
                {target.name}
              </AppText>
            </Surface>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  chip: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
