import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CopyIconButton} from '../../../components/CopyIconButton';
import {DetailRow} from '../../../components/DetailRow';
import {IconButton} from '../../../components/IconButton';
import {getMacInputProps} from '../../../components/macInputProps';
import {validateMac} from '../../../core/devices/deviceInput';
import {getEffectiveMac} from '../../../core/devices/knownDevices';
import {insertColonBreaks} from '../../../core/insertColonBreaks';
import {EditFieldDialog} from './EditFieldDialog';

export function MacRow({device}) {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const mac = getEffectiveMac(device);
  const editLabel = mac ? t('devices:mac.change') : t('devices:mac.add');

  return (
    <>
      <DetailRow
        label={t('devices:mac.label')}
        value={mac && insertColonBreaks(mac)}
        note={mac ? null : t('devices:mac.unknown')}
        actions={
          <>
            <IconButton
              icon="edit"
              label={editLabel}
              onPress={() => setIsEditing(true)}
            />
            {mac && <CopyIconButton name={t('devices:mac.label')} text={mac} />}
          </>
        }
      />
      {isEditing && (
        <EditFieldDialog
          device={device}
          fieldName="typedMac"
          validate={validateMac}
          title={editLabel}
          message={device.mac && t('devices:mac.discovered', {mac: device.mac})}
          inputProps={getMacInputProps(t)}
          onHidden={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
