import {applyDeviceChanges} from '../core/devices/knownDevices';
import {
  findExpiredNetworks,
  findExpiredScan,
  pruneDevices,
} from '../core/devices/pruning';
import {buildScanSession} from '../core/devices/scanHistory';
import {mergeScan} from '../core/devices/scanMerge';
import {lanNetworkCollection} from '../storage/lanNetworks';
import {removeScan, scanCollection, writeScan} from '../storage/scans';
import {selectDeviceEntry} from './deviceSelectors';
import {
  loadScanSummaries,
  networkSaved,
  networksDeleted,
  networksLoaded,
  scanDeleted,
  scanSaved,
  selectAreNetworksLoaded,
  selectNetwork,
  selectNetworks,
  selectScanSummaries,
} from './devicesSlice';
import {selectLimits} from './entitlementSlice';
import {queueThunk} from './queueThunk';

function loadNetworks() {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    if (!selectAreNetworksLoaded(getState())) {
      dispatch(
        networksLoaded(await lanNetworkCollection.readAll(keyValueStore)),
      );
    }
  });
}

/** Loads the scan summaries and the networks once. It must succeed before any thunk below. */
export function loadDeviceData() {
  return dispatch =>
    Promise.all([dispatch(loadScanSummaries()), dispatch(loadNetworks())]);
}

/** Resolves the scans at `scanIds` with their devices, which the store does not hold. */
export function readScans(scanIds) {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    const {values} = await scanCollection.readMany(keyValueStore, scanIds);
    if (values.length < scanIds.length) {
      throw new Error(`A scan of scanIds=${scanIds} is missing or unreadable`);
    }
    return values;
  });
}

function deleteScanUnqueued(scanId) {
  return async (dispatch, getState, {keyValueStore}) => {
    await removeScan(keyValueStore, scanId);
    dispatch(scanDeleted(scanId));
  };
}

export function deleteScan(scanId) {
  return queueThunk(deleteScanUnqueued(scanId));
}

// Not queued: it runs inside `saveScan`.
function pruneHistory(previousScans) {
  return async (dispatch, getState, {keyValueStore}) => {
    const {scanCount} = selectLimits(getState());
    const expiredScan = findExpiredScan(previousScans, scanCount);
    if (expiredScan) {
      await dispatch(deleteScanUnqueued(expiredScan.id));
    }
    const networkIds = findExpiredNetworks(
      selectNetworks(getState()),
      selectScanSummaries(getState()),
    ).map(network => network.id);
    if (networkIds.length > 0) {
      await lanNetworkCollection.remove(keyValueStore, networkIds);
      dispatch(networksDeleted(networkIds));
    }
  };
}

/** Stores a finished `scan` and prunes the history. Saving the same id again replaces that scan. */
export function saveScan(scan) {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    const previousScans = selectScanSummaries(getState());
    const network = pruneDevices(mergeScan(selectNetworks(getState()), scan));
    const session = buildScanSession(scan, network);
    await writeScan(keyValueStore, {session, network});
    const {devices, ...summary} = session;
    dispatch(scanSaved({summary, network}));
    if (!previousScans.some(({id}) => id === scan.id)) {
      await dispatch(pruneHistory(previousScans));
    }
  });
}

function saveNetwork(buildNetwork) {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    const network = buildNetwork(getState());
    await lanNetworkCollection.write(keyValueStore, network);
    dispatch(networkSaved(network));
  });
}

/** Stores `changes` to the `alias`, `typedMac` or `portResults` of a device. */
export function updateDevice({id, ip}, changes) {
  return saveNetwork(state => {
    if (changes.alias && !selectLimits(state).canEditAlias) {
      throw new Error('changes.alias needs the limit canEditAlias=true');
    }
    const {network, device} = selectDeviceEntry(state, {deviceId: id, ip});
    if (!device) {
      throw new Error(`No device has id=${id} or ip=${ip}`);
    }
    const storedNetwork = selectNetwork(state, network.id);
    return applyDeviceChanges(
      {storedNetwork, shownNetwork: network, device},
      changes,
    );
  });
}

export function deleteDevice(networkId, deviceId) {
  return saveNetwork(state => {
    const network = selectNetwork(state, networkId);
    return {
      ...network,
      devices: network.devices.filter(({id}) => id !== deviceId),
    };
  });
}
