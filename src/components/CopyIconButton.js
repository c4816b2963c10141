import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useCopyAction} from '../hooks/useCopyAction';
import {SIZES} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** Copies `text`. `name` says what it is, for screen readers. Set `isSensitive` for a password. */
export function CopyIconButton({name, text, isSensitive}) {
  const {t} = useTranslation();
  const {icon, feedback, onPress} = useCopyAction({text, isSensitive});
  return (
    <Touchable
      aria-label={t('common:actions.copyNamed', {name})}
      onPress={onPress}
      style={styles.button}>
      <Icon name={icon} />
      {feedback && (
        <AppText variant="label" color="accent" maxScale={1}>
          {feedback}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
