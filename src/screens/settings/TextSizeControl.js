import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {StepSlider} from '../../components/StepSlider';
import {useChangeAnnouncement} from '../../hooks/useChangeAnnouncement';
import {getTextStyle} from '../../theme/textStyle';
import {useTheme} from '../../theme/ThemeProvider';
import {MAX_TEXT_SCALE, RADIUS, SPACING} from '../../theme/tokens';

const STEPS_PER_UNIT = 10;

/**
 * Only the sample follows a drag, since resizing the whole screen would move the
 * slider under the finger. `onChange(textScale)` resolves once the save has ended.
 */
export function TextSizeControl({textScale, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const [draftStep, setDraftStep] = useState(null);
  const step = draftStep ?? Math.round(textScale * STEPS_PER_UNIT);
  const scale = step / STEPS_PER_UNIT;
  const sampleScale = Math.min(scale * fontScale, MAX_TEXT_SCALE);
  const scaleText = t('settings:textSize.value', {
    percent: Math.round(scale * 100),
  });
  useChangeAnnouncement(scaleText);

  async function saveStep(nextStep) {
    await onChange(nextStep / STEPS_PER_UNIT);
    setDraftStep(null);
  }

  return (
    <View>
      <View accessible style={styles.heading}>
        <AppText variant="bodyStrong">{t('settings:textSize.title')}</AppText>
        <AppText variant="bodyStrong" color="accent">
          {scaleText}
        </AppText>
      </View>
      <StepSlider
        value={step}
        min={STEPS_PER_UNIT}
        max={MAX_TEXT_SCALE * STEPS_PER_UNIT}
        decreaseLabel={t('settings:textSize.smaller')}
        increaseLabel={t('settings:textSize.larger')}
        onPreview={setDraftStep}
        onChange={saveStep}
      />
      <View style={[styles.sample, {backgroundColor: colors.background}]}>
        <AppText align="center" style={getTextStyle('body', sampleScale)}>
          {t('settings:textSize.sample')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  sample: {padding: SPACING.md, borderRadius: RADIUS.field},
});
