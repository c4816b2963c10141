import {Buffer} from 'buffer';

import {REGISTRY_WEBSITE_URLS, WHOIS_ROOT_HOST} from '../../../config';
import {CodedError} from '../../errors';
import {assertBodyNotEmpty, assertNotWebPage} from '../../http';
import {parseWhoisReply} from './whoisParser';
import {OUTCOME_PATTERNS} from './whoisVocabulary';

const WHOIS_PORT = 43;
const WHOIS_TIMEOUT_MS = 10000;
const MAX_REPLY_BYTES = 256 * 1024;

function formatQuery(tld, domain) {
  if (tld === 'de') {
    // Without these flags DENIC returns only the status.
    return `-T dn,ace ${domain}`;
  }
  // The suffix selects English in place of ISO-2022-JP text.
  return tld === 'jp' ? `${domain}/e` : domain;
}

async function requestWhois(net, {host, query, signal}) {
  const replyBytes = await net.requestTcp({
    host,
    port: WHOIS_PORT,
    data: Buffer.from(`${query}\r\n`),
    maxBytes: MAX_REPLY_BYTES,
    timeoutMs: WHOIS_TIMEOUT_MS,
    signal,
  });
  const reply = replyBytes.toString('utf8');
  assertBodyNotEmpty(reply);
  assertNotWebPage(reply);
  return reply.replace(/\r/g, '').trim();
}

/** Resolves `{host, registryUrl}` from IANA's record of `tld`, or `null` if it has none. */
async function findRegistry(net, {tld, signal}) {
  const reply = await requestWhois(net, {
    host: WHOIS_ROOT_HOST,
    query: tld,
    signal,
  });
  if (/\b0 objects/.test(reply)) {
    return null;
  }
  if (!/^(domain|refer|whois):/m.test(reply)) {
    const isThrottled = OUTCOME_PATTERNS.rateLimited.test(reply);
    throw new CodedError(
      isThrottled ? 'rateLimited' : 'invalidResponse',
      `The IANA reply has no record for tld=${tld}`,
    );
  }
  return {
    host: /^(?:refer|whois):[ \t]*([\w.-]+)/m.exec(reply)?.[1],
    registryUrl:
      /Registration information: *(https?:\/\/\S+)/.exec(reply)?.[1] ?? null,
  };
}

export async function queryWhois(net, {tld, domain, signal}) {
  if (Object.keys(REGISTRY_WEBSITE_URLS).includes(tld)) {
    return {outcome: 'noService', registryUrl: REGISTRY_WEBSITE_URLS[tld]};
  }
  const registry = await findRegistry(net, {tld, signal});
  if (!registry) {
    return {outcome: 'unknownTld'};
  }
  const {host, registryUrl} = registry;
  if (!host) {
    return {outcome: 'noService', registryUrl};
  }
  const query = formatQuery(tld, domain);
  const rawReply = await requestWhois(net, {host, query, signal});
  return {
    ...parseWhoisReply(rawReply, domain),
    registryUrl,
    source: {protocol: 'WHOIS', host, rawReply},
  };
}
