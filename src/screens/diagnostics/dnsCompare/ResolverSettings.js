import {useTranslation} from 'react-i18next';

import {DetailRow} from '../../../components/DetailRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';

/** The addresses to enter in a router's settings to use a public `resolver`. */
export function ResolverSettings({resolver: {name, ipv4Addresses}}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle>
        {t('diagnosis:dnsCompare.settingsTitle', {name})}
      </SectionTitle>
      <RowGroup>
        {ipv4Addresses.map((address, index) => (
          <DetailRow
            key={address}
            isCopyable
            label={t('diagnosis:dnsCompare.serverLabel', {position: index + 1})}
            value={address}
          />
        ))}
      </RowGroup>
    </>
  );
}
