import {wakeTargetsRecord} from '../storage/wakeTargets';
import {createRecordSlice} from './createRecordSlice';

const MAX_TARGET_COUNT = 30;

const wakeTargets = createRecordSlice('wakeTargets', wakeTargetsRecord);

export const {
  slice: wakeTargetsSlice,
  selectValue: selectWakeTargets,
  loadValue: loadWakeTargets,
} = wakeTargets;

/** Moves `target` to the top of the list. Without a `name` it keeps its earlier one. */
export function saveWakeTarget(target) {
  return wakeTargets.updateValue(targets => {
    const previousTarget = targets.find(({mac}) => mac === target.mac);
    return [
      {...target, name: target.name ?? previousTarget?.name ?? null},
      ...targets.filter(other => other !== previousTarget),
    ].slice(0, MAX_TARGET_COUNT);
  });
}

export function deleteWakeTarget(mac) {
  return wakeTargets.updateValue(targets =>
    targets.filter(target => target.mac !== mac),
  );
}
