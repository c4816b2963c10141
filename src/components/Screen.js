import {ScrollView, StyleSheet, View} from 'react-native';

import {useScrollProps} from '../hooks/useScrollProps';
import {SPACING} from '../theme/tokens';
import {ScreenFrame} from './ScreenFrame';

/** A `ScreenFrame` whose `children` scroll in a centred column. `backdrop` is drawn behind them. */
export function Screen({backdrop, scrollRef, children, ...frameProps}) {
  const scrollProps = useScrollProps({hasFooter: Boolean(frameProps.footer)});
  return (
    <ScreenFrame {...frameProps}>
      {backdrop}
      <ScrollView ref={scrollRef} {...scrollProps}>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md},
});
