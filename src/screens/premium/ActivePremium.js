import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {BenefitList} from './BenefitList';

export function ActivePremium({onDone}) {
  const {t} = useTranslation();
  useAnnouncement(t('home:premium.active'));
  return (
    <Screen
      title={t('premium:title')}
      footer={<Button label={t('premium:done')} onPress={onDone} />}>
      <EmptyState
        isCompact
        icon="verified"
        title={t('home:premium.active')}
        message={t('premium:thanks')}
      />
      <BenefitList isOwned />
    </Screen>
  );
}
