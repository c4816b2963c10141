import {AD_DOMAINS} from '../../../src/config';
import {checkAdBlocking} from '../../../src/core/dns/adBlockCheck';
import {CodedError} from '../../../src/core/errors';

const PUBLIC_ADDRESSES = ['142.250.1.1'];
const TIMEOUT = new CodedError('timeout', 'Simulated timeout');
const [{domain: FIRST_DOMAIN}] = AD_DOMAINS;

async function settleAnswer(answer) {
  if (answer instanceof Error) {
    throw answer;
  }
  return answer;
}

/** Each option is a list of addresses or an error. `system` applies to the first ad domain. */
function runCheck({
  system = PUBLIC_ADDRESSES,
  otherNames = PUBLIC_ADDRESSES,
  doh = PUBLIC_ADDRESSES,
}) {
  return checkAdBlocking({
    resolveHost: ({host}) =>
      settleAnswer(host === FIRST_DOMAIN ? system : otherNames),
    async requestHttp() {
      const answers = (await settleAnswer(doh)).map(data => ({type: 1, data}));
      return {
        statusCode: 200,
        body: JSON.stringify({Status: 0, Answer: answers}),
      };
    },
  });
}

test.each([
  ['0.0.0.0', 'blocked', {system: ['0.0.0.0']}],
  ['a loopback address', 'blocked', {system: ['127.0.0.53']}],
  ['::', 'blocked', {system: ['::']}],
  ['an uncompressed ::', 'blocked', {system: ['0:0:0:0:0:0:0:0']}],
  ['an IPv4-mapped 0.0.0.0', 'blocked', {system: ['::ffff:0.0.0.0']}],
  [
    '0.0.0.0 while DoH is blocked',
    'blocked',
    {system: ['0.0.0.0'], doh: TIMEOUT},
  ],
  ['a private address', 'blocked', {system: ['192.168.1.2']}],
  ['an address from DoH only', 'blocked', {system: []}],
  ['differing public addresses', 'allowed', {system: ['151.101.1.44']}],
  ['no address from either resolver', 'unknown', {system: [], doh: []}],
  [
    'a private address from both',
    'unknown',
    {system: ['10.0.0.1'], doh: ['10.0.0.1']},
  ],
  ['a system timeout', 'unknown', {system: TIMEOUT}],
])('a domain with %s is %s', async (name, expectedState, answers) => {
  const {domains} = await runCheck(answers);

  expect(domains[0].state).toBe(expectedState);
});

test.each([
  ['resolves no name', 'dnsFailure', []],
  ['times out', 'timeout', TIMEOUT],
  ['sends every name to a portal', 'invalidResponse', ['10.0.0.1']],
])('a system resolver that %s fails with %s', async (name, code, answer) => {
  await expect(
    runCheck({system: answer, otherNames: answer}),
  ).rejects.toMatchObject({code});
});

test('a DoH failure fails the check when nothing proves a blocker', async () => {
  await expect(runCheck({system: [], doh: TIMEOUT})).rejects.toBe(TIMEOUT);
});
