import {useTranslation} from 'react-i18next';

import {useServices} from '../hooks/useServices';
import {HeaderButton} from './HeaderButton';

export function ShareResultButton({text}) {
  const {t} = useTranslation();
  const {shareSheet} = useServices();
  return (
    <HeaderButton
      icon="ios-share"
      label={t('common:tool.shareResult')}
      onPress={() => shareSheet.shareText(text)}
    />
  );
}
