import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useFormatters} from '../../hooks/useFormatters';
import {SPACING} from '../../theme/tokens';
import {ChartLabel} from './ChartLabel';
import {RTT_PLOT_HEIGHT, RttPlot} from './RttPlot';

const AXIS_MAXIMA_MS = [20, 50, 100, 200, 500, 1000, 2000];

function getAxisMaximum(samples) {
  const maxRttMs = Math.max(0, ...samples.map(({rttMs}) => rttMs ?? 0));
  return (
    AXIS_MAXIMA_MS.find(maximumMs => maximumMs >= maxRttMs) ??
    Math.ceil(maxRttMs)
  );
}

/** Round-trip times over `durationMs`, with axes. `label` describes it to screen readers. */
export function RttChart({label, samples, intervalMs, durationMs, formatTime}) {
  const {formatNumber} = useFormatters();
  const [width, setWidth] = useState(0);
  const maxRttMs = getAxisMaximum(samples);
  const rttTicksMs = [maxRttMs, maxRttMs / 2, 0];

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.rttAxis}>
        {rttTicksMs.map(rttMs => (
          <ChartLabel key={rttMs}>{formatNumber(rttMs)}</ChartLabel>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <RttPlot
          samples={samples}
          lastProbeMs={durationMs - intervalMs}
          rttTicksMs={rttTicksMs}
          width={width}
        />
        <View style={styles.timeAxis}>
          {[0, durationMs / 2, durationMs].map(timeMs => (
            <ChartLabel key={timeMs}>{formatTime(timeMs)}</ChartLabel>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: SPACING.sm},
  rttAxis: {
    minWidth: 22,
    height: RTT_PLOT_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: {flex: 1},
  timeAxis: {flexDirection: 'row', justifyContent: 'space-between'},
});
