import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useAnnouncement} from './useAnnouncement';
import {useAsyncTask} from './useAsyncTask';
import {useServices} from './useServices';

const FEEDBACK_DURATION_MS = 1600;

/** Returns `{icon, feedback, onPress}` for a control that copies `text`. `feedback` briefly reads "Copied". */
export function useCopyAction({text, isSensitive}) {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const {status, start, stop} = useAsyncTask(() =>
    isSensitive ? clipboard.copySensitiveText(text) : clipboard.copyText(text),
  );

  const feedbackByStatus = {
    succeeded: {icon: 'check', feedback: t('common:actions.copied')},
    failed: {icon: 'error', feedback: t('common:actions.copyFailed')},
  };
  const {icon = 'content-copy', feedback} = feedbackByStatus[status] ?? {};
  useAnnouncement(feedback);

  useEffect(() => {
    if (feedback) {
      const timer = setTimeout(stop, FEEDBACK_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [feedback, stop]);

  return {icon, feedback, onPress: () => start()};
}
