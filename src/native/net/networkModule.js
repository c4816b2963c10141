import {NativeModules} from 'react-native';

import {runCancellable} from '../../core/cancellation';
import {CodedError} from '../../core/errors';
import {createSocketError} from './errors';

function callNetworkModule(request, callMethod) {
  return runCancellable(request, (resolve, reject) => {
    callMethod(NativeModules.PorchlightNetwork).then(
      resolve,
      ({code, message}) =>
        reject(
          code === 'socketError'
            ? createSocketError(message)
            : new CodedError(code, message),
        ),
    );
  });
}

export function resolveHost(request) {
  return callNetworkModule(request, module => module.resolveHost(request.host));
}

export function getCertificateChain(request) {
  const {host, port, timeoutMs} = request;
  return callNetworkModule(request, module =>
    module.getCertificateChain(host, port, timeoutMs),
  );
}
