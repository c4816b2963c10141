import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {Note} from '../../components/Note';
import {RowGroup} from '../../components/RowGroup';
import {SectionTitle} from '../../components/SectionTitle';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Surface} from '../../components/Surface';
import {SwitchRow} from '../../components/SwitchRow';
import {findLanguage} from '../../i18n/languages';
import {ROUTES} from '../../navigation/routeNames';
import {APPEARANCES} from '../../storage/settings';
import {selectSettings} from '../../store/settingsSlice';
import {TextSizeControl} from './TextSizeControl';
import {useSettingsAction} from './useSettingsAction';

export function DisplaySection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const settings = useSelector(selectSettings);
  const {saveSettings, hasFailed} = useSettingsAction();

  return (
    <>
      <SectionTitle>{t('settings:sections.display')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon="translate"
          title={t('settings:language.title')}
          subtitle={
            findLanguage(settings.language)?.name ??
            t('settings:language.system')
          }
          onPress={() => navigation.navigate(ROUTES.language)}
        />
        <SwitchRow
          icon="brightness-6"
          title={t('sharing:code.brightness')}
          subtitle={t('settings:brightnessHint')}
          value={settings.qrBrightness}
          onChange={qrBrightness => saveSettings({qrBrightness})}
        />
      </RowGroup>
      {hasFailed && <Note tone="error">{t('common:saveFailed')}</Note>}
      <Surface>
        <SegmentedControl
          label={t('settings:appearance.title')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`settings:appearance.options.${value}`),
          }))}
          value={settings.appearance}
          onChange={appearance => saveSettings({appearance})}
        />
        <Divider />
        <TextSizeControl
          textScale={settings.textScale}
          onChange={textScale => saveSettings({textScale})}
        />
      </Surface>
    </>
  );
}
