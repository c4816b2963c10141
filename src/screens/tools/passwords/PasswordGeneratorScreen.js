import {CommonActions} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {CopyButton} from '../../../components/CopyButton';
import {Note} from '../../../components/Note';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {SecretText} from '../../../components/SecretText';
import {StepSlider} from '../../../components/StepSlider';
import {Surface} from '../../../components/Surface';
import {SwitchRow} from '../../../components/SwitchRow';
import {
  CHARACTER_SETS,
  generatePassword,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../core/passwords/generator';
import {validatePassword} from '../../../core/wifi/validation';
import {useChangeAnnouncement} from '../../../hooks/useChangeAnnouncement';
import {useNavigateWithDraft} from '../../../hooks/useWifiDraft';
import {ROUTES} from '../../../navigation/routeNames';
import {SIZES, SPACING} from '../../../theme/tokens';

const DEFAULT_OPTIONS = {
  length: 16,
  setNames: ['lowercase', 'uppercase', 'digits'],
  avoidsLookAlikes: true,
};

export function PasswordGeneratorScreen() {
  const {t} = useTranslation();
  const navigateWithDraft = useNavigateWithDraft();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [password, setPassword] = useState(() =>
    generatePassword(DEFAULT_OPTIONS),
  );
  const {length, setNames, avoidsLookAlikes} = options;
  const isValidForWifi = validatePassword('WPA', password) === null;
  const lengthText = t('passwords:generator.length', {length});
  useChangeAnnouncement(lengthText);

  function regeneratePassword(optionChanges) {
    const nextOptions = {...options, ...optionChanges};
    setOptions(nextOptions);
    setPassword(generatePassword(nextOptions));
  }

  function toggleSet(name, isEnabled) {
    regeneratePassword({
      setNames: isEnabled
        ? [...setNames, name]
        : setNames.filter(otherName => otherName !== name),
    });
  }

  function openInShare() {
    navigateWithDraft(
      CommonActions.navigate(ROUTES.share, {hasNewPassword: true}),
      {password},
    );
  }

  return (
    <Screen
      title={t('tools:passwordGenerator.name')}
      footer={
        <CopyButton
          isSensitive
          variant="primary"
          label={t('common:password.copy')}
          text={password}
        />
      }
      secondaryFooter={
        isValidForWifi ? (
          <Button
            variant="secondary"
            icon="wifi"
            label={t('passwords:generator.useForWifi')}
            onPress={openInShare}
          />
        ) : (
          <Note>{t('passwords:generator.tooLongForWifi')}</Note>
        )
      }>
      <Surface style={styles.card}>
        <View style={styles.password}>
          <SecretText password={password} align="center" />
        </View>
        <Button
          variant="text"
          icon="refresh"
          label={t('passwords:generator.another')}
          onPress={regeneratePassword}
        />
      </Surface>
      <Surface style={styles.card}>
        <AppText variant="bodyStrong">{lengthText}</AppText>
        <StepSlider
          value={length}
          min={MIN_PASSWORD_LENGTH}
          max={MAX_PASSWORD_LENGTH}
          decreaseLabel={t('passwords:generator.shorter')}
          increaseLabel={t('passwords:generator.longer')}
          onChange={value => regeneratePassword({length: value})}
        />
      </Surface>
      <RowGroup>
        {Object.keys(CHARACTER_SETS).map(name => (
          <SwitchRow
            key={name}
            title={t(`passwords:generator.sets.${name}`)}
            value={setNames.includes(name)}
            disabled={setNames.length === 1 && setNames.includes(name)}
            onChange={isEnabled => toggleSet(name, isEnabled)}
          />
        ))}
        <SwitchRow
          title={t('passwords:generator.avoidLookAlikes')}
          subtitle={t('passwords:generator.avoidLookAlikesHint')}
          value={avoidsLookAlikes}
          onChange={value => regeneratePassword({avoidsLookAlikes: value})}
        />
      </RowGroup>
      <Note icon="lock">{t('passwords:privacyNote')}</Note>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: SPACING.xs},
  // Fits the longest password, so a change of length does not move the slider.
  password: {minHeight: SIZES.row + SPACING.md, justifyContent: 'center'},
});
