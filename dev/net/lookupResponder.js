import {Buffer} from 'buffer';

import {CodedError} from '../../src/core/errors';
import {answerDohRequest} from './lookups/dnsRecords';
import {getExampleName} from './lookups/exampleHosts';
import {answerTraceRequest} from './lookups/identity';
import {answerRdapRequest, answerWhoisQuery} from './lookups/registries';
import {answerPageRequest} from './lookups/websites';

const LATENCY_MS = 150;
const WHOIS_PORT = 43;

function assertHostExists(host) {
  if (getExampleName(host) === 'unregistered') {
    throw new CodedError('dnsFailure', `Simulated NXDOMAIN for host=${host}`);
  }
}

function answerHttpRequest(request, outcome) {
  const url = new URL(request.url);
  if (request.headersOnly) {
    assertHostExists(url.hostname);
    return answerPageRequest(url);
  }
  return (
    answerTraceRequest(url, outcome) ??
    answerDohRequest(url, outcome) ??
    answerRdapRequest(url)
  );
}

/** Websites, registries and DNS for any name. docs/lookups.md lists the `.example` hosts with faults. */
export const lookupResponder = {
  outcomes: ['publicIpv6', 'ispLookupFails'],

  async requestHttp(request, {outcome, sleep}) {
    const response = answerHttpRequest(request, outcome);
    if (response) {
      await sleep(LATENCY_MS);
      return {
        statusCode: 200,
        url: request.url,
        headers: {},
        body: '',
        ...response,
      };
    }
  },

  async requestTcp({host, port, data}, {sleep}) {
    if (port === WHOIS_PORT) {
      await sleep(LATENCY_MS);
      const lines = answerWhoisQuery(host, data.toString().trim());
      return Buffer.from(lines.join('\r\n'));
    }
  },

  async getCertificateChain({host}, {sleep}) {
    await sleep(LATENCY_MS);
    assertHostExists(host);
    // Loaded on first use, so that the preview's launch leaves the X.509 library unevaluated.
    return require('./lookups/certificateChains').answerHandshake(host);
  },
};
