import {useDispatch} from 'react-redux';
import {v4 as createUuid} from 'uuid';

import {assessHealth} from '../../../core/diagnostics/healthAssessment';
import {didResolve} from '../../../core/didResolve';
import {useNetworkTask} from '../../../hooks/useNetworkTask';
import {saveHealthRun} from '../../../store/healthSlice';

/** Returns the task that tests `target` and stores the run. Its result is `{run, isSaved}`. */
export function useHealthTest(target) {
  const dispatch = useDispatch();
  return useNetworkTask(
    'internet',
    async ({net, connection, signal, setProgress}) => {
      const startedAt = new Date().toISOString();
      const assessment = await assessHealth(net, {
        target,
        onProgress: setProgress,
        signal,
      });
      const run = {
        id: createUuid(),
        target: target.id,
        startedAt,
        isCellular: connection.type === 'cellular',
        ...assessment,
      };
      return {run, isSaved: await didResolve(dispatch(saveHealthRun(run)))};
    },
  );
}
