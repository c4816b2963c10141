import * as v from 'valibot';

import {
  APP_STORE_LOOKUP_URL,
  APP_STORE_PAGE_URL,
  APPLICATION_ID,
} from '../config';
import {isNewerVersion} from './appVersion';
import {assertHttpSuccess, HTTP_TIMEOUT_MS, parseJsonBody} from './http';

const MAX_RESPONSE_BYTES = 256 * 1024;

const versionSchema = v.pipe(v.string(), v.regex(/^\d+(\.\d+)*$/));
const lookupSchema = v.object({
  results: v.array(
    v.object({
      version: versionSchema,
      minimumOsVersion: versionSchema,
      trackId: v.number(),
    }),
  ),
});

/**
 * Resolves `{version, url}` of the release in the App Store of the two-letter
 * `country`, or `null` if there is none that `osVersion` can install.
 */
export async function getAppStoreRelease(net, {country, osVersion}) {
  const response = await net.requestHttp({
    url: `${APP_STORE_LOOKUP_URL}?bundleId=${APPLICATION_ID}&country=${country}`,
    maxBytes: MAX_RESPONSE_BYTES,
    timeoutMs: HTTP_TIMEOUT_MS,
  });
  assertHttpSuccess(response);
  const [listing] = parseJsonBody(response.body, lookupSchema).results;
  if (!listing || isNewerVersion(listing.minimumOsVersion, osVersion)) {
    return null;
  }
  return {version: listing.version, url: APP_STORE_PAGE_URL + listing.trackId};
}
