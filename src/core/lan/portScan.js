import {assertNotAborted, runWithChildSignal} from '../cancellation';

export const SCANNED_PORTS = [22, 53, 80, 139, 443, 445, 548, 631, 3389, 8080];

const PORT_TIMEOUT_MS = 1000;

const STATES_BY_PROBE_STATUS = {
  open: 'open',
  refused: 'closed',
  timeout: 'filtered',
  unreachable: 'filtered',
};

async function scanPort(net, {ip, port, onResult, signal}) {
  const {status} = await net.probeTcp({
    host: ip,
    port,
    timeoutMs: PORT_TIMEOUT_MS,
    signal,
  });
  assertNotAborted(signal);
  const result = {port, state: STATES_BY_PROBE_STATUS[status]};
  onResult?.(result);
  return result;
}

/** Resolves `[{port, state}]` in the order of `SCANNED_PORTS`. `onResult` receives each as it arrives. */
export function scanPorts(net, {ip, onResult, signal}) {
  return runWithChildSignal(signal, childSignal =>
    Promise.all(
      SCANNED_PORTS.map(port =>
        scanPort(net, {ip, port, onResult, signal: childSignal}),
      ),
    ),
  );
}
