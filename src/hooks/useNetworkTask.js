import {runNetworkTask} from '../core/networkTask';
import {useAsyncTask} from './useAsyncTask';
import {useServices} from './useServices';

/**
 * A `useAsyncTask` under the rules of `runNetworkTask`. `run` is async and
 * receives `{net, connection, hasLanAccess, signal, input, setProgress}`.
 */
export function useNetworkTask(scope, run) {
  const services = useServices();
  return useAsyncTask(({input, signal, setProgress}) =>
    runNetworkTask(services, {scope, signal}, context =>
      run({...context, input, setProgress}),
    ),
  );
}
