const {once} = require('node:events');
const https = require('node:https');

const {deviceEvents} = require('./deviceEvents');

const REDIRECT_STATUS_CODES = [301, 302, 303, 307, 308];
const MAX_REDIRECT_COUNT = 20;

const controllers = new Map();
let lastRequestId = 0;

async function followRedirects(initialUrl, options) {
  let url = initialUrl;
  for (let count = 0; count <= MAX_REDIRECT_COUNT; count++) {
    const request = https.get(url, options);
    const [response] = await once(request, 'response');
    // Later failures also reach the response stream.
    request.on('error', () => {});
    if (!REDIRECT_STATUS_CODES.includes(response.statusCode)) {
      return {response, url};
    }
    response.destroy();
    url = new URL(response.headers.location, url).href;
  }
  throw new Error(
    `More than ${MAX_REDIRECT_COUNT} redirects from ${initialUrl}`,
  );
}

async function streamResponse({response, url}, responseType, emitEvent) {
  emitEvent(
    'didReceiveNetworkResponse',
    response.statusCode,
    response.headers,
    url,
  );
  if (responseType === 'text') {
    for await (const text of response.setEncoding('utf8')) {
      emitEvent('didReceiveNetworkIncrementalData', text, -1, -1);
    }
    return;
  }
  let size = 0;
  for await (const chunk of response) {
    size += chunk.length;
    emitEvent('didReceiveNetworkDataProgress', size, -1);
  }
  emitEvent('didReceiveNetworkData', {blobId: url, offset: 0, size});
}

/** `RCTNetworking`, beneath React Native's XMLHttpRequest. Like a release build, it is HTTPS only. */
const httpModule = {
  addListener: deviceEvents.addListener,
  sendRequest(
    method,
    trackingName,
    url,
    headers,
    body,
    responseType,
    isIncremental,
    timeoutMs,
    onRequestId,
  ) {
    const requestId = ++lastRequestId;
    const controller = new AbortController();
    const emitEvent = (eventName, ...values) =>
      deviceEvents.emit(eventName, [requestId, ...values]);
    controllers.set(requestId, controller);
    onRequestId(requestId);
    followRedirects(url, {headers, signal: controller.signal})
      .then(result => streamResponse(result, responseType, emitEvent))
      .catch(error => String(error))
      .then(errorText => {
        controllers.delete(requestId);
        emitEvent('didCompleteNetworkResponse', errorText);
      });
  },
  abortRequest: requestId => controllers.get(requestId)?.abort(),
};

/** `BlobModule`. It has nothing to store, because `httpModule` discards the bytes. */
const blobModule = {
  addNetworkingHandler() {},
  createFromParts() {},
  release() {},
};

module.exports = {blobModule, httpModule};
