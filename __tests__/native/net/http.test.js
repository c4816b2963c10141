import {DeviceEventEmitter, NativeModules} from 'react-native';
// eslint-disable-next-line @react-native/no-deep-imports -- It has no top-level export.
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

import {createNativeNet} from '../../support/nativeNet';

const {BlobModule, Networking, PorchlightNetwork} = NativeModules;
const REQUEST_ID = 7;
const REQUEST = {url: 'https://site.example/', maxBytes: 10, timeoutMs: 5000};
const FINAL_URL = 'https://www.site.example/';

global.XMLHttpRequest = XMLHttpRequest;

let net;
beforeEach(() => {
  net = createNativeNet();
  Networking.sendRequest.mockImplementation((query, onRequestId) =>
    onRequestId(REQUEST_ID),
  );
});

function emitRequestEvent(eventName, ...values) {
  DeviceEventEmitter.emit(eventName, [REQUEST_ID, ...values]);
}

function emitHeaders(headers = {}) {
  emitRequestEvent('didReceiveNetworkResponse', 200, headers, FINAL_URL);
}

describe('requestHttp', () => {
  test('sends no cookies and bypasses the cache', () => {
    net.requestHttp({...REQUEST, headers: {Accept: 'text/plain'}});

    expect(Networking.sendRequest.mock.lastCall[0]).toMatchObject({
      withCredentials: false,
      headers: {accept: 'text/plain', 'cache-control': 'no-cache, no-store'},
    });
  });

  test('resolves the final URL, lower-case header names and the body', async () => {
    const request = net.requestHttp(REQUEST);

    emitHeaders({'Content-Security-Policy': 'img-src data: https:'});
    emitRequestEvent('didReceiveNetworkIncrementalData', 'text', 4, 4);
    emitRequestEvent('didCompleteNetworkResponse', null);

    expect(await request).toEqual({
      statusCode: 200,
      url: FINAL_URL,
      headers: {'content-security-policy': 'img-src data: https:'},
      body: 'text',
    });
  });

  test('with headersOnly, cancels the body', async () => {
    const request = net.requestHttp({...REQUEST, headersOnly: true});

    emitHeaders({'Content-Length': '5000'});

    expect(await request).toMatchObject({url: FINAL_URL, body: ''});
    expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  });

  test('rejects a Content-Length above maxBytes before the body', async () => {
    const request = net.requestHttp(REQUEST);

    emitHeaders({'Content-Length': '11'});

    await expect(request).rejects.toMatchObject({code: 'responseTooLarge'});
  });

  test.each([
    ['iOS', '日本語です', 15],
    ['Android', 'x'.repeat(11), -1],
  ])(
    'rejects a streamed body above maxBytes on %s',
    async (platform, text, loaded) => {
      const request = net.requestHttp(REQUEST);

      emitHeaders();
      emitRequestEvent('didReceiveNetworkIncrementalData', text, loaded, -1);

      await expect(request).rejects.toMatchObject({code: 'responseTooLarge'});
    },
  );

  test.each([
    [{code: 'dnsFailure'}, 'dnsFailure'],
    [{code: 'tlsFailure'}, 'tlsFailure'],
    [{code: 'socketError', message: 'Connection refused'}, 'refused'],
  ])(
    'after a localised error, takes the cause %j from a handshake',
    async (handshakeError, code) => {
      PorchlightNetwork.getCertificateChain.mockRejectedValue(handshakeError);
      const request = net.requestHttp(REQUEST);

      emitRequestEvent(
        'didCompleteNetworkResponse',
        'サーバに接続できませんでした。',
      );

      await expect(request).rejects.toMatchObject({code});
    },
  );

  test('rejects with timeout when the system times out', async () => {
    const request = net.requestHttp(REQUEST);

    emitRequestEvent('didCompleteNetworkResponse', 'Zeitüberschreitung', true);

    await expect(request).rejects.toMatchObject({code: 'timeout'});
  });
});

describe('downloadBytes', () => {
  function emitBlob(errorText) {
    emitHeaders();
    emitRequestEvent('didReceiveNetworkData', {
      blobId: 'body',
      offset: 0,
      size: 2000,
    });
    emitRequestEvent('didCompleteNetworkResponse', errorText);
  }

  test('keeps the body in native memory', () => {
    net.downloadBytes(REQUEST);

    expect(Networking.sendRequest.mock.lastCall[0]).toMatchObject({
      responseType: 'blob',
      incrementalUpdates: true,
    });
  });

  test('reports the running byte count', () => {
    const onProgress = jest.fn();
    net.downloadBytes({...REQUEST, onProgress});

    emitRequestEvent('didReceiveNetworkDataProgress', 500, 2000);

    expect(onProgress).toHaveBeenCalledWith(500);
  });

  test('resolves the size of the body', async () => {
    const download = net.downloadBytes(REQUEST);

    emitBlob(null);

    expect(await download).toEqual({statusCode: 200, byteCount: 2000});
  });

  test.each([
    ['complete', null],
    ['partial', 'The network connection was lost.'],
  ])('releases a %s body', async (description, errorText) => {
    const download = net.downloadBytes(REQUEST);

    emitBlob(errorText);
    await Promise.allSettled([download]);

    expect(BlobModule.release).toHaveBeenCalledWith('body');
  });

  test('cancels a request whose id arrives after the abort', async () => {
    Networking.sendRequest.mockImplementation((query, onRequestId) =>
      setTimeout(onRequestId, 5, REQUEST_ID),
    );
    const controller = new AbortController();
    const download = net.downloadBytes({...REQUEST, signal: controller.signal});

    controller.abort();
    await expect(download).rejects.toMatchObject({code: 'aborted'});
    jest.runAllTimers();

    expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  });
});
