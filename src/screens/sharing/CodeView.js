import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {AppText} from '../../components/AppText';
import {HeaderButton} from '../../components/HeaderButton';
import {Note} from '../../components/Note';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {Surface} from '../../components/Surface';
import {useAction} from '../../hooks/useAction';
import {usePasswordVisibility} from '../../hooks/usePasswordVisibility';
import {selectSettings, updateSettings} from '../../store/settingsSlice';
import {SPACING} from '../../theme/tokens';
import {ColorPresetPicker} from './ColorPresetPicker';
import {PasswordRow} from './PasswordRow';
import {PrintCardButton} from './PrintCardButton';
import {useBrightnessBoost} from './useBrightnessBoost';
import {WifiQrCode} from './WifiQrCode';

/** The screen that a guest scans, for a saved or unsaved `network`. */
export function CodeView({network, notice, saveButton, onChangeColorPreset}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {qrBrightness} = useSelector(selectSettings);
  const [isPasswordVisible, setIsPasswordVisible] = usePasswordVisibility();
  const brightnessAction = useAction(() =>
    dispatch(updateSettings({qrBrightness: !qrBrightness})),
  );
  const colorAction = useAction(onChangeColorPreset);
  useBrightnessBoost(qrBrightness);

  const printButton = (
    <PrintCardButton network={network} includesPassword={isPasswordVisible} />
  );

  return (
    <Screen
      title={t('sharing:code.title')}
      actions={
        <HeaderButton
          role="switch"
          aria-checked={qrBrightness}
          icon={qrBrightness ? 'brightness-7' : 'brightness-6'}
          label={t('sharing:code.brightness')}
          onPress={brightnessAction.run}
        />
      }
      footer={saveButton ?? printButton}
      secondaryFooter={saveButton && printButton}>
      {notice}
      {(brightnessAction.hasFailed || colorAction.hasFailed) && (
        <Note tone="error">{t('common:saveFailed')}</Note>
      )}
      <Surface style={styles.card}>
        <WifiQrCode network={network} />
        <AppText variant="title" align="center">
          {network.ssid}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('sharing:code.instruction')}
        </AppText>
      </Surface>
      <RowGroup>
        <PasswordRow
          password={network.password}
          isVisible={isPasswordVisible}
          onChangeVisibility={setIsPasswordVisible}
        />
      </RowGroup>
      <ColorPresetPicker
        value={network.colorPreset ?? 0}
        onChange={colorAction.run}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingTop: SPACING.md},
});
