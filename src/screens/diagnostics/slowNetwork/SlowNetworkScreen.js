import {useTranslation} from 'react-i18next';

import {ToolFrame} from '../../../components/ToolFrame';
import {diagnoseSlowNetwork} from '../../../core/diagnostics/slowNetworkDiagnosis';
import {useNetworkTask} from '../../../hooks/useNetworkTask';
import {DiagnosisProgress} from './DiagnosisProgress';
import {DiagnosisResult} from './DiagnosisResult';
import {formatDiagnosis} from './diagnosisText';

export function SlowNetworkScreen() {
  const {t} = useTranslation();
  const task = useNetworkTask(
    'internetAndLan',
    ({net, connection, hasLanAccess, signal, setProgress}) =>
      diagnoseSlowNetwork(net, {
        connection,
        hasLanAccess,
        onProgress: setProgress,
        signal,
      }),
  );

  return (
    <ToolFrame
      title={t('diagnosis:slowNetwork.title')}
      task={task}
      intro={{
        icon: 'troubleshoot',
        title: t('diagnosis:slowNetwork.intro.title'),
        message: t('diagnosis:slowNetwork.intro.message'),
        points: [
          t('diagnosis:slowNetwork.intro.links'),
          t('diagnosis:slowNetwork.intro.dns'),
          t('diagnosis:slowNetwork.intro.cause'),
        ],
      }}
      renderProgress={progress => <DiagnosisProgress {...progress} />}
      renderResult={diagnosis => <DiagnosisResult diagnosis={diagnosis} />}
      formatResult={diagnosis => formatDiagnosis(t, diagnosis)}
      sourceNote={t('diagnosis:cloudflareNote')}
    />
  );
}
