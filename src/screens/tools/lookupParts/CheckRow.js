import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {SPACING} from '../../../theme/tokens';
import {CodeBlock} from './CodeBlock';

const ICONS = {success: 'check', warning: 'priority-high', error: 'close'};

/** One scored item, with an optional `note` and the `value` that was found. */
export function CheckRow({
  check: {tone, title, subtitle, status, note, value},
}) {
  return (
    <View>
      <ListRow
        icon={ICONS[tone]}
        tone={tone}
        title={title}
        subtitle={subtitle}
        badge={<Badge tone={tone} label={status} />}
      />
      {note || value ? (
        <View style={styles.detail}>
          {note ? <AppText variant="secondary">{note}</AppText> : null}
          {value ? <CodeBlock name={subtitle} text={value} /> : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
