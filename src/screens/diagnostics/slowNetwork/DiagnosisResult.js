import {useTranslation} from 'react-i18next';

import {VerdictCard} from '../../../components/VerdictCard';
import {AdviceList} from '../AdviceList';
import {describeCause} from './diagnosisText';
import {StageList} from './StageList';

const ADVICE_BY_CAUSE = {
  none: ['runSpeedTest', 'runHealthTest'],
  wifi: ['moveCloser', 'switchBand', 'restartRouter'],
  uplink: ['pauseDownloads', 'restartRouter', 'callProvider'],
  connection: ['moveCloser', 'pauseDownloads', 'restartRouter'],
  cellular: ['findSignal', 'reconnectCellular'],
  routerDown: ['moveCloser', 'restartRouter', 'signIn'],
  internetDown: ['checkCables', 'restartRouter', 'signIn', 'callProvider'],
  dnsSlow: ['compareDns', 'restartRouter'],
  dnsDown: ['restartRouter', 'checkFilters', 'compareDns'],
  ipv6: ['restartRouter', 'disableIpv6', 'callProvider'],
};

function getVerdictTone({cause, stages}) {
  if (cause === 'none') {
    return 'success';
  }
  const isPoor = Object.values(stages).some(({grade}) => grade === 'poor');
  return isPoor ? 'error' : 'warning';
}

export function DiagnosisResult({diagnosis}) {
  const {t} = useTranslation();
  const {cause, stages} = diagnosis;
  const permissionAdvice =
    stages.router.reason === 'permissionDenied' ? ['allowLocalNetwork'] : [];
  return (
    <>
      <VerdictCard
        tone={getVerdictTone(diagnosis)}
        {...describeCause(t, diagnosis)}
      />
      <StageList stages={stages} />
      <AdviceList
        adviceIds={[...permissionAdvice, ...ADVICE_BY_CAUSE[cause]]}
      />
    </>
  );
}
