import {AsnConvert, OctetString} from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import {Buffer} from 'buffer';
import ipaddr from 'ipaddr.js';

import {RsaPublicKey} from '../../../src/core/lookups/tls/publicKey';
import {getDateAfterDays} from './exampleHosts';

const ATTRIBUTE_OIDS = {CN: '2.5.4.3', O: '2.5.4.10'};
const RSA_OID = '1.2.840.113549.1.1.1';
const RSA_SHA256_OID = '1.2.840.113549.1.1.11';
const SERIAL_NUMBER_HEX = '04a1c97e52d8306bf1249c7d';

function decodeHex(hex) {
  return Uint8Array.from(Buffer.from(hex, 'hex')).buffer;
}

function createName(attributes) {
  return new x509.Name(
    Object.entries(attributes).map(([name, utf8String]) => {
      const attribute = new x509.AttributeTypeAndValue({
        type: ATTRIBUTE_OIDS[name],
        value: new x509.AttributeValue({utf8String}),
      });
      return new x509.RelativeDistinguishedName([attribute]);
    }),
  );
}

function createKeyInfo(bitCount) {
  const key = Object.assign(new RsaPublicKey(), {
    modulus: decodeHex(`00${'c5'.repeat(bitCount / 8)}`),
    publicExponent: decodeHex('010001'),
  });
  return new x509.SubjectPublicKeyInfo({
    algorithm: new x509.AlgorithmIdentifier({algorithm: RSA_OID}),
    subjectPublicKey: AsnConvert.serialize(key),
  });
}

function createExtensions(hosts) {
  const names = hosts.map(
    host =>
      new x509.GeneralName(
        ipaddr.isValid(host) ? {iPAddress: host} : {dNSName: host},
      ),
  );
  const extension = new x509.Extension({
    extnID: x509.id_ce_subjectAltName,
    extnValue: new OctetString(
      AsnConvert.serialize(new x509.SubjectAlternativeName(names)),
    ),
  });
  return new x509.Extensions([extension]);
}

/**
 * Returns a well-formed certificate as base64 DER, with a placeholder key and
 * signature. `startDay` and `endDay` count from the present.
 */
export function encodeCertificate({
  subject,
  issuer,
  hosts,
  startDay,
  endDay,
  keyBitCount = 2048,
}) {
  const signature = new x509.AlgorithmIdentifier({algorithm: RSA_SHA256_OID});
  const certificate = new x509.Certificate({
    tbsCertificate: new x509.TBSCertificate({
      version: x509.Version.v3,
      serialNumber: decodeHex(SERIAL_NUMBER_HEX),
      signature,
      issuer: createName(issuer),
      validity: new x509.Validity({
        notBefore: getDateAfterDays(startDay),
        notAfter: getDateAfterDays(endDay),
      }),
      subject: createName(subject),
      subjectPublicKeyInfo: createKeyInfo(keyBitCount),
      extensions: hosts && createExtensions(hosts),
    }),
    signatureAlgorithm: signature,
    signatureValue: decodeHex('c5'.repeat(256)),
  });
  return Buffer.from(AsnConvert.serialize(certificate)).toString('base64');
}
