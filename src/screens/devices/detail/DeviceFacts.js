import {useTranslation} from 'react-i18next';

import {DetailRow} from '../../../components/DetailRow';
import {RowGroup} from '../../../components/RowGroup';
import {useFormatters} from '../../../hooks/useFormatters';
import {getDeviceTitle} from '../deviceLabels';
import {MacRow} from './MacRow';

export function DeviceFacts({device}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const hasOtherName =
    device.name !== null && device.name !== getDeviceTitle(t, device);

  return (
    <RowGroup>
      {hasOtherName && (
        <DetailRow label={t('devices:detail.name')} value={device.name} />
      )}
      <DetailRow isCopyable label={t('status:ipAddress')} value={device.ip} />
      <MacRow device={device} />
      <DetailRow
        label={t('devices:detail.firstSeen')}
        value={formatDateTime(device.firstSeen)}
      />
      <DetailRow
        label={t('devices:detail.lastSeen')}
        value={formatDateTime(device.lastSeen)}
      />
    </RowGroup>
  );
}
