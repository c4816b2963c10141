import {useStore} from 'react-redux';
import {v4 as createUuid} from 'uuid';

import {getLocalDate} from '../../../core/diagnostics/speedHistory';
import {runSpeedTest} from '../../../core/diagnostics/speedTest';
import {didResolve} from '../../../core/didResolve';
import {useNetworkTask} from '../../../hooks/useNetworkTask';
import {
  saveSpeedRun,
  selectRemainingTestCount,
} from '../../../store/speedSlice';

/**
 * Returns the task that measures the speed and stores the run, which is what uses up
 * a free test or a reward. Its result is `{run, isSaved}`.
 */
export function useSpeedTest() {
  const {dispatch, getState} = useStore();
  return useNetworkTask('internet', async ({net, signal, setProgress}) => {
    const at = new Date().toISOString();
    const viaAd = selectRemainingTestCount(getState(), getLocalDate(at)) === 0;
    const measurement = await runSpeedTest(net, {
      onProgress: setProgress,
      signal,
    });
    const run = {id: createUuid(), at, ...measurement, viaAd};
    return {run, isSaved: await didResolve(dispatch(saveSpeedRun(run)))};
  });
}
