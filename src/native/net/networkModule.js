import {NativeModules} from 'react-native';

import {runCancellable} from '../../core/cancellation';
import {CodedError} from '../../core/errors';

function callNetworkModule(request, call) {
  return runCancellable(request, (resolve, reject) => {
    call(NativeModules.PorchlightNetwork).then(resolve, error =>
      reject(new CodedError(error.code, error.message)),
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
