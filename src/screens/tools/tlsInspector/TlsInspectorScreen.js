import {useTranslation} from 'react-i18next';

import {validateHostInput} from '../../../core/hostInput';
import {inspectTls} from '../../../core/lookups/tlsInspection';
import {HostLookupFrame} from '../lookupParts/HostLookupFrame';
import {createTlsReport} from './createTlsReport';
import {TlsResult} from './TlsResult';

export function TlsInspectorScreen() {
  const {t} = useTranslation();
  return (
    <HostLookupFrame
      toolId="tlsInspector"
      icon="verified-user"
      fieldProps={{label: t('lookups:fields.website')}}
      validateInput={validateHostInput}
      runLookup={inspectTls}
      createReport={createTlsReport}
      ResultView={TlsResult}
    />
  );
}
