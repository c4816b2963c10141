import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {HeaderButton} from '../../components/HeaderButton';
import {HeaderPill} from '../../components/HeaderPill';
import {ListScreen} from '../../components/ListScreen';
import {Note} from '../../components/Note';
import {SearchField} from '../../components/SearchField';
import {VerdictCard} from '../../components/VerdictCard';
import {normalizeSearchText} from '../../core/textInput';
import {ROUTES} from '../../navigation/routeNames';
import {selectLimits} from '../../store/entitlementSlice';
import {selectWifiEntries} from '../../store/vaultSlice';
import {EntryOptionsDialog} from './EntryOptionsDialog';
import {VaultRow} from './VaultRow';

const MIN_SEARCHABLE_ENTRY_COUNT = 8;

function filterEntries(entries, query) {
  const searchText = normalizeSearchText(query);
  return searchText
    ? entries.filter(entry =>
        normalizeSearchText(entry.ssid).includes(searchText),
      )
    : entries;
}

export function VaultScreen({navigation}) {
  const {t} = useTranslation();
  const entries = useSelector(selectWifiEntries);
  const limit = useSelector(selectLimits).wifiEntryCount;
  const [query, setQuery] = useState('');
  const [selectedEntry, setSelectedEntry] = useState(null);

  // The tab stays mounted, so an earlier query would hide a new entry.
  useEffect(() => {
    setQuery('');
  }, [entries.length]);

  const hasEntries = entries.length > 0;
  const isOverLimit = entries.length > limit;
  const hasSearch = entries.length >= MIN_SEARCHABLE_ENTRY_COUNT;
  const openShare = () => navigation.navigate(ROUTES.share);

  return (
    <>
      <ListScreen
        title={t('common:tabs.vault')}
        actions={
          <>
            {Number.isFinite(limit) && (
              <HeaderPill
                text={`${entries.length}/${limit}`}
                description={t('sharing:vault.usage', {
                  used: entries.length,
                  limit,
                })}
                onPress={() => navigation.navigate(ROUTES.premium)}
              />
            )}
            <HeaderButton
              icon="add"
              label={t('sharing:vault.add')}
              onPress={openShare}
            />
          </>
        }
        sections={[{key: 'entries', data: filterEntries(entries, query)}]}
        getRowKey={entry => entry.id}
        renderRow={entry => (
          <VaultRow entry={entry} onOpenOptions={setSelectedEntry} />
        )}
        listHeader={
          (isOverLimit || hasSearch) && (
            <>
              {isOverLimit && (
                <VerdictCard
                  tone="accent"
                  title={t('sharing:vault.overLimitTitle')}
                  message={t('sharing:vault.overLimitMessage', {limit})}
                />
              )}
              {hasSearch && (
                <SearchField
                  label={t('sharing:vault.search')}
                  value={query}
                  onChangeText={setQuery}
                />
              )}
            </>
          )
        }
        listFooter={
          hasEntries &&
          query === '' && (
            <Note icon="lock">{t('sharing:form.privacyNote')}</Note>
          )
        }
        emptyState={
          hasEntries ? (
            <EmptyState
              isCompact
              icon="search-off"
              title={t('sharing:vault.noMatchTitle')}
              message={t('sharing:vault.noMatchMessage')}
            />
          ) : (
            <EmptyState
              title={t('sharing:vault.emptyTitle')}
              message={t('sharing:vault.emptyMessage')}>
              <Button
                icon="add"
                label={t('sharing:vault.add')}
                onPress={openShare}
              />
            </EmptyState>
          )
        }
      />
      {selectedEntry && (
        <EntryOptionsDialog
          key={selectedEntry.id}
          entry={selectedEntry}
          onHidden={() => setSelectedEntry(null)}
        />
      )}
    </>
  );
}
