import pLimit from 'p-limit';
import * as v from 'valibot';

import {
  assertNotAborted,
  runWithChildSignal,
  waitForPromise,
} from '../cancellation';
import {cleanAnnouncedText} from './announcedText';
import {MDNS_SERVICE_TYPES} from './mdnsServiceTypes';

// Older Android versions allow about ten discovery requests for each app.
const MAX_CONCURRENT_BROWSES = 6;
const BROWSE_DURATION_MS = 1500;
const BROWSE_TIMEOUT_MS = BROWSE_DURATION_MS + 500;

const serviceSchema = v.object({
  name: v.pipe(v.unknown(), v.transform(cleanAnnouncedText), v.string()),
  host: v.fallback(v.string(), ''),
  port: v.fallback(v.number(), 0),
  addresses: v.fallback(v.array(v.string()), []),
  txt: v.fallback(v.record(v.string(), v.fallback(v.string(), '')), {}),
});

export function getServiceKey({name, serviceType}) {
  return `${name}.${serviceType}`;
}

function browseServiceType(net, {serviceType, kind, onService, signal}) {
  assertNotAborted(signal);
  return runWithChildSignal(signal, browseSignal => {
    const browse = net.browseMdns({
      serviceType,
      timeoutMs: BROWSE_DURATION_MS,
      signal: browseSignal,
      onService(announcement) {
        const {success, output} = v.safeParse(serviceSchema, announcement);
        if (success && !browseSignal.aborted) {
          onService({serviceType, kind, ...output});
        }
      },
    });
    return waitForPromise(browse, {timeoutMs: BROWSE_TIMEOUT_MS, signal});
  });
}

/**
 * Browses every type in `MDNS_SERVICE_TYPES` with the system's mDNS client.
 * `onService` fires when an instance is found or changes; `getServiceKey`
 * identifies it. Rejects only if every browse fails without a result.
 */
export async function browseServices(net, {onService, signal} = {}) {
  const services = new Map();

  function addService(service) {
    const key = getServiceKey(service);
    if (JSON.stringify(service) !== JSON.stringify(services.get(key))) {
      services.set(key, service);
      onService?.(service);
    }
  }

  const limit = pLimit(MAX_CONCURRENT_BROWSES);
  const results = await Promise.allSettled(
    MDNS_SERVICE_TYPES.map(entry =>
      limit(() =>
        browseServiceType(net, {...entry, onService: addService, signal}),
      ),
    ),
  );
  assertNotAborted(signal);
  if (
    services.size === 0 &&
    results.every(({status}) => status === 'rejected')
  ) {
    throw results[0].reason;
  }
  return [...services.values()];
}
