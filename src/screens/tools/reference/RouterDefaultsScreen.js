import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ListScreen} from '../../../components/ListScreen';
import {SearchField} from '../../../components/SearchField';
import {VerdictCard} from '../../../components/VerdictCard';
import {searchRouterLogins} from '../../../core/routerSearch';
import {useServices} from '../../../hooks/useServices';
import {selectConnection} from '../../../store/connectionSlice';
import {RouterLoginRow} from './RouterLoginRow';

const MAX_EXPANDED_MATCH_COUNT = 2;

export function RouterDefaultsScreen() {
  const {t} = useTranslation();
  const {links} = useServices();
  const gateway = useSelector(selectConnection).wifi?.gateway;
  const [query, setQuery] = useState('');
  const logins = searchRouterLogins(query);

  return (
    <ListScreen
      title={t('tools:routerDefaults.name')}
      footer={
        gateway && (
          <Button
            icon="open-in-new"
            label={t('reference:routers.open', {address: gateway})}
            onPress={() => links.openUrl(`http://${gateway}/`)}
          />
        )
      }
      listHeader={
        <>
          <SearchField
            label={t('reference:routers.search')}
            value={query}
            onChangeText={setQuery}
          />
          {query === '' && (
            <VerdictCard
              tone="accent"
              icon="label"
              title={t('reference:routers.labelTitle')}
              message={t('reference:routers.labelMessage')}
            />
          )}
        </>
      }
      sections={[{key: 'logins', data: logins}]}
      getRowKey={login => login.brand}
      renderRow={login => (
        <RouterLoginRow
          login={login}
          isExpandedByDefault={logins.length <= MAX_EXPANDED_MATCH_COUNT}
        />
      )}
      emptyState={
        <EmptyState
          isCompact
          icon="search-off"
          title={t('reference:routers.noMatchTitle')}
          message={t('reference:routers.labelMessage')}
        />
      }
    />
  );
}
