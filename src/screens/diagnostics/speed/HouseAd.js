import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {HeaderButton} from '../../../components/HeaderButton';
import {Logo} from '../../../components/Logo';
import {ProgressBar} from '../../../components/ProgressBar';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useColumnStyle} from '../../../hooks/useColumnStyle';
import {useTheme} from '../../../theme/ThemeProvider';
import {SIZES, SPACING} from '../../../theme/tokens';

const SLIDES = [
  {id: 'speed', icon: 'all-inclusive'},
  {id: 'sharing', icon: 'qr-code-2'},
  {id: 'devices', icon: 'devices'},
];
const MAX_PINNED_TEXT_SCALE = 1.3;

/** The ad for Premium: one slide after another, then the button that claims the test. */
export function HouseAd({durationSeconds, remainingSeconds, onClose}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const elapsedSlides =
    ((durationSeconds - remainingSeconds) * SLIDES.length) / durationSeconds;
  const slide = SLIDES[Math.floor(elapsedSlides)] ?? SLIDES.at(-1);
  const slideTitle = t(`speed:ad.slides.${slide.id}.title`);
  const isFinished = remainingSeconds === 0;
  useAnnouncement(isFinished ? t('speed:allowance.reward') : slideTitle);

  return (
    <View
      // A flattened view would not receive the escape gesture.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[
        styles.fill,
        {backgroundColor: colors.background, paddingBottom: insets.bottom},
      ]}>
      <View style={{backgroundColor: colors.header, paddingTop: insets.top}}>
        <View style={[columnStyle, styles.header]}>
          <Logo size={32} color="onPrimary" />
          <AppText
            variant="button"
            color="onPrimary"
            maxScale={MAX_PINNED_TEXT_SCALE}
            style={styles.fill}>
            {t('speed:ad.label')}
          </AppText>
          <HeaderButton
            icon="close"
            label={t('speed:ad.close')}
            onPress={onClose}
            style={styles.closeButton}
          />
        </View>
      </View>
      <View aria-hidden style={[columnStyle, styles.progress]}>
        {SLIDES.map(({id}, index) => (
          <View key={id} style={styles.fill}>
            <ProgressBar
              fraction={Math.min(1, Math.max(0, elapsedSlides - index))}
            />
          </View>
        ))}
      </View>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[columnStyle, styles.slide]}>
        <EmptyState
          icon={slide.icon}
          title={slideTitle}
          message={t(`speed:ad.slides.${slide.id}.message`)}>
          <AppText variant="bodyStrong" color="accent" align="center">
            {t('speed:ad.offer')}
          </AppText>
        </EmptyState>
      </ScrollView>
      <View style={[columnStyle, styles.footer]}>
        {isFinished ? (
          <Button label={t('speed:ad.claim')} onPress={onClose} />
        ) : (
          <AppText
            variant="bodyStrong"
            align="center"
            maxScale={MAX_PINNED_TEXT_SCALE}>
            {t('speed:ad.countdown', {seconds: remainingSeconds})}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  closeButton: {marginRight: -SPACING.md},
  progress: {flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.lg},
  slide: {flexGrow: 1},
  footer: {
    minHeight: SIZES.control,
    justifyContent: 'center',
    marginVertical: SPACING.md,
  },
});
