import {ScrollView, StyleSheet, View} from 'react-native';

import {
  KeepVisibleContext,
  useKeepVisibleScroller,
} from '../hooks/useKeepVisible';
import {useScrollProps} from '../hooks/useScrollProps';
import {SPACING} from '../theme/tokens';
import {ScreenFrame} from './ScreenFrame';

/** A `ScreenFrame` whose `children` scroll in a centred column. `backdrop` is drawn behind them. */
export function Screen({backdrop, children, ...frameProps}) {
  const layoutProps = useScrollProps({hasFooter: Boolean(frameProps.footer)});
  const {scrollViewProps, contentRef, keepVisible} = useKeepVisibleScroller();
  return (
    <ScreenFrame {...frameProps}>
      {backdrop}
      <ScrollView {...layoutProps} {...scrollViewProps}>
        <View ref={contentRef} style={styles.content}>
          <KeepVisibleContext value={keepVisible}>
            {children}
          </KeepVisibleContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md},
});
