import {
  AsnConvert,
  AsnIntegerArrayBufferConverter,
  AsnProp,
  AsnPropTypes,
  AsnType,
  AsnTypeTypes,
} from '@peculiar/asn1-schema';

const ALGORITHM_NAMES = {
  '1.2.840.10045.2.1': 'ECDSA',
  '1.2.840.113549.1.1.1': 'RSA',
  '1.2.840.113549.1.1.10': 'RSA',
  '1.3.101.112': 'Ed25519',
  '1.3.101.113': 'Ed448',
};

const CURVES = {
  '1.2.840.10045.3.1.7': {curve: 'P-256', bitCount: 256},
  '1.3.132.0.34': {curve: 'P-384', bitCount: 384},
  '1.3.132.0.35': {curve: 'P-521', bitCount: 521},
};

// The library declares schemas with decorators, which plain JavaScript calls as functions.
const declareInteger = AsnProp({
  type: AsnPropTypes.Integer,
  converter: AsnIntegerArrayBufferConverter,
});

export class RsaPublicKey {}
declareInteger(RsaPublicKey.prototype, 'modulus');
declareInteger(RsaPublicKey.prototype, 'publicExponent');

class EcParameters {}
AsnProp({type: AsnPropTypes.ObjectIdentifier})(
  EcParameters.prototype,
  'namedCurve',
);
AsnProp({type: AsnPropTypes.Any})(EcParameters.prototype, 'specifiedCurve');
AsnType({type: AsnTypeTypes.Choice})(EcParameters);

function countBits(integerBuffer) {
  const bytes = new Uint8Array(integerBuffer);
  const firstIndex = bytes.findIndex(byte => byte !== 0);
  const remainingByteCount = bytes.length - firstIndex - 1;
  return bytes[firstIndex].toString(2).length + 8 * remainingByteCount;
}

/** Returns `{algorithm}` of a SubjectPublicKeyInfo, with `bitCount` and `curve` where known. */
export function describePublicKey({algorithm: identifier, subjectPublicKey}) {
  const algorithm =
    ALGORITHM_NAMES[identifier.algorithm] ?? identifier.algorithm;
  if (algorithm === 'RSA') {
    const {modulus} = AsnConvert.parse(subjectPublicKey, RsaPublicKey);
    return {algorithm, bitCount: countBits(modulus)};
  }
  if (algorithm === 'ECDSA') {
    const {namedCurve} = AsnConvert.parse(identifier.parameters, EcParameters);
    return {algorithm, ...CURVES[namedCurve]};
  }
  return {algorithm};
}
