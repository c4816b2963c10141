import {createPeriod} from '../lookupParts/createPeriod';
import {formatHost} from '../lookupParts/formatHost';
import {omitEmptyRows} from '../lookupParts/reportRows';

const PERIOD_FINDING_IDS = ['expired', 'notYetValid', 'expiringSoon'];
const TRUSTED_FINDING = {id: 'trusted', tone: 'success'};

function getShortName({commonName, organization, text}) {
  return commonName ?? organization ?? text;
}

/** A certificate may leave its subject empty and rely on its alternative names. */
function getCertificateName({subject, dnsNames, ipAddresses}) {
  return getShortName(subject) || dnsNames[0] || ipAddresses[0];
}

/** Returns the whole distinguished name, unless the common name is all of it. */
function getNameDetail({commonName, text}) {
  return text === `CN=${commonName}` ? null : text;
}

function formatKey({algorithm, curve, bitCount}) {
  return [algorithm, curve ?? bitCount].filter(Boolean).join(' ');
}

function createIdentityRows(t, leaf) {
  const names = [...leaf.dnsNames, ...leaf.ipAddresses];
  return [
    {
      label: t('lookups:tlsInspector.subject'),
      value: getCertificateName(leaf),
      note: getNameDetail(leaf.subject),
    },
    {
      label: t('lookups:tlsInspector.issuer'),
      value: getShortName(leaf.issuer),
      note: getNameDetail(leaf.issuer),
    },
    {
      label: t('lookups:tlsInspector.names', {nameCount: names.length}),
      value: names.join('\n'),
      isCode: true,
    },
  ];
}

function getChainRole({isSelfIssued}, index) {
  if (index === 0) {
    return 'leaf';
  }
  return isSelfIssued ? 'root' : 'intermediate';
}

function createChainRows({t, formatDate}, chain) {
  return chain.map((certificate, index) => {
    const role = getChainRole(certificate, index);
    return {
      label: `${index + 1}. ${t(`lookups:tlsInspector.roles.${role}`)}`,
      value: getCertificateName(certificate),
      note: t('lookups:tlsInspector.chainNote', {
        issuer: getShortName(certificate.issuer),
        date: formatDate(certificate.notAfter),
      }),
    };
  });
}

function createTechnicalRows(t, {host, port, protocol, chain: [leaf]}) {
  return [
    {
      label: t('lookups:tlsInspector.protocol'),
      value: protocol?.replace('v', ' '),
      note: t('lookups:tlsInspector.endpoint', {host, port}),
    },
    {label: t('lookups:tlsInspector.key'), value: formatKey(leaf.key)},
    {
      label: t('lookups:tlsInspector.signature'),
      value: leaf.signatureAlgorithm,
    },
    {
      label: t('lookups:tlsInspector.serialNumber'),
      value: leaf.serialNumber,
      isCode: true,
    },
    {
      label: t('lookups:tlsInspector.fingerprint'),
      value: leaf.fingerprint,
      isCode: true,
    },
  ];
}

function translateFinding(t, {id, tone}, host) {
  return {
    tone,
    title: t(`lookups:tlsInspector.findings.${id}.title`),
    message: t(`lookups:tlsInspector.findings.${id}.message`, {
      host: formatHost(host),
    }),
  };
}

export function createTlsReport(result, {t, formatDate}) {
  const {host, chain, problems, warnings} = result;
  const [leaf] = chain;
  const findings = [
    ...problems.map(id => ({id, tone: 'error'})),
    ...warnings.map(id => ({id, tone: 'warning'})),
  ];
  const [mainFinding = TRUSTED_FINDING, ...otherFindings] = findings;
  const periodFinding = findings.find(({id}) =>
    PERIOD_FINDING_IDS.includes(id),
  );

  return {
    verdict: translateFinding(t, mainFinding, host),
    findings: otherFindings.map(finding => translateFinding(t, finding, host)),
    period: createPeriod(t, {
      startTime: leaf.notBefore,
      endTime: leaf.notAfter,
      tone:
        periodFinding?.tone ?? (problems.length > 0 ? 'neutral' : 'success'),
      rows: [
        {
          label: t('lookups:tlsInspector.validFrom'),
          value: formatDate(leaf.notBefore),
        },
        {
          label: t('lookups:tlsInspector.validUntil'),
          value: formatDate(leaf.notAfter),
        },
      ],
    }),
    sections: omitEmptyRows([
      {
        title: t('lookups:tlsInspector.certificateTitle'),
        rows: createIdentityRows(t, leaf),
      },
      {
        title: t('lookups:tlsInspector.chainTitle'),
        rows: createChainRows({t, formatDate}, chain),
      },
      {
        title: t('lookups:technicalTitle'),
        rows: createTechnicalRows(t, result),
      },
    ]),
  };
}
