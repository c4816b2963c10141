import Zeroconf from 'react-native-zeroconf';

import {runCancellable} from '../../core/cancellation';

/** Reports each instance of `serviceType`, such as `_ipp._tcp`, until `timeoutMs`. */
export function browseMdns({serviceType, onService, timeoutMs, signal}) {
  const [type, protocol] = serviceType.split('.').map(label => label.slice(1));
  return runCancellable({signal}, resolve => {
    const zeroconf = new Zeroconf();
    zeroconf.on('resolved', ({name, host, port, addresses, txt}) =>
      onService({name, host: host.replace(/\.$/, ''), port, addresses, txt}),
    );
    zeroconf.scan({type, protocol});
    const timer = setTimeout(resolve, timeoutMs);
    return () => {
      clearTimeout(timer);
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    };
  });
}
