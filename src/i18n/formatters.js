import moment from 'moment';

import {findLanguage} from './languages';

export function createFormatters(languageCode) {
  const {momentLocale} = findLanguage(languageCode);
  const localizeTime = time => moment(time).locale(momentLocale);
  return {
    formatNumber: (value, maximumFractionDigits = 0) =>
      value.toLocaleString(languageCode, {maximumFractionDigits}),
    formatDate: time => localizeTime(time).format('ll'),
    formatDateTime: time => localizeTime(time).format('lll'),
    formatWeekday: time => localizeTime(time).format('ddd'),
    formatDuration: seconds =>
      moment.duration(seconds, 'seconds').locale(momentLocale).humanize(),
    formatRelativeTime: time => localizeTime(time).fromNow(),
  };
}
