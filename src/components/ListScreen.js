import {SectionList, StyleSheet, View} from 'react-native';

import {useScrollProps} from '../hooks/useScrollProps';
import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SPACING} from '../theme/tokens';
import {Divider} from './Divider';
import {ScreenFrame} from './ScreenFrame';
import {SectionTitle} from './SectionTitle';

/**
 * A `ScreenFrame` around a virtualised list. Each of `sections` is
 * `{key, title?, data}` and is drawn as one card; empty sections are left out.
 */
export function ListScreen({
  sections,
  getRowKey,
  renderRow,
  listHeader,
  listFooter,
  emptyState,
  listRef,
  ...frameProps
}) {
  const {colors} = useTheme();
  const scrollProps = useScrollProps({hasFooter: Boolean(frameProps.footer)});

  function renderItem({item, index, section}) {
    const isFirst = index === 0;
    const isLast = index === section.data.length - 1;
    return (
      <View
        style={[
          {backgroundColor: colors.surface},
          isFirst && styles.firstRow,
          isLast && styles.lastRow,
        ]}>
        {!isFirst && <Divider />}
        {renderRow(item, section)}
      </View>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      <SectionList
        ref={listRef}
        {...scrollProps}
        sections={sections.filter(section => section.data.length > 0)}
        keyExtractor={getRowKey}
        renderItem={renderItem}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        windowSize={7}
        ListHeaderComponent={
          listHeader ? <View style={styles.block}>{listHeader}</View> : null
        }
        ListFooterComponent={
          listFooter ? <View style={styles.block}>{listFooter}</View> : null
        }
        ListEmptyComponent={emptyState}
      />
    </ScreenFrame>
  );
}

function renderSectionHeader({section}) {
  return section.title ? (
    <View style={styles.block}>
      <SectionTitle>{section.title}</SectionTitle>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  block: {gap: SPACING.md, marginBottom: SPACING.md},
  firstRow: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACING.md,
  },
});
