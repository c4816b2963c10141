import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {ListRow} from '../../components/ListRow';
import {Note} from '../../components/Note';
import {RowGroup} from '../../components/RowGroup';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';
import {updateSettings} from '../../store/settingsSlice';

/** Links to the store page of `update`, and marks it as seen once Settings is shown. */
export function UpdateNotice({update: {version, url, label, isSeen}}) {
  const {t} = useTranslation();
  const {links} = useServices();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const openAction = useAction(() => links.openUrl(url));

  useEffect(() => {
    if (isFocused && !isSeen) {
      // After a failed write the badge stays, and the next visit retries.
      dispatch(updateSettings({lastSeenVersion: version})).catch(() => {});
    }
  }, [dispatch, isFocused, isSeen, version]);

  return (
    <>
      <RowGroup>
        <ListRow
          role="link"
          icon="system-update"
          tone="success"
          title={label}
          subtitle={t('settings:update.hint')}
          trailingIcon="open-in-new"
          onPress={openAction.run}
        />
      </RowGroup>
      {openAction.hasFailed && (
        <Note tone="error">{t('settings:update.openFailed')}</Note>
      )}
    </>
  );
}
