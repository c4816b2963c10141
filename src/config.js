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
export const REACHABILITY_TARGET = {
  host: 'one.one.one.one',
  ipv4Addresses: ['1.1.1.1', '1.0.0.1'],
  ipv6Addresses: ['2606:4700:4700::1111', '2606:4700:4700::1001'],
};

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
