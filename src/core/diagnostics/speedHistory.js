import moment from 'moment';

import {getMean} from '../statistics';

const MAX_SPEED_RUN_COUNT = 500;
// Crossing time zones can bring back a date up to two days earlier.
const MAX_COUNTER_COUNT = 3;
const TREND_DAY_COUNT = 7;

export const EMPTY_SPEED_HISTORY = {
  runs: [],
  dailyCounters: [],
  hasUnusedReward: false,
};

/** Returns the date of `time` in the phone's current time zone, as YYYY-MM-DD. */
export function getLocalDate(time = Date.now()) {
  return moment(time).format('YYYY-MM-DD');
}

function getCounter({dailyCounters}, date) {
  const counter = dailyCounters.find(candidate => candidate.date === date);
  return counter ?? {date, speedTests: 0, adsWatched: 0};
}

function incrementCounter(history, date, field) {
  const counter = getCounter(history, date);
  return [
    {...counter, [field]: counter[field] + 1},
    ...history.dailyCounters.filter(other => other.date !== date),
  ].slice(0, MAX_COUNTER_COUNT);
}

export function countRemainingTests(history, date, dailyLimit) {
  return Math.max(0, dailyLimit - getCounter(history, date).speedTests);
}

/** Returns `history` with a finished `run`, counted on the local date that it started. */
export function addSpeedRun(history, run) {
  return {
    runs: [run, ...history.runs].slice(0, MAX_SPEED_RUN_COUNT),
    dailyCounters: incrementCounter(
      history,
      getLocalDate(run.at),
      'speedTests',
    ),
    hasUnusedReward: history.hasUnusedReward && !run.viaAd,
  };
}

/** Returns `history` with a reward that lasts until a run with `viaAd` finishes. */
export function addAdReward(history, date) {
  return {
    ...history,
    dailyCounters: incrementCounter(history, date, 'adsWatched'),
    hasUnusedReward: true,
  };
}

/** Returns `{date, mbps}` for the week that ends on `lastDate`; `mbps` is `null` without a run. */
export function getDailyAverages(runs, lastDate) {
  return Array.from({length: TREND_DAY_COUNT}, (_, index) => {
    const day = moment(lastDate).subtract(TREND_DAY_COUNT - 1 - index, 'days');
    const startMs = day.startOf('day').valueOf();
    const endMs = day.endOf('day').valueOf();
    const runsOfDay = runs.filter(({at}) => {
      const timeMs = Date.parse(at);
      return timeMs >= startMs && timeMs <= endMs;
    });
    return {
      date: getLocalDate(startMs),
      mbps: getMean(runsOfDay.map(({mbps}) => mbps)),
    };
  });
}
