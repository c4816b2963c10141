import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {STAGE_IDS} from '../../../core/diagnostics/diagnosisRules';
import {useTheme} from '../../../theme/ThemeProvider';
import {describeStage} from './diagnosisText';

const ICONS = {
  router: 'wifi',
  internet: 'public',
  dns: 'dns',
  ipv6: 'alt-route',
};

const GRADE_TONES = {
  good: 'success',
  fair: 'warning',
  poor: 'error',
  ungraded: 'neutral',
};

/** A row for each stage. One that `stages` lacks is running or waiting. */
export function StageList({stages, runningStageId}) {
  const {t} = useTranslation();
  const {colors} = useTheme();

  function getRowProps(stageId) {
    const stage = stages[stageId];
    if (stageId === runningStageId) {
      return {
        subtitle: t('diagnosis:slowNetwork.checking'),
        badge: <ActivityIndicator aria-hidden color={colors.accent} />,
      };
    }
    if (!stage) {
      return {tone: 'neutral', subtitle: t('diagnosis:slowNetwork.waiting')};
    }
    const tone = GRADE_TONES[stage.grade];
    const state = t(`diagnosis:slowNetwork.states.${stage.state}`);
    return {
      tone,
      subtitle: describeStage(t, stageId, stage),
      badge: <Badge tone={tone} label={state} />,
    };
  }

  return (
    <RowGroup>
      {STAGE_IDS.map(stageId => (
        <ListRow
          key={stageId}
          icon={ICONS[stageId]}
          title={t(`diagnosis:slowNetwork.stages.${stageId}`)}
          {...getRowProps(stageId)}
        />
      ))}
    </RowGroup>
  );
}
