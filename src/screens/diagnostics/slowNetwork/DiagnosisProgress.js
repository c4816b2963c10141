import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/ProgressBar';
import {Surface} from '../../../components/Surface';
import {STAGE_IDS} from '../../../core/diagnostics/diagnosisRules';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {StageList} from './StageList';

const STEPS = [...STAGE_IDS, 'confirmation'];

export function DiagnosisProgress({step = STEPS[0], stages = {}}) {
  const {t} = useTranslation();
  const label = t(`diagnosis:slowNetwork.steps.${step}`);
  useAnnouncement(label);

  return (
    <>
      <Surface>
        <AppText variant="subtitle">{label}</AppText>
        <ProgressBar
          label={label}
          fraction={(STEPS.indexOf(step) + 0.5) / STEPS.length}
        />
      </Surface>
      <StageList stages={stages} runningStageId={step} />
    </>
  );
}
