import moment from 'moment';

import {HEALTH_TARGETS} from '../../src/config';
import {
  HEALTH_INTERVAL_MS,
  HEALTH_PROBE_COUNT,
} from '../../src/core/diagnostics/healthTest';
import {summarizeSamples} from '../../src/core/diagnostics/sampleStatistics';
import {
  addSpeedRun,
  EMPTY_SPEED_HISTORY,
} from '../../src/core/diagnostics/speedHistory';
import {
  healthRunsRecord,
  MAX_HEALTH_RUN_COUNT,
} from '../../src/storage/healthRuns';
import {speedHistoryRecord} from '../../src/storage/speedHistory';

// The speeds measured on each day, in Mbps, ending today.
const WEEK_OF_SPEEDS = [[262], [288, 294], [], [148], [275], [302], [279, 289]];

function buildSpeedRuns(dailySpeeds) {
  return dailySpeeds.flatMap((speeds, dayIndex) =>
    speeds.map((mbps, runIndex) => {
      const day = moment().subtract(dailySpeeds.length - 1 - dayIndex, 'days');
      const time = day
        .clone()
        .subtract(47 * (speeds.length - runIndex), 'minutes');
      return {
        id: `sample-speed-${dayIndex}-${runIndex}`,
        at: moment.max(time, day.startOf('day')).toISOString(),
        mbps,
        bytes: mbps * 515e3,
        durationMs: 4200,
        viaAd: false,
      };
    }),
  );
}

function writeSpeedRuns({keyValueStore}, dailySpeeds) {
  const history = buildSpeedRuns(dailySpeeds).reduce(
    addSpeedRun,
    EMPTY_SPEED_HISTORY,
  );
  return speedHistoryRecord.write(keyValueStore, history);
}

function buildHealthRun(runIndex) {
  const lostProbeIndexes = [[], [11], [], [4, 5, 19, 21]][runIndex % 4];
  const rawSamples = Array.from({length: HEALTH_PROBE_COUNT}, (_, index) => ({
    t: index * HEALTH_INTERVAL_MS,
    rttMs: lostProbeIndexes.includes(index)
      ? null
      : 16 + ((index ** 2 + runIndex) % 11),
  }));
  return {
    id: `sample-health-${runIndex}`,
    target: HEALTH_TARGETS[runIndex % HEALTH_TARGETS.length].id,
    startedAt: moment()
      .subtract(3 + 31 * runIndex, 'hours')
      .toISOString(),
    isCellular: false,
    ...summarizeSamples(rawSamples),
    otherFailedTargets: null,
  };
}

function writeHealthRuns({keyValueStore}, runCount) {
  const runs = Array.from({length: runCount}, (_, index) =>
    buildHealthRun(index),
  );
  return healthRunsRecord.write(keyValueStore, runs);
}

export const measurementSamples = {
  async weekOfRuns(services) {
    await writeSpeedRuns(services, WEEK_OF_SPEEDS);
    await writeHealthRuns(services, 4);
  },
  async yearOfRuns(services) {
    await writeSpeedRuns(services, Array(53).fill(WEEK_OF_SPEEDS).flat());
    await writeHealthRuns(services, MAX_HEALTH_RUN_COUNT);
  },
  fiveSpeedTestsToday: services =>
    writeSpeedRuns(services, [[281, 276, 290, 268, 285]]),
};
