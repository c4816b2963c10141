import {Buffer} from 'buffer';
import TcpSocket from 'react-native-tcp-socket';

import {runCancellable} from '../../core/cancellation';
import {CodedError} from '../../core/errors';
import {createSocketError} from './socketErrors';

export function createTcpTransport() {
  function runOnSocket(request, addListeners) {
    return runCancellable(request, (resolve, reject) => {
      const socket = new TcpSocket.Socket();
      addListeners(socket, resolve, reject);
      socket.connect({host: request.host, port: request.port});
      return () => socket.destroy();
    });
  }

  async function probeTcp(request) {
    const startTime = performance.now();
    try {
      return await runOnSocket(request, (socket, resolve, reject) => {
        socket.on('connect', () =>
          resolve({status: 'open', rttMs: performance.now() - startTime}),
        );
        socket.on('error', error => reject(createSocketError(error.message)));
      });
    } catch (error) {
      if (error.code === 'refused') {
        return {status: 'refused', rttMs: performance.now() - startTime};
      }
      if (error.code === 'timeout' || error.code === 'unreachable') {
        return {status: error.code, rttMs: null};
      }
      throw error;
    }
  }

  function requestTcp({data, maxBytes, ...request}) {
    return runOnSocket(request, (socket, resolve, reject) => {
      const chunks = [];
      socket.on('connect', () => socket.destroyed || socket.write(data));
      socket.on('data', chunk => {
        chunks.push(chunk);
        if (socket.bytesRead > maxBytes) {
          reject(
            new CodedError(
              'responseTooLarge',
              `The response exceeds maxBytes=${maxBytes}`,
            ),
          );
        }
      });
      socket.on('error', error => reject(createSocketError(error.message)));
      socket.on('close', () => resolve(Buffer.concat(chunks)));
    });
  }

  return {probeTcp, requestTcp};
}
