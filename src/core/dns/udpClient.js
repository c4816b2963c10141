import dnsPacket from 'dns-packet';

import {runCancellable} from '../cancellation';
import {decodeDnsResponse} from './dnsResponse';

export const DNS_PORT = 53;

const QUERY_ID_COUNT = 0x10000;

/**
 * Opens one UDP socket for concurrent queries. `sendQuery({address, port, name,
 * timeoutMs, signal})` asks once for the A records of `name`, without
 * retransmission, and resolves `{rcode, addresses}`.
 */
export async function openDnsClient(net) {
  const responseHandlers = new Map();
  let lastQueryId = Math.floor(Math.random() * QUERY_ID_COUNT);

  const socket = await net.openUdpSocket({
    onMessage({host, port, data}) {
      const response = decodeDnsResponse(data);
      if (response) {
        responseHandlers.get(`${host}:${port}/${response.id}`)?.(response);
      }
    },
  });

  async function sendQuery({address, port, name, timeoutMs, signal}) {
    lastQueryId = (lastQueryId + 1) % QUERY_ID_COUNT;
    const queryKey = `${address}:${port}/${lastQueryId}`;
    const data = dnsPacket.encode({
      type: 'query',
      id: lastQueryId,
      flags: dnsPacket.RECURSION_DESIRED,
      questions: [{type: 'A', name}],
    });
    const {rcode, answers} = await runCancellable(
      {timeoutMs, signal},
      (resolve, reject) => {
        responseHandlers.set(queryKey, resolve);
        socket.send({host: address, port, data}).catch(reject);
        return () => responseHandlers.delete(queryKey);
      },
    );
    return {
      rcode,
      addresses: answers
        .filter(answer => answer.type === 'A')
        .map(answer => answer.data),
    };
  }

  return {sendQuery, close: () => socket.close()};
}
