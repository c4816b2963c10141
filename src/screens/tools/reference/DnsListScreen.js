import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ListScreen} from '../../../components/ListScreen';
import {VerdictCard} from '../../../components/VerdictCard';
import {DNS_RESOLVERS} from '../../../data/dnsResolvers';
import {ROUTES} from '../../../navigation/routeNames';
import {DnsResolverRow} from './DnsResolverRow';

const FILTER_ICONS = {
  family: 'family-restroom',
  ads: 'block',
  malware: 'shield',
  none: 'dns',
};

export function DnsListScreen({navigation}) {
  const {t} = useTranslation();
  const sections = Object.keys(FILTER_ICONS).map(filter => ({
    key: filter,
    title: t(`reference:dns.filters.${filter}`),
    data: DNS_RESOLVERS.filter(resolver => resolver.filter === filter),
  }));

  return (
    <ListScreen
      title={t('tools:dnsList.name')}
      footer={
        <Button
          icon="compare-arrows"
          label={t('reference:dns.compare')}
          onPress={() => navigation.navigate(ROUTES.dnsCompare)}
        />
      }
      listHeader={
        <VerdictCard
          tone="accent"
          title={t('reference:dns.introTitle')}
          message={t('reference:dns.introMessage')}
        />
      }
      sections={sections}
      getRowKey={resolver => resolver.id}
      renderRow={resolver => (
        <DnsResolverRow
          resolver={resolver}
          icon={FILTER_ICONS[resolver.filter]}
        />
      )}
    />
  );
}
