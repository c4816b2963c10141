import {useTranslation} from 'react-i18next';

import {getDomainRegistration} from '../../../core/lookups/domainRegistration';
import {validateRegistrableDomainInput} from '../../../core/lookups/lookupInput';
import {HostLookupFrame} from '../lookupParts/HostLookupFrame';
import {createDomainReport} from './createDomainReport';
import {DomainResult} from './DomainResult';

export function DomainLookupScreen() {
  const {t} = useTranslation();
  return (
    <HostLookupFrame
      toolId="domainLookup"
      icon="travel-explore"
      fieldProps={{label: t('lookups:fields.domain')}}
      validateInput={validateRegistrableDomainInput}
      runLookup={getDomainRegistration}
      createReport={createDomainReport}
      ResultView={DomainResult}
    />
  );
}
