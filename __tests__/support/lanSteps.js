import {HOME_WIFI} from '../../dev/fakeConnection';
import {scanSubnet} from '../../src/core/lan/subnetScan';

/** Installs a fake clock that leaves alone the microtasks that p-limit schedules. */
export function installFakeClock() {
  jest.useFakeTimers({now: 0, doNotFake: ['queueMicrotask']});
}

/** Runs the fake clock until no timer is left, and settles as `promise` does. */
export async function runToCompletion(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

/** Returns `net` with UDP sockets that also receive `{host, data}` after each send to `port`. */
export function injectReply(net, {host, port, data}) {
  return {
    ...net,
    async openUdpSocket({onMessage}) {
      const socket = await net.openUdpSocket({onMessage});
      return {
        ...socket,
        async send(datagram) {
          await socket.send(datagram);
          if (datagram.port === port) {
            onMessage({host, port, data});
          }
        },
      };
    },
  };
}

export function listRequests(net, method) {
  return net.requests.filter(request => request.method === method);
}

export function scanHomeSubnet(net, options) {
  return runToCompletion(scanSubnet(net, {...HOME_WIFI, ...options}));
}

export function findDevice(devices, ip) {
  return devices.find(device => device.ip === ip);
}
