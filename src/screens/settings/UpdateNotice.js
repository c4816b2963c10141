import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useServices} from '../../hooks/useServices';
import {updateSettings} from '../../store/settingsSlice';

/** Links to the store page of `update`, and marks it as seen once Settings is shown. */
export function UpdateNotice({update: {version, url, label, isSeen}}) {
  const {t} = useTranslation();
  const {links} = useServices();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && !isSeen) {
      // After a failed write the badge stays, and the next visit retries.
      dispatch(updateSettings({lastSeenVersion: version})).catch(() => {});
    }
  }, [dispatch, isFocused, isSeen, version]);

  return (
    <RowGroup>
      <ListRow
        role="link"
        icon="system-update"
        tone="success"
        title={label}
        subtitle={t('settings:update.hint')}
        trailingIcon="open-in-new"
        onPress={() => links.openUrl(url)}
      />
    </RowGroup>
  );
}
