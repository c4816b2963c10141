import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {SPACING} from '../../../theme/tokens';

const BADGES = {
  blocked: {tone: 'success', icon: 'shield'},
  allowed: {tone: 'warning', icon: 'campaign'},
  unknown: {tone: 'neutral', icon: 'help-outline'},
};

/** The domain gets a line of its own, because the longest does not fit beside a badge. */
export function AdDomainRow({owner, domain, state, reason, address}) {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.row}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{owner}</AppText>
        <Badge
          {...BADGES[state]}
          label={t(`diagnosis:adBlock.states.${state}`)}
        />
      </View>
      <AppText variant="secondary" color="textSecondary">
        {address ? `${domain} → ${address}` : domain}
      </AppText>
      {reason && (
        <AppText variant="secondary" color="textSecondary">
          {t(`diagnosis:adBlock.reasons.${reason}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
