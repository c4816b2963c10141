import {joinDetails} from '../../../core/joinDetails';
import COUNTRY_NAMES from '../../../data/countryNames.json';
import {createRequiredRow, omitEmptyRows} from '../lookupParts/reportRows';

export function createIdentityReport(
  {ip, ipVersion, countryCode, isp},
  {t, language},
) {
  const missingNote = t('lookups:publicIdentity.unknown');
  const rows = [
    createRequiredRow(t('lookups:publicIdentity.isp'), isp?.name, missingNote),
    createRequiredRow(
      t('lookups:publicIdentity.country'),
      COUNTRY_NAMES[language][countryCode] ?? countryCode,
      missingNote,
    ),
    {
      label: t('lookups:publicIdentity.network'),
      value: isp && joinDetails([`AS${isp.asn}`, isp.prefix]),
      isCopyable: true,
    },
  ];
  return {
    subject: ip,
    ipVersion,
    verdict: {
      title: t('lookups:publicIdentity.verdict.title'),
      message: t('lookups:publicIdentity.verdict.message'),
    },
    sections: omitEmptyRows([
      {title: t('lookups:publicIdentity.detailsTitle'), rows},
    ]),
  };
}
