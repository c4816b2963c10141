import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {FailureCard} from '../../../components/FailureCard';
import {Note} from '../../../components/Note';
import {RunButton} from '../../../components/RunButton';
import {Screen} from '../../../components/Screen';
import {ShareResultButton} from '../../../components/ShareResultButton';
import {MAX_SPEED_TEST_BYTES} from '../../../core/diagnostics/speedTest';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSpeedFormatters} from '../../../hooks/useSpeedFormatters';
import {useStoredValue} from '../../../hooks/useStoredValue';
import {loadSpeedHistory, selectSpeedHistory} from '../../../store/speedSlice';
import {AllowanceText} from './AllowanceText';
import {LimitSheet} from './LimitSheet';
import {RecentSpeedRuns} from './RecentSpeedRuns';
import {SpeedCard} from './SpeedCard';
import {useLocalDate} from './useLocalDate';
import {useSpeedTest} from './useSpeedTest';
import {useStartPrompts} from './useStartPrompts';
import {WeeklyTrend} from './WeeklyTrend';

export function SpeedTestScreen() {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {formatSpeed, formatSize} = useSpeedFormatters();
  const {runs} = useStoredValue(selectSpeedHistory, loadSpeedHistory);
  const today = useLocalDate();
  const task = useSpeedTest();
  const prompts = useStartPrompts(task);
  const {run, isSaved} = task.result ?? {};
  const maxSize = formatSize(MAX_SPEED_TEST_BYTES);

  return (
    <Screen
      title={t('speed:title')}
      actions={
        run && (
          <ShareResultButton
            text={t('speed:sharedText', {
              speed: formatSpeed(run.mbps),
              time: formatDateTime(run.at),
            })}
          />
        )
      }
      footer={
        <RunButton
          task={task}
          label={
            task.status === 'idle' ? t('speed:start') : t('speed:startAgain')
          }
          onRun={prompts.requestStart}
        />
      }>
      {prompts.hasFailed && <Note tone="error">{t('speed:startFailed')}</Note>}
      {prompts.adOutcome && prompts.adOutcome !== 'completed' && (
        <Note tone="error">{t(`speed:adOutcome.${prompts.adOutcome}`)}</Note>
      )}
      {task.status === 'failed' ? (
        <FailureCard error={task.error} />
      ) : (
        <SpeedCard
          isRunning={task.isRunning}
          measurement={run ?? task.progress}
        />
      )}
      {run && !isSaved && <Note tone="error">{t('speed:notSaved')}</Note>}
      <WeeklyTrend runs={runs} today={today} />
      <AllowanceText today={today} />
      {runs.length > 0 && <RecentSpeedRuns runs={runs} />}
      <Note icon="info-outline">{t('speed:sourceNote', {size: maxSize})}</Note>
      <LimitSheet
        isVisible={prompts.prompt === 'limit'}
        onWatchAd={prompts.watchAd}
        onClose={prompts.closePrompt}
      />
      <ConfirmDialog
        isVisible={prompts.prompt === 'cellular'}
        icon="signal-cellular-alt"
        title={t('speed:cellular.title')}
        message={t('speed:cellular.message', {size: maxSize})}
        confirmLabel={t('speed:cellular.confirm')}
        onConfirm={prompts.acceptCellular}
        onDismiss={prompts.closePrompt}
      />
    </Screen>
  );
}
