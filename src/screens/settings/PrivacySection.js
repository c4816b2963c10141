import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {SectionTitle} from '../../components/SectionTitle';
import {VerdictCard} from '../../components/VerdictCard';
import {useAction} from '../../hooks/useAction';
import {ROUTES} from '../../navigation/routeNames';
import {eraseAllData} from '../../store/eraseThunks';

export function PrivacySection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  // `idle`, `confirming` or `erased`.
  const [eraseStep, setEraseStep] = useState('idle');

  const eraseAction = useAction(async () => {
    await dispatch(eraseAllData());
    setEraseStep('erased');
  });

  useEffect(
    () => navigation.addListener('blur', () => setEraseStep('idle')),
    [navigation],
  );

  function dismissDialog() {
    // The dialog reports a failure, so it stays open until the erase has ended.
    if (!eraseAction.isRunning) {
      setEraseStep('idle');
    }
  }

  return (
    <>
      <SectionTitle>{t('settings:sections.privacy')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon="privacy-tip"
          title={t('privacy:title')}
          subtitle={t('settings:privacyHint')}
          onPress={() => navigation.navigate(ROUTES.privacyPolicy)}
        />
        <ListRow
          icon="delete-forever"
          tone="error"
          title={t('settings:erase.action')}
          subtitle={t('settings:erase.hint')}
          trailingIcon={null}
          onPress={() => setEraseStep('confirming')}
        />
      </RowGroup>
      {eraseStep === 'erased' && (
        <VerdictCard tone="success" title={t('settings:erase.done')} />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={eraseStep === 'confirming'}
        icon="delete-forever"
        title={t('settings:erase.title')}
        message={t('settings:erase.message')}
        confirmLabel={t('settings:erase.confirm')}
        isBusy={eraseAction.isRunning}
        error={eraseAction.hasFailed && t('settings:erase.failed')}
        onConfirm={eraseAction.run}
        onDismiss={dismissDialog}
      />
    </>
  );
}
