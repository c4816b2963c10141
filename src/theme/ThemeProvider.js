import {createContext, useContext, useMemo} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';

import {useReducedMotion} from '../hooks/useReducedMotion';
import {selectSettings} from '../store/settingsSlice';
import {DARK_COLORS, LIGHT_COLORS, MAX_TEXT_SCALE, SIZES} from './tokens';

const MIN_MULTI_COLUMN_WIDTH = 300;

const ThemeContext = createContext(null);

export function ThemeProvider({children}) {
  const {appearance, textScale} = useSelector(selectSettings);
  const systemColorScheme = useColorScheme();
  const {width, fontScale} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  const isDark =
    (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const totalTextScale = Math.min(textScale * fontScale, MAX_TEXT_SCALE);
  const isSingleColumn =
    Math.min(width, SIZES.contentMaxWidth) / totalTextScale <
    MIN_MULTI_COLUMN_WIDTH;

  const theme = useMemo(
    () => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      isDark,
      textScale: totalTextScale,
      isSingleColumn,
      isMotionReduced,
    }),
    [isDark, totalTextScale, isSingleColumn, isMotionReduced],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/**
 * `textScale` combines the app's setting with the system's. `isSingleColumn` is
 * true when text is too large for side-by-side layouts at this window width.
 */
export function useTheme() {
  return useContext(ThemeContext);
}
