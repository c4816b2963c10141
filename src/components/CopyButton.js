import {useCopyAction} from '../hooks/useCopyAction';
import {Button} from './Button';

/** A button that copies `text` and briefly reads "Copied". Set `isSensitive` for a password. */
export function CopyButton({label, text, isSensitive, variant = 'secondary'}) {
  const {icon, feedback, onPress} = useCopyAction({text, isSensitive});
  return (
    <Button
      variant={variant}
      icon={icon}
      label={feedback ?? label}
      onPress={onPress}
    />
  );
}
