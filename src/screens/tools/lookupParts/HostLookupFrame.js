import {useHostField} from '../../../hooks/useHostField';
import {useNetworkTask} from '../../../hooks/useNetworkTask';
import {LookupFrame} from './LookupFrame';

/** A `LookupFrame` with one field. It calls `runLookup(net, {...input, signal})` once `validateInput` accepts the text. */
export function HostLookupFrame({
  fieldProps,
  validateInput,
  runLookup,
  ...frameProps
}) {
  const hostField = useHostField(validateInput);
  const task = useNetworkTask('internet', ({net, input, signal}) =>
    runLookup(net, {...input, signal}),
  );

  function startLookup() {
    const input = hostField.readValue();
    if (input) {
      task.start(input);
    } else {
      // An earlier result would otherwise seem to belong to the refused text.
      task.stop();
    }
  }

  return (
    <LookupFrame
      task={task}
      onRun={startLookup}
      field={{
        placeholder: 'example.com',
        ...fieldProps,
        ...hostField.fieldProps,
      }}
      {...frameProps}
    />
  );
}
