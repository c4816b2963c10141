import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {isNewerVersion} from '../core/appVersion';
import {selectLatestRelease} from '../store/appUpdateSlice';
import {selectSettings} from '../store/settingsSlice';
import {useServices} from './useServices';

/** Returns `{version, url, label, isSeen}` for a release newer than the installed one, or `null`. */
export function useAvailableUpdate() {
  const {t} = useTranslation();
  const {appUpdate} = useServices();
  const release = useSelector(selectLatestRelease);
  const lastSeenVersion = useSelector(
    state => selectSettings(state).lastSeenVersion,
  );

  if (
    !release ||
    !isNewerVersion(release.version, appUpdate.getInstalledVersion())
  ) {
    return null;
  }
  return {
    ...release,
    label: t('settings:update.available', {version: release.version}),
    isSeen: release.version === lastSeenVersion,
  };
}
