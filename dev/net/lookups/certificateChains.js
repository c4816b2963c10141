import {encodeCertificate} from './encodeCertificate';
import {getExampleName} from './exampleHosts';

const ROOT_NAME = {O: 'Example Trust', CN: 'Example Root CA'};
const ISSUER_NAME = {O: 'Example Trust', CN: 'Example Issuing CA 2'};

const EXAMPLE_LEAVES = {
  expiring: {startDay: -80, endDay: 9.5},
  expired: {startDay: -102, endDay: -12.5, trusted: false},
  'wrong-host': {subject: {CN: 'other.example'}, hosts: ['other.example']},
  untrusted: {trusted: false},
  weak: {keyBitCount: 1024, protocol: 'TLSv1.1'},
};

function createSelfSignedChain(leaf) {
  const certificate = encodeCertificate({...leaf, issuer: leaf.subject});
  return {certificates: [certificate], protocol: 'TLSv1.2', trusted: false};
}

export function answerHandshake(host) {
  const exampleName = getExampleName(host);
  const {trusted, protocol, ...leaf} = {
    subject: {CN: host},
    issuer: ISSUER_NAME,
    hosts: [host],
    startDay: -26,
    endDay: 63.5,
    protocol: 'TLSv1.3',
    trusted: true,
    ...EXAMPLE_LEAVES[exampleName],
  };
  if (exampleName === 'self-signed') {
    return createSelfSignedChain(leaf);
  }
  const intermediate = {
    subject: ISSUER_NAME,
    issuer: ROOT_NAME,
    startDay: -400,
    endDay: 700,
  };
  return {
    certificates: [leaf, intermediate].map(encodeCertificate),
    protocol,
    trusted,
  };
}
