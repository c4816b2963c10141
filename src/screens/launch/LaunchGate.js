import {useEffect, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {FullScreenError} from '../../components/FullScreenError';
import {Logo} from '../../components/Logo';
import {useAsyncTask} from '../../hooks/useAsyncTask';
import {useServices} from '../../hooks/useServices';
import {applyLanguage} from '../../i18n/createI18n';
import {connectionChanged} from '../../store/connectionSlice';
import {loadLaunchData} from '../../store/launchThunks';
import {selectSettings} from '../../store/settingsSlice';
import {useTheme} from '../../theme/ThemeProvider';
import {useAppStoreRefresh} from './useAppStoreRefresh';

/** Shows `children` once stored data is loaded. A failed read is never taken for a fresh install. */
export function LaunchGate({children}) {
  const {t, i18n} = useTranslation();
  const {colors} = useTheme();
  const {connection, locale} = useServices();
  const dispatch = useDispatch();
  const {language} = useSelector(selectSettings);
  const {status, start} = useAsyncTask(() => dispatch(loadLaunchData()));
  useAppStoreRefresh(status === 'succeeded');

  useEffect(() => {
    start();
  }, [start]);

  useEffect(
    () => connection.subscribe(state => dispatch(connectionChanged(state))),
    [connection, dispatch],
  );

  useLayoutEffect(() => {
    applyLanguage(i18n, language ? [language] : locale.getLanguageTags());
  }, [i18n, language, locale]);

  if (status === 'succeeded') {
    return children;
  }
  if (status === 'failed') {
    return (
      <FullScreenError
        title={t('common:launchFailure.title')}
        message={t('common:launchFailure.message')}
        actionLabel={t('common:actions.tryAgain')}
        onAction={() => start()}
      />
    );
  }
  return (
    <View style={[styles.splash, {backgroundColor: colors.header}]}>
      <Logo size={120} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
