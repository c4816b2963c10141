import dnsPacket from 'dns-packet';

import {openDnsClient} from '../../../src/core/dns/udpClient';
import {settleOnFakeTimers} from '../../support/fakeClock';

const QUERY = {
  address: '192.0.2.53',
  port: 53,
  name: 'a.example',
  timeoutMs: 100,
};

function encodeResponse(fields) {
  return dnsPacket.encode({
    type: 'response',
    answers: [
      {type: 'CNAME', name: 'a.example', data: 'b.example'},
      {type: 'A', name: 'b.example', data: '192.0.2.1'},
    ],
    ...fields,
  });
}

/** Sends `QUERY` to a server whose reply has the fields of `getReply(queryId)`. */
function sendQuery(getReply) {
  return settleOnFakeTimers(async () => {
    const client = await openDnsClient({
      openUdpSocket: async ({onMessage}) => ({
        send: async ({host, port, data}) =>
          onMessage({host, port, ...getReply(dnsPacket.decode(data).id)}),
      }),
    });
    return client.sendQuery(QUERY);
  });
}

test('sendQuery resolves the addresses after a CNAME', async () => {
  expect(await sendQuery(id => ({data: encodeResponse({id})}))).toEqual({
    rcode: 'NOERROR',
    addresses: ['192.0.2.1'],
  });
});

test.each([
  [
    'another query ID',
    id => ({data: encodeResponse({id: (id + 1) % 0x10000})}),
  ],
  ['another sender', id => ({host: '192.0.2.99', data: encodeResponse({id})})],
  ['the query flag', id => ({data: encodeResponse({id, type: 'query'})})],
  ['truncated bytes', id => ({data: encodeResponse({id}).subarray(0, 15)})],
])('a datagram with %s is ignored', async (name, getReply) => {
  await expect(sendQuery(getReply)).rejects.toMatchObject({code: 'timeout'});
});
