import {
  APP_STORE_LOOKUP_URL,
  APP_STORE_PAGE_URL,
  ASN_ZONES,
  COMPARED_RESOLVER_IDS,
  DOH_URL,
  HEALTH_TARGETS,
  PLAY_STORE_PAGE_URL,
  RDAP_BOOTSTRAP_URL,
  REACHABILITY_TARGET,
  REGISTRY_WEBSITE_URLS,
  SPEED_DOWNLOAD_URL,
  TRACE_URL,
  UNLISTED_RDAP_URLS,
  WHOIS_ROOT_HOST,
} from '../../config';
import {parseHostInput} from '../../core/hostInput';
import {DNS_RESOLVERS} from '../../data/dnsResolvers';

function listHosts(addresses) {
  return [...new Set(addresses.map(address => parseHostInput(address).host))];
}

/** The recipients that the privacy policy lists. `endpoints` come from the config, so they stay current. */
export const PUBLIC_SERVICES = [
  {
    id: 'cloudflare',
    icon: 'cloud',
    endpoints: listHosts([
      SPEED_DOWNLOAD_URL,
      DOH_URL,
      TRACE_URL,
      REACHABILITY_TARGET.host,
      ...REACHABILITY_TARGET.ipv4Addresses,
      ...REACHABILITY_TARGET.ipv6Addresses,
    ]),
  },
  {id: 'teamCymru', icon: 'public', endpoints: Object.values(ASN_ZONES)},
  {
    id: 'healthTargets',
    icon: 'monitor-heart',
    endpoints: HEALTH_TARGETS.map(target => target.host),
  },
  {
    id: 'resolvers',
    icon: 'dns',
    endpoints: DNS_RESOLVERS.filter(({id}) =>
      COMPARED_RESOLVER_IDS.includes(id),
    ).map(resolver => resolver.name),
  },
  {
    id: 'registries',
    icon: 'travel-explore',
    endpoints: listHosts([
      RDAP_BOOTSTRAP_URL,
      WHOIS_ROOT_HOST,
      ...Object.values(UNLISTED_RDAP_URLS),
      ...Object.values(REGISTRY_WEBSITE_URLS),
    ]),
  },
  {id: 'websites', icon: 'https', endpoints: []},
  {
    id: 'stores',
    icon: 'storefront',
    endpoints: listHosts([
      APP_STORE_LOOKUP_URL,
      APP_STORE_PAGE_URL,
      PLAY_STORE_PAGE_URL,
    ]),
  },
  {id: 'mlKit', icon: 'qr-code-scanner', endpoints: []},
];
