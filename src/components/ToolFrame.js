import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {BusyCard} from './BusyCard';
import {CopyButton} from './CopyButton';
import {FailureCard} from './FailureCard';
import {Note} from './Note';
import {RunButton} from './RunButton';
import {Screen} from './Screen';
import {ShareResultButton} from './ShareResultButton';
import {Surface} from './Surface';
import {TextField} from './TextField';
import {ToolIntro} from './ToolIntro';

/**
 * The frame of every tool: input, Run and Stop, progress, failure, and the result
 * with its copy and share actions.
 *
 * @param task The value of `useNetworkTask`.
 * @param onRun Validates the input and starts `task`. The default starts it without input.
 * @param intro `ToolIntro` props, shown before the first run and below a failure.
 * @param field `TextField` props of the one required input. Run then sits beside it instead of in the footer.
 * @param form Any other inputs, shown above the result.
 * @param busyLabel What the tool is doing, unless `renderProgress(progress)` draws that.
 * @param renderResult Draws `task.result`.
 * @param formatResult Returns `task.result` as plain text to copy or share.
 * @param sourceNote Names the public service that the tool contacts.
 * @param children Shown last in every state, such as earlier runs.
 */
export function ToolFrame({
  title,
  task,
  onRun = task.start,
  runLabel,
  intro,
  field,
  form,
  busyLabel,
  renderProgress,
  renderResult,
  formatResult,
  sourceNote,
  children,
}) {
  const {t} = useTranslation();
  const {status, isRunning} = task;
  const resultText =
    status === 'succeeded' && formatResult
      ? `${title}\n${formatResult(task.result)}`
      : null;
  const defaultRunLabel =
    status === 'idle' || field
      ? t('common:actions.run')
      : t('common:actions.runAgain');

  useEffect(() => {
    if (isRunning) {
      Keyboard.dismiss();
    }
  }, [isRunning]);

  const runButton = (
    <RunButton task={task} label={runLabel ?? defaultRunLabel} onRun={onRun} />
  );

  return (
    <Screen
      title={title}
      footer={field ? null : runButton}
      actions={resultText && <ShareResultButton text={resultText} />}>
      {field && (
        <Surface>
          <TextField
            keyboardType="url"
            returnKeyType="go"
            onSubmitEditing={() => onRun()}
            action={runButton}
            {...field}
          />
        </Surface>
      )}
      {form}
      {isRunning &&
        (renderProgress ? (
          renderProgress(task.progress)
        ) : (
          <BusyCard label={busyLabel} />
        ))}
      {status === 'failed' && <FailureCard error={task.error} />}
      {(status === 'idle' || status === 'failed') && intro && (
        <ToolIntro {...intro} />
      )}
      {status === 'succeeded' && renderResult(task.result)}
      {resultText && (
        <CopyButton
          variant="text"
          label={t('common:tool.copyResult')}
          text={resultText}
        />
      )}
      {children}
      {sourceNote && <Note icon="info-outline">{sourceNote}</Note>}
    </Screen>
  );
}
