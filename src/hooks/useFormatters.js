import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {createFormatters} from '../i18n/formatters';

export function useFormatters() {
  const {language} = useTranslation().i18n;
  return useMemo(() => createFormatters(language), [language]);
}
