import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/RowGroup';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useTheme} from '../../../theme/ThemeProvider';
import {SPACING} from '../../../theme/tokens';
import {ScoreRing} from './ScoreRing';

/** Opens a scored result with its ring and verdict. `children` are the rows below them. */
export function ScoreCard({score, verdict: {tone, title, message}, children}) {
  const {t} = useTranslation();
  const {isSingleColumn} = useTheme();
  useAnnouncement(
    [t('lookups:score.label', {score}), title, message].join('. '),
  );

  return (
    <RowGroup>
      <View style={[styles.summary, !isSingleColumn && styles.row]}>
        <ScoreRing score={score} tone={tone} />
        <View style={[styles.text, !isSingleColumn && styles.rowText]}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.lg, padding: SPACING.lg},
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {gap: 2},
  rowText: {flex: 1},
});
