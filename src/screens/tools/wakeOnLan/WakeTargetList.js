import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {joinDetails} from '../../../core/joinDetails';
import {useAction} from '../../../hooks/useAction';
import {deleteWakeTarget} from '../../../store/wakeTargetsSlice';

/** The remembered `targets`. A tap calls `onWake(target)`. */
export function WakeTargetList({targets, onWake}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [macToDelete, setMacToDelete] = useState(null);

  const deleteAction = useAction(async () => {
    await dispatch(deleteWakeTarget(macToDelete));
    setMacToDelete(null);
  });

  function renderRow(target) {
    const {mac, name, broadcastAddress} = target;
    return (
      <ListRow
        key={mac}
        icon="power-settings-new"
        title={name ?? mac}
        subtitle={joinDetails([name && mac, broadcastAddress])}
        onPress={() => onWake(target)}
        action={
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('lanTools:wake.removeNamed', {name: name ?? mac})}
            onPress={() => setMacToDelete(mac)}
          />
        }
      />
    );
  }

  return (
    <>
      {targets.length > 0 && (
        <>
          <SectionTitle>{t('lanTools:wake.recent')}</SectionTitle>
          <RowGroup>{targets.map(renderRow)}</RowGroup>
        </>
      )}
      <ConfirmDialog
        isVisible={macToDelete !== null}
        isDestructive
        icon="delete"
        title={t('lanTools:wake.removeTitle')}
        message={t('lanTools:wake.removeMessage')}
        confirmLabel={t('lanTools:wake.remove')}
        isBusy={deleteAction.isRunning}
        error={deleteAction.hasFailed && t('common:saveFailed')}
        onConfirm={deleteAction.run}
        onDismiss={() => setMacToDelete(null)}
      />
    </>
  );
}
