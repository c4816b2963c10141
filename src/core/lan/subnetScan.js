import {
  assertNotAborted,
  runWithChildSignal,
  waitForPromise,
} from '../cancellation';
import {createDeviceTable} from './deviceTable';
import {runDiscovery} from './discovery';
import {SERVER_PORTS, SWEEP_PORT} from './presenceProbe';
import {sortByLikelihood} from './probeOrder';
import {getBroadcastAddress, getScanRange} from './subnet';
import {createTcpSweep} from './tcpSweep';

/** Sweeps `scannedAddresses` on `ports` while the discovery protocols run beside it. */
async function scanAddresses(
  net,
  {
    scannedAddresses,
    ports,
    ip,
    subnetMask,
    gateway,
    knownIps = [],
    onDevice,
    onProgress,
    signal,
  },
) {
  assertNotAborted(signal);
  const remoteAddresses = scannedAddresses.filter(address => address !== ip);
  const knownAddresses = [...new Set([gateway, ...knownIps])].filter(address =>
    remoteAddresses.includes(address),
  );
  const addresses = sortByLikelihood(remoteAddresses, {ip, knownAddresses});
  const broadcastAddress = getBroadcastAddress({ip, subnetMask});
  const totalCount = scannedAddresses.length;
  let checkedCount = totalCount - addresses.length;

  const table = createDeviceTable({
    addresses: scannedAddresses,
    fixedTypes: {[gateway]: 'router', [ip]: 'phone'},
    onDevice(device) {
      if (!signal.aborted) {
        onDevice?.(device);
      }
    },
  });
  const sweep = createTcpSweep(net, {
    addresses,
    ports,
    table,
    onAddressChecked() {
      checkedCount += 1;
      if (!signal.aborted) {
        onProgress?.({checkedCount, totalCount});
      }
    },
    signal,
  });

  onProgress?.({checkedCount, totalCount});
  table.addObservation({ip});
  await waitForPromise(
    Promise.all([
      sweep.checkAddresses(knownAddresses),
      runDiscovery({
        net,
        gateway,
        broadcastAddress,
        addresses,
        table,
        sweep,
        signal,
      }),
    ]),
    {signal},
  );
  return table.listDevices();
}

/**
 * Finds the devices on the phone's subnet, including the phone. Resolves
 * `[{ip, name, otherNames, mac, vendor, type, model, upnpId}]` in address order, with
 * `null` for an unknown field. `otherNames` are those that `name` outranks.
 * A failing source is skipped; only `signal` rejects the scan.
 *
 * @param options.knownIps Addresses from earlier scans, most recently seen first.
 * @param options.onDevice Receives a device when it is found and when it changes.
 * @param options.onProgress Receives `{checkedCount, totalCount}`, in addresses.
 */
export function scanSubnet(net, options) {
  return runWithChildSignal(options.signal, signal =>
    scanAddresses(net, {
      ...options,
      scannedAddresses: getScanRange(options).addresses,
      ports: [SWEEP_PORT],
      signal,
    }),
  );
}

/** Tries the addresses outside `foundIps` on the server ports. Resolves the additional devices, as `scanSubnet` does. */
export function searchDeeper(net, {foundIps, ...options}) {
  const excludedIps = new Set([options.ip, ...foundIps]);
  return runWithChildSignal(options.signal, signal =>
    scanAddresses(net, {
      ...options,
      scannedAddresses: getScanRange(options).addresses.filter(
        address => !excludedIps.has(address),
      ),
      ports: SERVER_PORTS,
      signal,
    }),
  );
}
