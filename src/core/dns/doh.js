import {Buffer} from 'buffer';
import * as v from 'valibot';

import {DOH_URL} from '../../config';
import {CodedError} from '../errors';
import {assertHttpSuccess, HTTP_TIMEOUT_MS, parseJsonBody} from '../http';

export const RECORD_TYPE_CODES = {A: 1, MX: 15, TXT: 16};

const MAX_RESPONSE_BYTES = 256 * 1024;
const STATUS_NO_ERROR = 0;
const STATUS_NXDOMAIN = 3;
// The closing quote is optional so that unterminated data takes linear time.
const QUOTED_STRING_PATTERN = /"((?:[^"\\]|\\.)*)"?/g;

const responseSchema = v.object({
  Status: v.number(),
  Answer: v.nullish(
    v.array(v.object({type: v.number(), data: v.string()})),
    [],
  ),
});

function unescapeCharacterString(text) {
  return text.replace(/((?:\\\d{3})+)|\\(.)/g, (_, decimalBytes, character) =>
    decimalBytes
      ? Buffer.from(decimalBytes.match(/\d{3}/g).map(Number)).toString('utf8')
      : character,
  );
}

/** A TXT record arrives as quoted strings of up to 255 bytes, or already joined. */
function decodeTxtData(data) {
  if (!data.startsWith('"')) {
    return data;
  }
  return [...data.matchAll(QUOTED_STRING_PATTERN)]
    .map(([, text]) => unescapeCharacterString(text))
    .join('');
}

/**
 * Resolves `{nameExists, records}`, where `records` holds the text of each
 * answer of `type`. A server failure rejects, because it does not prove absence.
 */
export async function queryDoh(net, {name, type, signal}) {
  const response = await net.requestHttp({
    url: `${DOH_URL}?name=${encodeURIComponent(name)}&type=${type}`,
    headers: {Accept: 'application/dns-json'},
    maxBytes: MAX_RESPONSE_BYTES,
    timeoutMs: HTTP_TIMEOUT_MS,
    signal,
  });
  assertHttpSuccess(response);
  const {Status: status, Answer: answers} = parseJsonBody(
    response.body,
    responseSchema,
  );
  if (status !== STATUS_NO_ERROR && status !== STATUS_NXDOMAIN) {
    throw new CodedError(
      'dnsServerFailure',
      `DoH query name=${name} type=${type} returned Status ${status}`,
    );
  }
  return {
    nameExists: status === STATUS_NO_ERROR,
    records: answers
      .filter(answer => answer.type === RECORD_TYPE_CODES[type])
      .map(({data}) => (type === 'TXT' ? decodeTxtData(data) : data)),
  };
}
