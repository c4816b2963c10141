import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {DetailRow} from '../../../components/DetailRow';
import {joinDetails} from '../../../core/joinDetails';
import {ExpandableRow} from '../ExpandableRow';

export function DnsResolverRow({resolver, icon}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {name, ipv4Addresses, ipv6Addresses, dotHost, regionCode} = resolver;
  const [primaryAddress, secondaryAddress] = ipv4Addresses;
  const subtitle = joinDetails([
    primaryAddress,
    regionCode && t(`reference:dns.regions.${regionCode}`),
  ]);

  return (
    <ExpandableRow
      icon={icon}
      title={name}
      subtitle={subtitle}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}>
      <DetailRow
        isCopyable
        label={t('reference:dns.primary')}
        value={primaryAddress}
      />
      {secondaryAddress && (
        <DetailRow
          isCopyable
          label={t('reference:dns.secondary')}
          value={secondaryAddress}
        />
      )}
      {ipv6Addresses.map(address => (
        <DetailRow key={address} isCopyable label="IPv6" value={address} />
      ))}
      {dotHost && (
        <DetailRow
          isCopyable
          label={t('reference:dns.privateDns')}
          value={dotHost}
        />
      )}
    </ExpandableRow>
  );
}
