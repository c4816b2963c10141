import {useTranslation} from 'react-i18next';

import {validateUrlInput} from '../../../core/lookups/lookupInput';
import {checkSecurityHeaders} from '../../../core/lookups/securityHeaders';
import {HostLookupFrame} from '../lookupParts/HostLookupFrame';
import {createHeaderReport} from './createHeaderReport';
import {HeaderCheckResult} from './HeaderCheckResult';

export function HeaderCheckScreen() {
  const {t} = useTranslation();
  return (
    <HostLookupFrame
      toolId="headerCheck"
      icon="policy"
      fieldProps={{label: t('lookups:fields.website')}}
      validateInput={validateUrlInput}
      runLookup={checkSecurityHeaders}
      createReport={createHeaderReport}
      ResultView={HeaderCheckResult}
    />
  );
}
