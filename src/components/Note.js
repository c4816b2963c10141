import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {getTextStyle} from '../theme/textStyle';
import {useTheme} from '../theme/ThemeProvider';
import {SPACING, TONES} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** One line of secondary text after an icon. An `error` is announced to screen readers. */
export function Note({tone = 'neutral', icon = TONES[tone].icon, children}) {
  const {textScale} = useTheme();
  const {color} = TONES[tone];
  const {lineHeight} = getTextStyle('secondary', textScale);
  useAnnouncement(tone === 'error' ? children : null);

  return (
    <View style={styles.note}>
      <View style={[styles.icon, {height: lineHeight}]}>
        <Icon name={icon} size={18} color={color} />
      </View>
      <AppText variant="secondary" color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', gap: SPACING.sm},
  icon: {justifyContent: 'center'},
  text: {flex: 1},
});
