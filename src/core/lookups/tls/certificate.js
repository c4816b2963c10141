import {AsnConvert} from '@peculiar/asn1-schema';
import {
  Certificate,
  id_ce_subjectAltName as SUBJECT_ALT_NAME_OID,
  SubjectAlternativeName,
} from '@peculiar/asn1-x509';
import {sha256} from '@noble/hashes/sha2.js';
import {Buffer} from 'buffer';

import {describePublicKey} from './publicKey';

const ATTRIBUTE_NAMES = {
  '0.9.2342.19200300.100.1.25': 'DC',
  '1.2.840.113549.1.9.1': 'emailAddress',
  '1.3.6.1.4.1.311.60.2.1.1': 'jurisdictionL',
  '1.3.6.1.4.1.311.60.2.1.2': 'jurisdictionST',
  '1.3.6.1.4.1.311.60.2.1.3': 'jurisdictionC',
  '2.5.4.3': 'CN',
  '2.5.4.5': 'serialNumber',
  '2.5.4.6': 'C',
  '2.5.4.7': 'L',
  '2.5.4.8': 'ST',
  '2.5.4.9': 'street',
  '2.5.4.10': 'O',
  '2.5.4.11': 'OU',
  '2.5.4.15': 'businessCategory',
  '2.5.4.17': 'postalCode',
  '2.5.4.97': 'organizationIdentifier',
};

const SIGNATURE_NAMES = {
  '1.2.840.10045.4.1': 'ECDSA SHA-1',
  '1.2.840.10045.4.3.2': 'ECDSA SHA-256',
  '1.2.840.10045.4.3.3': 'ECDSA SHA-384',
  '1.2.840.10045.4.3.4': 'ECDSA SHA-512',
  '1.2.840.113549.1.1.4': 'RSA MD5',
  '1.2.840.113549.1.1.5': 'RSA SHA-1',
  '1.2.840.113549.1.1.10': 'RSA-PSS',
  '1.2.840.113549.1.1.11': 'RSA SHA-256',
  '1.2.840.113549.1.1.12': 'RSA SHA-384',
  '1.2.840.113549.1.1.13': 'RSA SHA-512',
  '1.3.101.112': 'Ed25519',
  '1.3.101.113': 'Ed448',
};

function formatHexPairs(bytes) {
  return Buffer.from(bytes)
    .toString('hex')
    .toUpperCase()
    .match(/../g)
    .join(':');
}

function describeName(relativeNames) {
  const attributes = Array.from(relativeNames)
    .flatMap(relativeName => Array.from(relativeName))
    .map(({type, value}) => [ATTRIBUTE_NAMES[type] ?? type, value.toString()]);
  const {CN: commonName = null, O: organization = null} =
    Object.fromEntries(attributes);
  const text = attributes.map(attribute => attribute.join('=')).join(', ');
  return {commonName, organization, text};
}

function readAlternativeNames(extensions) {
  const extension = extensions?.find(
    ({extnID}) => extnID === SUBJECT_ALT_NAME_OID,
  );
  const names = extension
    ? Array.from(AsnConvert.parse(extension.extnValue, SubjectAlternativeName))
    : [];
  return {
    dnsNames: names.flatMap(name => name.dNSName ?? []),
    ipAddresses: names.flatMap(name => name.iPAddress ?? []),
  };
}

/** Returns the fields of a base64 DER certificate. Times are in epoch milliseconds. */
export function parseCertificate(base64Der) {
  const der = Buffer.from(base64Der, 'base64');
  const {tbsCertificate: fields} = AsnConvert.parse(der, Certificate);
  const signatureOid = fields.signature.algorithm;
  const subject = describeName(fields.subject);
  const issuer = describeName(fields.issuer);
  return {
    subject,
    issuer,
    isSelfIssued: subject.text === issuer.text,
    ...readAlternativeNames(fields.extensions),
    notBefore: fields.validity.notBefore.getTime().getTime(),
    notAfter: fields.validity.notAfter.getTime().getTime(),
    key: describePublicKey(fields.subjectPublicKeyInfo),
    signatureAlgorithm: SIGNATURE_NAMES[signatureOid] ?? signatureOid,
    // DER prefixes a zero byte to keep an integer positive.
    serialNumber: formatHexPairs(fields.serialNumber).replace(/^00:/, ''),
    fingerprint: formatHexPairs(sha256(der)),
  };
}
