import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {SectionTitle} from '../../components/SectionTitle';
import {normalizeSearchText} from '../../core/textInput';
import {ROUTES} from '../../navigation/routeNames';
import {TOOL_GROUPS} from '../../navigation/toolCatalog';

/** Returns the translated groups, with only the tools that contain every word of `query`. */
function searchTools(t, query) {
  const words = normalizeSearchText(query).split(/\s+/);

  function translateTool(tool) {
    return {
      ...tool,
      name: t(`tools:${tool.id}.name`),
      description: t(`tools:${tool.id}.description`),
      keywords: t(`tools:${tool.id}.keywords`),
    };
  }

  function matchesQuery({name, description, keywords}) {
    const text = normalizeSearchText(`${name} ${description} ${keywords}`);
    return words.every(word => text.includes(word));
  }

  return TOOL_GROUPS.map(group => ({
    id: group.id,
    tools: group.tools.map(translateTool).filter(matchesQuery),
  })).filter(group => group.tools.length > 0);
}

export function ToolsScreen({navigation}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const groups = searchTools(t, query);

  return (
    <Screen title={t('common:tabs.tools')}>
      <SearchField
        label={t('tools:search.label')}
        value={query}
        onChangeText={setQuery}
      />
      {groups.map(group => (
        <Fragment key={group.id}>
          <SectionTitle>{t(`tools:groups.${group.id}`)}</SectionTitle>
          <RowGroup>
            {group.tools.map(tool => (
              <ListRow
                key={tool.id}
                icon={tool.icon}
                title={tool.name}
                subtitle={tool.description}
                onPress={() => navigation.navigate(ROUTES[tool.id])}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {groups.length === 0 && (
        <EmptyState
          isCompact
          icon="search-off"
          title={t('tools:search.emptyTitle')}
          message={t('tools:search.emptyMessage')}
        />
      )}
    </Screen>
  );
}
