import {useTranslation} from 'react-i18next';

import {Screen} from '../../components/Screen';
import {useAvailableUpdate} from '../../hooks/useAvailableUpdate';
import {DisplaySection} from './DisplaySection';
import {PremiumSection} from './PremiumSection';
import {PrivacySection} from './PrivacySection';
import {UpdateNotice} from './UpdateNotice';
import {VersionFooter} from './VersionFooter';

export function SettingsScreen() {
  const {t} = useTranslation();
  const update = useAvailableUpdate();
  return (
    <Screen title={t('common:tabs.settings')}>
      {update && <UpdateNotice update={update} />}
      <PremiumSection />
      <DisplaySection />
      <PrivacySection />
      <VersionFooter />
    </Screen>
  );
}
