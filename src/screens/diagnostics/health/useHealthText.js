import {useTranslation} from 'react-i18next';

import {
  findHealthTarget,
  getAdviceTopic,
  getHealthVerdict,
} from '../../../core/diagnostics/healthVerdict';
import {useFormatters} from '../../../hooks/useFormatters';

const VERDICT_TONES = {good: 'success', unstable: 'warning', poor: 'error'};
// The advice for these mentions the router, which mobile data does not use.
const ROUTER_TOPICS = ['unstable', 'poor', 'connection'];
const MIN_WHOLE_NUMBER_MS = 10;

const getTargetName = targetId => findHealthTarget(targetId).name;

function getFinding(lossPct, verdict) {
  if (lossPct === 0) {
    return verdict === 'good' ? 'allAnswered' : 'highJitter';
  }
  return lossPct === 100 ? 'noneAnswered' : 'someLost';
}

function countProbes(samples) {
  const lost = samples.filter(({rttMs}) => rttMs === null).length;
  return {lost, total: samples.length};
}

/** Returns the functions that put a health run into the user's language. */
export function useHealthText() {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();

  function describeAdvice(run, values) {
    const topic = getAdviceTopic(run);
    return run.isCellular && ROUTER_TOPICS.includes(topic)
      ? t(`health:cellularAdvice.${topic}`)
      : t(`health:advice.${topic}`, values);
  }

  function describeRun(run) {
    const verdict = getHealthVerdict(run);
    const values = {
      target: getTargetName(run.target),
      others: run.otherFailedTargets
        ?.map(getTargetName)
        .join(t('health:siteSeparator')),
      ...countProbes(run.samples),
    };
    return {
      targetName: values.target,
      tone: VERDICT_TONES[verdict],
      title: t(`health:verdict.${verdict}`),
      message: t('health:message', {
        finding: t(
          `health:finding.${getFinding(run.lossPct, verdict)}`,
          values,
        ),
        advice: describeAdvice(run, values),
      }),
    };
  }

  function describeDuration(label, durationMs) {
    if (durationMs === null) {
      return {label, value: '–', unit: ''};
    }
    const digitCount = durationMs < MIN_WHOLE_NUMBER_MS ? 1 : 0;
    const value = formatNumber(durationMs, digitCount);
    return {label, value, unit: t('health:figures.milliseconds')};
  }

  function describeFigures({avgMs, jitterMs, lossPct}) {
    return [
      describeDuration(t('health:figures.average'), avgMs),
      describeDuration(t('health:figures.jitter'), jitterMs),
      {
        label: t('health:figures.loss'),
        value: formatNumber(lossPct, 1),
        unit: '%',
      },
    ].map(figure => ({
      ...figure,
      text: t('health:figures.text', figure).trim(),
    }));
  }

  function describeChart(samples) {
    return t('health:chart.description', countProbes(samples));
  }

  function formatRun(run) {
    const {title, message} = describeRun(run);
    const figureLines = describeFigures(run).map(({text}) => text);
    return [title, message, ...figureLines].join('\n');
  }

  return {describeRun, describeFigures, describeChart, formatRun};
}
