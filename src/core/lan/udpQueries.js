import {sleepFor} from '../cancellation';
import {runWithUdpSocket, trySend} from './udpSocket';

// Replies to a whole subnet at once would overflow the socket's receive buffer.
const DEFAULT_BATCH_SIZE = 8;
const BATCH_INTERVAL_MS = 10;

// The second pass covers lost datagrams and devices whose radio was asleep.
// It starts after 3 s, when ARP has timed out and released the first pass's datagrams.
const REPLY_WINDOWS_MS = [3000, 1500];

// The largest mDNS packet (RFC 6762, section 17); the other protocols send less.
const MAX_REPLY_BYTES = 9000;

async function sendPaced(socket, datagrams, {batchSize, signal}) {
  for (let index = 0; index < datagrams.length; index += batchSize) {
    for (const datagram of datagrams.slice(index, index + batchSize)) {
      // Not awaited: a send to an absent host can block until ARP times out.
      trySend(socket, datagram);
    }
    await sleepFor(BATCH_INTERVAL_MS, signal);
  }
}

/**
 * Sends `listQueries()` from one socket in two paced passes, and calls
 * `onReply(host, reply)` for each datagram that `parseReply` does not map to `null`.
 */
export function runUdpQueries(
  net,
  {listQueries, parseReply, onReply, batchSize = DEFAULT_BATCH_SIZE, signal},
) {
  function onMessage({host, data}) {
    const reply = data.length <= MAX_REPLY_BYTES && parseReply(data);
    if (reply) {
      onReply(host, reply);
    }
  }

  return runWithUdpSocket(net, {onMessage, signal}, async socket => {
    for (const replyWindowMs of REPLY_WINDOWS_MS) {
      await sendPaced(socket, listQueries(), {batchSize, signal});
      await sleepFor(replyWindowMs, signal);
    }
  });
}
