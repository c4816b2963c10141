import {HOME_WIFI} from '../../../dev/fakeConnection';
import {createFakeNet} from '../../../dev/fakeNet';
import {runDeviceScan} from '../../../src/core/devices/deviceScan';
import {createFoundDevice, mergeScans} from '../../support/deviceFixtures';

async function scanToEnd(net, options) {
  jest.useFakeTimers();
  const scan = runDeviceScan(net, {wifi: HOME_WIFI, networks: [], ...options});
  await jest.runAllTimersAsync();
  return scan;
}

test('runDeviceScan reports a full subnet at most every 100 ms', async () => {
  const net = createFakeNet();
  net.setOutcome('fullLan');
  const updateTimes = [];

  const scan = await scanToEnd(net, {
    onUpdate: () => updateTimes.push(Date.now()),
  });

  const intervals = updateTimes
    .slice(1)
    .map((time, index) => time - updateTimes[index]);
  expect(scan.devices).toHaveLength(254);
  expect(Math.min(...intervals)).toBe(100);
});

test('runDeviceScan probes a known address in the first batch', async () => {
  const net = createFakeNet();

  await scanToEnd(net, {networks: [mergeScans([createFoundDevice(233)])]});

  const firstProbes = net.requests
    .filter(({method}) => method === 'probeTcp')
    .slice(0, 32);
  expect(firstProbes.map(({host}) => host)).toContain('192.168.1.233');
});
