import {downloadBytes, requestHttp} from './http';
import {browseMdns} from './mdns';
import {getCertificateChain, resolveHost} from './networkModule';
import {createTcpTransport} from './tcp';
import {openUdpSocket} from './udp';

/** The phone's `net` service; docs/architecture.md has the contract. */
export function createNet({connection}) {
  return {
    ...createTcpTransport(connection),
    openUdpSocket,
    requestHttp,
    downloadBytes,
    resolveHost,
    getCertificateChain,
    browseMdns,
  };
}
