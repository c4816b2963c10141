import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Note} from '../../../components/Note';
import {ToolFrame} from '../../../components/ToolFrame';
import {HEALTH_TARGETS} from '../../../config';
import {findHealthTarget} from '../../../core/diagnostics/healthVerdict';
import {useStoredValue} from '../../../hooks/useStoredValue';
import {loadHealthRuns, selectHealthRuns} from '../../../store/healthSlice';
import {HealthProgress} from './HealthProgress';
import {HealthResult} from './HealthResult';
import {RecentHealthRuns} from './RecentHealthRuns';
import {TargetPicker} from './TargetPicker';
import {useHealthTest} from './useHealthTest';
import {useHealthText} from './useHealthText';

export function HealthTestScreen() {
  const {t} = useTranslation();
  const {formatRun} = useHealthText();
  const runs = useStoredValue(selectHealthRuns, loadHealthRuns);
  const [target, setTarget] = useState(
    findHealthTarget(runs[0]?.target) ?? HEALTH_TARGETS[0],
  );
  const task = useHealthTest(target);

  function changeTarget(nextTarget) {
    if (nextTarget !== target) {
      // Clears the previous target's result.
      task.stop();
      setTarget(nextTarget);
    }
  }

  return (
    <ToolFrame
      title={t('health:title')}
      task={task}
      runLabel={
        task.status === 'idle' ? t('health:start') : t('health:startAgain')
      }
      form={
        <TargetPicker
          value={target}
          disabled={task.isRunning}
          onChange={changeTarget}
        />
      }
      intro={{
        icon: 'monitor-heart',
        title: t('health:intro.title'),
        message: t('health:intro.message', {target: target.name}),
        points:
          runs.length === 0
            ? [
                t('health:intro.average'),
                t('health:intro.jitter'),
                t('health:intro.loss'),
              ]
            : null,
      }}
      renderProgress={progress => (
        <HealthProgress targetName={target.name} {...progress} />
      )}
      renderResult={({run, isSaved}) => (
        <>
          <HealthResult run={run} />
          {!isSaved && <Note tone="error">{t('health:notSaved')}</Note>}
        </>
      )}
      formatResult={({run}) => formatRun(run)}
      sourceNote={t('health:sourceNote', {host: target.host})}>
      {runs.length > 0 && !task.isRunning && <RecentHealthRuns runs={runs} />}
    </ToolFrame>
  );
}
