import {useTranslation} from 'react-i18next';

import {CopyIconButton} from '../../components/CopyIconButton';
import {DetailRow} from '../../components/DetailRow';
import {SecretText} from '../../components/SecretText';
import {VisibilityButton} from '../../components/VisibilityButton';

// A fixed length, so the mask does not reveal the password's.
const MASK = '••••••••';

/** `password` is `null` for an open network. */
export function PasswordRow({password, isVisible, onChangeVisibility}) {
  const {t} = useTranslation();
  const label = t('common:password.label');

  if (password === null) {
    return <DetailRow label={label} value={t('sharing:code.noPassword')} />;
  }
  return (
    <DetailRow
      label={label}
      variant="password"
      value={isVisible ? <SecretText password={password} /> : MASK}
      actions={
        <>
          <VisibilityButton
            isVisible={isVisible}
            onChange={onChangeVisibility}
          />
          <CopyIconButton isSensitive name={label} text={password} />
        </>
      }
    />
  );
}
