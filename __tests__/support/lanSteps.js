import {HOME_WIFI} from '../../dev/fakeConnection';
import {scanSubnet} from '../../src/core/lan/subnetScan';
import {runToCompletion} from './fakeClock';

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
