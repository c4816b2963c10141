import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {DetailRow} from '../../../components/DetailRow';
import {ExpandableRow} from '../ExpandableRow';
import {
  formatEndpoint,
  formatTxtRecords,
  getServiceTitle,
} from './serviceGroups';

/** A service that expands to its type, addresses and TXT records. */
export const ServiceRow = memo(({service, icon}) => {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const details = [
    {label: t('lanTools:mdns.serviceType'), lines: [service.serviceType]},
    {label: t('status:ipAddress'), lines: service.addresses},
    {
      label: t('lanTools:mdns.txtRecords'),
      lines: formatTxtRecords(service.txt),
    },
  ].filter(({lines}) => lines.length > 0);

  return (
    <ExpandableRow
      icon={icon}
      title={getServiceTitle(service)}
      subtitle={formatEndpoint(service)}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}>
      {details.map(({label, lines}) => (
        <DetailRow
          key={label}
          isCopyable
          variant="code"
          label={label}
          value={lines.join('\n')}
        />
      ))}
    </ExpandableRow>
  );
});
