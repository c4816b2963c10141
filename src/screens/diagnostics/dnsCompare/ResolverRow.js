import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Note} from '../../../components/Note';
import {useTheme} from '../../../theme/ThemeProvider';
import {SPACING} from '../../../theme/tokens';
import {describeResolver} from './comparisonText';

const BAR_HEIGHT = 10;
const MIN_BAR_WIDTH_PCT = 3;

/** A resolver's median, with a bar that is full at `maxMs`. Without a median it has no bar. */
export function ResolverRow({resolver, maxMs, isFastest}) {
  const {t} = useTranslation();
  const {colors, isSingleColumn} = useTheme();
  const {name, endpoint, outcome, lossNote} = describeResolver(t, resolver);
  const isTimed = resolver.medianMs !== null;
  const widthPct = maxMs > 0 ? (resolver.medianMs * 100) / maxMs : 0;

  return (
    <View accessible style={styles.row}>
      <View style={isSingleColumn ? styles.stackedHeader : styles.header}>
        <View style={styles.identity}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {endpoint}
          </AppText>
        </View>
        {isTimed ? (
          <AppText variant="bodyStrong" color={isFastest ? 'accent' : 'text'}>
            {outcome}
          </AppText>
        ) : (
          <Badge tone="neutral" label={outcome} />
        )}
      </View>
      {isTimed && (
        <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
          <Rect
            width={`${Math.max(MIN_BAR_WIDTH_PCT, widthPct)}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={isFastest ? colors.primary : colors.chartSecondary}
          />
        </Svg>
      )}
      {lossNote && <Note tone="warning">{lossNote}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  stackedHeader: {alignItems: 'flex-start', gap: SPACING.xs},
  identity: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
