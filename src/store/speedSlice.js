import {
  addAdReward,
  addSpeedRun,
  countRemainingTests,
  getLocalDate,
} from '../core/diagnostics/speedHistory';
import {speedHistoryRecord} from '../storage/speedHistory';
import {createRecordSlice} from './createRecordSlice';
import {selectLimits} from './entitlementSlice';

const speedHistory = createRecordSlice('speed', speedHistoryRecord);

export const {
  slice: speedSlice,
  selectValue: selectSpeedHistory,
  loadValue: loadSpeedHistory,
} = speedHistory;

/** Returns how many tests can still run on `date` without an ad; `Infinity` on Premium. */
export function selectRemainingTestCount(state, date) {
  return countRemainingTests(
    selectSpeedHistory(state),
    date,
    selectLimits(state).dailySpeedTestCount,
  );
}

export function saveSpeedRun(run) {
  return speedHistory.updateValue(history => addSpeedRun(history, run));
}

export function saveAdReward() {
  return speedHistory.updateValue(history =>
    addAdReward(history, getLocalDate()),
  );
}
