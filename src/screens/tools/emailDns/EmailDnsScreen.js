import {useTranslation} from 'react-i18next';

import {checkEmailDns} from '../../../core/lookups/emailDns';
import {validateMailFieldInput} from '../../../core/lookups/lookupInput';
import {HostLookupFrame} from '../lookupParts/HostLookupFrame';
import {createEmailReport} from './createEmailReport';
import {EmailDnsResult} from './EmailDnsResult';

export function EmailDnsScreen() {
  const {t} = useTranslation();
  return (
    <HostLookupFrame
      toolId="emailDns"
      icon="mark-email-read"
      fieldProps={{
        label: t('lookups:fields.domain'),
        keyboardType: 'email-address',
      }}
      validateInput={validateMailFieldInput}
      runLookup={checkEmailDns}
      createReport={createEmailReport}
      ResultView={EmailDnsResult}
    />
  );
}
