import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {extendDeviceScan, runDeviceScan} from '../../core/devices/deviceScan';
import {runNetworkTask} from '../../core/networkTask';
import {useAsyncTask} from '../../hooks/useAsyncTask';
import {useServices} from '../../hooks/useServices';
import {connectionChanged, selectConnection} from '../../store/connectionSlice';
import {
  selectNetworks,
  selectUnsavedScan,
  unsavedScanChanged,
} from '../../store/devicesSlice';
import {saveScan} from '../../store/deviceThunks';

// An unsaved scan outlives its task only after Stop or a failed write.
const STATUSES_WITH_UNSAVED_SCAN = {idle: 'stopped', failed: 'saveFailed'};

/**
 * Runs and stores scans. `status` is that of `useAsyncTask`, `stopped` or
 * `saveFailed`. The partial scan lives in the store, where Device Detail reads it.
 */
export function useDeviceScan() {
  const services = useServices();
  const dispatch = useDispatch();
  const networks = useSelector(selectNetworks);
  const hasUnsavedScan = useSelector(selectUnsavedScan) !== null;
  const wifiIp = useSelector(selectConnection).wifi?.ip;
  // The scan that "Search deeper" would extend.
  const [extendableScan, setExtendableScan] = useState(null);

  const task = useAsyncTask(async ({input: baseScan, signal, setProgress}) => {
    function onUpdate({scan, progress}) {
      dispatch(unsavedScanChanged(scan));
      setProgress(progress);
    }

    function findDevices({net, connection, signal: taskSignal}) {
      // The list finds its network by gateway, which the system may have reported only now.
      dispatch(connectionChanged(connection));
      const {wifi} = connection;
      const options = {onUpdate, signal: taskSignal};
      return baseScan
        ? extendDeviceScan(net, {...options, scan: baseScan})
        : runDeviceScan(net, {...options, wifi, networks});
    }

    let scan;
    try {
      scan = await runNetworkTask(
        services,
        {scope: 'lan', signal},
        findDevices,
      );
    } catch (error) {
      if (!signal.aborted) {
        dispatch(unsavedScanChanged(null));
      }
      throw error;
    }
    dispatch(unsavedScanChanged(scan));
    await dispatch(saveScan(scan));
    setExtendableScan(baseScan ? null : scan);
  });

  // Leaving the screen or the network discards the unsaved scan.
  useEffect(
    () => () => {
      dispatch(unsavedScanChanged(null));
      setExtendableScan(null);
    },
    [dispatch, wifiIp],
  );

  function start() {
    setExtendableScan(null);
    task.start();
  }

  function stop() {
    task.stop();
    if (extendableScan) {
      dispatch(unsavedScanChanged(null));
    }
  }

  return {
    status:
      (hasUnsavedScan && STATUSES_WITH_UNSAVED_SCAN[task.status]) ||
      task.status,
    isRunning: task.isRunning,
    progress: task.progress,
    error: task.error,
    canSearchDeeper: extendableScan !== null && !task.isRunning,
    start,
    searchDeeper: () => task.start(extendableScan),
    stop,
  };
}
