import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {Note} from '../../components/Note';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {PolicyItem} from './PolicyItem';
import {PUBLIC_SERVICES} from './publicServices';

const DEVICE_TOPICS = [
  {id: 'passwords', icon: 'lock'},
  {id: 'history', icon: 'history'},
  {id: 'permissions', icon: 'photo-camera'},
  {id: 'ads', icon: 'family-restroom'},
  {id: 'deletion', icon: 'delete'},
];

export function PrivacyPolicyScreen() {
  const {t} = useTranslation();

  function renderItem({id, ...itemProps}) {
    return (
      <PolicyItem
        key={id}
        title={t(`privacy:items.${id}.title`)}
        text={t(`privacy:items.${id}.text`)}
        {...itemProps}
      />
    );
  }

  return (
    <Screen title={t('privacy:title')}>
      <EmptyState
        isCompact
        icon="privacy-tip"
        title={t('privacy:summary.title')}
        message={t('privacy:summary.message')}
      />
      <SectionTitle>{t('privacy:deviceTitle')}</SectionTitle>
      <RowGroup>{DEVICE_TOPICS.map(renderItem)}</RowGroup>
      <SectionTitle>{t('privacy:servicesTitle')}</SectionTitle>
      <Note>{t('privacy:servicesNote')}</Note>
      <RowGroup>{PUBLIC_SERVICES.map(renderItem)}</RowGroup>
    </Screen>
  );
}
