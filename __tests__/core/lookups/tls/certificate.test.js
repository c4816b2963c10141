import {parseCertificate} from '../../../../src/core/lookups/tls/certificate';
import CERTIFICATES from '../../../fixtures/certificates.json';

test.each(Object.entries(CERTIFICATES))(
  'the %s certificate reads as it does in openssl',
  (_, {base64Der, opensslValues}) => {
    expect(parseCertificate(base64Der)).toMatchObject(opensslValues);
  },
);

test.each([
  ['rsa', 'RSA', 'RSA SHA-256'],
  ['wildcard', 'ECDSA', 'RSA SHA-256'],
  ['ecdsa', 'ECDSA', 'ECDSA SHA-384'],
  ['ed25519', 'Ed25519', 'Ed25519'],
])(
  'the %s certificate has an %s key and an %s signature',
  (name, algorithm, signatureAlgorithm) => {
    expect(parseCertificate(CERTIFICATES[name].base64Der)).toMatchObject({
      key: {algorithm},
      signatureAlgorithm,
    });
  },
);

describe('without the globals that only Node has', () => {
  const globalNames = ['Buffer', 'TextDecoder', 'TextEncoder', 'URL'];
  const descriptors = Object.getOwnPropertyDescriptors(global);

  beforeEach(() => {
    jest.resetModules();
    globalNames.forEach(name => delete global[name]);
  });

  afterEach(() => {
    globalNames.forEach(name =>
      Object.defineProperty(global, name, descriptors[name]),
    );
  });

  test('the parser loads and decodes a UTF-8 subject', () => {
    const parser = require('../../../../src/core/lookups/tls/certificate');

    expect(
      parser.parseCertificate(CERTIFICATES.rsa.base64Der).subject.organization,
    ).toBe('例え株式会社');
  });
});
