import {CodedError} from '../../errors';
import {
  findDisclosedValue,
  normalizeNameServers,
  parseRegistryDate,
} from './fieldValues';
import {createFieldReader} from './whoisFields';
import {FIELD_LABELS, OUTCOME_PATTERNS} from './whoisVocabulary';

// .co.jp gives its status and expiry together: `[State] Connected (2030/01/31)`.
const JP_STATE_PATTERN = /^\[State\]([^(\n]*)(.*)/m;
// `Example Ltd [Tag = EXAMPLE]` or `Example Corp.(http://example.kr)`.
const REGISTRAR_SUFFIX_PATTERN = /\s*(\[Tag = .*\]|\(\s*https?:.*\))$/;
// `clientHold https://icann.org/epp#clientHold` or `ok - Normal state`.
const STATUS_SUFFIX_PATTERN = /( -|\(?https?:\/\/).*/;
const RESERVED_STATUS_PATTERN =
  /^(reserved|restricted|prohibited|not allowed)/i;

function findDate(values) {
  return values.map(parseRegistryDate).find(Boolean) ?? null;
}

function parseStatuses(values) {
  const statuses = values
    .flatMap(value => value.replace(STATUS_SUFFIX_PATTERN, '').split(','))
    .map(status => status.trim());
  return [...new Set(statuses)].filter(Boolean);
}

function parseDnssec([value = '']) {
  if (/^(signed|yes|active)/i.test(value)) {
    return true;
  }
  return /^(unsigned|no|inactive)/i.test(value) ? false : null;
}

function readRecord(reply, domain) {
  const getValues = createFieldReader(reply);
  const [, jpStatus = '', jpExpiry = ''] = JP_STATE_PATTERN.exec(reply) ?? [];
  const registrar = findDisclosedValue(getValues(FIELD_LABELS.registrar));
  return {
    registrar: registrar?.replace(REGISTRAR_SUFFIX_PATTERN, '') ?? null,
    registrant: findDisclosedValue(getValues(FIELD_LABELS.registrant)),
    abuseEmail: findDisclosedValue(getValues(FIELD_LABELS.abuseEmail)),
    createdAt: findDate(getValues(FIELD_LABELS.createdAt)),
    updatedAt: findDate(getValues(FIELD_LABELS.updatedAt)),
    expiresAt: findDate([...getValues(FIELD_LABELS.expiresAt), jpExpiry]),
    statuses: parseStatuses([
      jpStatus,
      ...getValues(FIELD_LABELS.statuses),
      ...getValues(FIELD_LABELS.lockStatuses),
    ]),
    // .dk uses the label `DNS` for the domain's own name.
    nameServers: normalizeNameServers(
      getValues(FIELD_LABELS.nameServers),
    ).filter(host => host !== domain),
    hasDnssec: parseDnssec(getValues(FIELD_LABELS.dnssec)),
  };
}

/**
 * Returns the `OUTCOME_PATTERNS` key of the first phrase in `reply`, since the terms
 * of use that follow an answer can contain any other. Throws for `rateLimited`.
 */
function readOutcomePhrase(reply) {
  const [firstPhrase] = Object.entries(OUTCOME_PATTERNS)
    .map(([outcome, pattern]) => ({outcome, index: reply.search(pattern)}))
    .filter(({index}) => index !== -1)
    .sort((first, second) => first.index - second.index);
  if (!firstPhrase) {
    throw new CodedError(
      'invalidResponse',
      'reply has no known field or phrase',
    );
  }
  if (firstPhrase.outcome === 'rateLimited') {
    throw new CodedError('rateLimited', 'reply reports a query limit');
  }
  return firstPhrase.outcome;
}

function isRegistration(record) {
  const {registrar, createdAt, updatedAt, expiresAt} = record;
  return (
    Boolean(registrar || createdAt || expiresAt) ||
    record.nameServers.length > 0 ||
    // .de publishes nothing else for a domain that has no name servers.
    (updatedAt !== null && record.statuses.length > 0)
  );
}

/** Returns `{outcome}`, with the record's fields if `domain` is registered. */
export function parseWhoisReply(reply, domain) {
  const record = readRecord(reply, domain);
  if (
    record.statuses.some(status => RESERVED_STATUS_PATTERN.test(status)) &&
    record.nameServers.length === 0
  ) {
    return {outcome: 'reserved'};
  }
  return isRegistration(record)
    ? {outcome: 'registered', ...record}
    : {outcome: readOutcomePhrase(reply)};
}
