import Zeroconf from 'react-native-zeroconf';

import {runCancellable} from '../../core/cancellation';
import {CodedError} from '../../core/errors';

/** Reports each instance of `serviceType`, such as `_ipp._tcp`, until `timeoutMs`. */
export function browseMdns({serviceType, onService, timeoutMs, signal}) {
  const [type, protocol] = serviceType
    .split('.')
    .map(label => label.replace(/^_/, ''));
  return runCancellable({signal}, (resolve, reject) => {
    const zeroconf = new Zeroconf();
    // Android omits `host` for a service that has no address.
    zeroconf.on('resolved', ({name, host = '', port, addresses, txt}) =>
      onService({name, host: host.replace(/\.$/, ''), port, addresses, txt}),
    );
    zeroconf.on('error', ({message, serviceName}) => {
      // One service that does not resolve is not a failure of the browse.
      if (!serviceName) {
        reject(new CodedError('networkError', message));
      }
    });
    zeroconf.scan({type, protocol});
    const timer = setTimeout(resolve, timeoutMs);
    return () => {
      clearTimeout(timer);
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    };
  });
}
