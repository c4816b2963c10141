import {area, line} from 'd3-shape';
import Svg, {Circle, Line, Path} from 'react-native-svg';

import {useTheme} from '../../theme/ThemeProvider';

export const RTT_PLOT_HEIGHT = 148;

// Half the height of an axis label, which centres each label on its grid line.
const VERTICAL_INSET = 9;
const HORIZONTAL_INSET = 5;
const CROSS_RADIUS = 3;

const isAnswered = sample => sample !== undefined && sample.rttMs !== null;

function buildCrossPath(x, y) {
  const size = 2 * CROSS_RADIUS;
  return `M${x - CROSS_RADIUS} ${y - CROSS_RADIUS}l${size} ${size}m0 ${-size}l${-size} ${size}`;
}

/** Returns the answered samples that no line segment reaches. */
function findIsolatedSamples(samples) {
  return samples.filter(
    (sample, index) =>
      isAnswered(sample) &&
      !isAnswered(samples[index - 1]) &&
      !isAnswered(samples[index + 1]),
  );
}

/** The line of an `RttChart`. An unanswered probe is a gap with a cross. */
export function RttPlot({samples, lastProbeMs, rttTicksMs, width}) {
  const {colors} = useTheme();
  const baselineY = RTT_PLOT_HEIGHT - VERTICAL_INSET;
  const pixelsPerMs = (baselineY - VERTICAL_INSET) / Math.max(...rttTicksMs);
  const getY = ({rttMs}) => baselineY - rttMs * pixelsPerMs;
  const getX = ({t}) =>
    HORIZONTAL_INSET + (t / lastProbeMs) * (width - 2 * HORIZONTAL_INSET);

  return (
    <Svg width={width} height={RTT_PLOT_HEIGHT}>
      {samples.some(isAnswered) && (
        <Path
          d={area(getX, baselineY, getY).defined(isAnswered)(samples)}
          fill={colors.accentContainer}
        />
      )}
      {rttTicksMs.map(rttMs => (
        <Line
          key={rttMs}
          x2={width}
          y1={getY({rttMs})}
          y2={getY({rttMs})}
          stroke={colors.divider}
        />
      ))}
      {samples.some(isAnswered) && (
        <Path
          d={line(getX, getY).defined(isAnswered)(samples)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {findIsolatedSamples(samples).map(sample => (
        <Circle
          key={sample.t}
          cx={getX(sample)}
          cy={getY(sample)}
          r={2.5}
          fill={colors.accent}
        />
      ))}
      {samples
        .filter(sample => !isAnswered(sample))
        .map(sample => (
          <Path
            key={sample.t}
            testID="lost-probe"
            d={buildCrossPath(getX(sample), baselineY - 3 * CROSS_RADIUS)}
            stroke={colors.error}
            strokeWidth={2}
            strokeLinecap="round"
          />
        ))}
    </Svg>
  );
}
