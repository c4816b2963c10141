import {runCancellable} from '../../core/cancellation';
import {CodedError} from '../../core/errors';
import {createSizeError} from './errors';
import {findHttpFailure} from './httpFailure';

const DEFAULT_HEADERS = {'Cache-Control': 'no-cache, no-store'};
const HEADER_LINE_PATTERN = /^([^:\r\n]+): (.*)$/gm;
const REPEAT_ABORT_DELAY_MS = 250;

function readHeaders(xhr) {
  const lines = (xhr.getAllResponseHeaders() ?? '').matchAll(
    HEADER_LINE_PATTERN,
  );
  return Object.fromEntries(
    Array.from(lines, ([, name, value]) => [name, value]),
  );
}

function abortRequest(xhr) {
  // iOS assigns the request's id asynchronously, and an earlier abort cancels nothing.
  if (xhr.readyState === xhr.OPENED) {
    setTimeout(() => xhr.abort(), REPEAT_ABORT_DELAY_MS);
  }
  xhr.abort();
}

/** Sends a GET without cookies or cache, aborted when `addListeners` settles the result. */
function sendRequest({url, headers, timeoutMs, signal}, addListeners) {
  return runCancellable({timeoutMs, signal}, (resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('GET', url);
    xhr.withCredentials = false;
    Object.entries({...DEFAULT_HEADERS, ...headers}).forEach(([name, value]) =>
      xhr.setRequestHeader(name, value),
    );
    xhr.onerror = async () =>
      reject(
        xhr.status === 0
          ? await findHttpFailure(url)
          : new CodedError('networkError', `Incomplete body from url=${url}`),
      );
    xhr.ontimeout = () =>
      reject(new CodedError('timeout', `The system timed out on url=${url}`));
    addListeners(xhr, resolve, reject);
    xhr.send();
    return () => abortRequest(xhr);
  });
}

export function requestHttp({maxBytes, headersOnly, ...request}) {
  return sendRequest(request, (xhr, resolve, reject) => {
    const resolveResponse = body =>
      resolve({
        statusCode: xhr.status,
        url: xhr.responseURL,
        headers: readHeaders(xhr),
        body,
      });
    xhr.onreadystatechange = () => {
      if (xhr.readyState !== xhr.HEADERS_RECEIVED) {
        return;
      }
      if (headersOnly) {
        // React Native sets responseURL after it has dispatched this event.
        Promise.resolve('').then(resolveResponse);
      } else if (Number(xhr.getResponseHeader('content-length')) > maxBytes) {
        reject(createSizeError(maxBytes));
      }
    };
    xhr.onprogress = ({loaded}) => {
      // For a text body, Android always reports loaded=-1.
      if (Math.max(loaded, xhr.responseText.length) > maxBytes) {
        reject(createSizeError(maxBytes));
      }
    };
    xhr.onload = () => resolveResponse(xhr.responseText);
  });
}

export function downloadBytes({onProgress, ...request}) {
  // Uncompressed, so that the byte counts are those on the wire.
  const headers = {'Accept-Encoding': 'identity'};
  return sendRequest({...request, headers}, (xhr, resolve) => {
    // A blob stays in native memory, and JavaScript receives only its size.
    xhr.responseType = 'blob';
    xhr.onprogress = ({loaded}) => onProgress?.(loaded);
    xhr.onload = () =>
      resolve({statusCode: xhr.status, byteCount: xhr.response.size});
    xhr.onloadend = () => xhr.response && xhr.response.close();
  });
}
