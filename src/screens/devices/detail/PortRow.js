import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {joinDetails} from '../../../core/joinDetails';

const PROTOCOL_NAMES = {
  22: 'SSH',
  53: 'DNS',
  80: 'HTTP',
  139: 'NetBIOS',
  443: 'HTTPS',
  445: 'SMB',
  548: 'AFP',
  631: 'IPP',
  3389: 'RDP',
  8080: 'HTTP',
};

const STATE_BADGES = {
  open: {tone: 'success', icon: 'lock-open'},
  closed: {tone: 'neutral', icon: 'block'},
  filtered: {tone: 'neutral', icon: 'shield'},
};

export function PortRow({port, state}) {
  const {t} = useTranslation();
  return (
    <ListRow
      title={t(`devices:ports.services.${port}`)}
      subtitle={joinDetails([
        t('devices:ports.number', {port}),
        PROTOCOL_NAMES[port],
      ])}
      badge={
        <Badge
          label={t(`devices:ports.states.${state}`)}
          {...STATE_BADGES[state]}
        />
      }
    />
  );
}
