import * as v from 'valibot';

import {RDAP_BOOTSTRAP_URL, UNLISTED_RDAP_URLS} from '../../../config';
import {parseHostInput} from '../../hostInput';
import {
  assertHttpSuccess,
  assertNotWebPage,
  HTTP_TIMEOUT_MS,
  parseJsonBody,
} from '../../http';
import {parseRdapDomain} from './rdapParser';

const MAX_RESPONSE_BYTES = 1024 * 1024;

const bootstrapSchema = v.object({
  services: v.array(v.tuple([v.array(v.string()), v.array(v.string())])),
});

// The app has one `net`, so the bootstrap file is requested once for each launch.
const servicesByNet = new WeakMap();

async function getBootstrapServices(net, signal) {
  if (!servicesByNet.has(net)) {
    const response = await net.requestHttp({
      url: RDAP_BOOTSTRAP_URL,
      maxBytes: MAX_RESPONSE_BYTES,
      timeoutMs: HTTP_TIMEOUT_MS,
      signal,
    });
    assertHttpSuccess(response);
    const {services} = parseJsonBody(response.body, bootstrapSchema);
    servicesByNet.set(net, services);
  }
  return servicesByNet.get(net);
}

/** Resolves the RDAP base URL for `tld`, or `undefined`. Release builds block a cleartext one. */
export async function findRdapUrl(net, {tld, signal}) {
  const services = await getBootstrapServices(net, signal);
  const unlistedServices = Object.entries(UNLISTED_RDAP_URLS).map(
    ([unlistedTld, url]) => [[unlistedTld], [url]],
  );
  return [...services, ...unlistedServices]
    .flatMap(([tlds, urls]) => (tlds.includes(tld) ? urls : []))
    .find(url => url.startsWith('https://'));
}

export async function queryRdap(net, {baseUrl, domain, signal}) {
  const response = await net.requestHttp({
    url: `${baseUrl.replace(/\/$/, '')}/domain/${domain}`,
    headers: {Accept: 'application/rdap+json'},
    maxBytes: MAX_RESPONSE_BYTES,
    timeoutMs: HTTP_TIMEOUT_MS,
    signal,
  });
  const source = {protocol: 'RDAP', host: parseHostInput(baseUrl).host};
  if (response.statusCode === 404) {
    assertNotWebPage(response.body);
    return {outcome: 'notRegistered', source: {...source, rawReply: null}};
  }
  assertHttpSuccess(response);
  const record = parseRdapDomain(response.body);
  const rawReply = JSON.stringify(JSON.parse(response.body), null, 2);
  return {outcome: 'registered', ...record, source: {...source, rawReply}};
}
