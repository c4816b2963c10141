// Every public endpoint that the app contacts. The privacy policy lists each one.

export const DOH_URL = 'https://cloudflare-dns.com/dns-query';

export const TRACE_URL = 'https://www.cloudflare.com/cdn-cgi/trace';
export const ASN_ZONES = {
  ipv4Origin: 'origin.asn.cymru.com',
  ipv6Origin: 'origin6.asn.cymru.com',
  description: 'asn.cymru.com',
};

export const SPEED_DOWNLOAD_URL = 'https://speed.cloudflare.com/__down';

export const HEALTH_TARGETS = [
  {id: 'google', name: 'Google', host: 'www.google.com'},
  {id: 'cloudflare', name: 'Cloudflare', host: 'one.one.one.one'},
  {id: 'apple', name: 'Apple', host: 'www.apple.com'},
  {id: 'steam', name: 'Steam', host: 'store.steampowered.com'},
  {id: 'netflix', name: 'Netflix', host: 'www.netflix.com'},
];

// Cloudflare. The literals need no DNS, which separates routing faults from DNS faults.
// `host` stays reachable on networks that block the addresses of public resolvers.
export const REACHABILITY_TARGET = {
  host: 'www.cloudflare.com',
  port: 443,
  ipv4Addresses: ['1.1.1.1', '1.0.0.1'],
  ipv6Addresses: ['2606:4700:4700::1111', '2606:4700:4700::1001'],
};

// The entries of data/dnsResolvers.js that DNS Compare queries. One with a
// `regionCode` is queried only when the phone's locale names that region.
export const COMPARED_RESOLVER_IDS = [
  'cloudflare',
  'google',
  'quad9',
  'openDns',
  'adGuard',
  'aliDns',
  'dnsPod',
  'hiNet',
  'kt',
];

// Looked up, with random subdomains, to time a resolver. Never connected to.
export const DNS_TIMING_DOMAINS = [
  'amazon.com',
  'apple.com',
  'bing.com',
  'cloudflare.com',
  'microsoft.com',
];

// Looked up by Ad-block Check. Never connected to. Both StevenBlack/hosts and the
// AdGuard DNS filter list each one.
export const AD_DOMAINS = [
  {owner: 'DoubleClick', domain: 'googleads.g.doubleclick.net'},
  {owner: 'Google AdSense', domain: 'pagead2.googlesyndication.com'},
  {owner: 'Amazon Ads', domain: 'aax.amazon-adsystem.com'},
  {owner: 'Xandr', domain: 'ib.adnxs.com'},
  {owner: 'Taboola', domain: 'trc.taboola.com'},
  {owner: 'Outbrain', domain: 'widgets.outbrain.com'},
  {owner: 'Criteo', domain: 'static.criteo.net'},
  {owner: 'PubMatic', domain: 'ads.pubmatic.com'},
  {owner: 'Magnite', domain: 'fastlane.rubiconproject.com'},
  {owner: 'The Trade Desk', domain: 'match.adsrvr.org'},
  {owner: 'OpenX', domain: 'us-u.openx.net'},
  {owner: 'BidSwitch', domain: 'x.bidswitch.net'},
];

export const RDAP_BOOTSTRAP_URL = 'https://data.iana.org/rdap/dns.json';
// Registries that run RDAP but are absent from the bootstrap file.
export const UNLISTED_RDAP_URLS = {
  co: 'https://rdap.registry.co/co/',
  io: 'https://rdap.identitydigital.services/rdap/',
};
export const WHOIS_ROOT_HOST = 'whois.iana.org';
// Registries whose WHOIS server answers approved addresses only.
export const REGISTRY_WEBSITE_URLS = {es: 'https://www.dominios.es/en'};

export const APP_STORE_LOOKUP_URL = 'https://itunes.apple.com/lookup';
export const APP_STORE_PAGE_URL = 'https://apps.apple.com/app/id';
export const PLAY_STORE_PAGE_URL =
  'https://play.google.com/store/apps/details?id=';

export const APPLICATION_ID = 'com.porchlight.app';
export const PREMIUM_PRODUCT_ID = 'com.porchlight.app.premium';
