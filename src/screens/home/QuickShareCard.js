import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Columns} from '../../components/Columns';
import {IconTile} from '../../components/IconTile';
import {Surface} from '../../components/Surface';
import {ROUTES} from '../../navigation/routeNames';
import {selectWifiEntries} from '../../store/vaultSlice';
import {useTheme} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';

/** The last-used network, or an invitation to make a first code. */
export function QuickShareCard() {
  const {t} = useTranslation();
  const {isSingleColumn} = useTheme();
  const navigation = useNavigation();
  const [entry] = useSelector(selectWifiEntries);

  const {caption, title, actionLabel, onPress} = entry
    ? {
        caption: entry.lastUsedAt
          ? t('home:quickShare.lastShared')
          : t('home:quickShare.lastSaved'),
        title: entry.ssid,
        actionLabel: t('home:quickShare.showCode'),
        onPress: () =>
          navigation.navigate(ROUTES.qrDisplay, {entryId: entry.id}),
      }
    : {
        caption: t('home:quickShare.welcome'),
        title: t('home:quickShare.invitation'),
        actionLabel: t('home:quickShare.makeCode'),
        onPress: () => navigation.navigate(ROUTES.share),
      };

  return (
    <Surface style={styles.card}>
      <View style={styles.summary}>
        {!isSingleColumn && <IconTile icon="qr-code-2" size={56} />}
        <View accessible style={styles.text}>
          <AppText variant="secondary" color="textSecondary">
            {caption}
          </AppText>
          <AppText variant="title">{title}</AppText>
        </View>
      </View>
      <Columns>
        <Button label={actionLabel} onPress={onPress} style={styles.button} />
        <Button
          variant="secondary"
          label={t('home:quickShare.scanCode')}
          onPress={() => navigation.navigate(ROUTES.scanQr)}
          style={styles.button}
        />
      </Columns>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: -SPACING.sm},
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
  button: {flexGrow: 1},
});
