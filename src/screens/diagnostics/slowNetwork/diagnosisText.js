import {STAGE_IDS} from '../../../core/diagnostics/diagnosisRules';
import {formatMilliseconds} from '../formatMilliseconds';

function describeProbes(t, {avgMs, jitterMs, lossPct, metric}) {
  const time = formatMilliseconds(t, avgMs);
  if (metric === 'jitterMs') {
    const jitter = formatMilliseconds(t, jitterMs);
    return t('diagnosis:slowNetwork.details.jitter', {time, jitter});
  }
  return lossPct === 0
    ? t('diagnosis:slowNetwork.details.noLoss', {time})
    : t('diagnosis:slowNetwork.details.loss', {
        time,
        lossPct: Math.round(lossPct),
      });
}

/** Returns the figures of a finished `stage`, or why it has none. */
export function describeStage(t, stageId, stage) {
  if (stage.state === 'skipped') {
    return t(`diagnosis:slowNetwork.skipReasons.${stage.reason}`);
  }
  if (stage.state === 'noAnswer') {
    return t('diagnosis:noAnswer');
  }
  if (stageId === 'ipv6') {
    return t(`diagnosis:ipv6.verdicts.${stage.verdict}.summary`);
  }
  if (stageId === 'dns') {
    const time = formatMilliseconds(t, stage.medianMs);
    return t('diagnosis:slowNetwork.details.dns', {time});
  }
  return describeProbes(t, stage);
}

export function describeCause(t, {cause, stages}) {
  const message = t(`diagnosis:slowNetwork.causes.${cause}.message`);
  const areLinksRuledOut =
    cause !== 'none' &&
    stages.router.grade === 'good' &&
    stages.internet.grade === 'good';
  return {
    title: t(`diagnosis:slowNetwork.causes.${cause}.title`),
    message: areLinksRuledOut
      ? t('diagnosis:slowNetwork.linksRuledOut', {message})
      : message,
  };
}

export function formatDiagnosis(t, diagnosis) {
  const {title, message} = describeCause(t, diagnosis);
  const stageLines = STAGE_IDS.map(stageId => {
    const stage = diagnosis.stages[stageId];
    const name = t(`diagnosis:slowNetwork.stages.${stageId}`);
    const state = t(`diagnosis:slowNetwork.states.${stage.state}`);
    return `${name}: ${state} (${describeStage(t, stageId, stage)})`;
  });
  return [title, message, ...stageLines].join('\n');
}
