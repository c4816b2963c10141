import moment from 'moment';

function getPeriodTitle(t, end, now) {
  const dayCount = Math.abs(end.diff(now, 'days'));
  if (end.isBefore(now)) {
    return dayCount === 0
      ? t('lookups:period.justExpired')
      : t('lookups:period.expired', {count: dayCount});
  }
  return dayCount === 0
    ? t('lookups:period.lastDay')
    : t('lookups:period.daysLeft', {count: dayCount});
}

/** Returns a report's `period`. `fraction` is the part that has passed, or `null` without `startTime`. */
export function createPeriod(t, {startTime, endTime, tone, rows}) {
  const now = moment();
  const end = moment(endTime);
  const elapsedFraction = now.diff(startTime) / end.diff(startTime);
  return {
    tone,
    title: getPeriodTitle(t, end, now),
    fraction: Number.isFinite(elapsedFraction)
      ? Math.min(Math.max(elapsedFraction, 0), 1)
      : null,
    rows: rows.filter(row => row.value),
  };
}
