import {healthRunsRecord, MAX_HEALTH_RUN_COUNT} from '../storage/healthRuns';
import {createRecordSlice} from './createRecordSlice';

const healthRuns = createRecordSlice('health', healthRunsRecord);

export const {
  slice: healthSlice,
  selectValue: selectHealthRuns,
  loadValue: loadHealthRuns,
} = healthRuns;

export function saveHealthRun(run) {
  return healthRuns.updateValue(runs =>
    [run, ...runs].slice(0, MAX_HEALTH_RUN_COUNT),
  );
}
