import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {SPACING} from '../../../theme/tokens';
import {CodeBlock} from './CodeBlock';

export function FixList({fixes}) {
  const {t} = useTranslation();
  if (fixes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('lookups:fixes.title')}</SectionTitle>
      <RowGroup>
        {fixes.map(({id, title, message, example}) => (
          <View key={id} style={styles.fix}>
            <View accessible>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {message}
              </AppText>
            </View>
            {example && (
              <CodeBlock
                name={t('lookups:fixes.exampleName', {title})}
                text={example}
              />
            )}
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  fix: {gap: SPACING.sm, padding: SPACING.lg},
});
