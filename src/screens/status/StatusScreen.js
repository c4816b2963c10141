import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {BusyCard} from '../../components/BusyCard';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {VerdictCard} from '../../components/VerdictCard';
import {useServices} from '../../hooks/useServices';
import {selectConnection} from '../../store/connectionSlice';

export function StatusScreen() {
  const {t} = useTranslation();
  const {links} = useServices();
  const {type, wifi} = useSelector(selectConnection);
  const title = t('tools:status.name');

  function renderRow(label, value, missingValueNote = t('status:unavailable')) {
    return value ? (
      <DetailRow isCopyable label={label} value={value} />
    ) : (
      <DetailRow label={label} note={missingValueNote} />
    );
  }

  if (type === null) {
    return (
      <Screen title={title}>
        <BusyCard label={t('status:checking')} />
      </Screen>
    );
  }

  const typeRow = renderRow(
    t('status:connectionType'),
    t(`status:types.${type}`),
  );
  if (!wifi) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            label={t('common:actions.openSettings')}
            onPress={links.openWifiSettings}
          />
        }>
        <EmptyState
          icon="wifi-off"
          title={t('status:noWifi.title')}
          message={t('status:noWifi.message')}
        />
        <RowGroup>{typeRow}</RowGroup>
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <VerdictCard
        tone="success"
        icon="wifi"
        title={t('status:connected.title')}
        message={t('status:connected.message')}
      />
      <RowGroup>
        {renderRow(t('status:ipAddress'), wifi.ip)}
        {renderRow(t('status:gateway'), wifi.gateway)}
        {renderRow(t('status:subnetMask'), wifi.subnetMask)}
        {typeRow}
        {renderRow(t('sharing:form.name'), wifi.ssid, t('status:nameWithheld'))}
      </RowGroup>
    </Screen>
  );
}
