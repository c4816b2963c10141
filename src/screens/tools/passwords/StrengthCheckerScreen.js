import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SecretField} from '../../../components/SecretField';
import {Surface} from '../../../components/Surface';
import {ToolFrame} from '../../../components/ToolFrame';
import {sleepFor} from '../../../core/cancellation';
import {
  checkPasswordStrength,
  MAX_CHECKED_LENGTH,
} from '../../../core/passwords/strength';
import {useAsyncTask} from '../../../hooks/useAsyncTask';
import {StrengthResult} from './StrengthResult';

// Lets the progress card paint before the estimator occupies the JavaScript thread.
const PAINT_DELAY_MS = 20;

export function StrengthCheckerScreen() {
  const {t} = useTranslation();
  const [password, setPassword] = useState('');
  const [error, setError] = useState(null);
  const task = useAsyncTask(async ({signal}) => {
    await sleepFor(PAINT_DELAY_MS, signal);
    return checkPasswordStrength(password);
  });

  function changePassword(text) {
    setPassword(text);
    setError(null);
    task.stop();
  }

  function runCheck() {
    if (password === '') {
      setError(t('passwords:strength.required'));
    } else if (password.length > MAX_CHECKED_LENGTH) {
      setError(t('passwords:strength.tooLong', {limit: MAX_CHECKED_LENGTH}));
    } else {
      task.start();
    }
  }

  return (
    <ToolFrame
      title={t('tools:strengthChecker.name')}
      task={task}
      onRun={runCheck}
      runLabel={t('passwords:strength.check')}
      form={
        <Surface>
          <SecretField
            label={t('common:password.label')}
            value={password}
            error={error}
            onChangeText={changePassword}
            returnKeyType="go"
            onSubmitEditing={runCheck}
          />
        </Surface>
      }
      intro={{
        icon: 'shield',
        title: t('passwords:strength.introTitle'),
        message: t('passwords:strength.introMessage'),
      }}
      busyLabel={t('status:checking')}
      renderResult={result => <StrengthResult {...result} />}
      sourceNote={t('passwords:privacyNote')}
    />
  );
}
