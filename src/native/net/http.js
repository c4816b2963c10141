import {runCancellable} from '../../core/cancellation';
import {CodedError} from '../../core/errors';
import {createSocketError} from './socketErrors';

function parseHeaders(text) {
  return Object.fromEntries(
    [...text.matchAll(/^([^:\r\n]+): (.*)$/gm)].map(([, name, value]) => [
      name,
      value,
    ]),
  );
}

function sendRequest({url, headers = {}, timeoutMs, signal}, addListeners) {
  return runCancellable({timeoutMs, signal}, (resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('GET', url);
    xhr.withCredentials = false;
    Object.entries({'Cache-Control': 'no-cache, no-store', ...headers}).forEach(
      ([name, value]) => xhr.setRequestHeader(name, value),
    );
    xhr.onerror = () =>
      reject(
        createSocketError(
          xhr.responseType === 'blob'
            ? 'The download failed'
            : xhr.responseText,
        ),
      );
    addListeners(xhr, resolve, reject);
    xhr.send();
    return () => xhr.abort();
  });
}

export function requestHttp({maxBytes, headersOnly, ...request}) {
  return sendRequest(request, (xhr, resolve, reject) => {
    const resolveResponse = body =>
      resolve({
        statusCode: xhr.status,
        url: xhr.responseURL,
        headers: parseHeaders(xhr.getAllResponseHeaders()),
        body,
      });
    xhr.onreadystatechange = () => {
      if (headersOnly && xhr.readyState === xhr.HEADERS_RECEIVED) {
        resolveResponse('');
      }
    };
    xhr.onprogress = ({loaded}) => {
      if (loaded > maxBytes) {
        reject(
          new CodedError(
            'responseTooLarge',
            `The response exceeds maxBytes=${maxBytes}`,
          ),
        );
      }
    };
    xhr.onload = () => resolveResponse(xhr.responseText);
  });
}

export function downloadBytes({onProgress, ...request}) {
  return sendRequest(request, (xhr, resolve) => {
    xhr.responseType = 'blob';
    xhr.onprogress = ({loaded}) => onProgress?.(loaded);
    xhr.onload = () => {
      resolve({statusCode: xhr.status, byteCount: xhr.response.size});
      xhr.response.close();
    };
  });
}
