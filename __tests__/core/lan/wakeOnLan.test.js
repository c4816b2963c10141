import {createFakeNet} from '../../../dev/fakeNet';
import {CodedError} from '../../../src/core/errors';
import {sendWakePackets, waitUntilAwake} from '../../../src/core/lan/wakeOnLan';
import {installFakeClock, runToCompletion} from '../../support/fakeClock';

const TARGET = {
  mac: '04:d9:f5:3b:82:e7',
  broadcastAddress: '192.168.1.255',
  ip: '192.168.1.140',
};

function createFailingNet(failingHosts) {
  const socket = {
    async send({host}) {
      if (failingHosts.includes(host)) {
        throw new CodedError('unreachable', `No route to host=${host}`);
      }
    },
    close() {},
  };
  return {openUdpSocket: async () => socket};
}

let net;
beforeEach(() => {
  installFakeClock();
  net = createFakeNet();
  net.setOutcome('changedLan');
});

test('sendWakePackets sends 6 × 0xFF and 16 × the MAC to port 9', async () => {
  await runToCompletion(sendWakePackets(net, TARGET));

  const [{port, data}] = net.requests;
  expect([port, data.toString('hex')]).toEqual([
    9,
    `ffffffffffff${'04d9f53b82e7'.repeat(16)}`,
  ]);
});

test('sendWakePackets broadcasts three times', async () => {
  await runToCompletion(sendWakePackets(net, {...TARGET, ip: undefined}));

  expect(net.requests.map(({host}) => host)).toEqual(
    Array(3).fill(TARGET.broadcastAddress),
  );
});

test('sendWakePackets closes its socket', async () => {
  await runToCompletion(sendWakePackets(net, TARGET));

  expect(net.getOpenSocketCount()).toBe(0);
});

test('sendWakePackets resolves when only the unicast succeeds', async () => {
  const failingNet = createFailingNet([TARGET.broadcastAddress]);

  await expect(
    runToCompletion(sendWakePackets(failingNet, TARGET)),
  ).resolves.toBeUndefined();
});

test('sendWakePackets rejects when every send fails', async () => {
  const failingNet = createFailingNet([TARGET.broadcastAddress, TARGET.ip]);

  await expect(
    runToCompletion(sendWakePackets(failingNet, TARGET)),
  ).rejects.toMatchObject({code: 'unreachable'});
});

test('sendWakePackets rejects an invalid MAC', async () => {
  await expect(sendWakePackets(net, {...TARGET, mac: '04:d9'})).rejects.toThrow(
    RangeError,
  );
});

test('waitUntilAwake resolves true once a woken device answers', async () => {
  await runToCompletion(sendWakePackets(net, TARGET));

  expect(await runToCompletion(waitUntilAwake(net, TARGET))).toBe(true);
});

test('waitUntilAwake resolves false for a device that stays silent', async () => {
  expect(await runToCompletion(waitUntilAwake(net, TARGET))).toBe(false);
});

test('waitUntilAwake rejects when its signal aborts', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 500);

  const isAwake = waitUntilAwake(net, {...TARGET, signal: controller.signal});

  await expect(runToCompletion(isAwake)).rejects.toMatchObject({
    code: 'aborted',
  });
});
