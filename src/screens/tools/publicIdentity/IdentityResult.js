import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {CopyButton} from '../../../components/CopyButton';
import {Surface} from '../../../components/Surface';
import {insertColonBreaks} from '../../../core/insertColonBreaks';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {SPACING} from '../../../theme/tokens';
import {DetailSections} from '../lookupParts/DetailSections';

// The largest scale at which an IPv4 address fits on one line of a narrow phone.
const MAX_ADDRESS_SCALE = 1.1;

export function IdentityResult({
  report: {subject: ip, ipVersion, verdict, sections},
}) {
  const {t} = useTranslation();
  useAnnouncement(`${verdict.title}. ${ip}`);
  return (
    <>
      <Surface>
        <View style={styles.summary}>
          <Badge icon="public" label={`IPv${ipVersion}`} />
          <AppText role="heading" variant="subtitle" align="center">
            {verdict.title}
          </AppText>
          <AppText
            variant="figure"
            align="center"
            maxScale={MAX_ADDRESS_SCALE}
            style={styles.address}>
            {insertColonBreaks(ip)}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align="center">
            {verdict.message}
          </AppText>
        </View>
        <CopyButton label={t('lookups:publicIdentity.copyAddress')} text={ip} />
      </Surface>
      <DetailSections sections={sections} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs},
  address: {alignSelf: 'stretch'},
});
