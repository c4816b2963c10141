import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../theme/ThemeProvider';

/** A roof over a lamp whose light falls as two Wi-Fi arcs. */
export function Logo({size, color = 'accent'}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M6 21 24 7l18 14M17 29.5q7 6 14 0M11.5 35.5q12.5 10.5 25 0"
        fill="none"
        stroke={colors[color]}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={24} cy={21.5} r={3.5} fill={colors[color]} />
    </Svg>
  );
}
