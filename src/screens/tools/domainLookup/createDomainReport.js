import {
  getDomainVerdict,
  getExpiryTime,
  getStatusMeanings,
} from '../../../core/lookups/registration/domainStatus';
import {createPeriod} from '../lookupParts/createPeriod';
import {formatHost} from '../lookupParts/formatHost';
import {createRequiredRow, omitEmptyRows} from '../lookupParts/reportRows';

const VERDICT_STYLES = {
  registered: {tone: 'success'},
  expiringSoon: {tone: 'warning', icon: 'schedule'},
  expired: {tone: 'error'},
  suspended: {tone: 'error'},
  pendingDelete: {tone: 'error'},
  notRegistered: {tone: 'accent', icon: 'search-off'},
  reserved: {tone: 'accent', icon: 'lock'},
  noService: {tone: 'warning', icon: 'help'},
  unknownTld: {tone: 'warning', icon: 'help'},
};

/** Formats the calendar date that the registry wrote, whatever the phone's time zone. */
function formatRegistryDate(formatDate, isoText) {
  return isoText && formatDate(isoText.split('T')[0]);
}

function createRegistrationPeriod(
  {t, formatDate},
  {createdAt, expiresAt},
  tone,
) {
  return createPeriod(t, {
    startTime: createdAt,
    endTime: getExpiryTime(expiresAt),
    tone,
    rows: [
      {
        label: t('lookups:domainLookup.createdAt'),
        value: formatRegistryDate(formatDate, createdAt),
      },
      {
        label: t('lookups:domainLookup.expiresAt'),
        value: formatRegistryDate(formatDate, expiresAt),
      },
    ],
  });
}

function createStatusRow(t, statuses) {
  const meaningText = getStatusMeanings(statuses)
    .map(meaning => t(`lookups:domainLookup.statuses.${meaning}`))
    .join('\n');
  const registryText = statuses.join(', ');
  return {
    label: t('lookups:domainLookup.status'),
    value: meaningText,
    note: registryText === meaningText ? null : registryText,
  };
}

function createRegistrationRows({t, formatDate}, result) {
  const missingNote = t('lookups:domainLookup.notPublished');
  // With an expiry date, the period card shows both dates.
  const dateRows = result.expiresAt
    ? []
    : [
        createRequiredRow(
          t('lookups:domainLookup.createdAt'),
          formatRegistryDate(formatDate, result.createdAt),
          missingNote,
        ),
        createRequiredRow(
          t('lookups:domainLookup.expiresAt'),
          null,
          missingNote,
        ),
      ];
  return [
    createRequiredRow(
      t('lookups:domainLookup.registrar'),
      result.registrar,
      missingNote,
    ),
    createRequiredRow(
      t('lookups:domainLookup.registrant'),
      result.registrant,
      missingNote,
    ),
    ...dateRows,
    {
      label: t('lookups:domainLookup.updatedAt'),
      value: formatRegistryDate(formatDate, result.updatedAt),
    },
    createStatusRow(t, result.statuses),
    {
      label: t('lookups:domainLookup.abuseEmail'),
      value: result.abuseEmail,
      isCopyable: true,
    },
  ];
}

function createTechnicalRows(t, {nameServers, hasDnssec, source}) {
  const dnssecState = hasDnssec ? 'signed' : 'unsigned';
  return [
    {
      label: t('lookups:domainLookup.nameServers'),
      value: nameServers.join('\n'),
      isCode: true,
    },
    {
      label: 'DNSSEC',
      value:
        hasDnssec === null
          ? null
          : t(`lookups:domainLookup.dnssec.${dnssecState}`),
    },
    {
      label: t('lookups:domainLookup.source'),
      value: source && `${source.host} (${source.protocol})`,
    },
  ];
}

export function createDomainReport(result, context) {
  const {t} = context;
  const verdictId = getDomainVerdict(result, Date.now());
  const verdictStyle = VERDICT_STYLES[verdictId];
  return {
    verdict: {
      ...verdictStyle,
      title: t(`lookups:domainLookup.verdicts.${verdictId}.title`),
      message: t(`lookups:domainLookup.verdicts.${verdictId}.message`, {
        domain: formatHost(result.domain),
      }),
    },
    registryUrl: verdictId === 'noService' ? result.registryUrl : null,
    period:
      result.expiresAt &&
      createRegistrationPeriod(context, result, verdictStyle.tone),
    sections: omitEmptyRows([
      {
        title: t('lookups:domainLookup.registrationTitle'),
        rows: result.registered ? createRegistrationRows(context, result) : [],
      },
      {
        title: t('lookups:technicalTitle'),
        rows: createTechnicalRows(t, result),
      },
    ]),
    rawReply: result.source?.rawReply,
  };
}
