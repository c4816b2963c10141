import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Surface} from '../../../components/Surface';
import {SPACING, TONES} from '../../../theme/tokens';

/** The `state` of one address family, with its connect `time` if it has one. */
export function FamilyCard({name, state, time, tone}) {
  return (
    <Surface accessible style={styles.card}>
      <View style={styles.header}>
        <AppText variant="figure">{name}</AppText>
        {time && (
          <AppText variant="secondary" color="textSecondary">
            {time}
          </AppText>
        )}
      </View>
      <Badge tone={tone} icon={TONES[tone].icon} label={state} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, alignItems: 'flex-start'},
  header: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
