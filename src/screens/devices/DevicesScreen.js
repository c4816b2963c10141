import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {FailureCard} from '../../components/FailureCard';
import {HeaderButton} from '../../components/HeaderButton';
import {JoinWifiScreen} from '../../components/JoinWifiScreen';
import {RunButton} from '../../components/RunButton';
import {Screen} from '../../components/Screen';
import {ROUTES} from '../../navigation/routeNames';
import {selectConnection} from '../../store/connectionSlice';
import {selectCurrentNetwork} from '../../store/deviceSelectors';
import {loadDeviceData} from '../../store/deviceThunks';
import {DevicesIntro} from './DevicesIntro';
import {LoadTaskScreen} from './LoadTaskScreen';
import {ScanResults} from './ScanResults';
import {useDeviceScan} from './useDeviceScan';
import {useLoadTask} from './useLoadTask';

const RUN_LABEL_KEYS = {
  idle: 'devices:scan.start',
  failed: 'common:actions.tryAgain',
};

function getRunLabelKey({status, canSearchDeeper}) {
  // With `canSearchDeeper`, an idle or failed `status` is that of the deeper search.
  return (!canSearchDeeper && RUN_LABEL_KEYS[status]) || 'devices:scan.again';
}

export function DevicesScreen({navigation}) {
  const {t} = useTranslation();
  const {wifi} = useSelector(selectConnection);
  const network = useSelector(selectCurrentNetwork);
  const loadTask = useLoadTask(loadDeviceData);
  const scan = useDeviceScan();

  const title = t('devices:title');
  if (loadTask.status !== 'succeeded') {
    return <LoadTaskScreen title={title} task={loadTask} />;
  }

  const actions = (
    <HeaderButton
      icon="history"
      label={t('devices:history.title')}
      onPress={() => navigation.navigate(ROUTES.scanHistory)}
    />
  );
  if (!wifi) {
    return (
      <JoinWifiScreen
        title={title}
        actions={actions}
        actionLabel={t('devices:scan.start')}
      />
    );
  }

  const {status} = scan;
  const runLabel = t(getRunLabelKey(scan));
  const footer = <RunButton task={scan} label={runLabel} onRun={scan.start} />;
  if (!network && !scan.isRunning) {
    return (
      <Screen title={title} actions={actions} footer={footer}>
        {status === 'failed' && <FailureCard error={scan.error} />}
        <DevicesIntro />
      </Screen>
    );
  }

  return (
    <ScanResults
      title={title}
      actions={actions}
      footer={footer}
      network={network}
      scan={scan}
    />
  );
}
