import {RDAP_BOOTSTRAP_URL, WHOIS_ROOT_HOST} from '../../../src/config';
import {getDateAfterDays, getExampleName} from './exampleHosts';

const RDAP_TLDS = ['example', 'com', 'net', 'org', 'fr', 'kr', 'tw', 'uk'];
const UNKNOWN_TLDS = ['invalid', 'local', 'test'];
const REGISTRAR = 'Example Registrar Ltd';
const CREATION_TIME = '2014-05-12T09:30:00Z';

const EXAMPLE_REGISTRATIONS = {
  expiring: {daysLeft: 9.5},
  expired: {daysLeft: -12.5},
  suspended: {status: ['client hold']},
  unregistered: {statusCode: 404},
  throttled: {statusCode: 429},
  broken: {statusCode: 503},
};

function getRegistration(domain) {
  const {daysLeft = 412.5, ...overrides} =
    EXAMPLE_REGISTRATIONS[getExampleName(domain)] ?? {};
  return {
    status: ['client transfer prohibited'],
    updatedAt: getDateAfterDays(-200).toISOString(),
    expiresAt: getDateAfterDays(daysLeft).toISOString(),
    nameServers: [`ns1.${domain}`, `ns2.${domain}`],
    ...overrides,
  };
}

function createEntity(role, [propertyName, value], entities = []) {
  const properties = [
    ['version', {}, 'text', '4.0'],
    [propertyName, {}, 'text', value],
  ];
  return {
    objectClassName: 'entity',
    roles: [role],
    vcardArray: ['vcard', properties],
    entities,
  };
}

function createRdapResponse(domain) {
  const {statusCode, status, updatedAt, expiresAt, nameServers} =
    getRegistration(domain);
  if (statusCode) {
    return {statusCode};
  }
  const abuseEntity = createEntity('abuse', [
    'email',
    'abuse@registrar.example',
  ]);
  const record = {
    objectClassName: 'domain',
    ldhName: domain.toUpperCase(),
    status,
    events: [
      {eventAction: 'registration', eventDate: CREATION_TIME},
      {eventAction: 'last changed', eventDate: updatedAt},
      {eventAction: 'expiration', eventDate: expiresAt},
    ],
    entities: [createEntity('registrar', ['fn', REGISTRAR], [abuseEntity])],
    nameservers: nameServers.map(ldhName => ({ldhName})),
    secureDNS: {delegationSigned: true},
  };
  return {body: JSON.stringify(record)};
}

export function answerRdapRequest(url) {
  if (url.href === RDAP_BOOTSTRAP_URL) {
    const services = [[RDAP_TLDS, ['https://rdap.registry.example/']]];
    return {body: JSON.stringify({services})};
  }
  const domain = /\/domain\/(.+)$/.exec(url.pathname)?.[1];
  return domain && createRdapResponse(domain);
}

function createIanaReply(tld) {
  return UNKNOWN_TLDS.includes(tld)
    ? ['% This query returned 0 objects.']
    : [`domain: ${tld.toUpperCase()}`, 'whois: whois.registry.example'];
}

function createJpReply(domain) {
  const {expiresAt, nameServers} = getRegistration(domain);
  const formatDate = isoText => isoText.split('T')[0].replaceAll('-', '/');
  return [
    'Domain Information:',
    `[Domain Name]   ${domain.toUpperCase()}`,
    '[Registrant]    Example Trading K.K.',
    ...nameServers.map(host => `[Name Server]   ${host}`),
    `[Created on]    ${formatDate(CREATION_TIME)}`,
    `[Expires on]    ${formatDate(expiresAt)}`,
    '[Status]        Active',
  ];
}

function createIcannReply(domain) {
  const {expiresAt, nameServers} = getRegistration(domain);
  return [
    `Domain Name: ${domain}`,
    `Creation Date: ${CREATION_TIME}`,
    `Registry Expiry Date: ${expiresAt}`,
    `Registrar: ${REGISTRAR}`,
    'Domain Status: ok',
    ...nameServers.map(host => `Name Server: ${host}`),
    'DNSSEC: unsigned',
  ];
}

/** Returns the lines of the reply. */
export function answerWhoisQuery(host, query) {
  if (host === WHOIS_ROOT_HOST) {
    return createIanaReply(query);
  }
  const domain = query.split(' ').at(-1).replace('/e', '');
  return domain.endsWith('.jp')
    ? createJpReply(domain)
    : createIcannReply(domain);
}
