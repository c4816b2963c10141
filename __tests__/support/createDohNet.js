import {RECORD_TYPE_CODES} from '../../src/core/dns/doh';

function createDohBody(entry = [], type) {
  if (typeof entry === 'number') {
    return {Status: entry};
  }
  const answers = entry.map(answer =>
    typeof answer === 'string'
      ? {type: RECORD_TYPE_CODES[type], data: answer}
      : answer,
  );
  return {Status: 0, Answer: answers};
}

/**
 * A `net` that answers DoH from `zone`. Each key is like `example.org MX`, and each
 * value is a DNS status code or a list of answers, given whole or as their `data`.
 */
export function createDohNet(zone) {
  return {
    requestHttp: jest.fn(async ({url}) => {
      const {name, type} = Object.fromEntries(new URL(url).searchParams);
      const body = JSON.stringify(createDohBody(zone[`${name} ${type}`], type));
      return {statusCode: 200, url, headers: {}, body};
    }),
  };
}
