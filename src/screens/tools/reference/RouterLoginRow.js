import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {DetailRow} from '../../../components/DetailRow';
import {Note} from '../../../components/Note';
import {SPACING} from '../../../theme/tokens';
import {ExpandableRow} from '../ExpandableRow';

export function RouterLoginRow({login, isExpandedByDefault}) {
  const {t} = useTranslation();
  const [isExpandedByUser, setIsExpandedByUser] = useState(null);
  const isExpanded = isExpandedByUser ?? isExpandedByDefault;
  const {brand, addresses, userName, password, passwordNote, isConfirmed} =
    login;

  return (
    <ExpandableRow
      icon="router"
      title={brand}
      subtitle={addresses[0] ?? t('reference:routers.addressOnLabel')}
      isExpanded={isExpanded}
      onToggle={() => setIsExpandedByUser(!isExpanded)}>
      {addresses.map(address => (
        <DetailRow
          key={address}
          isCopyable
          label={t('reference:routers.address')}
          value={address}
        />
      ))}
      <DetailRow
        isCopyable={Boolean(userName)}
        label={t('reference:routers.userName')}
        value={userName}
        note={!userName && t('reference:routers.noUserName')}
      />
      <DetailRow
        isCopyable={Boolean(password)}
        label={t('common:password.label')}
        value={password}
        note={
          passwordNote && t(`reference:routers.passwordNotes.${passwordNote}`)
        }
      />
      <View style={styles.source}>
        {isConfirmed ? (
          <Note tone="success">{t('reference:routers.confirmed')}</Note>
        ) : (
          <Note>{t('reference:routers.unconfirmed')}</Note>
        )}
      </View>
    </ExpandableRow>
  );
}

const styles = StyleSheet.create({
  source: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
