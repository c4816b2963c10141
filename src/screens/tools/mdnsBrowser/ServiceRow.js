import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {DetailRow} from '../../../components/DetailRow';
import {ListRow} from '../../../components/ListRow';
import {useTheme} from '../../../theme/ThemeProvider';
import {RADIUS, SPACING} from '../../../theme/tokens';
import {
  formatEndpoint,
  formatTxtRecords,
  getServiceTitle,
} from './serviceGroups';

/** A service that expands to its type, addresses and TXT records. */
export const ServiceRow = memo(({service, icon}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const details = [
    {label: t('lanTools:mdns.serviceType'), lines: [service.serviceType]},
    {label: t('status:ipAddress'), lines: service.addresses},
    {
      label: t('lanTools:mdns.txtRecords'),
      lines: formatTxtRecords(service.txt),
    },
  ].filter(({lines}) => lines.length > 0);

  return (
    <>
      <ListRow
        icon={icon}
        title={getServiceTitle(service)}
        subtitle={formatEndpoint(service)}
        trailingIcon={isExpanded ? 'expand-less' : 'expand-more'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={[styles.details, {backgroundColor: colors.background}]}>
          {details.map(({label, lines}) => (
            <DetailRow
              key={label}
              isCopyable
              variant="code"
              label={label}
              value={lines.join('\n')}
            />
          ))}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  details: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.field,
  },
});
