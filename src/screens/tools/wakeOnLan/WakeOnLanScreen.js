import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {BusyCard} from '../../../components/BusyCard';
import {JoinWifiScreen} from '../../../components/JoinWifiScreen';
import {Note} from '../../../components/Note';
import {ToolFrame} from '../../../components/ToolFrame';
import {VerdictCard} from '../../../components/VerdictCard';
import {findDeviceByMac, wakeDevice} from '../../../core/devices/deviceWake';
import {getBroadcastAddress} from '../../../core/lan/subnet';
import {useAction} from '../../../hooks/useAction';
import {useNetworkTask} from '../../../hooks/useNetworkTask';
import {useStoredValue} from '../../../hooks/useStoredValue';
import {selectConnection} from '../../../store/connectionSlice';
import {selectCurrentNetwork} from '../../../store/deviceSelectors';
import {loadDeviceData} from '../../../store/deviceThunks';
import {
  loadWakeTargets,
  saveWakeTarget,
  selectWakeTargets,
} from '../../../store/wakeTargetsSlice';
import {useWakeForm} from './useWakeForm';
import {WakeFields} from './WakeFields';
import {WakeTargetList} from './WakeTargetList';

const OUTCOME_STYLES = {
  awake: {tone: 'success'},
  sent: {tone: 'accent', icon: 'send'},
  noAnswer: {tone: 'warning', icon: 'bedtime'},
};

export function WakeOnLanScreen({route}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {wifi} = useSelector(selectConnection);
  const network = useStoredValue(selectCurrentNetwork, loadDeviceData);
  const targets = useStoredValue(selectWakeTargets, loadWakeTargets);

  // Set by the Wake button of Device Detail.
  const initialTarget = route.params?.target;
  const form = useWakeForm(initialTarget, wifi && getBroadcastAddress(wifi));
  const saveAction = useAction(target => dispatch(saveWakeTarget(target)));

  const task = useNetworkTask(
    'lan',
    async ({net, connection, input: target, signal, setProgress}) => {
      const device = findDeviceByMac(network, target.mac);
      const name = target.name ?? device?.alias ?? device?.name ?? null;
      saveAction.run({...target, name});
      const outcome = await wakeDevice(net, {
        target,
        network,
        signal,
        wifi: connection.wifi,
        onSent: () => setProgress('waiting'),
      });
      return {outcome, name: name ?? target.mac};
    },
  );
  const {start} = task;

  useEffect(() => {
    if (initialTarget) {
      start(initialTarget);
    }
  }, [initialTarget, start]);

  function wakeTarget(target) {
    form.showTarget(target);
    start(target);
  }

  function submitForm() {
    const target = form.readTarget();
    if (target) {
      wakeTarget(target);
    }
  }

  const title = t('tools:wakeOnLan.name');
  const runLabel = t('lanTools:wake.action');
  if (!wifi) {
    return <JoinWifiScreen title={title} actionLabel={runLabel} />;
  }

  return (
    <ToolFrame
      title={title}
      task={task}
      runLabel={runLabel}
      onRun={submitForm}
      intro={
        targets.length === 0 && {
          icon: 'power-settings-new',
          title: t('lanTools:wake.introTitle'),
          message: t('lanTools:wake.introMessage'),
        }
      }
      renderProgress={stage => (
        <BusyCard label={t(`lanTools:wake.stages.${stage ?? 'sending'}`)} />
      )}
      renderResult={({outcome, name}) => (
        <VerdictCard
          {...OUTCOME_STYLES[outcome]}
          title={t(`lanTools:wake.outcomes.${outcome}.title`, {name})}
          message={t(`lanTools:wake.outcomes.${outcome}.message`, {name})}
        />
      )}>
      <WakeFields form={form} onSubmit={submitForm} />
      {saveAction.hasFailed && (
        <Note tone="error">{t('lanTools:wake.saveFailed')}</Note>
      )}
      <WakeTargetList targets={targets} onWake={wakeTarget} />
    </ToolFrame>
  );
}
