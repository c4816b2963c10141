import {ASN_ZONES, DOH_URL} from '../../../src/config';
import {RECORD_TYPE_CODES} from '../../../src/core/dns/doh';
import {getExampleName} from './exampleHosts';
import {getAsnRecord} from './identity';

const STATUS_SERVFAIL = 2;
const STATUS_NXDOMAIN = 3;

const EXAMPLE_ZONES = {
  secure: {dmarc: ['v=DMARC1; p=reject']},
  weak: {spf: ['v=spf1 a mx ?all'], dmarc: []},
  hosted: {
    mx: [1, 5, 10].map(
      priority => `${priority} mx${priority}.mail-provider.example.`,
    ),
    spf: ['v=spf1 ip4:192.0.2.0/24 include:_spf.mail-provider.example ~all'],
    dmarc: [
      'v=DMARC1; p=quarantine; pct=25; rua=mailto:reports@hosted.example',
    ],
  },
  bare: {mx: [], spf: [], dmarc: []},
  duplicate: {spf: ['v=spf1 mx -all', 'v=spf1 include:secure.example ~all']},
  redirect: {spf: ['v=spf1 redirect=secure.example']},
  'no-mail': {mx: ['0 .'], spf: ['v=spf1 -all'], dmarc: ['v=DMARC1; p=reject']},
  broken: {status: STATUS_SERVFAIL},
  unregistered: {status: STATUS_NXDOMAIN},
};

function getAnswer(name, type, outcome) {
  if (name.endsWith(ASN_ZONES.description)) {
    return outcome === 'ispLookupFails'
      ? {status: STATUS_SERVFAIL}
      : {records: [getAsnRecord(name)]};
  }
  const {status, mx, spf, dmarc} = {
    mx: [`10 mail.${name}.`],
    spf: ['v=spf1 mx -all'],
    dmarc: ['v=DMARC1; p=none'],
    ...EXAMPLE_ZONES[getExampleName(name)],
  };
  if (status) {
    return {status};
  }
  const txtRecords = name.startsWith('_dmarc.') ? dmarc : spf;
  return {records: type === 'MX' ? mx : txtRecords};
}

/** Answers the MX and TXT queries of Email DNS and Public Identity. */
export function answerDohRequest(url, outcome) {
  const {name, type} = Object.fromEntries(url.searchParams);
  if (url.href.startsWith(DOH_URL) && ['MX', 'TXT'].includes(type)) {
    const {status = 0, records = []} = getAnswer(name, type, outcome);
    const answers = records.map(record => ({
      name,
      type: RECORD_TYPE_CODES[type],
      TTL: 300,
      data: type === 'TXT' ? `"${record}"` : record,
    }));
    return {body: JSON.stringify({Status: status, Answer: answers})};
  }
}
