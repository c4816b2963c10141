import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {DetailRow} from '../../../components/DetailRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {SPACING} from '../../../theme/tokens';
import {CodeBlock} from './CodeBlock';

function renderRow({isCode, ...row}, index) {
  if (!isCode) {
    return <DetailRow key={index} {...row} />;
  }
  return (
    <View key={index} style={styles.codeRow}>
      <AppText variant="secondary" color="textSecondary">
        {row.label}
      </AppText>
      <CodeBlock name={row.label} text={row.value} />
    </View>
  );
}

/** Draws a report's `sections`. A row with `isCode` shows its value in a `CodeBlock`. */
export function DetailSections({sections}) {
  return sections.map(({title, rows}) => (
    <Fragment key={title}>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>{rows.map(renderRow)}</RowGroup>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  codeRow: {gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md},
});
