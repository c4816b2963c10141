import {assertNotAborted, waitForPromise} from '../cancellation';

/** Calls `run(socket)` and closes the socket when it settles or `signal` aborts. */
export async function runWithUdpSocket(net, {onMessage, signal}, run) {
  assertNotAborted(signal);
  const socket = await net.openUdpSocket({onMessage});
  try {
    assertNotAborted(signal);
    return await waitForPromise(run(socket), {signal});
  } finally {
    socket.close();
  }
}

/** Sends `datagram` and resolves the error, or `null` if the send succeeded. */
export async function trySend(socket, datagram) {
  try {
    await socket.send(datagram);
    return null;
  } catch (error) {
    return error;
  }
}
