import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {addKnownDetails} from '../../../core/devices/scanHistory';
import {selectNetworks} from '../../../store/devicesSlice';
import {readScans} from '../../../store/deviceThunks';
import {useLoadTask} from '../useLoadTask';

/** Reads the scans at `scanIds`. `scans` is `undefined` until `loadTask` succeeds, then oldest first. */
export function useStoredScans(scanIds) {
  const networks = useSelector(selectNetworks);
  const loadTask = useLoadTask(() => readScans(scanIds));
  const scans = useMemo(
    () =>
      loadTask.result
        ?.map(scan => addKnownDetails(scan, networks))
        .sort(
          (first, second) =>
            Date.parse(first.startedAt) - Date.parse(second.startedAt),
        ),
    [loadTask.result, networks],
  );
  return {scans, loadTask};
}
