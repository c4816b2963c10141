import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';

/** Shown until the `useLoadTask` `task` succeeds. A read is too short for a spinner. */
export function LoadTaskScreen({title, task}) {
  const {t} = useTranslation();
  return (
    <Screen title={title}>
      {task.status === 'failed' && (
        <EmptyState
          icon="error-outline"
          title={t('common:launchFailure.title')}
          message={t('common:launchFailure.message')}>
          <Button label={t('common:actions.tryAgain')} onPress={task.start} />
        </EmptyState>
      )}
    </Screen>
  );
}
