import {requireValidInput, validateRegistrableDomainInput} from './lookupInput';
import {findRdapUrl, queryRdap} from './registration/rdapClient';
import {queryWhois} from './registration/whoisClient';

const EMPTY_RECORD = {
  registrar: null,
  registrant: null,
  abuseEmail: null,
  createdAt: null,
  updatedAt: null,
  expiresAt: null,
  statuses: [],
  nameServers: [],
  hasDnssec: null,
  source: null,
  registryUrl: null,
};

const REGISTERED_BY_OUTCOME = {
  registered: true,
  notRegistered: false,
  reserved: false,
  noService: null,
  unknownTld: null,
};

/**
 * Looks up the registrable part of `domain` by RDAP, or by WHOIS where its registry
 * has none. Resolves `{domain, outcome, registered}` and the fields of `EMPTY_RECORD`.
 * `registered` is `null` when no registry answers. Dates are ISO 8601 text, and
 * `source` is `{protocol, host, rawReply}`. Throttling rejects with `rateLimited`.
 */
export async function getDomainRegistration(net, {domain: domainText, signal}) {
  const {domain} = requireValidInput(
    validateRegistrableDomainInput,
    domainText,
  );
  const tld = domain.split('.').at(-1);
  const baseUrl = await findRdapUrl(net, {tld, signal});
  const record = baseUrl
    ? await queryRdap(net, {baseUrl, domain, signal})
    : await queryWhois(net, {tld, domain, signal});
  return {
    ...EMPTY_RECORD,
    ...record,
    domain,
    registered: REGISTERED_BY_OUTCOME[record.outcome],
  };
}
