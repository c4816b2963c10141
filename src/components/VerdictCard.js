import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {useKeepVisible} from '../hooks/useKeepVisible';
import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SPACING, TONES} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Opens a result: the verdict in plain words, announced to screen readers. `children` are actions. */
export function VerdictCard({
  tone,
  icon = TONES[tone].icon,
  title,
  message,
  children,
}) {
  const {colors, isSingleColumn} = useTheme();
  const {color, container} = TONES[tone];
  // A card tinted with the accent colour would read as an error.
  const isInformation = tone === 'accent';
  const cardRef = useRef(null);
  useKeepVisible(cardRef, title);
  useAnnouncement([title, message].filter(Boolean).join('. '));

  return (
    <View
      ref={cardRef}
      style={[
        styles.card,
        {backgroundColor: colors[isInformation ? 'surface' : container]},
      ]}>
      <View style={[styles.summary, !isSingleColumn && styles.row]}>
        <Icon name={icon} size={28} color={color} />
        <View style={[styles.text, !isSingleColumn && styles.rowText]}>
          <AppText
            role="heading"
            variant="title"
            color={isInformation ? 'text' : color}>
            {title}
          </AppText>
          {message && <AppText variant="secondary">{message}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card},
  summary: {gap: SPACING.md},
  row: {flexDirection: 'row'},
  text: {gap: SPACING.xs},
  rowText: {flex: 1},
});
