import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../../components/Button';
import {FailureCard} from '../../../components/FailureCard';
import {Note} from '../../../components/Note';
import {ProgressBar} from '../../../components/ProgressBar';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {Surface} from '../../../components/Surface';
import {SCANNED_PORTS, scanPorts} from '../../../core/lan/portScan';
import {useAction} from '../../../hooks/useAction';
import {useNetworkTask} from '../../../hooks/useNetworkTask';
import {updateDevice} from '../../../store/deviceThunks';
import {PortRow} from './PortRow';
import {PortSummary} from './PortSummary';

/** Scans the ports of `device`, unless there is an `unreachableReason`, and shows the last results. */
export function PortScanSection({device, unreachableReason}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const saveAction = useAction(portResults =>
    dispatch(updateDevice(device, {portResults})),
  );

  const task = useNetworkTask('lan', async ({net, signal, setProgress}) => {
    let checkedCount = 0;
    const results = await scanPorts(net, {
      ip: device.ip,
      signal,
      onResult() {
        checkedCount += 1;
        setProgress(checkedCount / SCANNED_PORTS.length);
      },
    });
    const checkedAt = new Date().toISOString();
    const portResults = results.map(({port, state}) => ({
      deviceIp: device.ip,
      port,
      state,
      checkedAt,
    }));
    await saveAction.run(portResults);
    return portResults;
  });

  const results = task.result ?? device.portResults;
  const openResults = results.filter(({state}) => state === 'open');
  const otherResults = results.filter(({state}) => state !== 'open');

  return (
    <>
      <SectionTitle>{t('devices:ports.title')}</SectionTitle>
      {task.status === 'failed' && <FailureCard error={task.error} />}
      <Surface>
        <PortSummary results={results} isFresh={task.status === 'succeeded'} />
        {unreachableReason && (
          <Note tone="warning">
            {t(`devices:unreachable.${unreachableReason}`)}
          </Note>
        )}
        {saveAction.hasFailed && (
          <Note tone="error">{t('common:saveFailed')}</Note>
        )}
        {task.isRunning && (
          <ProgressBar
            label={t('devices:scan.running')}
            fraction={task.progress ?? 0}
          />
        )}
        <Button
          variant="secondary"
          label={
            task.isRunning ? t('common:actions.stop') : t('devices:ports.start')
          }
          disabled={unreachableReason !== null}
          onPress={task.isRunning ? task.stop : task.start}
        />
      </Surface>
      {results.length > 0 && (
        <RowGroup>
          {[...openResults, ...otherResults].map(({port, state}) => (
            <PortRow key={port} port={port} state={state} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
