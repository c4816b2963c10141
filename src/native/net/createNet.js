import {downloadBytes, requestHttp} from './http';
import {browseMdns} from './mdns';
import {getCertificateChain, resolveHost} from './networkModule';
import {probeTcp, requestTcp} from './tcp';
import {openUdpSocket} from './udp';

/** The phone's `net` service; docs/architecture.md has the contract. */
export function createNet({connection}) {
  // Kept current by subscription: native calls before each probe would slow a sweep.
  let wifi = null;
  connection.subscribe(state => (wifi = state.wifi));

  return {
    probeTcp: request => probeTcp(request, wifi),
    requestTcp: request => requestTcp(request, wifi),
    openUdpSocket: request => openUdpSocket(request, wifi),
    requestHttp,
    downloadBytes,
    resolveHost,
    getCertificateChain,
    browseMdns,
  };
}
