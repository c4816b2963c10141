import {useTranslation} from 'react-i18next';

import {IconButton} from './IconButton';

export function VisibilityButton({isVisible, color, onChange}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={isVisible ? 'visibility-off' : 'visibility'}
      label={isVisible ? t('common:password.hide') : t('common:password.show')}
      color={color}
      onPress={() => onChange(!isVisible)}
    />
  );
}
