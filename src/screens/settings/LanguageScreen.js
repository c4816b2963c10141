import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Note} from '../../components/Note';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {useServices} from '../../hooks/useServices';
import {
  chooseLanguageCode,
  findLanguage,
  LANGUAGES,
} from '../../i18n/languages';
import {selectSettings} from '../../store/settingsSlice';
import {useSettingsAction} from './useSettingsAction';

export function LanguageScreen() {
  const {t} = useTranslation();
  const {locale} = useServices();
  const {language} = useSelector(selectSettings);
  const {saveSettings, hasFailed} = useSettingsAction();

  const systemOption = {
    code: null,
    name: t('settings:language.system'),
    subtitle: findLanguage(chooseLanguageCode(locale.getLanguageTags())).name,
  };

  return (
    <Screen
      title={t('settings:language.title')}
      footer={hasFailed && <Note tone="error">{t('common:saveFailed')}</Note>}>
      <RowGroup role="radiogroup" aria-label={t('settings:language.title')}>
        {[systemOption, ...LANGUAGES].map(({code, name, subtitle}) => (
          <ListRow
            key={code ?? 'system'}
            role="radio"
            aria-checked={code === language}
            accessibilityLanguage={code}
            title={name}
            subtitle={subtitle}
            badge={code === language && <Icon name="check-circle" size={28} />}
            trailingIcon={null}
            onPress={() => saveSettings({language: code})}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
