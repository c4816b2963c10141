import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {NetworkFields} from './NetworkFields';
import {useGenerateCode} from './useGenerateCode';
import {useNetworkForm} from './useNetworkForm';

export function HotspotQrScreen() {
  const {t} = useTranslation();
  const form = useNetworkForm();
  const generateCode = useGenerateCode(form);

  return (
    <Screen
      title={t('tools:hotspotQr.name')}
      footer={
        <Button
          icon="qr-code-2"
          label={t('sharing:form.generate')}
          onPress={generateCode}
        />
      }>
      <RowGroup>
        <ListRow
          icon="wifi-tethering"
          title={t('sharing:hotspot.switchTitle')}
          subtitle={
            Platform.OS === 'ios'
              ? t('sharing:hotspot.iosPath')
              : t('sharing:hotspot.androidPath')
          }
        />
      </RowGroup>
      <NetworkFields isHotspot form={form} onSubmit={generateCode} />
      <DiscardGuard hasUnsavedInput={form.isDirty} />
    </Screen>
  );
}
