import {getScoreVerdict} from '../lookupParts/scoreVerdict';

const TONES_BY_GRADE = {strong: 'success', weak: 'warning', absent: 'error'};

function createCheck(t, {id, name, value, grade}) {
  const statusId = grade === 'absent' && value !== null ? 'ineffective' : grade;
  return {
    id,
    tone: TONES_BY_GRADE[grade],
    title: t(`lookups:headerCheck.headers.${id}.title`),
    subtitle: name,
    status: t(`lookups:headerCheck.statuses.${statusId}`),
    note: t(`lookups:headerCheck.headers.${id}.meaning`),
    value,
  };
}

function createFix(t, {id, name, finding, recommendedValue}) {
  return {
    id,
    title: name,
    message: t(`lookups:headerCheck.fixes.${finding}`),
    example: recommendedValue,
  };
}

function getSummary(t, {presentCount, headers}, fixes) {
  if (presentCount < headers.length) {
    return t('lookups:headerCheck.summaries.incomplete', {presentCount});
  }
  return fixes.length > 0
    ? t('lookups:headerCheck.summaries.weak')
    : t('lookups:headerCheck.summaries.complete');
}

export function createHeaderReport(result, {t}) {
  const {score, finalUrl, statusCode, isRestricted, headers} = result;
  const fixes = headers
    .filter(({grade}) => grade !== 'strong')
    .map(header => createFix(t, header));
  return {
    subject: finalUrl,
    subjectNote: isRestricted
      ? t('lookups:headerCheck.restricted', {statusCode})
      : null,
    score,
    verdict: {
      ...getScoreVerdict(t, {score, fixes}),
      message: getSummary(t, result, fixes),
    },
    checks: headers.map(header => createCheck(t, header)),
    fixes,
  };
}
