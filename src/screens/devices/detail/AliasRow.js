import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {validateDeviceName} from '../../../core/devices/deviceInput';
import {ROUTES} from '../../../navigation/routeNames';
import {selectLimits} from '../../../store/entitlementSlice';
import {EditFieldDialog} from './EditFieldDialog';

export function AliasRow({device}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {canEditAlias} = useSelector(selectLimits);
  const [isEditing, setIsEditing] = useState(false);
  const title = device.alias
    ? t('devices:alias.change')
    : t('devices:alias.add');

  function editAlias() {
    if (canEditAlias) {
      setIsEditing(true);
    } else {
      navigation.navigate(ROUTES.premium, {reason: 'alias'});
    }
  }

  return (
    <>
      <ListRow
        title={title}
        badge={
          !canEditAlias && <Badge icon="lock" label={t('home:premium.badge')} />
        }
        onPress={editAlias}
      />
      {isEditing && (
        <EditFieldDialog
          device={device}
          fieldName="alias"
          validate={validateDeviceName}
          title={title}
          message={t('devices:alias.message')}
          inputProps={{
            label: t('devices:alias.label'),
            hint: t('devices:alias.hint'),
            autoCapitalize: 'words',
          }}
          onHidden={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
