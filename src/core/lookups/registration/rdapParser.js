// The domain object of RFC 9083.
import * as v from 'valibot';

import {parseJsonBody} from '../../http';
import {
  findDisclosedValue,
  normalizeNameServers,
  parseRegistryDate,
} from './fieldValues';

const optionalText = v.nullish(v.string(), '');
const createListSchema = itemSchema => v.nullish(v.array(itemSchema), []);

const entitySchema = v.object({
  roles: createListSchema(v.pipe(v.string(), v.toLowerCase())),
  // A malformed contact card must not hide the rest of the record.
  vcardArray: v.fallback(v.tuple([v.string(), v.array(v.array(v.unknown()))]), [
    'vcard',
    [],
  ]),
  entities: createListSchema(v.lazy(() => entitySchema)),
});

const domainSchema = v.pipe(
  v.object({
    objectClassName: optionalText,
    ldhName: optionalText,
    status: createListSchema(v.string()),
    events: createListSchema(
      v.object({eventAction: optionalText, eventDate: optionalText}),
    ),
    nameservers: createListSchema(v.object({ldhName: optionalText})),
    entities: createListSchema(entitySchema),
    secureDNS: v.nullish(v.object({delegationSigned: v.nullish(v.boolean())})),
  }),
  v.check(
    domain => domain.objectClassName === 'domain' || domain.ldhName !== '',
  ),
);

function findEntity(parent, role) {
  return parent?.entities.find(entity => entity.roles.includes(role));
}

/** Returns the first disclosed value among the jCard `propertyNames` of `entity`. */
function readContact(entity, propertyNames) {
  const properties = entity?.vcardArray[1] ?? [];
  const values = propertyNames
    .flatMap(name => properties.find(property => property[0] === name)?.[3])
    .filter(value => typeof value === 'string');
  return findDisclosedValue(values);
}

function readEventDate({events}, actions) {
  const event = events.find(({eventAction}) =>
    actions.includes(eventAction.toLowerCase()),
  );
  return event ? parseRegistryDate(event.eventDate) : null;
}

export function parseRdapDomain(body) {
  const domain = parseJsonBody(body, domainSchema);
  const registrar = findEntity(domain, 'registrar');
  return {
    registrar: readContact(registrar, ['fn', 'org']),
    registrant: readContact(findEntity(domain, 'registrant'), ['org', 'fn']),
    abuseEmail: readContact(findEntity(registrar, 'abuse'), ['email']),
    createdAt: readEventDate(domain, ['registration']),
    updatedAt: readEventDate(domain, ['last changed', 'last update']),
    expiresAt: readEventDate(domain, ['expiration']),
    statuses: domain.status,
    nameServers: normalizeNameServers(
      domain.nameservers.map(({ldhName}) => ldhName),
    ),
    hasDnssec: domain.secureDNS?.delegationSigned ?? null,
  };
}
