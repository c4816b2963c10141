import {Buffer} from 'buffer';
import TcpSocket from 'react-native-tcp-socket';

import {runCancellable} from '../../core/cancellation';
import {createSizeError, createSocketError} from './errors';
import {isWifiDestination} from './wifiRoute';

// The library's error on iOS when the peer accepts and closes at once.
const EARLY_CLOSE_MESSAGE =
  'Socket disconnected before connect could be reported';
const UNANSWERED_CODES = ['timeout', 'unreachable'];

/** Connects a socket that is destroyed when `addListeners` settles the result. */
function runOnSocket({host, port, timeoutMs, signal}, wifi, addListeners) {
  return runCancellable({timeoutMs, signal}, (resolve, reject) => {
    const socket = new TcpSocket.Socket();
    addListeners(socket, resolve, reject);
    socket.connect({
      host,
      port,
      connectTimeout: timeoutMs,
      ...(isWifiDestination(host, wifi) && {interface: 'wifi'}),
    });
    return () => socket.removeAllListeners().destroy();
  });
}

export async function probeTcp(request, wifi) {
  try {
    return await runOnSocket(request, wifi, (socket, resolve, reject) => {
      // Our patch times the connect natively, so rendering cannot lengthen it.
      const resolveStatus = status =>
        resolve({status, rttMs: socket.connectDuration});
      socket.on('connect', () => resolveStatus('open'));
      socket.on('error', ({message}) => {
        const error = createSocketError(message);
        if (message === EARLY_CLOSE_MESSAGE) {
          resolveStatus('open');
        } else if (error.code === 'refused') {
          resolveStatus('refused');
        } else {
          reject(error);
        }
      });
    });
  } catch (error) {
    if (UNANSWERED_CODES.includes(error.code)) {
      return {status: error.code, rttMs: null};
    }
    throw error;
  }
}

export function requestTcp({data, maxBytes, ...request}, wifi) {
  return runOnSocket(request, wifi, (socket, resolve, reject) => {
    const chunks = [];
    socket.on('connect', () => socket.write(data));
    socket.on('data', chunk => {
      chunks.push(chunk);
      if (socket.bytesRead > maxBytes) {
        reject(createSizeError(maxBytes));
      }
    });
    socket.on('error', ({message}) => reject(createSocketError(message)));
    // When the peer closes, Android reports "end" and iOS reports only "close".
    const resolveReply = () => resolve(Buffer.concat(chunks));
    socket.on('end', resolveReply);
    socket.on('close', resolveReply);
  });
}
