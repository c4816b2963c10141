import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {Note} from '../../components/Note';
import {RowGroup} from '../../components/RowGroup';
import {SecretField} from '../../components/SecretField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Surface} from '../../components/Surface';
import {SwitchRow} from '../../components/SwitchRow';
import {TextField} from '../../components/TextField';
import {
  countSsidBytes,
  hasInvisibleCharacter,
  hasOuterSpace,
  MAX_SSID_BYTES,
  SECURITY_TYPES,
} from '../../core/wifi/validation';

// The byte counter replaces the hint once the name nears its limit.
const MIN_COUNTED_BYTES = 24;

/** The inputs of `form`, a `useNetworkForm` value. The last field's return key calls `onSubmit`. */
export function NetworkFields({form, isHotspot = false, onSubmit}) {
  const {t} = useTranslation();
  const passwordInputRef = useRef(null);
  const {ssid, security, password, hidden} = form.values;
  const hasPassword = security !== 'OPEN';
  const byteCount = countSsidBytes(ssid);
  const nameHint = isHotspot
    ? t('sharing:hotspot.nameHint')
    : t('sharing:form.nameHint');
  const outerSpaceNote = (
    <Note tone="warning">{t('sharing:form.outerSpace')}</Note>
  );

  function translateError(error) {
    return error && t(`sharing:validation.${error.code}`, {replace: error});
  }

  return (
    <>
      <Surface>
        <TextField
          label={isHotspot ? t('sharing:hotspot.name') : t('sharing:form.name')}
          hint={
            byteCount >= MIN_COUNTED_BYTES
              ? t('sharing:form.byteCount', {
                  used: byteCount,
                  limit: MAX_SSID_BYTES,
                })
              : nameHint
          }
          error={translateError(form.ssidError)}
          value={ssid}
          onChangeText={text => form.updateValues({ssid: text})}
          returnKeyType={hasPassword ? 'next' : 'done'}
          submitBehavior="submit"
          onSubmitEditing={() =>
            hasPassword ? passwordInputRef.current.focus() : onSubmit()
          }
        />
        {hasOuterSpace(ssid) && outerSpaceNote}
        {hasInvisibleCharacter(ssid) && (
          <Note tone="warning">{t('sharing:form.invisibleCharacter')}</Note>
        )}
        <SegmentedControl
          label={t('sharing:form.security')}
          options={SECURITY_TYPES.map(value => ({
            value,
            label: t(`sharing:security.${value}`),
          }))}
          value={security}
          onChange={value => form.updateValues({security: value})}
        />
        {hasPassword && (
          <SecretField
            ref={passwordInputRef}
            label={t('common:password.label')}
            error={translateError(form.passwordError)}
            value={password}
            onChangeText={text => form.updateValues({password: text})}
            returnKeyType="done"
            onSubmitEditing={() => onSubmit()}
          />
        )}
        {hasPassword && hasOuterSpace(password) && outerSpaceNote}
      </Surface>
      {!isHotspot && (
        <RowGroup>
          <SwitchRow
            title={t('sharing:form.hidden')}
            subtitle={t('sharing:form.hiddenHint')}
            value={hidden}
            onChange={value => form.updateValues({hidden: value})}
          />
        </RowGroup>
      )}
    </>
  );
}
