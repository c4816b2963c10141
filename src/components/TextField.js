import {useRef, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {useKeepVisible} from '../hooks/useKeepVisible';
import {getTextStyle} from '../theme/textStyle';
import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SIZES, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Note} from './Note';

// Every field takes a name, address or password that the system must not change or store.
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
  textContentType: 'none',
};

/**
 * A labelled input. `error` replaces `hint`. `accessory` sits inside the field's
 * border and `action` beside it. Other props go to the `TextInput`.
 */
export function TextField({
  label,
  icon,
  hint,
  error,
  accessory,
  action,
  variant = 'body',
  ...inputProps
}) {
  const {colors, isDark, isSingleColumn, textScale} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef(null);
  useKeepVisible(fieldRef, error || isFocused);
  // Focusing a field that shows an error does not change the trigger above.
  useKeepVisible(fieldRef, error && isFocused);
  // A line height misaligns single-line text on iOS.
  const {lineHeight, ...textStyle} = getTextStyle(variant, textScale);
  // The accent colour is too close to the error colour to mark focus.
  const validBorderColor = isFocused ? colors.text : colors.outline;

  return (
    <View ref={fieldRef} style={styles.field}>
      {label && <AppText variant="bodyStrong">{label}</AppText>}
      <View style={styles.row}>
        <View
          style={[
            styles.box,
            (isFocused || error) && styles.emphasizedBox,
            {
              backgroundColor: colors.surface,
              borderColor: error ? colors.error : validBorderColor,
            },
          ]}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} color="textSecondary" />
            </View>
          )}
          <TextInput
            {...VERBATIM_INPUT_PROPS}
            aria-label={label}
            allowFontScaling={false}
            disableFullscreenUI
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.textSecondary}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, textStyle, {color: colors.text}]}
            {...inputProps}
          />
          {accessory}
        </View>
        {!isSingleColumn && action}
      </View>
      {error && <Note tone="error">{error}</Note>}
      {hint && !error && (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      )}
      {isSingleColumn && action}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  row: {flexDirection: 'row', gap: SPACING.sm},
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  emphasizedBox: {padding: 0, borderWidth: 2},
  icon: {marginLeft: SPACING.md, marginRight: -SPACING.xs},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
