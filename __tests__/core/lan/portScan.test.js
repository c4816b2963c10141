import {createFakeNet} from '../../../dev/fakeNet';
import {CodedError} from '../../../src/core/errors';
import {scanPorts} from '../../../src/core/lan/portScan';
import {installFakeClock, runToCompletion} from '../../support/fakeClock';

const ip = '192.168.1.140';

beforeEach(installFakeClock);

test('scanPorts probes the ten common ports with a 1 s timeout', async () => {
  const net = createFakeNet();

  await runToCompletion(scanPorts(net, {ip}));

  expect(net.requests).toMatchObject(
    [22, 53, 80, 139, 443, 445, 548, 631, 3389, 8080].map(port => ({
      host: ip,
      port,
      timeoutMs: 1000,
    })),
  );
});

test.each([
  ['open', 'open'],
  ['refused', 'closed'],
  ['timeout', 'filtered'],
  ['unreachable', 'filtered'],
])('scanPorts maps the probe status %s to %s', async (status, state) => {
  const [result] = await scanPorts({probeTcp: async () => ({status})}, {ip});

  expect(result).toEqual({port: 22, state});
});

test('scanPorts reports an open port before the filtered ports time out', async () => {
  const onResult = jest.fn();

  await runToCompletion(scanPorts(createFakeNet(), {ip, onResult}));

  expect(onResult).toHaveBeenNthCalledWith(1, {port: 139, state: 'open'});
});

test('scanPorts rejects when a socket fails, instead of reporting filtered', async () => {
  const error = new CodedError('networkError', 'No socket is available');

  await expect(
    scanPorts({probeTcp: () => Promise.reject(error)}, {ip}),
  ).rejects.toBe(error);
});
