import {useState} from 'react';

import {browseServices, getServiceKey} from '../../../core/lan/mdnsBrowse';
import {useNetworkTask} from '../../../hooks/useNetworkTask';

/** Returns the browse `task` and its `foundServices` so far, which remain after `task.stop()`. */
export function useServiceBrowse() {
  const [servicesByKey, setServicesByKey] = useState({});

  function addService(service) {
    setServicesByKey(previous => ({
      ...previous,
      [getServiceKey(service)]: service,
    }));
  }

  const task = useNetworkTask('lan', ({net, signal}) => {
    setServicesByKey({});
    return browseServices(net, {onService: addService, signal});
  });

  return {task, foundServices: Object.values(servicesByKey)};
}
