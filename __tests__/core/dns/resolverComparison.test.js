import dnsPacket from 'dns-packet';

import {HOME_WIFI} from '../../../dev/fakeConnection';
import {DNS_TIMING_DOMAINS} from '../../../src/config';
import {compareResolvers} from '../../../src/core/dns/resolverComparison';
import {settleOnFakeTimers} from '../../support/fakeClock';
import {createScenarioNet} from '../../support/scenarioNet';

function runComparison(net, options) {
  return settleOnFakeTimers(() =>
    compareResolvers(net, {gateway: HOME_WIFI.gateway, ...options}),
  );
}

test('resolvers are ranked by median, and a silent one gets no time', async () => {
  const {ranking} = await runComparison(createScenarioNet('slowDns'));

  expect(ranking.map(({id, kind, medianMs}) => [id ?? kind, medianMs])).toEqual(
    [
      ['cloudflare', 24],
      ['google', 31],
      ['quad9', 38],
      ['adGuard', 67],
      ['router', 412],
      ['openDns', null],
    ],
  );
});

test.each([
  ['normal', 'keep'],
  ['slowDns', 'switch'],
  ['dnsDown', 'fastest'],
  ['lossyWifi', 'unreliable'],
])('the %s network gives the advice %s', async (outcome, expectedAdvice) => {
  const {advice} = await runComparison(createScenarioNet(outcome));

  expect(advice).toBe(expectedAdvice);
});

test('no timed name is sent twice, so no cache can answer it', async () => {
  const net = createScenarioNet('normal');

  const {ranking} = await runComparison(net);

  const timedNames = net.requests
    .filter(({method}) => method === 'sendDatagram')
    .map(({data}) => dnsPacket.decode(data).questions[0].name)
    .filter(name => !DNS_TIMING_DOMAINS.includes(name));
  expect(new Set(timedNames).size).toBe(ranking.length * 10);
});

test('a failed send affects only its own resolver', async () => {
  const net = createScenarioNet('normal', ({openUdpSocket}) => ({
    async openUdpSocket(options) {
      const {send, close} = await openUdpSocket(options);
      return {
        close,
        send: datagram =>
          datagram.host === HOME_WIFI.gateway
            ? Promise.reject(new Error('EPERM'))
            : send(datagram),
      };
    },
  }));

  const {ranking} = await runComparison(net);

  expect(ranking.filter(({status}) => status !== 'answered')).toMatchObject([
    {kind: 'router', status: 'noAnswer'},
  ]);
});

test.each(['normal', 'timeout', 'captivePortal'])(
  'the socket is closed after a run on the %s network',
  async outcome => {
    const net = createScenarioNet(outcome);

    await Promise.allSettled([runComparison(net)]);

    expect(net.getOpenSocketCount()).toBe(0);
  },
);
