import {useTranslation} from 'react-i18next';

import {Button} from './Button';

/** Calls `onRun`, and becomes Stop while `task` is running. */
export function RunButton({task, label, onRun}) {
  const {t} = useTranslation();
  return task.isRunning ? (
    <Button
      variant="secondary"
      label={t('common:actions.stop')}
      onPress={task.stop}
    />
  ) : (
    <Button label={label} onPress={onRun} />
  );
}
