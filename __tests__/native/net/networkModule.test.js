import {NativeModules} from 'react-native';

import {createNativeNet} from '../../support/nativeNet';

const {PorchlightNetwork} = NativeModules;
const REQUEST = {host: 'site.example', port: 8443, timeoutMs: 5000};

let net;
beforeEach(() => {
  net = createNativeNet();
});

test('getCertificateChain passes host, port and timeoutMs in that order', async () => {
  PorchlightNetwork.getCertificateChain.mockResolvedValue({});

  await net.getCertificateChain(REQUEST);

  expect(PorchlightNetwork.getCertificateChain).toHaveBeenCalledWith(
    'site.example',
    8443,
    5000,
  );
});

test.each([
  [{code: 'socketError', message: 'Connection refused'}, 'refused'],
  [{code: 'socketError', message: 'Network is down'}, 'unreachable'],
  [{code: 'tlsFailure', message: '-9836: bad protocol version'}, 'tlsFailure'],
])('getCertificateChain rejects %j with %s', async (nativeError, code) => {
  PorchlightNetwork.getCertificateChain.mockRejectedValue(nativeError);

  await expect(net.getCertificateChain(REQUEST)).rejects.toMatchObject({
    name: 'CodedError',
    code,
  });
});

test('resolveHost times out while the system resolver is still blocked', async () => {
  PorchlightNetwork.resolveHost.mockReturnValue(new Promise(() => {}));
  const lookup = net.resolveHost(REQUEST);

  jest.advanceTimersByTime(REQUEST.timeoutMs);

  await expect(lookup).rejects.toMatchObject({code: 'timeout'});
});
