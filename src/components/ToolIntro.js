import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {EmptyState} from './EmptyState';
import {Icon} from './Icon';
import {SectionTitle} from './SectionTitle';
import {Surface} from './Surface';

/** What a tool shows before its first run: its purpose and the `points` that it will report. */
export function ToolIntro({icon, title, message, points}) {
  const {t} = useTranslation();
  return (
    <>
      <EmptyState isCompact icon={icon} title={title} message={message} />
      {points && (
        <>
          <SectionTitle>{t('common:tool.pointsTitle')}</SectionTitle>
          <Surface>
            {points.map(point => (
              <View key={point} style={styles.point}>
                <Icon name="check" />
                <AppText style={styles.pointText}>{point}</AppText>
              </View>
            ))}
          </Surface>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  point: {flexDirection: 'row', gap: SPACING.md},
  pointText: {flex: 1},
});
