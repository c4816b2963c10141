import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {CopyIconButton} from '../../../components/CopyIconButton';
import {insertColonBreaks} from '../../../core/insertColonBreaks';
import {useTheme} from '../../../theme/ThemeProvider';
import {RADIUS, SPACING} from '../../../theme/tokens';

const PREVIEW_LINE_COUNT = 6;
const PREVIEW_LENGTH = 240;

function getPreview(text) {
  return text
    .slice(0, PREVIEW_LENGTH)
    .split('\n', PREVIEW_LINE_COUNT)
    .join('\n');
}

/** Monospace `text` with a copy button. Long text starts as a preview. `name` labels the button. */
export function CodeBlock({name, text}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const preview = getPreview(text);
  const isLong = preview !== text;

  return (
    <View style={[styles.block, {backgroundColor: colors.background}]}>
      <View style={styles.row}>
        <AppText variant="code" style={styles.text}>
          {insertColonBreaks(isLong && !isExpanded ? `${preview}…` : text)}
        </AppText>
        <CopyIconButton name={name} text={text} />
      </View>
      {isLong && (
        <Button
          variant="text"
          icon={isExpanded ? 'expand-less' : 'expand-more'}
          label={isExpanded ? t('lookups:showLess') : t('lookups:showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {borderRadius: RADIUS.field},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  text: {
    flex: 1,
    alignSelf: 'center',
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
